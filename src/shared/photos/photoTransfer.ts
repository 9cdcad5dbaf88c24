import { ApiError } from '@guidetally/domain/apiErrors';
import { ConnectionError } from '../api/backend';
import {
  findObsoleteLocalFileIds,
  findObsoleteRemoteFileIds,
  findPendingUploads,
  setRemoteUrl,
  setUploadResult,
  unregisterPhotoFile,
  type PhotoFile,
} from '../database/photoFile.repository';
import type { PhotoFiles } from '../ports';
import type { SyncContext } from '../sync/syncEngine';
import type { SyncScheduler } from '../sync/syncScheduler';
import { coalesceRuns, reportError } from '../utils/async';
import { getPhotoPath } from './photoPaths';

const RETRY_DELAYS_MS = [2000, 4000, 8000];

export interface PhotoContext extends SyncContext {
  photoFiles: PhotoFiles;
}

async function removeDeletedPhotoFiles({ database, backend, photoFiles, userId }: PhotoContext) {
  for (const id of await database.read(findObsoleteLocalFileIds)) {
    await photoFiles.removeFile(getPhotoPath(userId, id, 'full'));
    await photoFiles.removeFile(getPhotoPath(userId, id, 'thumbnail'));
    await database.write((transaction) => unregisterPhotoFile(transaction, id));
  }
  for (const id of await database.read(findObsoleteRemoteFileIds)) {
    await backend.deletePhoto(id);
    await database.write((transaction) => setRemoteUrl(transaction, id, null));
  }
}

/**
 * Uploads and deletes photo files after each successful sync, apart from record sync. The
 * returned function requests a further pass.
 */
export function startPhotoTransfer(
  context: PhotoContext,
  sync: SyncScheduler,
): () => Promise<void> {
  const { database, backend, photoFiles, signal } = context;
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  /** An upload that got no answer is offline time, unless a sync gets through right after it. */
  async function isUploadFailure(error: unknown): Promise<boolean> {
    const isUnanswered =
      error instanceof ConnectionError || (error instanceof ApiError && error.status === 401);
    return isUnanswered ? sync.syncNow() : true;
  }

  async function recordFailure({ id, failureCount }: PhotoFile, error: unknown) {
    const delayMs = RETRY_DELAYS_MS[failureCount];
    await database.write((transaction) =>
      setUploadResult(transaction, {
        id,
        uploadState: delayMs === undefined ? 'failed' : 'pending',
        failureCount: failureCount + 1,
        failureReason: error instanceof ApiError ? error.message : null,
      }),
    );
    if (delayMs === undefined || signal.aborted) return;
    const retryUpload = () => {
      retryTimers.delete(id);
      void transferPhotos();
    };
    retryTimers.set(id, setTimeout(retryUpload, delayMs));
  }

  async function uploadPhoto({ id, localUri }: PhotoFile & { localUri: string }) {
    const { remoteUrl } = await backend.uploadPhoto(id, await photoFiles.openForUpload(localUri));
    await database.write(async (transaction) => {
      await setRemoteUrl(transaction, id, remoteUrl);
      await setUploadResult(transaction, {
        id,
        uploadState: 'uploaded',
        failureCount: 0,
        failureReason: null,
      });
    });
  }

  async function uploadPendingPhotos() {
    for (const file of await database.read(findPendingUploads)) {
      if (signal.aborted) return;
      if (retryTimers.has(file.id)) continue;
      try {
        await uploadPhoto(file);
      } catch (error) {
        if (!(await isUploadFailure(error))) throw error;
        await recordFailure(file, error);
      }
    }
  }

  const transferPhotos = coalesceRuns(async () => {
    if (signal.aborted || sync.status.getState().problem === 'expired') return;
    try {
      await uploadPendingPhotos();
      await removeDeletedPhotoFiles(context);
    } catch (error) {
      // After a backend failure, the next successful sync resumes the work.
      const isBackendFailure = error instanceof ConnectionError || error instanceof ApiError;
      if (!isBackendFailure && !signal.aborted) reportError(error);
    }
  });

  sync.subscribeToSuccess(() => void transferPhotos());
  signal.addEventListener('abort', () => retryTimers.forEach((timer) => clearTimeout(timer)));
  return transferPhotos;
}
