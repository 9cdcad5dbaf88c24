import { listFirstItems } from '../../../../shared/format/phrases';
import type { Ambiguity, ImportOptions } from '../importTypes';
import { inferAmountGrouping } from './amountCells';
import { COLUMN_NAMES, COLUMNS, type ColumnMapping, type ColumnName } from './columns';
import { inferDateOrder } from './dateCells';
import type { SpreadsheetSource } from './parseSpreadsheet';
import { isTickColumn } from './rowPay';
import type { SheetLayout } from './rowReader';

const AMOUNT_COLUMNS: ColumnName[] = [
  'pay',
  'rate',
  'collected',
  'cancellationFee',
  'tips',
  'expenses',
  'expensesRepaid',
];

/** Works out what the columns hold. `layout` is null while an ambiguity is unanswered. */
export function resolveLayout(
  { headers, rows, matchedColumns }: SpreadsheetSource,
  options: ImportOptions,
) {
  const columns = options.columns ?? matchedColumns;
  const listCells = (name: ColumnName) =>
    columns[name] === undefined ? [] : rows.map(({ cells }) => cells[columns[name] ?? -1] ?? '');
  const dates = inferDateOrder(listCells('date'));
  const amounts = inferAmountGrouping(AMOUNT_COLUMNS.flatMap(listCells));

  const ambiguities: Ambiguity[] = [];
  if ('example' in dates) ambiguities.push({ kind: 'dateOrder', ...dates });
  if ('example' in amounts) ambiguities.push({ kind: 'amountGrouping', ...amounts });
  const dateOrder = 'order' in dates ? dates.order : options.dateOrder;
  const isGroupedAmount = 'isGrouped' in amounts ? amounts.isGrouped : options.isGroupedAmount;
  const isResolved = dateOrder !== null && isGroupedAmount !== null && columns.date !== undefined;
  const layout: SheetLayout | null = isResolved
    ? { headers, columns, dateOrder, isGroupedAmount }
    : null;
  return { layout, ambiguities, hasTickColumn: isTickColumn(listCells('collected')) };
}

/** Says which columns are left out, and which empty cells take a default. */
export function describeAssumptions(
  { headers, rows }: SpreadsheetSource,
  columns: ColumnMapping,
): string[] {
  const datedRows = rows.filter(({ cells }) => /\d/.test(cells[columns.date ?? -1] ?? ''));
  const notes = COLUMN_NAMES.filter(
    (name) =>
      COLUMNS[name].fallback !== '' &&
      datedRows.some(({ cells }) => cells[columns[name] ?? -1] === ''),
  ).map((name) => `${COLUMNS[name].label}, where it is empty: ${COLUMNS[name].fallback}.`);
  const unusedHeaders = headers.filter(
    (_, index) => !Object.values(columns).includes(index) && rows.some(({ cells }) => cells[index]),
  );
  if (unusedHeaders.length > 0) {
    notes.push(
      `Not imported: ${listFirstItems(unusedHeaders, 10)}. You can match them under Columns.`,
    );
  }
  return notes;
}
