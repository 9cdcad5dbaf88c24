import { indexById } from '@guidetally/domain/collections';
import type { Reader, Transaction } from './database';
import { countRows, findRecords, ID_IN_LIST, upsertRecords } from './record.repository';

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** The device-only half of a photo. A row exists while the device holds any of its files. */
export interface PhotoFile {
  id: string;
  /** The relative path of the full-size file, or null when only the thumbnail is here. */
  localUri: string | null;
  uploadState: UploadState;
  failureCount: number;
  failureReason: string | null;
}

/** Live photos whose file is here and not on the server, which includes one that lost it there. */
const UNSENT_FILES = `photo_files CROSS JOIN photos USING (id)
  WHERE deleted = 0 AND localUri IS NOT NULL AND (uploadState != 'uploaded' OR remoteUrl IS NULL)`;
const IS_NOT_QUEUED = `NOT EXISTS (SELECT 1 FROM sync_queue WHERE tableName = 'photos' AND id = photos.id)`;
const SET_PENDING = `UPDATE photo_files SET uploadState = 'pending', failureCount = 0, failureReason = NULL`;

async function selectIds(reader: Reader, sql: string): Promise<string[]> {
  return (await reader.selectRows<{ id: string }>(sql)).map(({ id }) => id);
}

export async function findPhotoFiles(
  reader: Reader,
  ids: readonly string[],
): Promise<Map<string, PhotoFile>> {
  return indexById(
    await reader.selectRows<PhotoFile>(`SELECT * FROM photo_files WHERE ${ID_IN_LIST}`, [
      JSON.stringify(ids),
    ]),
  );
}

export function findPendingUploads(reader: Reader): Promise<(PhotoFile & { localUri: string })[]> {
  return reader.selectRows(`SELECT photo_files.* FROM ${UNSENT_FILES} AND uploadState != 'failed'`);
}

/** Counts pending and failed uploads. */
export function countUnsentFiles(reader: Reader): Promise<number> {
  return countRows(reader, UNSENT_FILES);
}

/** Returns the photos whose deletion the server has accepted and whose file it still holds. */
export function findObsoleteRemoteFileIds(reader: Reader): Promise<string[]> {
  return selectIds(
    reader,
    `SELECT id FROM photos WHERE deleted = 1 AND remoteUrl IS NOT NULL AND ${IS_NOT_QUEUED}`,
  );
}

/** Returns the photos with files here whose deletion the server has accepted or purged. */
export function findObsoleteLocalFileIds(reader: Reader): Promise<string[]> {
  return selectIds(
    reader,
    `SELECT id FROM photo_files LEFT JOIN photos USING (id) WHERE deleted IS NOT 0 AND ${IS_NOT_QUEUED}`,
  );
}

/** Notes that the device holds a file of the photo. An existing row keeps its upload state. */
export function registerPhotoFile(
  transaction: Transaction,
  { id, localUri, uploadState }: Pick<PhotoFile, 'id' | 'localUri' | 'uploadState'>,
): Promise<void> {
  return transaction.modifyRows(
    'photo_files',
    `INSERT INTO photo_files (id, localUri, uploadState) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET localUri = coalesce(excluded.localUri, localUri)`,
    [id, localUri, uploadState],
  );
}

export function unregisterPhotoFile(transaction: Transaction, id: string): Promise<void> {
  return transaction.modifyRows('photo_files', 'DELETE FROM photo_files WHERE id = ?', [id]);
}

/** Mirrors the server-owned `remoteUrl`. This is no edit, so nothing is stamped or queued. */
export async function setRemoteUrl(
  transaction: Transaction,
  id: string,
  remoteUrl: string | null,
): Promise<void> {
  const photos = await findRecords(transaction, 'photos', [id]);
  await upsertRecords(
    transaction,
    'photos',
    photos.map((photo) => ({ ...photo, remoteUrl })),
  );
}

export function setUploadResult(
  transaction: Transaction,
  { id, uploadState, failureCount, failureReason }: Omit<PhotoFile, 'localUri'>,
): Promise<void> {
  return transaction.modifyRows(
    'photo_files',
    'UPDATE photo_files SET uploadState = ?, failureCount = ?, failureReason = ? WHERE id = ?',
    [uploadState, failureCount, failureReason, id],
  );
}

export function requeueFailedUploads(transaction: Transaction): Promise<void> {
  return transaction.modifyRows('photo_files', `${SET_PENDING} WHERE uploadState = 'failed'`);
}

export function requeueAllUploads(transaction: Transaction): Promise<void> {
  return transaction.modifyRows('photo_files', `${SET_PENDING} WHERE localUri IS NOT NULL`);
}
