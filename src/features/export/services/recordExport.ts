import { TABLE_NAMES } from '@guidetally/domain/records/types';
import { toWireChange } from '@guidetally/domain/sync/wire';
import type { Database } from '../../../shared/database/database';
import { selectRecords } from '../../../shared/database/record.repository';
import { mapInSlices } from '../../../shared/utils/async';

/** Writes every record of the account as JSON, in the form that docs/files.md describes. */
export async function buildRecordExport(database: Database, now: Date): Promise<string> {
  const recordsByTable = await database.read((reader) =>
    Promise.all(
      TABLE_NAMES.map(async (table) => {
        const records = await selectRecords(reader, table, 'ORDER BY rowid');
        return [
          table,
          await mapInSlices(records, (record) => toWireChange({ table, record }).record),
        ] as const;
      }),
    ),
  );
  return JSON.stringify({
    format: 'guidetally',
    version: 1,
    exportedAt: now.toISOString(),
    ...Object.fromEntries(recordsByTable),
  });
}
