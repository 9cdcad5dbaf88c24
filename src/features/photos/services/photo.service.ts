import { getTourStart, isCancelled } from '@guidetally/domain/agenda/entries';
import { getDayPart, toWallClock, type WallClock } from '@guidetally/domain/calendar';
import { PHOTO_LONG_EDGE } from '@guidetally/domain/photos';
import type { Tour } from '@guidetally/domain/records/types';
import type { Reader } from '../../../shared/database/database';
import { findToursInRange } from '../../../shared/database/entry.repository';
import {
  registerPhotoFile,
  requeueFailedUploads,
} from '../../../shared/database/photoFile.repository';
import { addRecords, writeRecords } from '../../../shared/database/recordWriter';
import { getPhotoPath } from '../../../shared/photos/photoPaths';
import type { PhotoContext } from '../../../shared/photos/photoTransfer';
import type { PickedImage } from '../../../shared/ports';
import type { Account } from '../../../shared/session/account';

/** Returns the day's last tour that had started when the photo was taken, or else its first. */
async function proposeTour(reader: Reader, takenAt: WallClock): Promise<Tour | undefined> {
  const day = getDayPart(takenAt);
  const tours = (await findToursInRange(reader, { from: day, to: day })).filter(
    (tour) => !isCancelled(tour),
  );
  return tours.filter((tour) => getTourStart(tour) <= takenAt).at(-1) ?? tours[0];
}

/** Stores a picked image's files, and only then its row, so that no row lacks its file. */
export async function addPhoto(context: PhotoContext, image: PickedImage): Promise<void> {
  const { photoFiles, userId } = context;
  const id = context.createId();
  const takenAt = image.takenAt ?? toWallClock(context.getNow());
  const targets = (['full', 'thumbnail'] as const).map((size) => ({
    path: getPhotoPath(userId, id, size),
    longEdge: PHOTO_LONG_EDGE[size],
  }));
  try {
    await photoFiles.saveResized(image.uri, targets);
    await writeRecords(context, async (writer) => {
      const tourId = (await proposeTour(writer, takenAt))?.id ?? null;
      await addRecords(writer, 'photos', [
        [id, { tourId, caption: '', takenOn: getDayPart(takenAt), remoteUrl: null }],
      ]);
      await registerPhotoFile(writer, {
        id,
        localUri: getPhotoPath(userId, id, 'full'),
        uploadState: 'pending',
      });
    });
  } catch (error) {
    for (const { path } of targets) await photoFiles.removeFile(path);
    throw error;
  }
}

export async function retryFailedUploads({ database, transferPhotos }: Account): Promise<void> {
  await database.write(requeueFailedUploads);
  void transferPhotos();
}
