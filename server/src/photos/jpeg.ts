import { ApiError } from '@guidetally/domain/apiErrors';
import { LIMITS } from '@guidetally/domain/limits';
import { hasJpegSignature, PHOTO_LONG_EDGE } from '@guidetally/domain/photos';
import sharp from 'sharp';

function rejectPhoto(): never {
  throw new ApiError('invalid_photo');
}

export function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  const edge = PHOTO_LONG_EDGE.thumbnail;
  return sharp(jpeg, { failOn: 'error' })
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

/** Throws unless `bytes` decode to the end as a JPEG within the pixel limit. */
export async function validateJpeg(bytes: Buffer): Promise<void> {
  // The signature comes first, so that no other decoder ever reads an upload.
  if (!hasJpegSignature(bytes)) rejectPhoto();
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectPhoto);
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError(
      'too_large',
      `file: Expected at most ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
  await createThumbnail(bytes).catch(rejectPhoto);
}
