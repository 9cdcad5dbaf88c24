import type { Review } from '@guidetally/domain/records/types';
import type { Reader } from '../../../shared/database/database';
import { findLinkedRecords, selectRecords } from '../../../shared/database/record.repository';

export interface ReviewItem {
  review: Review;
  tourTitle: string | undefined;
}

/** Returns the newest reviews with their tours. */
export async function findReviewItems(reader: Reader, limit: number): Promise<ReviewItem[]> {
  const reviews = await selectRecords(
    reader,
    'reviews',
    'WHERE deleted = 0 ORDER BY date DESC, rowid DESC LIMIT ?',
    [limit],
  );
  const tours = await findLinkedRecords(
    reader,
    'tours',
    reviews.map(({ tourId }) => tourId),
  );
  return reviews.map((review) => ({ review, tourTitle: tours.get(review.tourId)?.title }));
}

/** Unrated reviews are counted, and left out of the average. */
export async function findReviewFigures(reader: Reader) {
  const [figures] = await reader.selectRows<{ count: number; average: number | null }>(
    'SELECT count(*) AS count, round(avg(rating * 10)) / 10 AS average FROM reviews WHERE deleted = 0',
  );
  return figures;
}

export async function findFrequentSources(reader: Reader): Promise<string[]> {
  const rows = await reader.selectRows<{ source: string }>(
    `SELECT source FROM reviews WHERE deleted = 0 AND source != '' GROUP BY source ORDER BY count(*) DESC LIMIT 6`,
  );
  return rows.map(({ source }) => source);
}
