import { getEndOfDay, shiftMonths, type Day } from '@guidetally/domain/calendar';
import { groupBy } from '@guidetally/domain/collections';
import ICAL from 'ical.js';
import { UserFacingError } from '../../../../shared/format/describeFailure';
import { mapInSlices, SLICE_SIZE, yieldToEventLoop } from '../../../../shared/utils/async';
import { assertEntryLimit, EntryLimitError } from '../entryLimit';
import type { RowProblem } from '../importTypes';
import { groupOccurrences, type EventGroup } from './eventGroups';
import { expandEvents, type EventOccurrence } from './expandEvents';
import { parseEvent } from './parseEvent';
import { readCalendarZones } from './zones';

export interface CalendarSource {
  kind: 'calendar';
  groups: EventGroup[];
  problems: RowProblem[];
  hasEndlessRepeat: boolean;
}

/** Separates the events from the rest, so that each has a line number and fails on its own. */
function splitCalendar(text: string) {
  const frameLines: string[] = [];
  const blocks: { lineNumber: number; lines: string[] }[] = [];
  let currentLines = frameLines;
  for (const [index, line] of text.split('\n').entries()) {
    if (/^BEGIN:VEVENT/i.test(line)) {
      currentLines = [];
      assertEntryLimit(blocks.push({ lineNumber: index + 1, lines: currentLines }));
    }
    currentLines.push(line);
    if (/^END:VEVENT/i.test(line)) currentLines = frameLines;
  }
  return { frameText: frameLines.join('\n').trim(), blocks };
}

/** Reads the calendar around the events. Several calendars in one file are read as one. */
function parseFrame(frameText: string): ICAL.Component {
  try {
    return ICAL.Component.fromString(
      frameText.replace(/^END:VCALENDAR\s+BEGIN:VCALENDAR\n/gim, ''),
    );
  } catch {
    throw new UserFacingError('This calendar file is damaged or incomplete. Export it again.');
  }
}

/** Reads iCalendar text whose lines end in `\n`. An endless repeat stops a year after `today`. */
export async function parseCalendar(text: string, today: Day): Promise<CalendarSource> {
  const { frameText, blocks } = splitCalendar(text);
  const zones = readCalendarZones(parseFrame(frameText));
  const horizon = getEndOfDay(shiftMonths(today, 12));

  const problems: RowProblem[] = [];
  function addProblem(rowNumber: number, error: unknown): [] {
    if (error instanceof EntryLimitError) throw error;
    problems.push({
      rowNumber,
      reason: error instanceof UserFacingError ? error.message : 'The event is damaged.',
    });
    return [];
  }

  const parsedBlocks = await mapInSlices(blocks, ({ lines, lineNumber }) => {
    try {
      return parseEvent(lines.join('\n'), lineNumber, zones);
    } catch (error) {
      return addProblem(lineNumber, error);
    }
  });
  const events = parsedBlocks.flat();

  const occurrences: EventOccurrence[] = [];
  for (const [uid, revisions] of groupBy(events, (event) => event.uid)) {
    const expanded = await expandEvents(uid, revisions, {
      zones,
      horizon,
      previousCount: occurrences.length,
    }).catch((error: unknown) => addProblem(revisions[0]?.lineNumber ?? 0, error));
    for (const occurrence of expanded) {
      if (occurrences.push(occurrence) % SLICE_SIZE === 0) await yieldToEventLoop();
    }
    assertEntryLimit(occurrences.length);
  }

  const hasEndlessRepeat = events.some(({ rules }) => rules.some((rule) => !rule.isFinite()));
  return { kind: 'calendar', groups: groupOccurrences(occurrences), problems, hasEndlessRepeat };
}
