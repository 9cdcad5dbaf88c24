import {
  clampToSupportedDays,
  getMonthRange,
  getWeekRange,
  shiftDays,
  shiftMonths,
  type Day,
  type DayRange,
  type WeekStart,
} from '@guidetally/domain/calendar';

export type AgendaView = 'day' | 'week' | 'month';

export function getPeriodRange(view: AgendaView, day: Day, weekStart: WeekStart): DayRange {
  if (view === 'day') return { from: day, to: day };
  return view === 'week' ? getWeekRange(day, weekStart) : getMonthRange(day);
}

export function shiftPeriod(view: AgendaView, day: Day, direction: -1 | 1): Day {
  const dayCount = view === 'week' ? 7 : 1;
  return clampToSupportedDays(
    view === 'month' ? shiftMonths(day, direction) : shiftDays(day, direction * dayCount),
  );
}
