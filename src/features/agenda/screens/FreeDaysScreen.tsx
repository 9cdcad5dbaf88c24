import { getMonthRange, shiftDays, shiftMonths } from '@guidetally/domain/calendar';
import { useState } from 'react';
import { AppText } from '../../../shared/components/AppText';
import { findRangeError, RangeSection } from '../../../shared/components/form/RangeSection';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section, SectionBlock } from '../../../shared/components/layout/Section';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { StatusPill } from '../../../shared/components/StatusPill';
import { formatCount } from '../../../shared/format/phrases';
import { useToday } from '../../../shared/hooks/useNow';
import { useSchedules } from '../../../shared/hooks/useSchedules';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useShareText } from '../../../shared/hooks/useShareText';
import { AVAILABILITY_DISPLAY, buildAvailabilityText } from '../services/availabilityText';

const MAX_DAY_COUNT = 366;

export function FreeDaysScreen() {
  const format = useFormatter();
  const shareText = useShareText();
  const today = useToday();
  const presets = {
    '2 weeks': { from: today, to: shiftDays(today, 13) },
    '30 days': { from: today, to: shiftDays(today, 29) },
    'Next month': getMonthRange(shiftMonths(today, 1)),
  };
  const [range, setRange] = useState(presets['2 weeks']);
  const error = findRangeError(range, MAX_DAY_COUNT);
  const loadedSchedules = useSchedules(error ? presets['2 weeks'] : range);
  const schedules = error ? undefined : loadedSchedules;

  return (
    <Page title="Free days">
      <ScrollColumn>
        <RangeSection range={range} onChange={setRange} presets={presets} error={error} />
        {schedules && (
          <Section
            label={`${schedules.filter(({ availability }) => availability === 'free').length} of ${formatCount(schedules.length, 'day')} fully free`}
          >
            {schedules.map(({ day, availability }) => (
              <SectionBlock key={day}>
                <WrapRow isSpread>
                  <AppText variant="cardTitle">{format.formatDay(day, 'weekdayDayMonth')}</AppText>
                  <StatusPill {...AVAILABILITY_DISPLAY[availability]} />
                </WrapRow>
              </SectionBlock>
            ))}
          </Section>
        )}
        <AppText isMuted>
          A morning ends at {format.formatClockTime('13:00')}. What you share names no operator,
          client or reason.
        </AppText>
      </ScrollColumn>
      {schedules && (
        <BottomBar
          label="Share as text"
          icon="share-variant-outline"
          onPress={() => shareText(buildAvailabilityText(format, range, schedules))}
        />
      )}
    </Page>
  );
}
