import { MS_PER_DAY } from '@guidetally/domain/calendar';
import { LIMITS } from '@guidetally/domain/limits';
import { getPhotoUrl } from '@guidetally/domain/photos';
import { isTombstone } from '@guidetally/domain/records/types';
import { createTombstone, mergePush } from '@guidetally/domain/sync/merge';
import {
  getChangeKey,
  isRestoreDetected,
  syncRequestSchema,
  type Change,
  type SyncResponse,
} from '@guidetally/domain/sync/protocol';
import { parseWireChanges, toWireChange } from '@guidetally/domain/sync/wire';
import { parseRequest } from '@guidetally/domain/validation';
import type { FakeAccount } from './fakeState';

export function storeChanges(account: FakeAccount, changes: Change[], now: Date): void {
  for (const change of changes) {
    account.syncStamp = Math.max(account.syncStamp, now.getTime()) + 1;
    account.rows.delete(getChangeKey(change));
    account.rows.set(getChangeKey(change), {
      change,
      syncStamp: account.syncStamp,
      storedAt: now.getTime(),
    });
  }
}

export function exchangeChanges(
  account: FakeAccount,
  body: unknown,
  now: Date,
  pageSize: number,
): SyncResponse {
  const request = parseRequest(syncRequestSchema, body);
  const { since, deviceId } = request;
  const issuedCursor = account.issuedCursors.get(deviceId ?? '') ?? null;
  if (since && isRestoreDetected(request, issuedCursor)) {
    return { changes: [], serverTime: since, hasMore: false, reset: true, rejected: [] };
  }

  const cursor = since ? Date.parse(since) : 0;
  const page = [...account.rows.values()]
    .filter((row) => row.syncStamp > cursor)
    .slice(0, pageSize);
  const pageEndStamp = page.at(-1)?.syncStamp ?? account.syncStamp;
  const hasMore = pageEndStamp < account.syncStamp;

  const { changes, rejected } = parseWireChanges(request.changes);
  const pushedKeys = new Set(changes.map(getChangeKey));
  const stored = [...pushedKeys].flatMap((key) => account.rows.get(key)?.change ?? []);
  const { writes, corrections } = mergePush(changes, stored, (id) =>
    account.files.has(id) ? getPhotoUrl(id) : null,
  );
  storeChanges(account, writes, now);

  const serverTime = new Date(hasMore ? pageEndStamp : account.syncStamp).toISOString();
  if (deviceId && (since === null || serverTime > (issuedCursor ?? '')))
    account.issuedCursors.set(deviceId, serverTime);
  const pulled = page
    .map((row) => row.change)
    .filter((change) => !pushedKeys.has(getChangeKey(change)));
  return {
    changes: [...pulled, ...corrections].map(toWireChange),
    serverTime,
    hasMore,
    reset: false,
    rejected,
  };
}

export function purgeDeletions(account: FakeAccount, now: Date): void {
  const cutoff = now.getTime() - LIMITS.deletionRetentionDays * MS_PER_DAY;
  for (const {
    change: { table, record },
    storedAt,
  } of [...account.rows.values()]) {
    if (!record.deleted || isTombstone(record) || storedAt > cutoff) continue;
    if (table === 'photos') account.files.delete(record.id);
    storeChanges(account, [{ table, record: createTombstone(record) }], now);
  }
}
