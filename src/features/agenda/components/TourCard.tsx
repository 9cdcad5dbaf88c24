import type { ScheduleItem } from '@guidetally/domain/agenda/daySchedule';
import { isCancelled, isTentative } from '@guidetally/domain/agenda/entries';
import type { Day } from '@guidetally/domain/calendar';
import type { Operator, Tour } from '@guidetally/domain/records/types';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { IconLine } from '../../../shared/components/IconLine';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { Tappable } from '../../../shared/components/Tappable';
import { TourStatusPills } from '../../../shared/components/TourStatusPills';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { radius, spacing } from '../../../shared/design/tokens';
import { formatCount, getOperatorName } from '../../../shared/format/phrases';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useOpenEditor } from '../../../shared/navigation/useOpenEditor';
import { describeOverlaps, describeTimeOnDay } from '../services/scheduleText';

interface TourCardProps {
  tour: Tour;
  item: ScheduleItem;
  day: Day;
  operator: Operator | undefined;
}

export function TourCard({ tour, item, day, operator }: TourCardProps) {
  const colors = useColors();
  const styles = useStyles();
  const format = useFormatter();
  const { openEntry } = useOpenEditor();
  const isStruck = isCancelled(tour);

  return (
    <Tappable
      testID="tour-card"
      onPress={() => openEntry(tour)}
      style={[
        styles.card,
        isTentative(tour) && [styles.tentative, { borderColor: tour.color }],
        item.overlaps.length > 0 && styles.overlapping,
      ]}
    >
      <View
        style={[
          styles.colorBar,
          !isTentative(tour) && { backgroundColor: isStruck ? colors.line : tour.color },
        ]}
      />
      <View style={styles.content}>
        <WrapRow isSpread>
          <AppText variant="figureSmall" isStruck={isStruck} isMuted={isStruck}>
            {describeTimeOnDay(format, tour, day)}
          </AppText>
          <TourStatusPills tour={tour} />
        </WrapRow>
        <AppText variant="cardTitle" isStruck={isStruck} isMuted={isStruck}>
          {tour.title}
        </AppText>
        <IconLine icon="alert-outline" text={describeOverlaps(item)} color={colors.error} />
        <IconLine icon="office-building-outline" text={getOperatorName(operator)} />
        <IconLine icon="map-marker-outline" text={tour.meetingPoint} />
        <IconLine
          icon="account-group-outline"
          text={formatCount(tour.participants, 'participant')}
        />
        {tour.notes !== '' && (
          <AppText isMuted numberOfLines={1} style={styles.notes}>
            {tour.notes.replace(/\s+/g, ' ')}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tentative: { borderWidth: 2, borderStyle: 'dashed' },
  overlapping: { borderColor: colors.error, backgroundColor: colors.tones.error.tint },
  colorBar: { width: 4 },
  content: { flex: 1, gap: spacing.xs, padding: spacing.md },
  notes: {
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
