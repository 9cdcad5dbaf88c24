import type { DaySchedule } from '@guidetally/domain/agenda/daySchedule';
import type { DayRange, WallClock } from '@guidetally/domain/calendar';
import type { Operator, Tour } from '@guidetally/domain/records/types';
import type { Reader } from '../../../shared/database/database';
import { findSchedules, findUpcomingTours } from '../../../shared/database/entry.repository';
import { findOperatorsById } from '../../../shared/database/operator.repository';
import type { AgendaView } from './period';

export type OperatorsById = ReadonlyMap<string, Operator>;

/** Everything that one period shows. It names its own view, so a stale one still renders whole. */
export interface AgendaPeriod {
  view: AgendaView;
  range: DayRange;
  schedules: DaySchedule[];
  operators: OperatorsById;
  nextTour: Tour | undefined;
}

export async function findAgendaPeriod(
  reader: Reader,
  view: AgendaView,
  range: DayRange,
  now: WallClock,
): Promise<AgendaPeriod> {
  const [schedules, operators, [nextTour]] = await Promise.all([
    findSchedules(reader, range),
    findOperatorsById(reader),
    findUpcomingTours(reader, now, 1),
  ]);
  return { view, range, schedules, operators, nextTour };
}
