import { TABLE_NAMES } from '@guidetally/domain/records/types';
import fc from 'fast-check';
import { createApiUser } from '../../dev/scripts/apiClient';
import { parseConfig } from '../../server/src/config';
import { buildChange } from '../support/records';
import { sendRequest, setUpServer } from '../support/testServer';

describe('requests', () => {
  const server = setUpServer();
  let user, token;
  beforeEach(async () => {
    user = await createApiUser(server.transport);
    ({ token } = await user.createSession());
  });

  const oddValue = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(
      '\0',
      'a\0@b.test',
      '\uD800',
      1e308,
      -0,
      '',
      '9999-12-31T23:59:59.999-23:59',
      '0000-01-01T00:00:00Z',
      'x'.repeat(400),
    ),
  );

  test.each([
    ['POST', '/sync', '{"changes": [', {}, 400],
    ['POST', '/sync', undefined, {}, 400],
    ['POST', '/sync', '{}', { 'Content-Encoding': 'gzip' }, 400],
    ['POST', '/sync', `{"changes": ["${'x'.repeat(10 * 1024 * 1024)}"]}`, {}, 413],
    ['POST', '/sync', `{"changes": [${'['.repeat(50_000)}${']'.repeat(50_000)}]}`, {}, 200],
    [
      'POST',
      '/photos',
      '--x\r\nbroken',
      { 'Content-Type': 'multipart/form-data; boundary=x' },
      400,
    ],
    ['POST', '/photos', '{}', {}, 400],
    ['GET', '/photos/%E0%A4%A', undefined, {}, 400],
    ['GET', '/photos/%00', undefined, {}, 400],
    ['GET', '/unknown', undefined, {}, 404],
  ])(
    'answers malformed %s %s without a 500 (case %#)',
    async (method, path, body, headers, expectedStatus) => {
      expect((await sendRequest(server, method, path, { token, body, headers })).status).toBe(
        expectedStatus,
      );
    },
  );

  test('stores or rejects any value in any field of any record', async () => {
    const oddChange = fc
      .tuple(fc.constantFrom(...TABLE_NAMES), fc.nat(), oddValue)
      .map(([table, fieldIndex, value]) => {
        const { record } = buildChange(table);
        const fields = Object.keys(record);
        return { table, record: { ...record, [fields[fieldIndex % fields.length]]: value } };
      });
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(oddChange, oddValue), { minLength: 50 }),
        async (changes) => {
          expect(
            (await sendRequest(server, 'POST', '/sync', { token, body: { changes } })).status,
          ).toBe(200);
        },
      ),
      { seed: 5, numRuns: 60 },
    );
  });

  test('answers any value in any request field without a 500', async () => {
    const paths = [
      '/sync',
      ...['signup', 'login', 'refresh', 'change-password', 'forgot-password', 'reset-password'].map(
        (name) => `/auth/${name}`,
      ),
    ];
    const validBody = {
      email: 'a@guidetally.test',
      password: 'password',
      currentPassword: 'x',
      newPassword: 'password',
      code: '12345678',
      refreshToken: 'x',
      since: null,
      deviceId: 'x',
      changes: [],
    };
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...paths),
        fc.constantFrom(...Object.keys(validBody)),
        oddValue,
        async (path, field, value) => {
          expect(
            (
              await sendRequest(server, 'POST', path, {
                token,
                body: { ...validBody, [field]: value },
              })
            ).status,
          ).toBeLessThan(500);
        },
      ),
      { seed: 6, numRuns: 250 },
    );
  });

  test('compresses responses and sends security headers', async () => {
    await user.pushChanges(Array.from({ length: 10 }, () => buildChange('tours')));
    const { headers } = await sendRequest(server, 'POST', '/sync', {
      token,
      body: {},
      headers: { 'Accept-Encoding': 'gzip' },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  test('keeps a page of long notes to a few megabytes', async () => {
    await user.pushChanges(
      Array.from({ length: 500 }, () => buildChange('tours', { notes: 'x'.repeat(10_000) })),
    );
    expect(
      (await user.backend.exchangeChanges({ changes: [], since: null })).changes.length,
    ).toBeLessThan(250);
    expect(await user.pullChanges()).toHaveLength(500);
  });

  test('logs no token, password or notes, even when a query fails', async () => {
    await server.runQuery('ALTER TABLE records ADD CHECK (false)');
    const { status } = await sendRequest(server, 'POST', '/sync?q=secret-note', {
      token,
      body: { changes: [buildChange('tours', { notes: 'secret-note' })] },
    });
    expect(status).toBe(500);
    expect(server.logLines.join()).toContain('violates check constraint');
    expect(server.logLines.join()).not.toMatch(new RegExp(`${token}|${user.password}|secret-note`));
  });
});

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ SMTP_URL: 'mail.example' }, 'SMTP_URL'],
])('the configuration %j is refused by name', (environment, name) => {
  expect(() =>
    parseConfig({ DATABASE_URL: 'postgres://localhost/guidetally', ...environment }),
  ).toThrow(name);
});
