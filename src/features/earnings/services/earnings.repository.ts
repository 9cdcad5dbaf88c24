import {
  getDayPart,
  getEndOfDay,
  getStartOfDay,
  shiftDays,
  type DayRange,
  type WallClock,
} from '@guidetally/domain/calendar';
import type { TourGroup } from '@guidetally/domain/earnings/totals';
import type { Cents } from '@guidetally/domain/money';
import type { Tour } from '@guidetally/domain/records/types';
import type { Reader } from '../../../shared/database/database';
import { selectRecords } from '../../../shared/database/record.repository';

const TOURS_WITH_DEBT = `INDEXED BY tours_with_debt WHERE deleted = 0 AND debt > 0 AND bookingStatus != 'tentative'`;

/** What one operator owes for tours already given, and how old that debt is. */
export interface OperatorDebt {
  operatorId: string;
  tourCount: number;
  oldestStart: WallClock;
  total: Cents;
  upTo30Days: Cents;
  upTo60Days: Cents;
  over60Days: Cents;
}

/** Sums the tours of a range that lies within one year. */
export async function findTourGroups(
  reader: Reader,
  { from, to }: DayRange,
  now: WallClock,
): Promise<TourGroup[]> {
  const groups = await reader.selectRows<TourGroup>(
    `SELECT CAST(substr(start, 6, 2) AS INTEGER) AS month, operatorId, bookingStatus, start > ? AS isFuture,
       count(*) AS tourCount, sum(durationMin) AS durationMin, sum(payAmount) AS payAmount,
       sum(amountCollected) AS amountCollected, sum(tips) AS tips, sum(expenses) AS expenses
     FROM tours WHERE deleted = 0 AND start BETWEEN ? AND ?
     GROUP BY month, operatorId, bookingStatus, isFuture`,
    [now, getStartOfDay(from), getEndOfDay(to)],
  );
  return groups.map((group) => ({ ...group, isFuture: Boolean(group.isFuture) }));
}

/** Returns each operator's debt over all years, largest first. */
export function findOperatorDebts(reader: Reader, now: WallClock): Promise<OperatorDebt[]> {
  const getCutoff = (ageDays: number) => getStartOfDay(shiftDays(getDayPart(now), -ageDays));
  return reader.selectRows(
    `SELECT *, total - upTo30Days - over60Days AS upTo60Days FROM (
       SELECT operatorId, count(*) AS tourCount, min(start) AS oldestStart, sum(debt) AS total,
         sum(iif(start >= ?, debt, 0)) AS upTo30Days, sum(iif(start < ?, debt, 0)) AS over60Days
       FROM tours ${TOURS_WITH_DEBT} AND start <= ? GROUP BY operatorId
     ) ORDER BY total DESC`,
    [getCutoff(30), getCutoff(60), now],
  );
}

export async function findOperatorDebt(
  reader: Reader,
  operatorId: string,
  now: WallClock,
): Promise<OperatorDebt | null> {
  return (
    (await findOperatorDebts(reader, now)).find((debt) => debt.operatorId === operatorId) ?? null
  );
}

/** Returns an operator's tours that can take a payment, oldest first. A limit of -1 is none. */
export function findUnpaidTours(reader: Reader, operatorId: string, limit = -1): Promise<Tour[]> {
  return selectRecords(
    reader,
    'tours',
    `${TOURS_WITH_DEBT} AND operatorId = ? ORDER BY start LIMIT ?`,
    [operatorId, limit],
  );
}

export function findPastTentativeTours(
  reader: Reader,
  now: WallClock,
  limit: number,
): Promise<Tour[]> {
  return selectRecords(
    reader,
    'tours',
    `INDEXED BY tours_tentative WHERE deleted = 0 AND bookingStatus = 'tentative' AND start <= ? ORDER BY start DESC LIMIT ?`,
    [now, limit],
  );
}
