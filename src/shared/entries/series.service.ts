import {
  getEntryDays,
  getInterval,
  type Entry,
  type EntryTiming,
} from '@guidetally/domain/agenda/entries';
import { findOverlaps, indexEntriesByDay } from '@guidetally/domain/agenda/overlaps';
import {
  expandRepeatRule,
  moveEntryToDay,
  type RepeatRule,
} from '@guidetally/domain/agenda/series';
import {
  clampToSupportedDays,
  shiftDays,
  shiftMonths,
  type Day,
} from '@guidetally/domain/calendar';
import { isTour, type FieldsByTable } from '@guidetally/domain/records/types';
import type { Reader } from '../database/database';
import { findEntries, findLaterSeriesIds, type EntryTable } from '../database/entry.repository';
import { addRecords, writeRecords, type RecordStore } from '../database/recordWriter';
import { UserFacingError } from '../format/describeFailure';

export interface Occurrence<Fields> {
  fields: Fields;
  overlaps: Entry[];
}

/** Returns a rule that does not repeat, with one month from `firstDay` as its proposed length. */
export function createRepeatRule(firstDay: Day): RepeatRule {
  const until = clampToSupportedDays(shiftDays(shiftMonths(firstDay, 1), -1));
  return { mode: 'once', weekdays: [], until, pickedDays: [], skipsClashes: false };
}

/** Places an entry on each of the sorted `days`, and finds what it would overlap there. */
export async function planOccurrences<Fields extends EntryTiming>(
  reader: Reader,
  entry: Fields,
  days: readonly Day[],
): Promise<Occurrence<Fields>[]> {
  const occurrences = days.map((day) => moveEntryToDay(entry, day));
  const [firstDay] = days;
  const lastOccurrence = occurrences.at(-1);
  if (!firstDay || !lastOccurrence) return [];
  const range = { from: firstDay, to: getEntryDays(lastOccurrence).to };
  const entriesByDay = indexEntriesByDay(await findEntries(reader, range), range);
  return occurrences.map((fields) => ({ fields, overlaps: findOverlaps(fields, entriesByDay) }));
}

export function selectKeptOccurrences<Fields>(occurrences: Occurrence<Fields>[], rule: RepeatRule) {
  return rule.skipsClashes
    ? occurrences.filter(({ overlaps }) => overlaps.length === 0)
    : occurrences;
}

/** Creates one entry for each date of `rule`, in one transaction and under one series id. */
export async function addSeries<Table extends EntryTable>(
  store: RecordStore,
  table: Table,
  entry: FieldsByTable[Table],
  rule: RepeatRule,
) {
  const expansion = expandRepeatRule(getEntryDays(entry).from, rule);
  if ('error' in expansion) throw new UserFacingError(expansion.error);
  const planned = await store.database.read((reader) =>
    planOccurrences(reader, entry, expansion.days),
  );
  const occurrences = selectKeptOccurrences(planned, rule);
  const [first] = occurrences;
  if (!first) throw new UserFacingError('Every date clashes, so there is nothing to add.');

  const seriesId = store.createId();
  const undo = await writeRecords(store, (writer) =>
    addRecords(
      writer,
      table,
      occurrences.map(({ fields }) => [store.createId(), { ...fields, seriesId }]),
    ),
  );
  return { undo, count: occurrences.length, firstDay: getEntryDays(first.fields).from };
}

export function findLaterIds(reader: Reader, entry: Entry): Promise<string[]> {
  return findLaterSeriesIds(
    reader,
    isTour(entry) ? 'tours' : 'commitments',
    entry.seriesId,
    getInterval(entry).start,
  );
}
