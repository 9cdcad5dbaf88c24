import { getPhotoUrl } from '@guidetally/domain/photos';
import { mergePush } from '@guidetally/domain/sync/merge';
import {
  getChangeKey,
  getRecordKey,
  isRestoreDetected,
  type Change,
  type SyncRequest,
  type SyncResponse,
} from '@guidetally/domain/sync/protocol';
import { parseWireChanges, toWireChange } from '@guidetally/domain/sync/wire';
import type { ServerContext } from '../context';
import { withAccountLock, type AccountSnapshot, type LockedAccount } from '../database/accountLock';
import { findStoredPhotoIds } from '../photos/photoFile.repository';
import { findSyncPosition, saveIssuedCursor } from './device.repository';
import { findRecordPage, findRecords, storeRecords } from './record.repository';

/** Merges and stores pushed changes, and returns the server's version of those that differ. */
async function applyPush(account: LockedAccount, changes: Change[]): Promise<Change[]> {
  const keys = changes.map(({ table, record }) => ({ table, id: record.id }));
  const photoIds = keys.filter(({ table }) => table === 'photos').map(({ id }) => id);
  const storedPhotoIds = await findStoredPhotoIds(account, photoIds);
  const { writes, corrections } = mergePush(changes, await findRecords(account, keys), (photoId) =>
    storedPhotoIds.has(photoId) ? getPhotoUrl(photoId) : null,
  );
  await storeRecords(account, writes);
  return corrections;
}

function serializeResponse(
  serializedChanges: string[],
  fields: Omit<SyncResponse, 'changes'>,
): string {
  return `{"changes":[${serializedChanges.join(',')}],${JSON.stringify(fields).slice(1)}`;
}

/** Handles one `POST /sync` and returns its response as JSON text. */
export async function synchronizeAccount(
  context: ServerContext,
  userId: string,
  request: SyncRequest,
): Promise<string> {
  const { since, deviceId } = request;
  const { manager } = context.dataSource;
  const { syncStamp, issuedCursor } = await findSyncPosition(manager, userId, deviceId);
  if (since && isRestoreDetected(request, issuedCursor)) {
    return serializeResponse([], { serverTime: since, hasMore: false, reset: true, rejected: [] });
  }
  const { changes, rejected } = parseWireChanges(request.changes);

  async function buildResponse(account: AccountSnapshot, storePush?: () => Promise<Change[]>) {
    // The page is read before the push is stored, so a device is not sent its own changes.
    const page = await findRecordPage(account, since ? Date.parse(since) : 0);
    const pageEndStamp = page.at(-1)?.syncStamp ?? account.syncStamp;
    const hasMore = pageEndStamp < account.syncStamp;
    const corrections = (await storePush?.()) ?? [];

    const cursor = hasMore ? pageEndStamp : account.syncStamp;
    const serverTime = new Date(cursor).toISOString();
    if (deviceId && serverTime !== issuedCursor)
      await saveIssuedCursor(account.manager, userId, request, cursor);

    const pushedKeys = new Set(changes.map(getChangeKey));
    const serializedChanges = page
      .filter(({ table, id }) => !pushedKeys.has(getRecordKey(table, id)))
      .map(({ table, json }) => `{"table":"${table}","record":${json}}`)
      .concat(corrections.map((change) => JSON.stringify(toWireChange(change))));
    return serializeResponse(serializedChanges, { serverTime, hasMore, reset: false, rejected });
  }

  // A pull needs no lock: it reads no further than a stamp that is already committed.
  if (changes.length === 0) return buildResponse({ manager, userId, syncStamp });
  return withAccountLock(context, userId, (account) =>
    buildResponse(account, () => applyPush(account, changes)),
  );
}
