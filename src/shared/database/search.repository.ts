import type { RecordByTable } from '@guidetally/domain/records/types';
import { foldText, splitSearchTerms } from '@guidetally/domain/text';
import type { SqlValue } from '../ports';
import type { Reader } from './database';
import { findOperators } from './operator.repository';
import { selectRecords } from './record.repository';

export type SearchableTable = 'tours' | 'commitments' | 'operators' | 'reviews';

/** `instr` treats every character literally, unlike `LIKE`. */
const CONTAINS_TERM = 'instr(searchText, ?) > 0';

/**
 * Finds the live records that contain every word of `query`, ignoring case and accents. A tour also
 * matches by its operator's name. `suffix` continues the WHERE clause, and orders and limits it.
 */
export async function searchRecords<Table extends SearchableTable>(
  reader: Reader,
  table: Table,
  query: string,
  suffix: string,
  suffixParams: SqlValue[],
): Promise<RecordByTable[Table][]> {
  const operators = table === 'tours' ? await findOperators(reader) : [];
  const conditions = ['deleted = 0'];
  const params: SqlValue[] = [];
  for (const term of splitSearchTerms(query)) {
    const operatorIds = operators
      .filter(({ name }) => foldText(name).includes(term))
      .map(({ id }) => id);
    conditions.push(
      `(${[CONTAINS_TERM, ...operatorIds.map(() => 'operatorId = ?')].join(' OR ')})`,
    );
    params.push(term, ...operatorIds);
  }
  return selectRecords(reader, table, `WHERE ${conditions.join(' AND ')} ${suffix}`, [
    ...params,
    ...suffixParams,
  ]);
}
