import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../../shared/ports';
import { doNothing } from '../../shared/utils/async';
import { createResizedJpeg } from '../images';
import { shareNamedFile } from './shareFile';

/** Resolved on each use, because the document directory moves when iOS updates the app. */
const getFile = (path: string) => new File(Paths.document, path);

/** Moving a complete file into place means that a crash never leaves half a photo. */
async function moveIntoPlace(source: File, path: string): Promise<File> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
  return destination;
}

function removeIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

export const phonePhotoFiles: PhotoFiles = {
  async saveResized(sourceUri, targets) {
    let largerUri = sourceUri;
    for (const { path, longEdge } of targets) {
      const saved = await moveIntoPlace(
        new File(await createResizedJpeg(largerUri, longEdge)),
        path,
      );
      largerUri = saved.uri;
    }
    // The picker's cached copy still holds the photo's location.
    if (sourceUri.startsWith(Paths.cache.uri)) await removeIfPresent(new File(sourceUri));
  },
  async writeFile(path, bytes) {
    const temporaryFile = new File(Paths.cache, `download-${randomUUID()}`);
    temporaryFile.write(new Uint8Array(bytes));
    await moveIntoPlace(temporaryFile, path);
  },
  openForDisplay(path) {
    const file = getFile(path);
    return Promise.resolve(file.exists ? { uri: file.uri, release: doNothing } : null);
  },
  openForUpload(path) {
    // React Native's FormData streams a file from this descriptor in place of a Blob.
    const descriptor = { uri: getFile(path).uri, name: 'photo.jpg', type: 'image/jpeg' };
    return Promise.resolve(descriptor as unknown as Blob);
  },
  shareFile: (path, fileName) =>
    shareNamedFile(fileName, 'image/jpeg', (file) => getFile(path).copy(file)),
  removeFile: (path) => removeIfPresent(getFile(path)),
  removeDirectory: (path) => removeIfPresent(new Directory(Paths.document, path)),
};
