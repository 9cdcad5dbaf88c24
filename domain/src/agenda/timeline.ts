import { LIMITS } from '../limits';
import type { DaySchedule, MinuteRange, ScheduleItem } from './daySchedule';
import { isCancelled } from './entries';

export type TimelineRow =
  | ({ kind: 'item' } & ScheduleItem)
  | ({ kind: 'gap' } & MinuteRange)
  | { kind: 'now'; startMinute: number };

/** Returns the free intervals between a day's entries that could hold a tour. */
function findGaps({ timedItems, allDayItems, hasRest }: DaySchedule): MinuteRange[] {
  if (hasRest || allDayItems.length > 0) return [];
  const gaps: MinuteRange[] = [];
  let busyUntil: number | undefined;
  for (const { entry, startMinute, endMinute } of timedItems) {
    if (isCancelled(entry)) continue;
    if (busyUntil !== undefined && startMinute - busyUntil >= LIMITS.minDurationMin) {
      gaps.push({ startMinute: busyUntil, endMinute: startMinute });
    }
    busyUntil = Math.max(busyUntil ?? 0, endMinute);
  }
  return gaps;
}

/** Orders a day's timed entries, its gaps and, when `nowMinute` is given, the current time. */
export function buildTimeline(schedule: DaySchedule, nowMinute: number | null): TimelineRow[] {
  const rows: TimelineRow[] = [
    ...schedule.timedItems.map((item) => ({ kind: 'item' as const, ...item })),
    ...findGaps(schedule).map((gap) => ({ kind: 'gap' as const, ...gap })),
  ];
  if (nowMinute !== null && rows.length > 0) rows.push({ kind: 'now', startMinute: nowMinute });
  return rows.sort((left, right) => left.startMinute - right.startMinute);
}
