import { LIMITS } from '@guidetally/domain/limits';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, useColors } from '../design/theme';
import { radius, sizes, spacing, typography } from '../design/tokens';
import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';

interface SearchBoxProps {
  label: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

/** Holds its own text, because a value passed through a portal lags and makes the cursor jump. */
export function SearchBox({ label, onChange, autoFocus }: SearchBoxProps) {
  const colors = useColors();
  const styles = useStyles();
  const [query, setQuery] = useState('');

  function changeQuery(text: string) {
    setQuery(text);
    onChange(text);
  }

  return (
    <View style={styles.box}>
      <AppIcon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={changeQuery}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={LIMITS.lineLength}
        style={styles.input}
      />
      {query !== '' && <IconAction icon="close" label="Clear" onPress={() => changeQuery('')} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
