import { AMOUNT_ERROR_MESSAGES, type Cents } from '@guidetally/domain/money';
import { narrowFullWidth } from '@guidetally/domain/text';
import { UserFacingError } from '../../../../shared/format/describeFailure';
import { parseAmountCell } from './amountCells';
import { COLUMNS, type ColumnMapping, type ColumnName } from './columns';
import type { DateOrder } from './dateCells';

/** What people and accounting formats put in a cell that has no value. */
const NO_VALUE = /^([$€£]?\s*[-–—]+\s*[$€£]?|n\/a)$/i;
/** The apostrophe with which a spreadsheet keeps text from being a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@])/;

export interface SheetLayout {
  headers: string[];
  columns: ColumnMapping;
  dateOrder: DateOrder;
  isGroupedAmount: boolean;
}

/** Gives access to one row's cells by field. An unreadable cell throws an error that names it. */
export function createRowReader(
  cells: readonly string[],
  { headers, columns, isGroupedAmount }: SheetLayout,
) {
  function readText(name: ColumnName): string {
    const cell = cells[columns[name] ?? -1] ?? '';
    return NO_VALUE.test(cell) ? '' : cell.replace(FORMULA_GUARD, '');
  }

  function rejectCell(name: ColumnName, advice: string): never {
    throw new UserFacingError(
      `${COLUMNS[name].label} “${readText(name)}” can’t be read. ${advice}`,
    );
  }

  /** Returns undefined for an empty cell. */
  function readValue<Value>(
    name: ColumnName,
    parseCell: (cell: string) => Value | null,
    advice: string,
  ): Value | undefined {
    const cell = readText(name);
    return cell === '' ? undefined : (parseCell(narrowFullWidth(cell)) ?? rejectCell(name, advice));
  }

  function readAmount(name: ColumnName): Cents | undefined {
    if (readText(name) === '') return undefined;
    const parsed = parseAmountCell(readText(name), isGroupedAmount);
    return 'cents' in parsed ? parsed.cents : rejectCell(name, AMOUNT_ERROR_MESSAGES[parsed.error]);
  }

  const readLine = (name: ColumnName) => readText(name).replace(/\s+/g, ' ');
  const getHeader = (name: ColumnName) => headers[columns[name] ?? -1] ?? '';
  return { readText, readLine, readValue, readAmount, getHeader, rejectCell };
}

export type RowReader = ReturnType<typeof createRowReader>;
