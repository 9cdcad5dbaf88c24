import { createApiUser } from '../../dev/scripts/apiClient';
import { runSql } from '../../dev/scripts/postgres';
import { createTemporaryStorage, startServerProcess } from '../../dev/scripts/serverProcess';
import { buildChange } from '../support/records';
import { sendRequest } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

let storage, instances, user, token;

async function startProcess() {
  const instance = await startServerProcess(storage.environment, [
    '--import',
    'tsx',
    'server/src/main.ts',
  ]);
  return { ...instance, transport: { baseURL: instance.url } };
}

async function pushTour(instance) {
  const change = buildChange('tours');
  const { status } = await sendRequest(instance, 'POST', '/sync', {
    token,
    body: { changes: [change], since: '9000-01-01T00:00:00.000Z' },
  });
  expect(status).toBe(200);
  return change.record.id;
}

// Both processes start at once on an empty database, so they also race to migrate it.
beforeEach(async () => {
  storage = await createTemporaryStorage();
  instances = await Promise.all([startProcess(), startProcess()]);
  user = await createApiUser(instances[0].transport);
  ({ token } = await user.createSession());
});

afterEach(async () => {
  await Promise.all(instances.map((instance) => instance.stop()));
  await storage.remove();
});

test('a reader that follows the cursor misses nothing from 20 writers on two instances', async () => {
  const writtenIds = [];
  const writers = Promise.all(
    Array.from({ length: 20 }, async (_, writerIndex) => {
      for (let count = 0; count < 25; count += 1)
        writtenIds.push(await pushTour(instances[writerIndex % 2]));
    }),
  );

  const readIds = [];
  let since = null;
  async function pullOnce() {
    const response = await user.backend.exchangeChanges({ changes: [], since });
    readIds.push(...response.changes.map(({ record }) => record.id));
    since = response.serverTime;
  }
  while (writtenIds.length < 500) await pullOnce();
  await writers;
  await pullOnce();

  expect(readIds.sort()).toEqual(writtenIds.sort());
});

test('a server that is killed mid-sync loses nothing that it acknowledged', async () => {
  const acknowledgedIds = [];
  const writers = Promise.allSettled(
    Array.from({ length: 8 }, async () => {
      for (;;) acknowledgedIds.push(await pushTour(instances[1]));
    }),
  );
  await waitUntil(() => expect(acknowledgedIds.length).toBeGreaterThan(50));
  await instances[1].stop('SIGKILL');
  await writers;
  expect((await user.pullRecords('tours')).map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
});

test('a server carries on after PostgreSQL drops every connection under load', async () => {
  const load = Promise.allSettled(Array.from({ length: 100 }, () => pushTour(instances[0])));
  await runSql(
    storage.environment.DATABASE_URL,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid != pg_backend_pid()',
  );
  await load;
  const id = await waitUntil(() => pushTour(instances[0]));
  expect(await user.pullRecords('tours')).toContainEqual(expect.objectContaining({ id }));
});

test('a server exits cleanly on SIGTERM', async () => {
  expect(await instances[0].stop('SIGTERM')).toBe(0);
});
