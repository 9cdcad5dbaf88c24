import { MS_PER_DAY } from '@guidetally/domain/calendar';
import { compareStrings } from '@guidetally/domain/collections';
import { LIMITS } from '@guidetally/domain/limits';
import type { Reader } from '../../../shared/database/database';
import { selectRecords } from '../../../shared/database/record.repository';

export const RESTORABLE_TABLES = ['tours', 'commitments', 'reviews'] as const;

/** Returns the tours, commitments and reviews deleted within the retention period, latest first. */
export async function findRecentlyDeleted(reader: Reader, now: Date, limit: number) {
  const cutoff = new Date(now.getTime() - LIMITS.deletionRetentionDays * MS_PER_DAY).toISOString();
  const clause = `WHERE deleted = 1 AND body ->> 'updatedAt' >= ? ORDER BY body ->> 'updatedAt' DESC LIMIT ?`;
  const itemsByTable = await Promise.all(
    RESTORABLE_TABLES.map(async (table) =>
      (await selectRecords(reader, table, clause, [cutoff, limit])).map((record) => ({
        table,
        record,
      })),
    ),
  );
  return itemsByTable
    .flat()
    .sort((left, right) => compareStrings(right.record.updatedAt, left.record.updatedAt))
    .slice(0, limit);
}
