import { openDatabase } from '../../src/shared/database/openDatabase';
import {
  findRecords,
  selectRecords,
  upsertRecords,
} from '../../src/shared/database/record.repository';
import { addRecords, editRecords, writeRecords } from '../../src/shared/database/recordWriter';
import { DEFAULT_FIELDS } from './records';
import { createTestDevice } from './testPorts';

/** Opens a device database that holds `recordsByTable` as if they had been synced. */
export async function createTestStore(recordsByTable = {}) {
  const { ports, clock } = createTestDevice();
  const database = openDatabase(ports, 'user');
  await database.write(async (transaction) => {
    for (const [table, records] of Object.entries(recordsByTable))
      await upsertRecords(transaction, table, records);
  });
  return { ...ports, database, clock };
}

export const readRecord = async (store, table, id) =>
  (await store.database.read((reader) => findRecords(reader, table, [id])))[0];

export function readLiveRecords(store, table) {
  const order = table === 'tours' || table === 'commitments' ? 'start, rowid' : 'rowid';
  return store.database.read((reader) =>
    selectRecords(reader, table, `WHERE deleted = 0 ORDER BY ${order}`),
  );
}

export const addRecord = (store, table, id, fields = {}) =>
  writeRecords(store, (writer) =>
    addRecords(writer, table, [[id, { ...DEFAULT_FIELDS[table], ...fields }]]),
  );

export const changeRecord = (store, table, id, changes) =>
  writeRecords(store, (writer) => editRecords(writer, table, [id], () => changes));
