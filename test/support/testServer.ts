import { readdirSync } from 'node:fs';
import { createTemporaryStorage } from '../../dev/scripts/serverProcess';
import { parseConfig } from '../../server/src/config';
import { createLogger } from '../../server/src/logger';
import { runPurge } from '../../server/src/purge';
import { startServer } from '../../server/src/server';
import { createTestClock, createTestFake } from './testPorts';

/** Starts a server instance in this process, on `environment`'s database. */
export async function startInstance(environment, overrides = {}) {
  const clock = createTestClock();
  const resetCodes = new Map();
  const logLines = [];
  const server = await startServer({
    config: parseConfig(environment),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer: { sendMail: async ({ to, text }) => resetCodes.set(to, /\d{8}/.exec(text)[0]) },
    getNow: clock.getNow,
    ...overrides,
  });
  const runQuery = (sql, params) => server.context.dataSource.query(sql, params);

  /** Returns the function that puts one account's sync state back as it is now. */
  async function createBackup(userId) {
    const [backup] = await runQuery(
      `SELECT sync_stamp, (SELECT json_agg(records)::text FROM records WHERE user_id = $1) AS records,
         (SELECT json_agg(devices)::text FROM devices WHERE user_id = $1) AS devices FROM users WHERE id = $1`,
      [userId],
    );
    return async () => {
      await runQuery('UPDATE users SET sync_stamp = $2 WHERE id = $1', [userId, backup.sync_stamp]);
      for (const table of ['records', 'devices']) {
        await runQuery(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
        await runQuery(
          `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
          [backup[table] ?? '[]'],
        );
      }
    };
  }

  return {
    ...server,
    environment,
    clock,
    resetCodes,
    logLines,
    runQuery,
    createBackup,
    transport: { baseURL: `http://127.0.0.1:${server.port}` },
    runPurge: () => runPurge(server.context),
    listPhotoFiles: () =>
      readdirSync(environment.PHOTO_DIR, { recursive: true, withFileTypes: true }).filter((entry) =>
        entry.isFile(),
      ),
  };
}

/** Gives each test of the enclosing block a real server on an empty database. */
export function setUpServer(environment = {}, overrides = {}) {
  const target = {};
  let storage;
  beforeEach(async () => {
    storage = await createTemporaryStorage();
    Object.assign(
      target,
      await startInstance({ ...storage.environment, ...environment }, overrides),
    );
  });
  afterEach(async () => {
    await target.stop();
    await storage.remove();
  });
  return target;
}

/** Gives each test of the enclosing block an empty fake, with the same controls as a server. */
function setUpFake(options = {}) {
  const target = {};
  beforeEach(() => void Object.assign(target, createFakeTarget(options)));
  return target;
}

export function createFakeTarget(options) {
  const clock = createTestClock();
  const resetCodes = new Map();
  const fake = createTestFake({
    getNow: clock.getNow,
    deliverResetCode: (email, code) => resetCodes.set(email, code),
    ...options,
  });
  return { ...fake, clock, resetCodes, transport: { adapter: fake.adapter } };
}

export const TARGETS = [
  ['the fake', setUpFake],
  ['the real server', setUpServer],
];

/** Sends one raw request, and returns its status, headers and parsed body. */
export async function sendRequest(server, method, path, { token, body, headers } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.transport.baseURL + path, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text,
  };
}
