import { getStartOfDay, type Day } from '@guidetally/domain/calendar';
import type { RecordByTable } from '@guidetally/domain/records/types';
import type { Reader } from '../../../shared/database/database';
import { searchRecords, type SearchableTable } from '../../../shared/database/search.repository';
import type { SqlValue } from '../../../shared/ports';

export interface ResultGroup {
  title: string;
  table: SearchableTable;
  records: RecordByTable[SearchableTable][];
  hasMore: boolean;
}

const DEFAULT_LIMIT = 5;

/** Searches every kind of entry. `limits` raises the number of results for a group, by title. */
export async function searchEntries(
  reader: Reader,
  query: string,
  today: Day,
  limits: Record<string, number> = {},
): Promise<ResultGroup[]> {
  async function searchGroup(
    title: string,
    table: SearchableTable,
    suffix: string,
    params: SqlValue[] = [],
  ) {
    const limit = limits[title] ?? DEFAULT_LIMIT;
    const records = await searchRecords(reader, table, query, `${suffix} LIMIT ?`, [
      ...params,
      limit + 1,
    ]);
    return { title, table, records: records.slice(0, limit), hasMore: records.length > limit };
  }

  const groups = await Promise.all([
    searchGroup('Operators', 'operators', 'ORDER BY searchText'),
    searchGroup('Upcoming tours', 'tours', 'AND start >= ? ORDER BY start', [getStartOfDay(today)]),
    searchGroup('Past tours', 'tours', 'AND start < ? ORDER BY start DESC', [getStartOfDay(today)]),
    searchGroup('Commitments', 'commitments', 'ORDER BY start DESC'),
    searchGroup('Reviews', 'reviews', 'ORDER BY date DESC'),
  ]);
  return groups.filter(({ records }) => records.length > 0);
}
