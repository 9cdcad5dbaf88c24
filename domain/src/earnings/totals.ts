import { sumBy } from '../collections';
import { divideHalfUp, type Cents } from '../money';
import type { BookingStatus } from '../records/types';

/** The sums over tours that share a month, an operator, a booking status and a side of now. */
export interface TourGroup {
  /** 1-based. */
  month: number;
  operatorId: string;
  bookingStatus: BookingStatus;
  isFuture: boolean;
  tourCount: number;
  durationMin: number;
  payAmount: Cents;
  amountCollected: Cents;
  tips: Cents;
  expenses: Cents;
}

export interface EarningsTotals {
  earned: Cents;
  collected: Cents;
  outstanding: Cents;
  /** The part of `earned` that comes from scheduled tours. */
  scheduled: Cents;
  /** The part of `outstanding` that comes from tours already given. */
  owed: Cents;
  tips: Cents;
  expenses: Cents;
  /** Cancelled tours count in none of the last three. */
  tourCount: number;
  workedMin: number;
  payPerHour: Cents | null;
}

/** Scheduled work is never owed: it has not started, or is not confirmed yet. */
export function isScheduled({
  isFuture,
  bookingStatus,
}: Pick<TourGroup, 'isFuture' | 'bookingStatus'>): boolean {
  return isFuture || bookingStatus === 'tentative';
}

export function sumEarnings(groups: readonly TourGroup[]): EarningsTotals {
  const getPay = (group: TourGroup) => group.payAmount;
  const getOutstanding = (group: TourGroup) => group.payAmount - group.amountCollected;
  const workedGroups = groups.filter(({ bookingStatus }) => bookingStatus !== 'cancelled');
  const workedMin = sumBy(workedGroups, (group) => group.durationMin);
  return {
    earned: sumBy(groups, getPay),
    collected: sumBy(groups, (group) => group.amountCollected),
    outstanding: sumBy(groups, getOutstanding),
    scheduled: sumBy(groups.filter(isScheduled), getPay),
    owed: sumBy(
      groups.filter((group) => !isScheduled(group)),
      getOutstanding,
    ),
    tips: sumBy(groups, (group) => group.tips),
    expenses: sumBy(groups, (group) => group.expenses),
    tourCount: sumBy(workedGroups, (group) => group.tourCount),
    workedMin,
    payPerHour: workedMin === 0 ? null : divideHalfUp(sumBy(workedGroups, getPay) * 60, workedMin),
  };
}
