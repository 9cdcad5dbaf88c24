import { getTourStart, isTentative } from '@guidetally/domain/agenda/entries';
import { shiftMinutes, toLocalInstant, toWallClock } from '@guidetally/domain/calendar';
import { findUpcomingTours } from '../../../shared/database/entry.repository';
import { createFormatter } from '../../../shared/format/formatter';
import { joinDetails } from '../../../shared/format/phrases';
import type { Ports, Reminder } from '../../../shared/ports';
import type { Account } from '../../../shared/session/account';
import { getAccountKey, readJson, writeJson } from '../../../shared/utils/storage';

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_REMINDER_COUNT = 60;

/** Returns how long before a tour this device reminds, or null when reminders are off. */
export function loadLeadMin({ keyValueStore, userId }: Account): Promise<number | null> {
  return readJson<number>(keyValueStore, getAccountKey(userId, 'reminderLeadMin'));
}

export function saveLeadMin(
  { keyValueStore, userId }: Account,
  leadMin: number | null,
): Promise<void> {
  return writeJson(keyValueStore, getAccountKey(userId, 'reminderLeadMin'), leadMin);
}

async function planReminders(account: Account, ports: Ports, leadMin: number): Promise<Reminder[]> {
  const { formatWallClock } = createFormatter(ports.locale, account.settings.getState().currency);
  const tours = await account.database.read((reader) =>
    findUpcomingTours(
      reader,
      shiftMinutes(toWallClock(ports.getNow()), leadMin),
      MAX_REMINDER_COUNT,
    ),
  );
  return tours.map((tour) => ({
    tourId: tour.id,
    title: tour.title,
    body: joinDetails(
      formatWallClock(getTourStart(tour), 'weekdayShort'),
      isTentative(tour) && 'tentative',
      tour.meetingPoint,
    ),
    firesAt: toLocalInstant(shiftMinutes(getTourStart(tour), -leadMin)),
  }));
}

/** Makes the pending notifications match the next tours. */
export async function refreshReminders(account: Account, ports: Ports): Promise<void> {
  const { notifications } = ports;
  if (!notifications || !(await notifications.hasPermission())) return;
  const leadMin = await loadLeadMin(account);
  if (account.signal.aborted) return;
  const reminders = leadMin === null ? [] : await planReminders(account, ports, leadMin);
  if (!account.signal.aborted) await notifications.replaceScheduled(reminders);
}
