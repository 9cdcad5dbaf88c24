import type { Instant } from '@guidetally/domain/records/types';
import type { LockedAccount } from '../database/accountLock';

/** Returns the last cursor that was given to a device, or null for an unknown device. */
export async function findIssuedCursor(
  account: LockedAccount,
  deviceId: string,
): Promise<Instant | null> {
  const [device] = await account.manager.query<{ issued_cursor: number }[]>(
    'SELECT issued_cursor FROM devices WHERE user_id = $1 AND id = $2',
    [account.userId, deviceId],
  );
  return device ? new Date(device.issued_cursor).toISOString() : null;
}

export async function saveIssuedCursor(
  account: LockedAccount,
  deviceId: string,
  cursor: Instant,
): Promise<void> {
  await account.manager.query(
    `INSERT INTO devices (user_id, id, issued_cursor) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, id) DO UPDATE SET issued_cursor = excluded.issued_cursor`,
    [account.userId, deviceId, Date.parse(cursor)],
  );
}
