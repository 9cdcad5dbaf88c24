import { MINUTES_PER_DAY, toMinuteOfDay } from '@guidetally/domain/calendar';
import { DEFAULT_TOUR_FIELDS } from '@guidetally/domain/records/defaults';
import type { TourFields } from '@guidetally/domain/records/types';
import { UserFacingError } from '../../../../shared/format/describeFailure';
import { extractTimeText, parseDateCell, type DateOrder } from './dateCells';
import type { RowReader } from './rowReader';
import { parseDurationCell, parseTimeCell } from './timeCells';

const TIME_ADVICE = 'Write it like 09:00.';

/** Reads `09:00` or `09:00–12:00`. */
function parseTimeRange(cell: string) {
  const [start, end, ...surplus] = cell.split(/\s*[-–]\s*/).map(parseTimeCell);
  return !start || end === null || surplus.length > 0 ? null : { start, end };
}

/** Reads when a row's tour takes place. */
export function readRowSchedule(
  row: RowReader,
  dateOrder: DateOrder,
): Pick<TourFields, 'date' | 'meetingTime' | 'durationMin'> {
  const date = row.readValue(
    'date',
    (cell) => parseDateCell(cell, dateOrder),
    'Write a day, month and year from 1970 to 2100.',
  );
  if (!date) throw new UserFacingError('The row has no date.');

  const times = row.readValue('time', parseTimeRange, TIME_ADVICE);
  const meetingTime =
    times?.start ??
    parseTimeCell(extractTimeText(row.readText('date')) ?? '') ??
    DEFAULT_TOUR_FIELDS.meetingTime;

  const statedDuration = row.readValue(
    'duration',
    (cell) => parseDurationCell(cell, row.getHeader('duration')),
    'Write it like 90 min or 1:30.',
  );
  if (statedDuration !== undefined) return { date, meetingTime, durationMin: statedDuration };

  const endTime = row.readValue('endTime', parseTimeCell, TIME_ADVICE) ?? times?.end;
  const durationMin = endTime
    ? (toMinuteOfDay(endTime) - toMinuteOfDay(meetingTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY
    : DEFAULT_TOUR_FIELDS.durationMin;
  return { date, meetingTime, durationMin };
}
