import { getTourStart } from '../agenda/entries';
import type { Day, WallClock } from '../calendar';
import { compareStrings } from '../collections';
import type { Cents } from '../money';
import { getDebt, getUnpaidPay } from '../pay';
import type { Tour, TourFields } from '../records/types';
import { isScheduled } from './totals';

export function isScheduledTour(tour: Tour, now: WallClock): boolean {
  return isScheduled({ bookingStatus: tour.bookingStatus, isFuture: getTourStart(tour) > now });
}

/** Returns the most that a payment can put on a tour. A tentative tour takes none. */
export function getPayableAmount(tour: Tour): Cents {
  return tour.deleted || tour.bookingStatus === 'tentative' ? 0 : getDebt(tour);
}

export interface Allocation {
  /** The positive share of each tour that gets one, by tour id. */
  shares: Map<string, Cents>;
  unallocated: Cents;
}

/** Spreads `amount` over `tours`, settling each in full from the oldest on. */
export function allocatePayment(tours: readonly Tour[], amount: Cents): Allocation {
  const oldestFirst = [...tours].sort(
    (left, right) =>
      compareStrings(getTourStart(left), getTourStart(right)) || compareStrings(left.id, right.id),
  );
  const allocation: Allocation = { shares: new Map(), unallocated: amount };
  for (const tour of oldestFirst) {
    const share = Math.min(allocation.unallocated, getPayableAmount(tour));
    if (share > 0) allocation.shares.set(tour.id, share);
    allocation.unallocated -= share;
  }
  return allocation;
}

/** Returns the edit that records `share` on a tour: its pay first, then its expenses. */
export function getPaymentChanges(tour: Tour, share: Cents, paidOn: Day): Partial<TourFields> {
  const payShare = Math.min(share, getUnpaidPay(tour));
  return {
    amountReceived: tour.amountReceived + payShare,
    expensesRepaid: tour.expensesRepaid + share - payShare,
    lastPaidOn: tour.lastPaidOn !== null && tour.lastPaidOn > paidOn ? tour.lastPaidOn : paidOn,
  };
}
