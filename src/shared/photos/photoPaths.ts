import type { PhotoSize } from '@guidetally/domain/photos';

export function getPhotoDirectory(userId: string): string {
  return `photos-${userId}`;
}

/** Capitals are marked, so ids that differ only in case stay apart on any file system. */
export function getPhotoPath(userId: string, photoId: string, size: PhotoSize): string {
  return `${getPhotoDirectory(userId)}/${size}-${photoId.replace(/[A-Z]/g, '.$&')}.jpg`;
}
