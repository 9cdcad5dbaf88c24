import { View } from 'react-native';
import { createThemedStyles, useColors } from '../design/theme';
import { sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  fullLabel?: string;
}

interface ChoicePillsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  /** An array makes each pill a checkbox. */
  selected: Value | Value[] | undefined;
  onSelect: (value: Value) => void;
}

export function ChoicePills<Value extends string | number | boolean | null>({
  label,
  choices,
  selected,
  onSelect,
}: ChoicePillsProps<Value>) {
  const colors = useColors();
  const styles = useStyles();
  const isMultiple = Array.isArray(selected);
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.pills}>
      {choices.map((choice) => {
        const isChecked = isMultiple ? selected.includes(choice.value) : selected === choice.value;
        return (
          <Tappable
            key={String(choice.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            aria-label={choice.fullLabel ?? choice.label}
            onPress={() => onSelect(choice.value)}
            style={[styles.pill, isChecked && styles.checkedPill]}
          >
            <AppText variant="strong" color={isChecked ? colors.onPrimary : colors.text}>
              {choice.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.fill,
  },
  checkedPill: { backgroundColor: colors.primary },
}));
