import { migrateDatabase, MIGRATIONS } from '../../src/shared/database/migrations';
import { countQueuedChanges } from '../../src/shared/database/queue.repository';
import { addRecords, saveFormEdit, writeRecords } from '../../src/shared/database/recordWriter';
import { buildTour, DEFAULT_FIELDS } from '../support/records';
import {
  addRecord,
  changeRecord,
  createTestStore,
  readLiveRecords,
  readRecord,
} from '../support/testStore';

const tour = buildTour({ id: 'tour' });

const addTourThenFail = (store) =>
  writeRecords(store, async (writer) => {
    await addRecords(writer, 'tours', [['failed', DEFAULT_FIELDS.tours]]);
    throw new Error('Simulated failure.');
  });

describe('writes', () => {
  test('roll back the row and its queue entry together', async () => {
    const store = await createTestStore();
    await expect(addTourThenFail(store)).rejects.toThrow('Simulated failure.');
    expect(await readLiveRecords(store, 'tours')).toEqual([]);
    expect(await store.database.read(countQueuedChanges)).toBe(0);
  });

  test('run one at a time, so a failure does not affect its neighbours', async () => {
    const store = await createTestStore();
    await Promise.allSettled([
      addRecord(store, 'tours', 'first'),
      addTourThenFail(store),
      addRecord(store, 'tours', 'last'),
    ]);
    expect((await readLiveRecords(store, 'tours')).map(({ id }) => id)).toEqual(['first', 'last']);
  });

  test('announce only the tables that were committed', async () => {
    const store = await createTestStore();
    const announcedTables = [];
    for (const table of ['tours', 'reviews'])
      store.database.subscribe([table], () => announcedTables.push(table));
    await Promise.allSettled([addTourThenFail(store), addRecord(store, 'reviews', 'review')]);
    expect(announcedTables).toEqual(['reviews']);
  });

  test('refuse a record that the server would reject', async () => {
    await expect(
      addRecord(await createTestStore(), 'tours', 'tour', { participants: -3 }),
    ).rejects.toThrow('participants');
  });

  test('keep text exactly as it was typed', async () => {
    const store = await createTestStore();
    const notes = `'); DROP TABLE tours; -- "quoted" \\ \n\t🏛 さくら {"a":1}`;
    await addRecord(store, 'tours', 'tour', { notes });
    expect((await readRecord(store, 'tours', 'tour')).notes).toBe(notes);
  });
});

describe('saving an editor', () => {
  const saveEditor = (store, changes) =>
    writeRecords(store, (writer) =>
      saveFormEdit(writer, 'tours', {
        id: 'tour',
        original: tour,
        edited: { ...DEFAULT_FIELDS.tours, ...changes },
      }),
    );

  test('keeps a payment that arrived while it was open', async () => {
    const store = await createTestStore({ tours: [tour] });
    await changeRecord(store, 'tours', 'tour', { amountReceived: 18_000 });
    await saveEditor(store, { notes: 'Edited' });
    expect(await readRecord(store, 'tours', 'tour')).toMatchObject({
      notes: 'Edited',
      paymentStatus: 'paid',
    });
  });

  test('queues nothing when nothing changed', async () => {
    const store = await createTestStore({ tours: [tour] });
    await saveEditor(store, {});
    expect(await store.database.read(countQueuedChanges)).toBe(0);
  });
});

describe('migrations', () => {
  const runMigrations = (store, migrations) =>
    migrateDatabase(store.database, store.createId, migrations);

  test('leave no trace of a failed upgrade, so it can run again', async () => {
    const store = await createTestStore({ tours: [tour] });
    await expect(
      runMigrations(store, [...MIGRATIONS, 'CREATE TABLE added (id); DELETE FROM tours; INVALID']),
    ).rejects.toThrow();
    await runMigrations(store, [...MIGRATIONS, 'CREATE TABLE added (id)']);
    expect(await readLiveRecords(store, 'tours')).toEqual([tour]);
  });

  test('refuse a database from a newer release', async () => {
    await expect(runMigrations(await createTestStore(), [])).rejects.toThrow('newer');
  });
});
