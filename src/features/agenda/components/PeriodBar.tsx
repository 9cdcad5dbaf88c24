import { getYear, type DayRange } from '@guidetally/domain/calendar';
import { useState } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../shared/components/AppIcon';
import { AppText } from '../../../shared/components/AppText';
import { MonthBrowser } from '../../../shared/components/calendar/MonthBrowser';
import { COLUMN_STYLE } from '../../../shared/components/layout/useContentStyle';
import { Sheet } from '../../../shared/components/overlay/Sheet';
import { PeriodStepper } from '../../../shared/components/PeriodStepper';
import { Tappable } from '../../../shared/components/Tappable';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { sizes, spacing } from '../../../shared/design/tokens';
import { useToday } from '../../../shared/hooks/useNow';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useSelectDay, useSelectedDay } from '../../../shared/store/agendaStore';
import type { AgendaView } from '../services/period';

interface PeriodBarProps {
  view: AgendaView;
  range: DayRange;
  onStep: (direction: -1 | 1) => void;
}

/** The period's name, which opens a jump to any date, with arrows and "Today". */
export function PeriodBar({ view, range, onStep }: PeriodBarProps) {
  const colors = useColors();
  const styles = useStyles();
  const { formatDay } = useFormatter();
  const today = useToday();
  const selectedDay = useSelectedDay();
  const selectDay = useSelectDay();
  const [isJumping, setIsJumping] = useState(false);

  function getTitle() {
    const isThisYear = getYear(range.to) === getYear(today);
    if (view === 'month') return formatDay(range.from, 'monthYear');
    if (view === 'day')
      return formatDay(range.from, isThisYear ? 'weekdayDayMonth' : 'weekdayDate');
    return `${formatDay(range.from, 'dayMonth')} – ${formatDay(range.to, isThisYear ? 'dayMonth' : 'date')}`;
  }
  const title = getTitle();

  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <PeriodStepper unit={view} onStep={onStep}>
          <Tappable
            aria-label={`${title}, go to a date`}
            onPress={() => setIsJumping(true)}
            style={styles.title}
          >
            <AppText variant="cardTitle" isCentered isCompact>
              {title}
            </AppText>
            <AppIcon name="menu-down" />
          </Tappable>
        </PeriodStepper>
        <Tappable onPress={() => selectDay(today)} style={styles.today}>
          <AppText variant="cardTitle" isCompact color={colors.tones.success.ink}>
            Today
          </AppText>
        </Tappable>
      </View>
      {isJumping && (
        <Sheet title="Go to a date" onDismiss={() => setIsJumping(false)}>
          <MonthBrowser
            initialMonth={selectedDay}
            selectedDays={[selectedDay]}
            onPressDay={(day) => {
              setIsJumping(false);
              selectDay(day);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.card },
  controls: { ...COLUMN_STYLE, flexDirection: 'row', padding: spacing.xs },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  today: { justifyContent: 'center', paddingHorizontal: spacing.md },
}));
