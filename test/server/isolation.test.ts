import { createApiUser } from '../../dev/scripts/apiClient';
import { createJpeg } from '../support/images';
import { buildChange } from '../support/records';
import { sendRequest, setUpServer } from '../support/testServer';

const server = setUpServer();
const ownerTour = buildChange('tours', { id: 'shared-id', notes: 'Private' });
let owner, other, otherSession, ownerJpeg;

/** Sends a request as the other guide, with the owner's id forged into it. */
const sendAsOther = (method, path, body) =>
  sendRequest(server, method, `${path}?userId=${owner.userId}`, {
    token: otherSession.token,
    body: body && { ...body, userId: owner.userId },
  });

async function expectOwnerUnaffected() {
  expect(await owner.pullChanges()).toEqual([ownerTour]);
  expect(
    Buffer.from(await owner.backend.downloadPhoto('shared-id', 'full')).equals(ownerJpeg),
  ).toBe(true);
  expect((await owner.createSession()).userId).toBe(owner.userId);
}

beforeEach(async () => {
  [owner, other, ownerJpeg] = await Promise.all([
    createApiUser(server.transport),
    createApiUser(server.transport),
    createJpeg(),
  ]);
  otherSession = await other.createSession();
  await owner.pushChanges([ownerTour]);
  await owner.backend.uploadPhoto('shared-id', new Blob([ownerJpeg]));
});

test('POST /sync reads nothing of another guide', async () => {
  expect((await sendAsOther('POST', '/sync', { changes: [], since: null })).body.changes).toEqual(
    [],
  );
});

test.each(['2000-01-01T00:00:00.000Z', '2030-01-01T00:00:00.000Z'])(
  'POST /sync does not merge with another guide’s record (stamped %s)',
  async (updatedAt) => {
    const { record } = buildChange('tours', { id: 'shared-id', deleted: true, updatedAt });
    const { body } = await sendAsOther('POST', '/sync', {
      changes: [{ table: 'tours', record: { ...record, userId: owner.userId } }],
    });
    expect(body.changes).toEqual([]);
    await expectOwnerUnaffected();
  },
);

test('POST /sync does not reveal another guide’s photo file', async () => {
  await other.pushChanges([buildChange('photos', { id: 'shared-id' })]);
  expect(await other.pullRecords('photos')).toMatchObject([{ remoteUrl: null }]);
});

test('GET /photos/:id does not serve another guide’s file', async () => {
  expect((await sendAsOther('GET', '/photos/shared-id')).status).toBe(404);
});

test('POST /photos does not replace another guide’s file', async () => {
  await other.backend.uploadPhoto('shared-id', new Blob([await createJpeg({ width: 40 })]));
  await expectOwnerUnaffected();
});

test.each([
  ['DELETE', '/photos/shared-id'],
  ['DELETE', '/account'],
  ['POST', '/auth/logout'],
  ['POST', '/auth/change-password'],
])('%s %s acts on the caller alone', async (method, path) => {
  const { status } = await sendAsOther(method, path, {
    email: owner.email,
    currentPassword: other.password,
    newPassword: 'new-password',
  });
  expect(status).toBe(204);
  await expectOwnerUnaffected();
});

test.each(['/auth/login', '/auth/refresh'])(
  'POST %s issues tokens for the caller alone',
  async (path) => {
    const { body } = await sendAsOther('POST', path, {
      email: other.email,
      password: other.password,
      refreshToken: otherSession.refreshToken,
    });
    expect(body.userId).toBe(other.userId);
  },
);

test('POST /auth/signup does not take over an id', async () => {
  const { body } = await sendAsOther('POST', '/auth/signup', {
    id: owner.userId,
    email: 'new@guidetally.test',
    password: 'new-password',
  });
  expect(body.userId).not.toBe(owner.userId);
  await expectOwnerUnaffected();
});

test('a code from POST /auth/forgot-password does not reset another guide’s password', async () => {
  for (const { email } of [owner, other])
    await sendAsOther('POST', '/auth/forgot-password', { email });
  const { status } = await sendAsOther('POST', '/auth/reset-password', {
    email: owner.email,
    code: server.resetCodes.get(other.email),
    newPassword: 'new-password',
  });
  expect(status).toBe(400);
  await expectOwnerUnaffected();
});

test.each([
  ['POST', '/sync'],
  ['POST', '/photos'],
  ['GET', '/photos/shared-id'],
  ['DELETE', '/photos/shared-id'],
  ['DELETE', '/account'],
  ['POST', '/auth/logout'],
  ['POST', '/auth/change-password'],
])('%s %s needs a token', async (method, path) => {
  expect((await sendRequest(server, method, path)).status).toBe(401);
});
