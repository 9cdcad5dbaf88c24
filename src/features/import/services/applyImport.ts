import { splitIntoChunks } from '@guidetally/domain/collections';
import { createRecord, editRecord } from '@guidetally/domain/records/edit';
import { isTombstone, type FieldsByTable } from '@guidetally/domain/records/types';
import { findRecords } from '../../../shared/database/record.repository';
import {
  saveRecords,
  writeRecords,
  type RecordStore,
  type RecordWriter,
  type Undo,
} from '../../../shared/database/recordWriter';
import { SLICE_SIZE } from '../../../shared/utils/async';
import type { ImportPlan } from './importPlan';
import { findKnownRecords, getImportStamp, IMPORT_TIME, isImportable } from './importStamps';

type ImportedTable = 'operators' | 'tours' | 'commitments';

export interface ImportResult {
  addedCount: number;
  undo: Undo;
}

async function undoAdditions(writer: RecordWriter, table: ImportedTable, ids: string[]) {
  const records = (await findRecords(writer, table, ids)).filter(({ deleted }) => !deleted);
  await saveRecords(
    writer,
    table,
    records.map((record) => editRecord<ImportedTable>(record, { deleted: true }, IMPORT_TIME)),
  );
}

/** Adds those of `items` that are still absent, since sync may have brought some after the preview. */
async function addAbsent(
  writer: RecordWriter,
  table: ImportedTable,
  items: { id: string; fields: FieldsByTable[ImportedTable] }[],
): Promise<number> {
  const knownRecords = await findKnownRecords(
    writer,
    table,
    items.map(({ id }) => id),
  );
  const records = items.flatMap(({ id, fields }) => {
    const known = knownRecords.get(id);
    // The new tours need their operator, even if one of this name was deleted and purged.
    const isNeededOperator = table === 'operators' && known && isTombstone(known);
    return isImportable(known) || isNeededOperator
      ? createRecord(table, id, fields, getImportStamp(known))
      : [];
  });
  await saveRecords(writer, table, records);
  const ids = records.map(({ id }) => id);
  writer.undoSteps.push((undoWriter) => undoAdditions(undoWriter, table, ids));
  return records.length;
}

/** Adds a plan's operators and entries in one transaction. */
export async function applyImport(
  store: RecordStore,
  plan: ImportPlan,
  onProgress: (addedCount: number) => void,
): Promise<ImportResult> {
  let addedCount = 0;
  const undo = await writeRecords(store, async (writer) => {
    await addAbsent(
      writer,
      'operators',
      [...plan.newOperators].map(([id, fields]) => ({ id, fields })),
    );
    for (const table of ['tours', 'commitments'] as const) {
      for (const chunk of splitIntoChunks(
        plan.candidates.filter((candidate) => candidate.table === table),
        SLICE_SIZE,
      )) {
        addedCount += await addAbsent(writer, table, chunk);
        onProgress(addedCount);
      }
    }
  });
  return { addedCount, undo };
}
