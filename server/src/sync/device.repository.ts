import { ApiError } from '@guidetally/domain/apiErrors';
import type { Instant } from '@guidetally/domain/records/types';
import type { SyncRequest } from '@guidetally/domain/sync/protocol';
import type { EntityManager } from 'typeorm';

/** Returns the account's latest stamp, and the last cursor given to the device if it is known. */
export async function findSyncPosition(
  manager: EntityManager,
  userId: string,
  deviceId: string | undefined,
): Promise<{ syncStamp: number; issuedCursor: Instant | null }> {
  const [row] = await manager.query<{ sync_stamp: number; issued_cursor: number | null }[]>(
    `SELECT sync_stamp, (SELECT issued_cursor FROM devices WHERE user_id = $1 AND id = $2)
     FROM users WHERE id = $1`,
    [userId, deviceId],
  );
  if (!row) throw new ApiError('account_deleted');
  return {
    syncStamp: row.sync_stamp,
    issuedCursor: row.issued_cursor === null ? null : new Date(row.issued_cursor).toISOString(),
  };
}

/**
 * Remembers a device's cursor. Only a sync from the start lowers it, so a request that timed out
 * and is handled late does not look like a restore.
 */
export async function saveIssuedCursor(
  manager: EntityManager,
  userId: string,
  { deviceId, since }: SyncRequest,
  cursor: number,
): Promise<void> {
  await manager.query(
    `INSERT INTO devices (user_id, id, issued_cursor)
     SELECT id, $2, $3 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id, id) DO UPDATE SET issued_cursor = $3 WHERE $4 OR devices.issued_cursor < $3`,
    [userId, deviceId, cursor, since === null],
  );
}
