import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../design/theme';
import { sizes, spacing } from '../../design/tokens';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline', size: 24 },
  switch: { on: 'toggle-switch', off: 'toggle-switch-off-outline', size: 40 },
} as const;

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: keyof typeof ICONS;
  children?: ReactNode;
}

/** A row that toggles wherever it is pressed. */
export function CheckRow({
  label,
  isChecked,
  onChange,
  role = 'checkbox',
  children,
}: CheckRowProps) {
  const colors = useColors();
  const { on, off, size } = ICONS[role];
  return (
    <Tappable
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <AppIcon
        name={isChecked ? on : off}
        size={size}
        color={isChecked ? colors.primary : undefined}
      />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{label}</AppText>
        {children}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
