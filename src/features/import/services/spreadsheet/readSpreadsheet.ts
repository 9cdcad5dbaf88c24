import { DEFAULT_TOUR_FIELDS, getOperatorPay } from '@guidetally/domain/records/defaults';
import { operatorSchema } from '@guidetally/domain/records/schemas';
import type { OperatorFields } from '@guidetally/domain/records/types';
import { foldText, normalizeName } from '@guidetally/domain/text';
import { UserFacingError } from '../../../../shared/format/describeFailure';
import { mapInSlices } from '../../../../shared/utils/async';
import { deriveId } from '../deriveId';
import type { FileReading, ImportContext } from '../importTypes';
import { DEFAULT_TITLE } from './columns';
import { parseDateCell } from './dateCells';
import type { SheetRow, SpreadsheetSource } from './parseSpreadsheet';
import { readBookingStatus, readRowPayment, readRowRate } from './rowPay';
import { createRowReader, type RowReader, type SheetLayout } from './rowReader';
import { readRowSchedule } from './rowSchedule';
import { describeAssumptions, resolveLayout } from './sheetLayout';

const TOTALS_WORD = /\b((sub)?total[es]?|sum|summe|gesamt|somme|suma)\b/;

function assertTourRow(cells: string[], row: RowReader, { headers, dateOrder }: SheetLayout): void {
  if (cells.slice(headers.length).some(Boolean)) {
    throw new UserFacingError(
      'The row has more cells than the header. A cell probably holds a separator without quotation marks.',
    );
  }
  if (parseDateCell(row.readText('date'), dateOrder)) return;
  const hasOnlyFigures =
    row.readText('date') + row.readText('title') + row.readText('operator') === '' &&
    row.readText('pay') !== '';
  if (hasOnlyFigures || TOTALS_WORD.test(foldText(cells.join(' '))))
    throw new UserFacingError('Totals row, skipped.');
}

const parseParticipants = (cell: string) =>
  /^\d+([.,]0{1,2})?(\s*[a-z]+)?$/i.test(cell) ? Number.parseInt(cell, 10) : null;

/** Turns a spreadsheet's rows into tours. */
export async function readSpreadsheet(
  source: SpreadsheetSource,
  { options, operators, templates }: ImportContext,
): Promise<FileReading> {
  const { layout, ambiguities, hasTickColumn } = resolveLayout(source, options);
  const reading: FileReading = {
    candidates: [],
    problems: [],
    newOperators: new Map(),
    ambiguities,
    notes: [],
  };
  if (!layout) return reading;

  reading.notes = describeAssumptions(source, layout.columns);

  const operatorsByName = new Map<string, OperatorFields & { id: string }>(
    operators.map((operator) => [normalizeName(operator.name), operator]),
  );
  const templatesByName = new Map(
    templates.map((template) => [normalizeName(template.name), template]),
  );
  const repeatCounts = new Map<string, number>();

  function resolveOperator(row: RowReader) {
    const name = row.readLine('operator');
    if (name === '') return operators.find(({ id }) => id === options.operatorId);
    const key = normalizeName(name);
    if (!operatorsByName.has(key)) {
      const nameError = operatorSchema.shape.name.safeParse(name).error?.issues[0]?.message;
      if (nameError) row.rejectCell('operator', nameError);
      const id = deriveId('operator', key);
      const fields: OperatorFields = {
        name,
        defaultPayType: 'fixed',
        defaultPayRate: 0,
        contactNote: '',
      };
      reading.newOperators.set(id, fields);
      operatorsByName.set(key, { ...fields, id });
    }
    return operatorsByName.get(key);
  }

  const readRow = ({ cells, rowNumber }: SheetRow) => {
    const row = createRowReader(cells, layout);
    assertTourRow(cells, row, layout);
    const schedule = readRowSchedule(row, layout.dateOrder);
    const operator = resolveOperator(row);
    const title = row.readLine('title') || DEFAULT_TITLE;
    const template = templatesByName.get(normalizeName(title));
    const tour = {
      ...DEFAULT_TOUR_FIELDS,
      ...schedule,
      ...(operator && { operatorId: operator.id, ...getOperatorPay(operator) }),
      ...(template && { templateId: template.id, color: template.color }),
      title,
      participants: row.readValue('participants', parseParticipants, 'Write a whole number.') ?? 0,
      meetingPoint: row.readLine('meetingPoint'),
      notes: row.readText('notes'),
      bookingStatus: readBookingStatus(row),
    };

    // Counted before the amounts are read, so correcting one of two equal rows keeps both ids.
    const identity = [
      tour.date,
      tour.meetingTime,
      normalizeName(title),
      normalizeName(row.readText('operator')),
    ].join('\n');
    const repeatNumber = repeatCounts.get(identity) ?? 0;
    repeatCounts.set(identity, repeatNumber + 1);

    const payment = readRowPayment(row, { ...tour, ...readRowRate(row, tour) }, hasTickColumn);
    reading.candidates.push({
      id: deriveId('row', identity, repeatNumber),
      rowNumber,
      table: 'tours',
      ...payment,
    });
  };

  await mapInSlices(source.rows, (sheetRow) => {
    try {
      readRow(sheetRow);
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      reading.problems.push({ rowNumber: sheetRow.rowNumber, reason: error.message });
    }
  });
  return reading;
}
