import type { DaySchedule } from '@guidetally/domain/agenda/daySchedule';
import { isCancelled, isRestEntry, isTentative } from '@guidetally/domain/agenda/entries';
import type { Day } from '@guidetally/domain/calendar';
import { isTour } from '@guidetally/domain/records/types';
import { View } from 'react-native';
import { COMMITMENT_TYPE_DISPLAY } from '../../design/enumDisplay';
import { createThemedStyles, useColors } from '../../design/theme';
import { radius } from '../../design/tokens';
import { formatCount } from '../../format/phrases';
import { useToday } from '../../hooks/useNow';
import { useFormatter } from '../../hooks/useServices';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Tappable } from '../Tappable';
import { DayNumber } from './DayNumber';

const MAX_DOT_COUNT = 3;

interface DayCellProps {
  day: Day;
  schedule: DaySchedule | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ day, schedule, isSelected, onPress }: DayCellProps) {
  const colors = useColors();
  const styles = useStyles();
  const { formatDay } = useFormatter();
  const isToday = day === useToday();
  const isFree = schedule?.availability === 'free';
  const dottedEntries = [...(schedule?.allDayItems ?? []), ...(schedule?.timedItems ?? [])]
    .map(({ entry }) => entry)
    .filter((entry) => !isCancelled(entry) && !isRestEntry(entry));
  const labelParts = [
    formatDay(day, 'full'),
    isToday && 'today',
    isFree && 'free',
    schedule?.hasRest && 'rest day',
    dottedEntries.length > 0 && formatCount(dottedEntries.length, 'entry', 'entries'),
    isSelected && 'selected',
  ];

  return (
    <Tappable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        isFree && styles.free,
        schedule?.hasRest && styles.rest,
        isSelected && styles.selected,
      ]}
    >
      <DayNumber day={day} />
      <View style={styles.marks}>
        {dottedEntries.slice(0, MAX_DOT_COUNT).map((entry) => (
          <ColorDot
            key={entry.id}
            size={8}
            color={isTour(entry) ? entry.color : colors.outline}
            isHollow={isTentative(entry)}
          />
        ))}
        {dottedEntries.length > MAX_DOT_COUNT && (
          <AppText variant="label" allowFontScaling={false}>
            +
          </AppText>
        )}
        {schedule?.hasRest && dottedEntries.length === 0 && (
          <AppIcon name={COMMITMENT_TYPE_DISPLAY.rest.icon} size={16} color={colors.text} />
        )}
        {isFree && (
          <AppText variant="caption" allowFontScaling={false} color={colors.tones.success.ink}>
            free
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 54,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
  },
  free: { backgroundColor: colors.tones.success.tint },
  rest: { backgroundColor: colors.line },
  selected: { borderColor: colors.primary },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 16 },
}));
