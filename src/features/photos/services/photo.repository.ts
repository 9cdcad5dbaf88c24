import type { Photo } from '@guidetally/domain/records/types';
import type { LocalTable, Reader } from '../../../shared/database/database';
import { findPhotoFiles, type PhotoFile } from '../../../shared/database/photoFile.repository';
import {
  countRows,
  findLinkedRecords,
  selectRecords,
} from '../../../shared/database/record.repository';

export interface PhotoItem {
  photo: Photo;
  tourTitle: string | undefined;
  file: PhotoFile | undefined;
}

/** The tables that a `PhotoItem` is read from. */
export const PHOTO_ITEM_TABLES: LocalTable[] = ['photos', 'tours', 'photo_files'];

const NEWEST_FIRST = 'ORDER BY date DESC, rowid DESC';

async function toPhotoItems(reader: Reader, photos: Photo[]): Promise<PhotoItem[]> {
  const [tours, files] = await Promise.all([
    findLinkedRecords(
      reader,
      'tours',
      photos.map(({ tourId }) => tourId),
    ),
    findPhotoFiles(
      reader,
      photos.map(({ id }) => id),
    ),
  ]);
  return photos.map((photo) => ({
    photo,
    tourTitle: tours.get(photo.tourId)?.title,
    file: files.get(photo.id),
  }));
}

export async function findPhotoItems(reader: Reader, limit: number): Promise<PhotoItem[]> {
  return toPhotoItems(
    reader,
    await selectRecords(reader, 'photos', `WHERE deleted = 0 ${NEWEST_FIRST} LIMIT ?`, [limit]),
  );
}

export async function findPhotoItem(reader: Reader, id: string): Promise<PhotoItem | null> {
  const [item] = await toPhotoItems(
    reader,
    await selectRecords(reader, 'photos', 'WHERE id = ? AND deleted = 0', [id]),
  );
  return item ?? null;
}

/** Returns the ids of all photos, or of one tour's, in the grid's order. */
export async function findPhotoIds(reader: Reader, tourId: string | undefined): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM photos WHERE deleted = 0 ${tourId ? 'AND tourId = ?' : ''} ${NEWEST_FIRST}`,
    tourId ? [tourId] : [],
  );
  return rows.map(({ id }) => id);
}

export function countPhotos(reader: Reader): Promise<number> {
  return countRows(reader, 'photos WHERE deleted = 0');
}
