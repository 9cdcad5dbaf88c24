import { getTourStart } from '@guidetally/domain/agenda/entries';
import type { WallClock } from '@guidetally/domain/calendar';
import { groupBy, splitIntoChunks } from '@guidetally/domain/collections';
import { calculatePay } from '@guidetally/domain/pay';
import { createRecord } from '@guidetally/domain/records/edit';
import { findRecordError } from '@guidetally/domain/sync/wire';
import { normalizeName } from '@guidetally/domain/text';
import type { Reader } from '../../../shared/database/database';
import { findOperators } from '../../../shared/database/operator.repository';
import { findTemplates } from '../../../shared/database/template.repository';
import { mapInSlices, SLICE_SIZE } from '../../../shared/utils/async';
import { readCalendar } from './calendar/readCalendar';
import type { ImportSource } from './importSource';
import { findKnownRecords, getImportStamp, isImportable } from './importStamps';
import type { Candidate, FileReading, ImportOptions } from './importTypes';
import { readSpreadsheet } from './spreadsheet/readSpreadsheet';

/** The preview of an import. `candidates` holds only what would be added. */
export interface ImportPlan extends FileReading {
  options: ImportOptions;
  existing: Candidate[];
  /** How many of the new tours are past and confirmed, with no payment data. */
  unknownPaymentCount: number;
  needsOperator: boolean;
}

/** Checks the record limits, and turns `meetingPoint: …` into `Meeting point: …`. */
function findCandidateError({ table, id, fields }: Candidate): string | undefined {
  // A missing operator is asked for once in the preview, and is no fault of the row.
  const record = createRecord(table, id, { ...fields, operatorId: id }, getImportStamp(undefined));
  return findRecordError({ table, record })?.replace(
    /^(\w)(\w*)/,
    (_, initial: string, rest: string) =>
      initial.toUpperCase() + rest.replace(/[A-Z]/g, ' $&').toLowerCase(),
  );
}

/** Looks in both tables, because a group of events may have been imported as the other kind. */
async function findKnownIds(reader: Reader, candidates: Candidate[]): Promise<Set<string>> {
  const knownIds = new Set<string>();
  for (const ids of splitIntoChunks(
    candidates.map(({ id }) => id),
    SLICE_SIZE,
  )) {
    for (const table of ['tours', 'commitments'] as const) {
      for (const [id, known] of await findKnownRecords(reader, table, ids))
        if (!isImportable(known)) knownIds.add(id);
    }
  }
  return knownIds;
}

/** Returns the ids of candidates that are stored already, under that id or with the same start and title. */
async function findExistingIds(reader: Reader, candidates: Candidate[]): Promise<Set<string>> {
  const existingIds = await findKnownIds(reader, candidates);
  const tours = await reader.selectRows<{ id: string; start: WallClock; title: string }>(
    `SELECT id, start, body ->> 'title' AS title FROM tours WHERE deleted = 0`,
  );
  const otherTours = groupBy(
    tours.filter(({ id }) => !existingIds.has(id)),
    ({ start, title }) => start + normalizeName(title),
  );
  for (const { id, table, fields } of candidates) {
    if (
      table === 'tours' &&
      !existingIds.has(id) &&
      otherTours.get(getTourStart(fields) + normalizeName(fields.title))?.pop()
    )
      existingIds.add(id);
  }
  return existingIds;
}

/** Works out what importing `source` would do, without changing anything. */
export async function planImport(
  reader: Reader,
  source: ImportSource,
  options: ImportOptions,
  now: WallClock,
): Promise<ImportPlan> {
  const context = {
    options,
    operators: await findOperators(reader),
    templates: await findTemplates(reader),
  };
  const reading = await (source.kind === 'calendar'
    ? readCalendar(source, context)
    : readSpreadsheet(source, context));
  const existingIds = await findExistingIds(reader, reading.candidates);
  const plan: ImportPlan = {
    ...reading,
    options,
    candidates: [],
    existing: [],
    newOperators: new Map(),
    unknownPaymentCount: 0,
    needsOperator: false,
  };

  function addTour(candidate: Candidate & { table: 'tours' }) {
    const { fields, hasPaymentData } = candidate;
    const newOperator = reading.newOperators.get(fields.operatorId);
    if (newOperator) plan.newOperators.set(fields.operatorId, newOperator);
    if (fields.operatorId === '') plan.needsOperator = true;

    const isPaymentUnknown =
      !hasPaymentData && fields.bookingStatus === 'confirmed' && getTourStart(fields) <= now;
    if (isPaymentUnknown) plan.unknownPaymentCount += 1;
    const payment = isPaymentUnknown &&
      options.assumesPastPaid && {
        amountReceived: calculatePay(fields),
        expensesRepaid: fields.expenses,
      };
    plan.candidates.push({ ...candidate, fields: { ...fields, ...payment } });
  }

  await mapInSlices(reading.candidates, (candidate) => {
    if (existingIds.has(candidate.id)) return plan.existing.push(candidate);
    const reason = findCandidateError(candidate);
    if (reason) return plan.problems.push({ rowNumber: candidate.rowNumber, reason });
    return candidate.table === 'tours' ? addTour(candidate) : plan.candidates.push(candidate);
  });
  plan.problems.sort((left, right) => left.rowNumber - right.rowNumber);
  return plan;
}
