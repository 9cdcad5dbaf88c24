import { buildDay, getMonth, getYear, type Day } from '@guidetally/domain/calendar';
import { sumEarnings, type TourGroup } from '@guidetally/domain/earnings/totals';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import { ColorDot } from '../../../shared/components/ColorDot';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { Tappable } from '../../../shared/components/Tappable';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { radius, spacing } from '../../../shared/design/tokens';
import { useFormatter } from '../../../shared/hooks/useServices';

const CHART_HEIGHT = 180;
const BAR_RADIUS = 4;
const SLOT_PERCENT = 100 / 12;
const BAR_SHARE = 0.7;
const GRID_LINE_OFFSETS = [1, CHART_HEIGHT / 3, (CHART_HEIGHT * 2) / 3];
const SERIES = [
  { key: 'collected', label: 'Collected' },
  { key: 'owed', label: 'Owed' },
  { key: 'scheduled', label: 'Scheduled' },
] as const;

interface YearChartProps {
  groups: TourGroup[];
  selectedMonth: Day;
  onSelectMonth: (month: Day) => void;
}

/** Twelve stacked bars. Pressing one selects its month. */
export function YearChart({ groups, selectedMonth, onSelectMonth }: YearChartProps) {
  const colors = useColors();
  const styles = useStyles();
  const { formatAmount, formatDay } = useFormatter();

  const bars = Array.from({ length: 12 }, (_, index) => {
    const { earned, collected, owed } = sumEarnings(
      groups.filter(({ month }) => month === index + 1),
    );
    return {
      month: buildDay(getYear(selectedMonth), index + 1, 1),
      earned,
      collected,
      owed,
      scheduled: earned - collected - owed,
    };
  });
  const maxEarned = Math.max(...bars.map(({ earned }) => earned));

  /** Each layer starts at the baseline, and the shorter ones are drawn over it. */
  function renderLayer(slotIndex: number, amount: number, fill: string) {
    if (amount === 0) return null;
    const height = (amount / maxEarned) * CHART_HEIGHT;
    const x = `${(slotIndex + (1 - BAR_SHARE) / 2) * SLOT_PERCENT}%`;
    return (
      <Rect
        x={x}
        y={CHART_HEIGHT - height}
        width={`${BAR_SHARE * SLOT_PERCENT}%`}
        height={height + BAR_RADIUS}
        rx={BAR_RADIUS}
        fill={fill}
      />
    );
  }

  return (
    <View style={styles.chart}>
      <AppText variant="caption" isMuted>
        Best month: {formatAmount(maxEarned)}
      </AppText>
      <View style={styles.slots}>
        {bars.map((bar) => {
          const isSelected = getMonth(bar.month) === getMonth(selectedMonth);
          const amounts = SERIES.map(({ key }) => `${formatAmount(bar[key])} ${key}`).join(', ');
          return (
            <Tappable
              key={bar.month}
              aria-label={`${formatDay(bar.month, 'month')}: ${amounts}`}
              onPress={() => onSelectMonth(bar.month)}
              style={[styles.slot, isSelected && styles.selectedSlot]}
            >
              <AppText variant="label" isMuted={!isSelected} isCentered isCompact>
                {formatDay(bar.month, 'monthInitial')}
              </AppText>
            </Tappable>
          );
        })}
        <View aria-hidden style={styles.drawing}>
          <Svg width="100%" height={CHART_HEIGHT}>
            {GRID_LINE_OFFSETS.map((y) => (
              <Line
                key={y}
                x1="0"
                x2="100%"
                y1={y}
                y2={y}
                stroke={colors.line}
                strokeDasharray="4 4"
              />
            ))}
            {bars.map(({ month, earned, collected, owed, scheduled }, index) => (
              <G key={month}>
                {scheduled > 0 && renderLayer(index, earned, colors.chart.scheduled)}
                {owed > 0 && renderLayer(index, collected + owed, colors.chart.owed)}
                {renderLayer(index, collected, colors.chart.collected)}
              </G>
            ))}
          </Svg>
        </View>
      </View>
      <WrapRow>
        {SERIES.map(({ key, label }) => (
          <View key={key} style={styles.legendItem}>
            <ColorDot color={colors.chart[key]} size={12} />
            <AppText isMuted>{label}</AppText>
          </View>
        ))}
      </WrapRow>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: spacing.sm },
  slots: { flexDirection: 'row' },
  slot: {
    flex: 1,
    paddingTop: CHART_HEIGHT + spacing.xs,
    paddingBottom: spacing.xs,
    borderRadius: radius.inset,
  },
  selectedSlot: { backgroundColor: colors.line },
  drawing: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  legendItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
}));
