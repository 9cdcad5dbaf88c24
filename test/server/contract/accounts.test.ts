import { CREDENTIALS, setUpContractApi } from '../../support/contractApi';
import { TARGETS } from '../../support/testServer';

describe.each(TARGETS)('%s', (_name, setUpTarget) => {
  const { target, session, callApi, postAnonymously, getSyncStatus, refreshTokens, buildFailure } =
    setUpContractApi(setUpTarget);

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
    expect((await postAnonymously('/auth/reset-password', reset)).data.userId).toBe(session.userId);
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
    expect(await callApi('post', '/sync', {})).toMatchObject(buildFailure(401, 'account_deleted'));
    expect(await refreshTokens(session)).toMatchObject(buildFailure(401, 'account_deleted'));
  });
});
