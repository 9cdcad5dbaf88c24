import { calculateFullPay, calculatePay } from '@guidetally/domain/pay';
import type { TourFields } from '@guidetally/domain/records/types';
import { UserFacingError } from '../../../../shared/format/describeFailure';
import type { RowReader } from './rowReader';
import { parseBookingWord, parsePaymentWord, parsePayTypeWord } from './wordCells';

/** Reads the rate. Where a stated pay differs from what the rate gives, the pay wins, as fixed. */
export function readRowRate(
  row: RowReader,
  tour: TourFields,
): Pick<TourFields, 'payType' | 'payRate'> {
  const statedType = row.readValue(
    'payType',
    parsePayTypeWord,
    'Write fixed, per participant or hourly.',
  );
  const payType = statedType ?? parsePayTypeWord(row.getHeader('rate')) ?? 'fixed';
  const payRate = row.readAmount('rate');
  const pay = row.readAmount('pay');
  if (payRate === undefined) return pay === undefined ? tour : { payType: 'fixed', payRate: pay };
  const isPayConsistent =
    pay === undefined ||
    tour.bookingStatus === 'cancelled' ||
    pay === calculateFullPay({ ...tour, payType, payRate });
  return isPayConsistent ? { payType, payRate } : { payType: 'fixed', payRate: pay };
}

/** A "Status" column holds booking states in some sheets and payment states in others. */
export function readBookingStatus(row: RowReader): TourFields['bookingStatus'] {
  if (parsePaymentWord(row.readText('status'))) return 'confirmed';
  return (
    row.readValue('status', parseBookingWord, 'Write confirmed, tentative or cancelled.') ??
    'confirmed'
  );
}

/** Returns the amount collected, `paid` for all of it, or undefined when the row does not say. */
function readCollected(row: RowReader, isTickColumn: boolean) {
  const cell = row.readText('collected');
  if (isTickColumn) return cell === '' || cell === '0' ? 0 : 'paid';
  const cellWord = parsePaymentWord(cell);
  if (cell !== '' && !cellWord) return row.readAmount('collected');

  const word =
    cellWord ??
    row.readValue('paymentStatus', parsePaymentWord, 'Write paid or unpaid.') ??
    parsePaymentWord(row.readText('status'));
  if (word === 'partial')
    throw new UserFacingError('A partly paid tour needs the amount collected.');
  return word === 'unpaid' ? 0 : (word ?? undefined);
}

/** True for a "Paid" column that holds only marks and blanks, where a blank means unpaid. */
export function isTickColumn(cells: readonly string[]): boolean {
  const marks = [...new Set(cells)].filter((cell) => cell !== '' && cell !== '0');
  return (
    marks.length > 0 && marks.every((cell) => cell === '1' || parsePaymentWord(cell) === 'paid')
  );
}

/** Completes a tour with what the row says was paid, tipped and spent. */
export function readRowPayment(row: RowReader, tour: TourFields, hasTickColumn: boolean) {
  const collected = readCollected(row, hasTickColumn);
  const expenses = row.readAmount('expenses') ?? 0;
  // Without a stated fee, a cancelled tour earns what was collected, so it never creates a debt.
  const impliedFee = collected === 'paid' ? calculateFullPay(tour) : (collected ?? 0);
  const cancellationFee =
    tour.bookingStatus === 'cancelled' ? (row.readAmount('cancellationFee') ?? impliedFee) : 0;
  const fields: TourFields = {
    ...tour,
    cancellationFee,
    expenses,
    tips: row.readAmount('tips') ?? 0,
    amountReceived:
      collected === 'paid' ? calculatePay({ ...tour, cancellationFee }) : (collected ?? 0),
    expensesRepaid: row.readAmount('expensesRepaid') ?? (collected === 'paid' ? expenses : 0),
  };
  return { fields, hasPaymentData: collected !== undefined };
}
