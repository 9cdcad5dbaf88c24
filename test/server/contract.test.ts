import { MS_PER_DAY } from '@guidetally/domain/calendar';
import axios from 'axios';
import { createJpeg } from '../support/images';
import { buildChange } from '../support/records';
import { TARGETS } from '../support/testServer';

const CREDENTIALS = { email: 'guide@guidetally.test', password: 'first-password' };
const LATER = '2027-02-01T00:00:00.000Z';

describe.each(TARGETS)('%s', (_name, setUpTarget) => {
  const target = setUpTarget();
  let session;

  const callApi = (method, url, data, { token } = session, options = {}) =>
    axios
      .request({
        ...target.transport,
        ...options,
        method,
        url,
        data,
        headers: { Authorization: token && `Bearer ${token}` },
      })
      .catch((error) => error.response);
  const postAnonymously = (url, data) => callApi('post', url, data, {});
  const postSync = async (body) =>
    (await callApi('post', '/sync', { changes: [], since: null, ...body })).data;
  const getSyncStatus = async (tokens) =>
    (await callApi('post', '/sync', { changes: [], since: null }, tokens)).status;
  const refreshTokens = ({ refreshToken }) => postAnonymously('/auth/refresh', { refreshToken });
  const buildFailure = (status, code) => ({
    status,
    data: { error: { code, message: expect.any(String) } },
  });

  async function uploadPhoto(id, bytes) {
    const form = new FormData();
    form.append('id', id);
    form.append('file', new Blob([bytes]));
    return callApi('post', '/photos', form);
  }

  beforeEach(async () => {
    session = (await postAnonymously('/auth/signup', CREDENTIALS)).data;
  });

  describe('accounts', () => {
    test('signs in whatever the case and spacing of the e-mail', async () => {
      const { data } = await postAnonymously('/auth/login', {
        ...CREDENTIALS,
        email: ' GUIDE@Guidetally.test ',
      });
      expect(data).toEqual({
        token: expect.any(String),
        refreshToken: expect.any(String),
        userId: session.userId,
      });
    });

    test.each([
      ['/auth/signup', {}, 409, 'email_taken'],
      ['/auth/signup', { password: '1234567' }, 400, 'invalid_request'],
      ['/auth/signup', { password: 'x'.repeat(257) }, 400, 'invalid_request'],
      ['/auth/login', { password: 'wrong' }, 401, 'invalid_credentials'],
      ['/auth/login', { email: 'other@guidetally.test' }, 401, 'invalid_credentials'],
    ])('refuses %s (case %#)', async (path, fields, status, code) => {
      expect(await postAnonymously(path, { ...CREDENTIALS, ...fields })).toMatchObject(
        buildFailure(status, code),
      );
    });

    test('keeps a refresh token valid until its successor is used', async () => {
      await refreshTokens(session);
      const successor = await refreshTokens(session);
      expect((await refreshTokens(successor.data)).status).toBe(200);
      expect((await refreshTokens(session)).status).toBe(401);
    });

    test('ends both tokens at logout', async () => {
      await callApi('post', '/auth/logout');
      expect([await getSyncStatus(session), (await refreshTokens(session)).status]).toEqual([
        401, 401,
      ]);
    });

    test('ends only the other sessions when the password changes', async () => {
      const other = (await postAnonymously('/auth/login', CREDENTIALS)).data;
      await callApi('post', '/auth/change-password', {
        currentPassword: CREDENTIALS.password,
        newPassword: 'second-password',
      });
      expect([await getSyncStatus(session), await getSyncStatus(other)]).toEqual([200, 401]);
    });

    test('needs the current password to change it', async () => {
      expect(
        await callApi('post', '/auth/change-password', {
          currentPassword: 'wrong',
          newPassword: 'second-password',
        }),
      ).toMatchObject(buildFailure(403, 'wrong_password'));
    });

    test('accepts a reset code once, and ends earlier sessions', async () => {
      await postAnonymously('/auth/forgot-password', CREDENTIALS);
      const reset = {
        ...CREDENTIALS,
        code: target.resetCodes.get(CREDENTIALS.email),
        newPassword: 'second-password',
      };
      expect((await postAnonymously('/auth/reset-password', reset)).data.userId).toBe(
        session.userId,
      );
      expect(await postAnonymously('/auth/reset-password', reset)).toMatchObject(
        buildFailure(400, 'invalid_code'),
      );
      expect(await getSyncStatus(session)).toBe(401);
    });

    test.each([CREDENTIALS.email, 'unknown@guidetally.test'])(
      'answers 204 to a reset request for %s',
      async (email) => {
        expect((await postAnonymously('/auth/forgot-password', { email })).status).toBe(204);
      },
    );

    test('answers account_deleted to both tokens of a deleted account', async () => {
      await callApi('delete', '/account');
      expect(await callApi('post', '/sync', {})).toMatchObject(
        buildFailure(401, 'account_deleted'),
      );
      expect(await refreshTokens(session)).toMatchObject(buildFailure(401, 'account_deleted'));
    });
  });

  describe('sync', () => {
    test('follows its own cursor, not updatedAt', async () => {
      const { serverTime } = await postSync({ changes: [buildChange('reviews')] });
      const oldChange = buildChange('reviews', { updatedAt: '1999-01-01T00:00:00.000Z' });
      await postSync({ changes: [oldChange] });
      expect((await postSync({ since: serverTime })).changes).toEqual([oldChange]);
    });

    test('keeps what is stored on a tie, and returns it', async () => {
      const stored = buildChange('operators', { name: 'First' });
      const { serverTime } = await postSync({ changes: [stored] });
      expect(
        (
          await postSync({
            changes: [buildChange('operators', { name: 'Second' })],
            since: serverTime,
          })
        ).changes,
      ).toEqual([stored]);
    });

    test('takes the later of two versions in one request', async () => {
      const later = buildChange('operators', { name: 'Later', updatedAt: LATER });
      await postSync({ changes: [later, buildChange('operators')] });
      expect((await postSync()).changes).toEqual([later]);
    });

    test('derives pay and the cap for a client that knows only the required fields', async () => {
      const record = {
        id: 'tour',
        title: 'Walk',
        date: '2027-07-14',
        meetingTime: '09:00',
        durationMin: 90,
        operatorId: 'operator',
        participants: 4,
        payType: 'hourly',
        payRate: 22.95,
        payAmount: 1,
        amountCollected: 50,
        updatedAt: LATER,
      };
      await postSync({ changes: [{ table: 'tours', record }] });
      expect((await postSync()).changes[0].record).toMatchObject({
        payAmount: 34.43,
        amountCollected: 34.43,
        paymentStatus: 'paid',
      });
    });

    test('treats an updatedAt later than all stamps as a whole write', async () => {
      const { record } = buildChange('tours', { amountReceived: 18_000 });
      await postSync({
        changes: [record, { ...record, amountCollected: 50, updatedAt: LATER }].map((version) => ({
          table: 'tours',
          record: version,
        })),
      });
      expect((await postSync()).changes[0].record).toMatchObject({
        amountReceived: 50,
        stamps: { payment: LATER, link: LATER },
      });
    });

    test('rejects a bad record and stores the rest', async () => {
      const valid = buildChange('tours');
      const { rejected } = await postSync({
        changes: [buildChange('tours', { id: 'bad', participants: -3 }), valid],
      });
      expect(rejected).toEqual([
        { table: 'tours', id: 'bad', reason: expect.stringContaining('participants') },
      ]);
      expect((await postSync()).changes).toEqual([valid]);
    });

    test('refuses more than 2,000 changes', async () => {
      expect((await postSync({ changes: Array(2001).fill({}) })).error.message).toContain('2000');
    });

    test('pages a large pull', async () => {
      for (const length of [2000, 1])
        await postSync({ changes: Array.from({ length }, () => buildChange('reviews')) });
      const first = await postSync();
      const second = await postSync({ since: first.serverTime });
      expect([first.hasMore, second.hasMore, first.changes.length + second.changes.length]).toEqual(
        [true, false, 2001],
      );
    });

    test.each([
      ['a higher cursor', 'known'],
      ['an unknown device', 'unknown'],
    ])('answers reset to %s, and stores nothing', async (_case, deviceId) => {
      await postSync({ deviceId: 'known' });
      expect(
        (
          await postSync({
            deviceId,
            since: '2099-01-01T00:00:00.000Z',
            changes: [buildChange('tours')],
          })
        ).reset,
      ).toBe(true);
      expect(await postSync({ deviceId })).toMatchObject({ reset: false, changes: [] });
    });

    test('purges a deletion 30 days after learning of it, however old its stamp', async () => {
      const deletion = buildChange('tours', { id: 'tour', deleted: true });
      await postSync({ changes: [deletion] });
      const pullAfterDays = async (dayCount) => {
        target.clock.advanceBy(dayCount * MS_PER_DAY);
        await target.runPurge();
        session = (await refreshTokens(session)).data;
        return (await postSync()).changes[0].record;
      };
      expect(await pullAfterDays(29)).toEqual(deletion.record);
      expect(await pullAfterDays(1)).toEqual({
        id: 'tour',
        updatedAt: deletion.record.updatedAt,
        deleted: true,
        purged: true,
      });
    });
  });

  describe('photos', () => {
    test('returns an uploaded file', async () => {
      const jpeg = await createJpeg();
      const { remoteUrl } = (await uploadPhoto('photo', jpeg)).data;
      const { data } = await callApi('get', remoteUrl, undefined, session, {
        responseType: 'arraybuffer',
      });
      expect(Buffer.from(data).equals(jpeg)).toBe(true);
    });

    test.each(['before', 'after'])(
      'sets remoteUrl when the file arrives %s its record',
      async (order) => {
        const steps = [
          async () => uploadPhoto('photo', await createJpeg()),
          () => postSync({ changes: [buildChange('photos', { id: 'photo' })] }),
        ];
        for (const runStep of order === 'before' ? steps : steps.reverse()) await runStep();
        expect((await postSync()).changes[0].record.remoteUrl).toBe('/photos/photo');
      },
    );

    test('ignores the fields that a device may not set', async () => {
      const { record } = buildChange('photos');
      await postSync({
        changes: [
          {
            table: 'photos',
            record: {
              ...record,
              remoteUrl: '/elsewhere',
              localUri: 'file:///a',
              uploadState: 'failed',
            },
          },
        ],
      });
      expect((await postSync()).changes[0].record).toEqual(record);
    });

    test('refuses a file that is no JPEG', async () => {
      expect(await uploadPhoto('photo', 'plain text')).toMatchObject(
        buildFailure(415, 'invalid_photo'),
      );
    });

    test('deletes a file, however often it is asked', async () => {
      await uploadPhoto('photo', await createJpeg());
      const statuses = [];
      for (const method of ['delete', 'delete', 'get'])
        statuses.push((await callApi(method, '/photos/photo')).status);
      expect(statuses).toEqual([204, 204, 404]);
    });
  });
});
