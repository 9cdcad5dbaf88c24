import axios from 'axios';

export const CREDENTIALS = { email: 'guide@guidetally.test', password: 'first-password' };

/** Signs up before each test, and returns helpers that call the fake or the server alike. */
export function setUpContractApi(setUpTarget) {
  const target = setUpTarget();
  const session = {};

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
    Object.assign(session, (await postAnonymously('/auth/signup', CREDENTIALS)).data);
  });

  return {
    target,
    session,
    callApi,
    postAnonymously,
    postSync,
    getSyncStatus,
    refreshTokens,
    buildFailure,
    uploadPhoto,
  };
}
