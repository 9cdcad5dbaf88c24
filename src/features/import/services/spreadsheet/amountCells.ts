import { parseTypedAmount, type ParsedAmount } from '@guidetally/domain/money';

function isAmbiguousAmount(cell: string): boolean {
  const parsed = parseTypedAmount(cell, '');
  return 'error' in parsed && parsed.error === 'ambiguous';
}

const findSeparator = (cell: string) => /\d([.,])\d/.exec(cell)?.[1] ?? '';

/** Reads an amount. `isGrouped` says whether the separator in `1.234` groups thousands. */
export function parseAmountCell(cell: string, isGrouped: boolean): ParsedAmount {
  if (isAmbiguousAmount(cell) && isGrouped) return parseTypedAmount(cell, findSeparator(cell));
  const parsed = parseTypedAmount(cell, '');
  // Cells formatted with more than two decimals end in zeros.
  return 'cents' in parsed
    ? parsed
    : parseTypedAmount(cell.replace(/([.,]\d\d)0+(?=\D*$)/, '$1'), '');
}

/** Infers from the other amounts what `1.234` means, or returns an amount that stays ambiguous. */
export function inferAmountGrouping(
  cells: readonly string[],
): { isGrouped: boolean } | { example: string } {
  const distinctCells = [...new Set(cells)];
  const ambiguousCells = distinctCells.filter(isAmbiguousAmount);
  const [example] = ambiguousCells;
  if (example === undefined) return { isGrouped: false };
  const decimalSeparators = new Set(
    distinctCells.flatMap((cell) => /\d([.,])\d{1,2}\D*$/.exec(cell)?.[1] ?? []),
  );
  if (decimalSeparators.size !== 1) return { example };
  return { isGrouped: ambiguousCells.every((cell) => !decimalSeparators.has(findSeparator(cell))) };
}
