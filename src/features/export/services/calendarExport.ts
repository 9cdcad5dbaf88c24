import {
  getBusyInterval,
  getEntryTitle,
  getInterval,
  isAllDay,
  type Entry,
} from '@guidetally/domain/agenda/entries';
import { getDayPart, SUPPORTED_DAYS } from '@guidetally/domain/calendar';
import { toCalendarUid } from '@guidetally/domain/calendarUid';
import { isTour, type Operator } from '@guidetally/domain/records/types';
import ICAL from 'ical.js';
import type { Database } from '../../../shared/database/database';
import { findEntries } from '../../../shared/database/entry.repository';
import { findOperatorsById } from '../../../shared/database/operator.repository';
import { formatCount, getOperatorName, joinDetails } from '../../../shared/format/phrases';
import { mapInSlices } from '../../../shared/utils/async';

/** Times are floating, with no zone, as they are in the agenda. */
function buildTimeProperties(entry: Entry) {
  const { start, end } = isAllDay(entry) ? getBusyInterval(entry) : getInterval(entry);
  return Object.entries({ dtstart: start, dtend: end }).map(([name, wallClock]) =>
    isAllDay(entry)
      ? [name, {}, 'date', getDayPart(wallClock)]
      : [name, {}, 'date-time', `${wallClock}:00`],
  );
}

function buildTextProperties(entry: Entry, operators: ReadonlyMap<string, Operator>) {
  const details: Record<string, string> = isTour(entry)
    ? {
        status: entry.bookingStatus.toUpperCase(),
        location: entry.meetingPoint,
        description:
          `${joinDetails(getOperatorName(operators.get(entry.operatorId)), formatCount(entry.participants, 'participant'))}\n${entry.notes}`.trim(),
      }
    : { categories: entry.type, description: entry.notes };
  return Object.entries({ uid: toCalendarUid(entry.id), summary: getEntryTitle(entry), ...details })
    .filter(([, text]) => text !== '')
    .map(([name, text]) => [name, {}, 'text', text.replace(/\r\n?/g, '\n')]);
}

/** Writes the whole agenda as iCalendar, without pay. */
export async function buildCalendarExport(database: Database): Promise<string> {
  const [entries, operators] = await database.read((reader) =>
    Promise.all([findEntries(reader, SUPPORTED_DAYS), findOperatorsById(reader)]),
  );
  const events = await mapInSlices(entries, (entry) => {
    const stamp = ['dtstamp', {}, 'date-time', entry.updatedAt.replace(/\.\d+Z$/, 'Z')];
    return ICAL.stringify([
      'vevent',
      [...buildTextProperties(entry, operators), stamp, ...buildTimeProperties(entry)],
      [],
    ]);
  });
  return `BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Guidetally//Agenda//EN\r\n${events.join('')}END:VCALENDAR\r\n`;
}
