import { MS_PER_DAY, MS_PER_MINUTE } from '@guidetally/domain/calendar';
import { LIMITS } from '@guidetally/domain/limits';
import { createTombstone } from '@guidetally/domain/sync/merge';
import { LessThan } from 'typeorm';
import type { ServerContext } from './context';
import { withAccountLock } from './database/accountLock';
import { PasswordResetEntity, TokenPairEntity } from './database/entities';
import { findOrphanedPhotoFiles } from './photos/photoFile.repository';
import { deletePhoto, removePhotoFiles } from './photos/photos.service';
import {
  findExpiredDeletions,
  findUsersWithExpiredDeletions,
  storeRecords,
} from './sync/record.repository';

const PURGE_INTERVAL_MS = 60 * MS_PER_MINUTE;

/** Replaces one batch of an account's expired deletions with tombstones, and returns its size. */
function purgeBatch(context: ServerContext, userId: string, cutoff: Date): Promise<number> {
  return withAccountLock(context, userId, async (account) => {
    const expired = await findExpiredDeletions(account, cutoff);
    const photoIds = expired
      .filter(({ table }) => table === 'photos')
      .map(({ record }) => record.id);
    await removePhotoFiles(context, account, photoIds);
    await storeRecords(
      account,
      expired.map(({ table, record }) => ({ table, record: createTombstone(record) })),
    );
    return expired.length;
  });
}

/** Removes deletions past their retention period, with their files, and expired credentials. */
export async function runPurge(context: ServerContext): Promise<void> {
  const { manager } = context.dataSource;
  const now = context.getNow();
  const cutoff = new Date(now.getTime() - LIMITS.deletionRetentionDays * MS_PER_DAY);

  for (const userId of await findUsersWithExpiredDeletions(manager, cutoff)) {
    let purgedCount;
    do purgedCount = await purgeBatch(context, userId, cutoff);
    while (purgedCount > 0);
  }
  for (const { userId, id } of await findOrphanedPhotoFiles(manager, cutoff)) {
    await deletePhoto(context, userId, id);
  }
  await context.photoStorage.removeAbandonedUploads();
  await manager.delete(TokenPairEntity, { refreshExpiresAt: LessThan(now) });
  await manager.delete(PasswordResetEntity, { expiresAt: LessThan(now) });
}

/** Purges now and every hour. The returned function stops the timer and awaits a running purge. */
export function startPurgeTimer(context: ServerContext): () => Promise<void> {
  const purgeAndLog = () =>
    runPurge(context).catch((error: unknown) =>
      context.logger.error({ err: error }, 'purge failed'),
    );
  let latestRun = purgeAndLog();
  const timer = setInterval(() => {
    latestRun = latestRun.then(purgeAndLog);
  }, PURGE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return latestRun;
  };
}
