import { buildWallClock, type WallClock } from '@guidetally/domain/calendar';
import { wallClockSchema } from '@guidetally/domain/records/fieldSchemas';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Reads an EXIF time, `YYYY:MM:DD HH:mm:ss`, which is already wall-clock time. */
export function parseExifTime(exifTime: unknown): WallClock | null {
  if (typeof exifTime !== 'string') return null;
  const wallClock = buildWallClock(
    exifTime.slice(0, 10).replace(/:/g, '-'),
    exifTime.slice(11, 16),
  );
  return wallClockSchema.safeParse(wallClock).data ?? null;
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function renderImage(source: string | ImageRef, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/**
 * Writes a temporary JPEG whose long edge is at most `longEdge`, and returns its URI. Decoding
 * applies the EXIF orientation, and encoding writes none of the source's metadata.
 */
export async function createResizedJpeg(sourceUri: string, longEdge: number): Promise<string> {
  const original = await renderImage(sourceUri);
  const scale = longEdge / Math.max(original.width, original.height);
  const resized = scale < 1 ? await renderImage(original, scaleSize(original, scale)) : null;
  try {
    const { uri } = await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    original.release();
    resized?.release();
  }
}
