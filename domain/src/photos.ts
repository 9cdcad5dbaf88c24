export type PhotoSize = 'full' | 'thumbnail';

/** The long edge, in pixels, of each stored size of a photo. */
export const PHOTO_LONG_EDGE: Record<PhotoSize, number> = { full: 2048, thumbnail: 480 };

/** Returns a photo's `remoteUrl`, which is relative to the API's address. */
export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}
