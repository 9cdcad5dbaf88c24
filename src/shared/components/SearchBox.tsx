import { LIMITS } from '@guidetally/domain/limits';
import { TextInput, View } from 'react-native';
import { createThemedStyles, useColors } from '../design/theme';
import { radius, sizes, spacing, typography } from '../design/tokens';
import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';

interface SearchBoxProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, query, onChange, autoFocus }: SearchBoxProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppIcon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={LIMITS.lineLength}
        style={styles.input}
      />
      {query !== '' && <IconAction icon="close" label="Clear" onPress={() => onChange('')} />}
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
