import type { PhotoSize } from '@guidetally/domain/photos';
import type { Photo } from '@guidetally/domain/records/types';
import { registerPhotoFile } from '../database/photoFile.repository';
import type { DisplayedFile } from '../ports';
import { getPhotoPath } from './photoPaths';
import type { PhotoContext } from './photoTransfer';

/** Opens one size of a photo, first downloading and keeping it if only the server has it. */
export async function openPhoto(
  context: PhotoContext,
  { id, remoteUrl }: Pick<Photo, 'id' | 'remoteUrl'>,
  size: PhotoSize,
): Promise<DisplayedFile | null> {
  const { photoFiles, backend, database, signal } = context;
  const path = getPhotoPath(context.userId, id, size);
  const localFile = await photoFiles.openForDisplay(path);
  if (localFile || remoteUrl === null) return localFile;

  const bytes = await backend.downloadPhoto(id, size);
  if (signal.aborted) return null;
  const localUri = size === 'full' ? path : null;
  await photoFiles.writeFile(path, bytes);
  await database.write((transaction) =>
    registerPhotoFile(transaction, { id, localUri, uploadState: 'uploaded' }),
  );
  return photoFiles.openForDisplay(path);
}
