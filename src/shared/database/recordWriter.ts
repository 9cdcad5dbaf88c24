import { pickChangedFields } from '@guidetally/domain/collections';
import { createRecord, editRecord } from '@guidetally/domain/records/edit';
import type {
  FieldsByTable,
  RecordByTable,
  RecordChanges,
  TableName,
} from '@guidetally/domain/records/types';
import { findRecordError } from '@guidetally/domain/sync/wire';
import type { Ports } from '../ports';
import type { Database, Transaction } from './database';
import { enqueueRecords } from './queue.repository';
import { findRecords, selectRecords, upsertRecords } from './record.repository';

/** What a service needs to change an account's records. */
export interface RecordStore extends Pick<Ports, 'getNow' | 'createId'> {
  database: Database;
}

export type Undo = () => Promise<unknown>;
type UndoStep = (writer: RecordWriter) => Promise<void>;

/** A transaction that changes records on the guide's behalf. */
export interface RecordWriter extends Transaction, Pick<Ports, 'createId'> {
  now: Date;
  undoSteps: UndoStep[];
}

/** Validates, stores and queues records that are already stamped. */
export async function saveRecords<Table extends TableName>(
  writer: RecordWriter,
  table: Table,
  records: readonly RecordByTable[Table][],
): Promise<void> {
  if (records.length === 0) return;
  for (const record of records) {
    const error = findRecordError({ table, record });
    if (error) throw new Error(`Invalid record ${table}/${record.id}: ${error}`);
  }
  await upsertRecords(writer, table, records);
  await enqueueRecords(
    writer,
    table,
    records.map(({ id }) => id),
  );
}

/** Creates a record for each `[id, fields]`. */
export async function addRecords<Table extends TableName>(
  writer: RecordWriter,
  table: Table,
  entries: readonly (readonly [string, FieldsByTable[Table]])[],
): Promise<void> {
  const stamp = writer.now.toISOString();
  await saveRecords(
    writer,
    table,
    entries.map(([id, fields]) => createRecord(table, id, fields, stamp)),
  );
  const ids = entries.map(([id]) => id);
  writer.undoSteps.push((undoWriter) => deleteRecords(undoWriter, table, ids));
}

/** Edits the stored records with `ids`, leaving every field that `getChanges` omits as it is. */
export async function editRecords<Table extends TableName>(
  writer: RecordWriter,
  table: Table,
  ids: readonly string[],
  getChanges: (record: RecordByTable[Table]) => RecordChanges<Table>,
): Promise<void> {
  const previousValues = new Map<string, RecordChanges<Table>>();
  const editedRecords = (await findRecords(writer, table, ids)).map((record) => {
    const changes = getChanges(record);
    const overwritten = Object.entries(record).filter(([field]) => field in changes);
    previousValues.set(record.id, Object.fromEntries(overwritten) as RecordChanges<Table>);
    return editRecord(record, changes, writer.now);
  });
  await saveRecords(writer, table, editedRecords);
  writer.undoSteps.push((undoWriter) =>
    editRecords(undoWriter, table, ids, ({ id }) => previousValues.get(id) ?? {}),
  );
}

export function deleteRecords(
  writer: RecordWriter,
  table: TableName,
  ids: readonly string[],
): Promise<void> {
  return editRecords(writer, table, ids, () => ({ deleted: true }));
}

/** An editor's fields when it opened, and when it was saved. */
export interface FormEdit<Fields> {
  id: string;
  original: Fields;
  edited: Fields;
}

/**
 * Saves an editor. A stored record takes only the fields that the guide changed, so whatever
 * synced in while the editor was open survives. Any other id is created.
 */
export async function saveFormEdit<Table extends TableName>(
  writer: RecordWriter,
  table: Table,
  { id, original, edited }: FormEdit<FieldsByTable[Table]>,
): Promise<void> {
  const [stored] = await findRecords(writer, table, [id]);
  if (!stored) return addRecords(writer, table, [[id, edited]]);
  const changes = pickChangedFields(original, edited);
  if (stored.deleted || Object.keys(changes).length > 0)
    await editRecords(writer, table, [id], () => changes);
}

/** Restores each deleted operator that a live tour refers to. */
export async function restoreReferencedOperators(writer: RecordWriter): Promise<void> {
  const operators = await selectRecords(
    writer,
    'operators',
    `WHERE deleted = 1 AND EXISTS (
       SELECT 1 FROM tours INDEXED BY tours_by_operator WHERE operatorId = operators.id AND deleted = 0)`,
  );
  await saveRecords(
    writer,
    'operators',
    operators.map((operator) => editRecord<'operators'>(operator, {}, writer.now)),
  );
}

export function createRecordWriter(store: RecordStore, transaction: Transaction): RecordWriter {
  return { ...transaction, now: store.getNow(), createId: store.createId, undoSteps: [] };
}

/** Runs `work` in one transaction, and returns the function that reverts its adds and edits. */
export function writeRecords(
  store: RecordStore,
  work: (writer: RecordWriter) => Promise<void>,
): Promise<Undo> {
  return store.database.write(async (transaction) => {
    const writer = createRecordWriter(store, transaction);
    await work(writer);
    await restoreReferencedOperators(writer);
    return () =>
      writeRecords(store, async (undoWriter) => {
        for (const step of [...writer.undoSteps].reverse()) await step(undoWriter);
      });
  });
}
