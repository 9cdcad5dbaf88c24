import { getTourStart, isTentative } from '@guidetally/domain/agenda/entries';
import {
  countDaysBetween,
  countMinutesBetween,
  getDayPart,
  MINUTES_PER_DAY,
  type WallClock,
} from '@guidetally/domain/calendar';
import type { Operator, Tour } from '@guidetally/domain/records/types';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { ContactLinks } from '../../../shared/components/ContactLinks';
import { Tappable } from '../../../shared/components/Tappable';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { radius, spacing } from '../../../shared/design/tokens';
import { formatMinutes, joinDetails } from '../../../shared/format/phrases';
import { useNow } from '../../../shared/hooks/useNow';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useOpenEditor } from '../../../shared/navigation/useOpenEditor';

interface NextTourCardProps {
  tour: Tour;
  operator: Operator | undefined;
}

function describeTimeLeft(now: WallClock, tour: Tour): string {
  const minutesLeft = countMinutesBetween(now, getTourStart(tour));
  if (minutesLeft < MINUTES_PER_DAY) return `in ${formatMinutes(minutesLeft)}`;
  const daysLeft = countDaysBetween(getDayPart(now), tour.date);
  return daysLeft === 1 ? 'tomorrow' : `in ${daysLeft} days`;
}

/** What the guide needs on the way to the next tour: time left, place, and whom to call. */
export function NextTourCard({ tour, operator }: NextTourCardProps) {
  const colors = useColors();
  const styles = useStyles();
  const { formatClockTime, formatWallClock } = useFormatter();
  const { openEntry } = useOpenEditor();
  const now = useNow();
  const startText =
    tour.date === getDayPart(now)
      ? formatClockTime(tour.meetingTime)
      : formatWallClock(getTourStart(tour), 'weekdayDayMonth');

  return (
    <View style={styles.card}>
      <Tappable onPress={() => openEntry(tour)} style={styles.summary}>
        <AppText variant="figure" color={colors.tones.success.ink}>
          Next tour {describeTimeLeft(now, tour)}
        </AppText>
        <AppText>
          {joinDetails(startText, tour.title, isTentative(tour) && 'tentative', tour.meetingPoint)}
        </AppText>
      </Tappable>
      <ContactLinks texts={[tour.notes, operator?.contactNote]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.tones.success.tint,
  },
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
