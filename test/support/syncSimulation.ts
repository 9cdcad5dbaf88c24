import { MS_PER_DAY } from '@guidetally/domain/calendar';
import { editTourLink } from '@guidetally/domain/records/edit';
import { TABLE_NAMES } from '@guidetally/domain/records/types';
import { getChangeKey } from '@guidetally/domain/sync/protocol';
import { fromWireChange } from '@guidetally/domain/sync/wire';
import { createApiUser } from '../../dev/scripts/apiClient';
import { wrapNodeSqlite } from '../../dev/scripts/nodeSqlite';
import { createDatabase } from '../../src/shared/database/database';
import { findSendableChanges } from '../../src/shared/database/queue.repository';
import { saveRecords, writeRecords } from '../../src/shared/database/recordWriter';
import { synchronizeDevice } from '../../src/shared/sync/syncEngine';
import { createSyncDevice, runBeforeNextResponse } from './syncDevice';
import { addRecord, changeRecord, readRecord } from './testStore';

class SimulatedFailure extends Error {}

/** Makes every database call, storage call and request of a device a step at which it can crash. */
function addCrashPoints(device) {
  const [sqlite] = device.databases.values();
  device.sqlite = sqlite;
  device.remainingStepCount = Infinity;
  device.countStep = () => {
    device.remainingStepCount -= 1;
    if (device.remainingStepCount < 0) throw new SimulatedFailure();
  };
  const wrapMethods = (methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        async (...args) => {
          device.countStep();
          return method(...args);
        },
      ]),
    );
  device.database = createDatabase(wrapMethods(wrapNodeSqlite(sqlite)));
  device.keyValueStore = wrapMethods(device.keyValueStore);
}

function restartDevice(device) {
  if (device.sqlite.inTransaction) device.sqlite.exec('ROLLBACK');
  device.remainingStepCount = Infinity;
}

function readDeviceCopy({ sqlite }) {
  const selects = [
    'SELECT tableName, id, body FROM tombstones',
    ...TABLE_NAMES.map((table) => `SELECT '${table}', id, body FROM ${table}`),
  ];
  return Object.fromEntries(
    sqlite
      .prepare(selects.join(' UNION ALL '))
      .all()
      .map(({ tableName, id, body }) => [`${tableName}/${id}`, JSON.parse(body)]),
  );
}

async function applyEdit(device, { table, id, changes }) {
  const stored = await readRecord(device, table, id);
  if (!stored) return addRecord(device, table, id);
  if (!changes.color) return changeRecord(device, table, id, changes);
  return writeRecords(device, (writer) =>
    saveRecords(writer, table, [editTourLink(stored, changes, writer.now)]),
  );
}

/**
 * Plays `actions` on three devices, then lets them sync without faults. Returns every copy of the
 * account, every version that a device wrote, and the keys that were ever purged.
 */
export async function runSyncSimulation(target, clockSkewsMs, actions) {
  const user = await createApiUser(target.transport);
  const writes = [];
  const purgedKeys = new Set();
  const readServerCopy = async () =>
    Object.fromEntries(
      (await user.pullChanges())
        .map(fromWireChange)
        .map((change) => [getChangeKey(change), change.record]),
    );

  const devices = await Promise.all(
    clockSkewsMs.map(async (skewMs) => {
      const device = await createSyncDevice(target, await user.createSession());
      device.clock.advanceBy(skewMs);
      addCrashPoints(device);
      device.interceptRequest = async (send) => {
        device.countStep();
        await collectWrites(device);
        return send();
      };
      return device;
    }),
  );

  async function collectWrites({ sqlite }) {
    writes.push(
      ...(await createDatabase(wrapNodeSqlite(sqlite)).read((reader) =>
        findSendableChanges(reader, -1),
      )),
    );
  }

  let restoreBackup = await target.createBackup(user.userId);
  let hasRestored = false;
  let purgeCount = 0;
  const handlers = {
    edit: applyEdit,
    sync: (device) => synchronizeDevice(device),
    editDuringSync(device, action) {
      runBeforeNextResponse(device, () =>
        applyEdit(device, action).then(() => collectWrites(device)),
      );
      return synchronizeDevice(device);
    },
    loseReply(device) {
      runBeforeNextResponse(device, () => Promise.reject(new SimulatedFailure()));
      return synchronizeDevice(device);
    },
    async purge() {
      // Bounded, so that the simulated time stays within the refresh tokens' lifetime.
      if ((purgeCount += 1) > 8) return;
      target.clock.advanceBy(31 * MS_PER_DAY);
      await target.runPurge();
      for (const [key, record] of Object.entries(await readServerCopy()))
        if (record.purged) purgedKeys.add(key);
    },
    backup: async () => (restoreBackup = await target.createBackup(user.userId)),
    async restore() {
      if (!hasRestored) await restoreBackup();
      hasRestored = true;
    },
  };

  for (const action of actions) {
    const device = devices[action.deviceIndex];
    for (const { clock } of [target, ...devices]) clock.advanceBy(action.elapsedMs);
    const { interceptRequest } = device;
    device.remainingStepCount = action.crashStep ?? Infinity;
    await handlers[action.kind](device, action).catch((error) => {
      if (!(error instanceof SimulatedFailure)) throw error;
    });
    restartDevice(device);
    device.interceptRequest = interceptRequest;
    await collectWrites(device);
  }

  for (const device of [...devices, ...devices, ...devices]) await synchronizeDevice(device);
  const deviceCopies = devices.map(readDeviceCopy);
  for (const { sqlite } of devices) sqlite.close();
  return { serverCopy: await readServerCopy(), deviceCopies, writes, purgedKeys };
}
