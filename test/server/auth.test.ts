import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { MS_PER_DAY, MS_PER_MINUTE } from '@guidetally/domain/calendar';
import { SMTPServer } from 'smtp-server';
import { createApiUser } from '../../dev/scripts/apiClient';
import { createSmtpMailer } from '../../server/src/auth/mailer';
import { createJpeg } from '../support/images';
import { buildChange } from '../support/records';
import { sendRequest, setUpServer, startInstance } from '../support/testServer';

const server = setUpServer();
let user;
let extraInstances;

async function addInstance(environment, overrides) {
  const instance = await startInstance({ ...server.environment, ...environment }, overrides);
  extraInstances.push(instance);
  return instance;
}

beforeEach(async () => {
  user = await createApiUser(server.transport);
  extraInstances = [];
});

describe('with further instances', () => {
  afterEach(() => Promise.all(extraInstances.map((instance) => instance.stop())));

  const signIn = async (instance, password, forwardedFor = '') =>
    (
      await sendRequest(instance, 'POST', '/auth/login', {
        body: { email: user.email, password },
        headers: { 'X-Forwarded-For': forwardedFor },
      })
    ).status;
  const failSignIns = (instance, getAddress = () => '') =>
    Promise.all(
      Array.from({ length: 10 }, (_, index) => signIn(instance, 'wrong', getAddress(index))),
    );

  test('failed sign-ins are limited across instances', async () => {
    await failSignIns(server);
    expect(await signIn(await addInstance(), user.password)).toBe(429);
  });

  test('a forwarding header is ignored unless a proxy is configured', async () => {
    await failSignIns(server, (index) => `192.0.2.${index}`);
    expect(await signIn(server, 'wrong', '192.0.2.99')).toBe(429);
  });

  test('behind a proxy, one client’s failures do not lock out another', async () => {
    const proxied = await addInstance({ TRUST_PROXY_HOPS: '1' });
    await failSignIns(proxied, (index) => `198.51.100.${index}, 2001:db8::${index}`);
    expect([
      await signIn(proxied, 'wrong', '2001:db8::99'),
      await signIn(proxied, user.password, '192.0.2.2'),
    ]).toEqual([429, 200]);
  });

  test('successful sign-ins are not limited', async () => {
    for (let count = 0; count < 12; count += 1)
      expect(await signIn(server, user.password)).toBe(200);
  });

  test('a server with no mailer says that it cannot reset passwords', async () => {
    const { body } = await sendRequest(
      await addInstance({}, { mailer: null }),
      'POST',
      '/auth/forgot-password',
      { body: { email: user.email } },
    );
    expect(body.error.code).toBe('reset_unavailable');
  });
});

test('50 guides on one network can each sign up, mistype twice and ask for a reset', async () => {
  const statuses = await Promise.all(
    Array.from({ length: 50 }, async () => {
      const { email } = await createApiUser(server.transport);
      const paths = ['/auth/login', '/auth/login', '/auth/forgot-password'];
      return Promise.all(
        paths.map(
          async (path) =>
            (await sendRequest(server, 'POST', path, { body: { email, password: 'wrong' } }))
              .status,
        ),
      );
    }),
  );
  expect(statuses).toEqual(Array(50).fill([401, 401, 204]));
});

test('passwords are stored with Argon2id', async () => {
  expect(await server.runQuery('SELECT password_hash FROM users')).toEqual([
    { password_hash: expect.stringMatching(/^\$argon2id\$/) },
  ]);
});

test('tokens are stored hashed', async () => {
  const { token, refreshToken } = await user.createSession();
  expect(JSON.stringify(await server.runQuery('SELECT * FROM token_pairs'))).not.toMatch(
    new RegExp(`${token}|${refreshToken}`),
  );
});

test('an access token expires after 15 minutes', async () => {
  const { token } = await user.createSession();
  server.clock.advanceBy(15 * MS_PER_MINUTE);
  expect((await sendRequest(server, 'POST', '/sync', { token, body: {} })).body.error.code).toBe(
    'unauthorized',
  );
});

describe('a reset code', () => {
  const submitCode = (code) =>
    user.backend.resetPassword({ email: user.email, code, newPassword: 'new-password' });
  beforeEach(() => user.backend.requestPasswordReset(user.email));

  test('expires after 15 minutes', async () => {
    server.clock.advanceBy(15 * MS_PER_MINUTE);
    await expect(submitCode(server.resetCodes.get(user.email))).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('stops working after five wrong attempts', async () => {
    const code = server.resetCodes.get(user.email);
    const wrongCode = code.replace(/\d/, (digit) => (Number(digit) + 1) % 10);
    await Promise.allSettled(Array.from({ length: 5 }, () => submitCode(wrongCode)));
    await expect(submitCode(code)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('can be requested five times an hour', async () => {
    for (let count = 1; count < 5; count += 1) await user.backend.requestPasswordReset(user.email);
    await expect(user.backend.requestPasswordReset(user.email)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});

test('the mailer delivers through an SMTP server', async () => {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, finish) =>
      readText(stream).then((message) => messages.push(message) && finish()),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  await createSmtpMailer(
    `smtp://127.0.0.1:${smtp.server.address().port}`,
    'app@guidetally.test',
  ).sendMail({ to: user.email, subject: 'Code', text: '12345678' });
  smtp.close();
  expect(messages).toEqual([expect.stringMatching(new RegExp(`To: ${user.email}.*12345678`, 's'))]);
});

describe('a deleted account', () => {
  beforeEach(async () => {
    await user.backend.exchangeChanges({
      changes: [buildChange('tours')],
      since: null,
      deviceId: 'device',
    });
    await user.backend.uploadPhoto('photo', new Blob([await createJpeg()]));
    await user.backend.requestPasswordReset(user.email);
    await user.backend.deleteAccount();
  });

  test('leaves no row or file but unlinked token hashes', async () => {
    for (const table of ['users', 'records', 'devices', 'photo_files', 'password_resets']) {
      expect(await server.runQuery(`SELECT * FROM ${table}`)).toEqual([]);
    }
    expect(await server.runQuery('SELECT user_id, session_id FROM token_pairs')).toEqual([
      { user_id: null, session_id: null },
    ]);
    expect(server.listPhotoFiles()).toEqual([]);
  });

  test('loses those hashes when they expire', async () => {
    server.clock.advanceBy(366 * MS_PER_DAY);
    await server.runPurge();
    expect(await server.runQuery('SELECT * FROM token_pairs')).toEqual([]);
  });
});
