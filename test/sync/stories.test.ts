import { MS_PER_DAY } from '@guidetally/domain/calendar';
import { createApiUser } from '../../dev/scripts/apiClient';
import { openDatabase } from '../../src/shared/database/openDatabase';
import {
  countQueuedChanges,
  enqueueRecords,
  findRejectedChanges,
} from '../../src/shared/database/queue.repository';
import { upsertRecords } from '../../src/shared/database/record.repository';
import { addRecords, writeRecords } from '../../src/shared/database/recordWriter';
import { synchronizeDevice } from '../../src/shared/sync/syncEngine';
import { buildTour, DEFAULT_FIELDS, OPERATOR_ID } from '../support/records';
import { createSyncDevice, runBeforeNextResponse } from '../support/syncDevice';
import { TARGETS } from '../support/testServer';
import { addRecord, changeRecord, readLiveRecords, readRecord } from '../support/testStore';

describe.each(TARGETS)('two devices on %s', (_name, setUpTarget) => {
  const target = setUpTarget();
  let user, phone, tablet;

  async function syncBoth() {
    for (const device of [phone, tablet, phone]) await synchronizeDevice(device);
  }

  async function expectToursEverywhere(expected) {
    await syncBoth();
    const tours = await readLiveRecords(phone, 'tours');
    expect(tours).toMatchObject(expected);
    expect(await readLiveRecords(tablet, 'tours')).toEqual(tours);
  }

  async function deleteAndPurgeTour() {
    await changeRecord(phone, 'tours', 'tour', { deleted: true });
    await synchronizeDevice(phone);
    target.clock.advanceBy(300 * MS_PER_DAY);
    await target.runPurge();
  }

  beforeEach(async () => {
    user = await createApiUser(target.transport);
    phone = await createSyncDevice(target, await user.createSession());
    tablet = await createSyncDevice(target, await user.createSession());
    await addRecord(phone, 'tours', 'tour');
    await syncBoth();
    tablet.clock.advanceBy(1000);
  });

  test('a later note from a stale device does not undo a payment', async () => {
    await changeRecord(phone, 'tours', 'tour', { participants: 14, amountReceived: 18_000 });
    await changeRecord(tablet, 'tours', 'tour', { notes: 'Later note' });
    await expectToursEverywhere([{ participants: 14, paymentStatus: 'paid', notes: 'Later note' }]);
  });

  test('an edit on a slow clock beats the version that it replaced', async () => {
    tablet.clock.advanceBy(-400 * MS_PER_DAY);
    await changeRecord(tablet, 'tours', 'tour', { title: 'Slow clock' });
    await expectToursEverywhere([{ title: 'Slow clock' }]);
  });

  test('an edit made while its row is being sent is not lost', async () => {
    await changeRecord(phone, 'tours', 'tour', { title: 'Sent' });
    runBeforeNextResponse(phone, () =>
      changeRecord(phone, 'tours', 'tour', { title: 'Edited meanwhile' }),
    );
    await expectToursEverywhere([{ title: 'Edited meanwhile' }]);
  });

  test('a device that was away learns of a purged deletion, and both drop the row', async () => {
    await deleteAndPurgeTour();
    await syncBoth();
    expect([
      await readRecord(phone, 'tours', 'tour'),
      await readRecord(tablet, 'tours', 'tour'),
    ]).toEqual([undefined, undefined]);
  });

  test('an edit that is later than a purged deletion wins whole', async () => {
    await deleteAndPurgeTour();
    await changeRecord(tablet, 'tours', 'tour', { notes: 'Still on' });
    await expectToursEverywhere([{ title: 'Old Town', notes: 'Still on' }]);
  });

  test('a restored server gets back what its backup lacked', async () => {
    const restoreBackup = await target.createBackup(user.userId);
    await changeRecord(phone, 'tours', 'tour', { title: 'After the backup' });
    await synchronizeDevice(phone);
    await restoreBackup();
    await expectToursEverywhere([{ title: 'After the backup' }]);
  });

  test('a restored server does not bring back a purged tour', async () => {
    const restoreBackup = await target.createBackup(user.userId);
    await deleteAndPurgeTour();
    await syncBoth();
    await restoreBackup();
    await expectToursEverywhere([]);
  });

  test('a lost database starts from nothing, although its cursor survived', async () => {
    tablet.databases.clear();
    tablet.database = openDatabase(tablet, user.userId);
    await expectToursEverywhere([{ id: 'tour' }]);
  });

  test('an operator that was deleted elsewhere is restored for a live tour', async () => {
    await addRecord(phone, 'operators', 'other');
    await syncBoth();
    await changeRecord(tablet, 'operators', 'other', { deleted: true });
    await changeRecord(phone, 'tours', 'tour', { operatorId: 'other' });
    await syncBoth();
    expect(await user.pullRecords('operators')).toMatchObject([{ id: 'other', deleted: false }]);
  });

  test('a rejected record blocks nothing, and syncs once corrected', async () => {
    await phone.database.write(async (transaction) => {
      await upsertRecords(transaction, 'tours', [buildTour({ id: 'bad', participants: -3 })]);
      await enqueueRecords(transaction, 'tours', ['bad']);
    });
    await addRecord(phone, 'operators', OPERATOR_ID);
    await synchronizeDevice(phone);
    expect(await user.pullRecords('operators')).toHaveLength(1);
    expect(await phone.database.read((reader) => findRejectedChanges(reader, 9))).toMatchObject([
      { record: { id: 'bad' } },
    ]);

    await changeRecord(phone, 'tours', 'bad', { participants: 3 });
    await expectToursEverywhere([{ id: 'tour' }, { id: 'bad' }]);
  });

  test('a response that arrives after sign-out is dropped', async () => {
    await addRecord(tablet, 'reviews', 'review');
    await synchronizeDevice(tablet);
    runBeforeNextResponse(phone, () => phone.lifetime.abort());
    await synchronizeDevice(phone);
    expect(await readLiveRecords(phone, 'reviews')).toEqual([]);
  });

  test.each([
    ['2,000 changes', 4100, ''],
    ['10 MB', 400, 'さ'.repeat(10_000)],
  ])('a queue above %s is split', async (_limit, length, text) => {
    const reviews = Array.from({ length }, (_, index) => [
      `review-${index}`,
      { ...DEFAULT_FIELDS.reviews, text },
    ]);
    await writeRecords(phone, (writer) => addRecords(writer, 'reviews', reviews));
    await syncBoth();
    expect([
      await phone.database.read(countQueuedChanges),
      (await readLiveRecords(tablet, 'reviews')).length,
    ]).toEqual([0, length]);
  });
});
