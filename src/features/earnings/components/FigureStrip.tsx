import type { Cents } from '@guidetally/domain/money';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { createThemedStyles } from '../../../shared/design/theme';
import { radius, sizes, spacing, typography } from '../../../shared/design/tokens';
import { useFormatter } from '../../../shared/hooks/useServices';

/** The width to allow for each character of an amount, as a share of the font size. */
const CHARACTER_WIDTH_EM = 0.59;
/** The page's gutters and the card's padding. */
const HORIZONTAL_INSET = 4 * spacing.lg;

interface FigureStripProps {
  figures: { label: string; amount: Cents; color?: string }[];
  isSmall?: boolean;
}

/** Amounts over captions, side by side in the largest type that fits, or stacked if none does. */
export function FigureStrip({ figures, isSmall }: FigureStripProps) {
  const styles = useStyles();
  const { formatAmount } = useFormatter();
  const { width, fontScale } = useWindowDimensions();

  const cellWidth = (Math.min(width, sizes.column) - HORIZONTAL_INSET) / figures.length;
  const characterCount = Math.max(
    ...figures.map(({ label, amount }) =>
      Math.max(formatAmount(amount).length, label.length * 0.8),
    ),
  );
  const variants = isSmall ? (['strong'] as const) : (['figure', 'figureSmall', 'strong'] as const);
  const fittingVariant = variants.find(
    (variant) =>
      characterCount * CHARACTER_WIDTH_EM * typography[variant].fontSize * fontScale <= cellWidth,
  );

  return (
    <View style={[styles.strip, fittingVariant && styles.row]}>
      {figures.map(({ label, amount, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${formatAmount(amount)}`}
          style={fittingVariant ? [styles.cell, index > 0 && styles.divided] : styles.stackedCell}
        >
          <AppText variant={fittingVariant ?? 'figureSmall'} color={color}>
            {formatAmount(amount)}
          </AppText>
          <AppText variant="caption" isMuted>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { paddingVertical: spacing.sm, borderRadius: radius.inset, backgroundColor: colors.fill },
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.line },
  stackedCell: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
