import { ApiError } from '@guidetally/domain/apiErrors';
import { getPhotoUrl, type PhotoSize } from '@guidetally/domain/photos';
import type { ServerContext } from '../context';
import { withAccountLock, type LockedAccount } from '../database/accountLock';
import { PhotoFileEntity } from '../database/entities';
import { findRecords, storeRecords } from '../sync/record.repository';
import { createThumbnail, validateJpeg } from './jpeg';
import { sumOtherPhotoBytes } from './photoFile.repository';

/** Tells devices, through the photo's record if it has arrived, whether the file is here. */
async function publishRemoteUrl(account: LockedAccount, id: string, remoteUrl: string | null) {
  const [stored] = await findRecords(account, [{ table: 'photos', id }]);
  if (stored && 'remoteUrl' in stored.record && stored.record.remoteUrl !== remoteUrl) {
    await storeRecords(account, [{ table: 'photos', record: { ...stored.record, remoteUrl } }]);
  }
}

/** Stores an upload, replacing any earlier one with the same id, and returns its `remoteUrl`. */
export async function savePhoto(
  context: ServerContext,
  userId: string,
  id: string,
  bytes: Buffer,
): Promise<string> {
  await validateJpeg(bytes);
  const upload = await context.photoStorage.stageUpload(bytes);
  try {
    await withAccountLock(context, userId, async (account) => {
      const usedBytes = await sumOtherPhotoBytes(account, id);
      if (usedBytes + bytes.length > context.config.photoQuotaBytes)
        throw new ApiError('quota_exceeded');
      const row = { userId, id, byteCount: bytes.length, uploadedAt: account.now };
      await account.manager.upsert(PhotoFileEntity, row, ['userId', 'id']);
      await publishRemoteUrl(account, id, getPhotoUrl(id));
      await upload.publish(userId, id);
    });
  } finally {
    await upload.discard();
  }
  return getPhotoUrl(id);
}

export async function readPhoto(
  context: ServerContext,
  userId: string,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const bytes = await context.photoStorage.readFile(userId, id);
  if (!bytes) throw new ApiError('not_found');
  return size === 'thumbnail' ? createThumbnail(bytes) : bytes;
}

export async function removePhotoFiles(
  context: ServerContext,
  { manager, userId }: LockedAccount,
  photoIds: readonly string[],
): Promise<void> {
  for (const id of photoIds) {
    await manager.delete(PhotoFileEntity, { userId, id });
    await context.photoStorage.removeFile(userId, id);
  }
}

/** Removes a photo's file, if there is one. Its record is deleted through sync. */
export function deletePhoto(context: ServerContext, userId: string, id: string): Promise<void> {
  return withAccountLock(context, userId, async (account) => {
    await publishRemoteUrl(account, id, null);
    await removePhotoFiles(context, account, [id]);
  });
}
