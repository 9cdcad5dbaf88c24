import { Any, Not, type EntityManager } from 'typeorm';
import type { LockedAccount } from '../database/accountLock';
import { PhotoFileEntity, type PhotoFileRow } from '../database/entities';

/** Returns those of `photoIds` whose file the server holds. */
export async function findStoredPhotoIds(
  { manager, userId }: LockedAccount,
  photoIds: string[],
): Promise<Set<string>> {
  if (photoIds.length === 0) return new Set();
  const files = await manager.findBy(PhotoFileEntity, { userId, id: Any(photoIds) });
  return new Set(files.map(({ id }) => id));
}

/** Returns the bytes that an account uses apart from `photoId`, whose file an upload replaces. */
export async function sumOtherPhotoBytes(
  { manager, userId }: LockedAccount,
  photoId: string,
): Promise<number> {
  return (await manager.sum(PhotoFileEntity, 'byteCount', { userId, id: Not(photoId) })) ?? 0;
}

/** Returns the files uploaded before `cutoff` whose record never arrived or is a tombstone. */
export function findOrphanedPhotoFiles(
  manager: EntityManager,
  cutoff: Date,
): Promise<Pick<PhotoFileRow, 'userId' | 'id'>[]> {
  return manager.query(
    `SELECT user_id AS "userId", id FROM photo_files AS file
     WHERE uploaded_at <= $1 AND NOT EXISTS (
       SELECT FROM records
       WHERE user_id = file.user_id AND table_name = 'photos' AND id = file.id
         AND body ->> 'purged' IS NULL
     )`,
    [cutoff],
  );
}
