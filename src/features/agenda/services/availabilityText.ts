import type { Availability, DaySchedule } from '@guidetally/domain/agenda/daySchedule';
import type { DayRange } from '@guidetally/domain/calendar';
import type { Tone } from '../../../shared/design/tokens';
import type { Formatter } from '../../../shared/format/formatter';

export const AVAILABILITY_DISPLAY: Record<Availability, { label: string; tone: Tone }> = {
  free: { label: 'Free', tone: 'success' },
  morningFree: { label: 'Morning free', tone: 'info' },
  afternoonFree: { label: 'Afternoon free', tone: 'warning' },
  busy: { label: 'Busy', tone: 'neutral' },
};

/** Writes availability for an operator to read: dates and states, and nothing about the entries. */
export function buildAvailabilityText(
  format: Formatter,
  range: DayRange,
  days: Pick<DaySchedule, 'day' | 'availability'>[],
): string {
  const lines = days.map(
    ({ day, availability }) =>
      `${format.formatDay(day, 'weekdayDayMonth')}: ${AVAILABILITY_DISPLAY[availability].label.toLowerCase()}`,
  );
  return [`My availability, ${format.formatDayRange(range)}`, '', ...lines].join('\n');
}
