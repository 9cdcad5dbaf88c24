import type { MinuteRange } from '@guidetally/domain/agenda/daySchedule';
import { toClockTime, type ClockTime, type Day } from '@guidetally/domain/calendar';
import { View } from 'react-native';
import { AppIcon } from '../../../shared/components/AppIcon';
import { AppText } from '../../../shared/components/AppText';
import { Tappable } from '../../../shared/components/Tappable';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { radius, sizes, spacing } from '../../../shared/design/tokens';
import { formatMinutes } from '../../../shared/format/phrases';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';

interface GapRowProps {
  day: Day;
  gap: MinuteRange;
}

/** Free time between two entries. Pressing it starts a tour there. */
export function GapRow({ day, gap }: GapRowProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatClockTime } = useFormatter();
  const time = toClockTime(gap.startMinute);
  const text = `${formatMinutes(gap.endMinute - gap.startMinute)} free from ${formatClockTime(time)}`;
  return (
    <Tappable
      aria-label={`${text}, start a tour`}
      onPress={() => navigation.navigate('TourEditor', { day, time })}
      style={styles.gap}
    >
      <AppText isMuted>{text}</AppText>
      <AppIcon name="plus" size={20} />
    </Tappable>
  );
}

export function NowMark({ time }: { time: ClockTime }) {
  const colors = useColors();
  const styles = useStyles();
  const { formatClockTime } = useFormatter();
  return (
    <View style={styles.now}>
      <AppText variant="label" color={colors.tones.info.ink}>
        Now {formatClockTime(time)}
      </AppText>
      <View style={styles.nowLine} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  now: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nowLine: {
    flex: 1,
    height: 2,
    borderRadius: radius.full,
    backgroundColor: colors.tones.info.ink,
  },
}));
