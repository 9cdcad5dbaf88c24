import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MS_PER_DAY } from '@guidetally/domain/calendar';

/** An upload that is on disk but not yet visible under its photo's name. */
interface StagedUpload {
  publish: (userId: string, photoId: string) => Promise<void>;
  discard: () => Promise<void>;
}

export interface PhotoStorage {
  stageUpload: (bytes: Buffer) => Promise<StagedUpload>;
  readFile: (userId: string, photoId: string) => Promise<Buffer | null>;
  removeFile: (userId: string, photoId: string) => Promise<void>;
  removeAccountFiles: (userId: string) => Promise<void>;
  /** Removes staged uploads that a crashed instance left behind. */
  removeAbandonedUploads: () => Promise<void>;
}

/** Stores photos as `<rootDirectory>/<user id>/<hex of photo id>.jpg`. */
export async function openPhotoStorage(rootDirectory: string): Promise<PhotoStorage> {
  const stagingDirectory = join(rootDirectory, 'staging');
  await mkdir(stagingDirectory, { recursive: true });

  // Hex keeps ids that differ only in case apart on a case-insensitive file system.
  const getPath = (userId: string, photoId: string) =>
    join(rootDirectory, userId, `${Buffer.from(photoId).toString('hex')}.jpg`);

  return {
    async stageUpload(bytes) {
      const stagedPath = join(stagingDirectory, `${Date.now()}-${randomUUID()}`);
      await writeFile(stagedPath, bytes, { flush: true });
      return {
        async publish(userId, photoId) {
          await mkdir(join(rootDirectory, userId), { recursive: true });
          await rename(stagedPath, getPath(userId, photoId));
        },
        discard: () => rm(stagedPath, { force: true }),
      };
    },
    readFile: (userId, photoId) =>
      readFile(getPath(userId, photoId)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        return null;
      }),
    removeFile: (userId, photoId) => rm(getPath(userId, photoId), { force: true }),
    removeAccountFiles: (userId) =>
      rm(join(rootDirectory, userId), { recursive: true, force: true }),
    async removeAbandonedUploads() {
      for (const name of await readdir(stagingDirectory)) {
        const ageMs = Date.now() - Number.parseInt(name, 10);
        if (ageMs > MS_PER_DAY) await rm(join(stagingDirectory, name), { force: true });
      }
    },
  };
}
