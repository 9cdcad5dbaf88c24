import { createThemedStyles } from '../../design/theme';
import { radius, sizes, spacing, typography } from '../../design/tokens';

export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  text: { ...typography.input, flex: 1, color: colors.text },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  centered: { textAlign: 'center' },
  stepButton: { backgroundColor: colors.tones.success.tint },
}));
