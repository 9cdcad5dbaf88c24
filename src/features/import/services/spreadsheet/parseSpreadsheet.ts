import Papa from 'papaparse';
import { UserFacingError } from '../../../../shared/format/describeFailure';
import { assertEntryLimit } from '../entryLimit';
import { matchColumns, type ColumnMapping } from './columns';
import { parseDateCell } from './dateCells';

const DELIMITERS = ['\t', ';', ',', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;

export interface SheetRow {
  /** As a spreadsheet app numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface SpreadsheetSource {
  kind: 'spreadsheet';
  headers: string[];
  rows: SheetRow[];
  matchedColumns: ColumnMapping;
}

const countFilledCells = (cells: string[]) => cells.filter((cell) => cell.trim() !== '').length;

/** Finds the delimiter and row that yield the most known headers, which skips any title above. */
function findHeader(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, rowIndex) => {
        const matchCount = Object.keys(matchColumns(cells)).length;
        // One match proves nothing: a data row can hold the word "Tour".
        return {
          delimiter,
          cells,
          rowIndex,
          matchCount: matchCount > 1 ? matchCount : 0,
          cellCount: countFilledCells(cells),
        };
      },
    ),
  );
  return candidates.sort(
    (left, right) => right.matchCount - left.matchCount || right.cellCount - left.cellCount,
  )[0];
}

function parseRows(text: string, delimiter: string, firstRowNumber: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new UserFacingError(
          `Row ${rowNumber} has a stray quotation mark, so the rows after it can’t be told apart. Remove it, or save the file again as CSV.`,
        );
      }
      if (rowNumber >= firstRowNumber && countFilledCells(cells) > 0) {
        assertEntryLimit(rows.push({ rowNumber, cells: cells.map((cell) => cell.trim()) }));
      }
    },
  });
  return rows;
}

/** Splits delimited text, whose lines end in `\n`, into its header and its non-empty rows. */
export function parseSpreadsheet(text: string): SpreadsheetSource {
  const header = findHeader(text);
  if (!header || header.cellCount === 0) throw new UserFacingError('This file is empty.');
  const isDataRow =
    header.matchCount === 0 &&
    header.cells.some(
      (cell) => parseDateCell(cell, 'dayFirst') ?? parseDateCell(cell, 'monthFirst'),
    );
  const headers = header.cells.map(
    (cell, index) => (isDataRow ? '' : cell.trim()) || `Column ${index + 1}`,
  );
  const rows = parseRows(text, header.delimiter, isDataRow ? 1 : header.rowIndex + 2);
  return { kind: 'spreadsheet', headers, rows, matchedColumns: matchColumns(headers) };
}
