import { formatPlainAmount } from '@guidetally/domain/money';
import { getOverpayment, getUnpaidPay } from '@guidetally/domain/pay';
import type { Operator, Tour } from '@guidetally/domain/records/types';
import Papa from 'papaparse';
import { BOOKING_STATUS_DISPLAY, PAY_TYPE_DISPLAY } from '../../../shared/design/enumDisplay';
import { getOperatorName } from '../../../shared/format/phrases';
import type { DeviceLocale } from '../../../shared/ports';

/** Papa's own pattern misses a formula that spans lines. */
const FORMULA_START = /^[=+\-@\t\r]/;

interface CsvOptions {
  operators: ReadonlyMap<string, Operator>;
  currency: string;
  locale: DeviceLocale;
}

/** Writes one row a tour, with the separators that the locale's spreadsheets expect. */
export function buildEarningsCsv(
  tours: readonly Tour[],
  { operators, currency, locale }: CsvOptions,
): string {
  const usesDecimalComma = locale.decimalSeparator === ',';
  const formatAmount = (cents: number) => formatPlainAmount(cents, usesDecimalComma ? ',' : '.');
  const columns: Record<string, (tour: Tour) => string | number | null> = {
    Date: (tour) => tour.date,
    Time: (tour) => tour.meetingTime,
    Tour: (tour) => tour.title,
    Operator: (tour) => getOperatorName(operators.get(tour.operatorId)),
    Status: (tour) => BOOKING_STATUS_DISPLAY[tour.bookingStatus].label,
    Minutes: (tour) => tour.durationMin,
    Participants: (tour) => tour.participants,
    'Pay type': (tour) => PAY_TYPE_DISPLAY[tour.payType].label,
    Rate: (tour) => formatAmount(tour.payRate),
    'Cancellation fee': (tour) => formatAmount(tour.cancellationFee),
    Earned: (tour) => formatAmount(tour.payAmount),
    Collected: (tour) => formatAmount(tour.amountCollected),
    Outstanding: (tour) => formatAmount(getUnpaidPay(tour)),
    Tips: (tour) => formatAmount(tour.tips),
    Expenses: (tour) => formatAmount(tour.expenses),
    'Expenses repaid': (tour) => formatAmount(tour.expensesRepaid),
    Overpaid: (tour) => formatAmount(getOverpayment(tour)),
    'Last paid on': (tour) => tour.lastPaidOn,
    Currency: () => currency,
  };
  const rows = tours.map((tour) => Object.values(columns).map((getCell) => getCell(tour)));
  const csv = Papa.unparse([Object.keys(columns), ...rows], {
    delimiter: usesDecimalComma ? ';' : ',',
    escapeFormulae: FORMULA_START,
  });
  // Excel reads a file as UTF-8 only when it starts with a byte-order mark.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
