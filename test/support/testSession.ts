import { AxiosError } from 'axios';
import { createApiUser } from '../../dev/scripts/apiClient';
import { createSessionStore } from '../../src/shared/session/sessionStore';
import { createTestDevice, createTestFake } from './testPorts';

const rejectWithStatus = (status) => (config) =>
  Promise.reject(
    new AxiosError('Failed', 'ERR_BAD_RESPONSE', config, null, {
      status,
      data: '',
      config,
      headers: {},
    }),
  );

/** Axios adapters for the ways in which a network fails. */
export const FAULTS = {
  'no connection': (config) =>
    Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config)),
  'a 502': rejectWithStatus(502),
  'a 429': rejectWithStatus(429),
  'a Wi-Fi login page': async (config) => ({
    status: 200,
    data: '<html>Welcome</html>',
    headers: { 'content-type': 'text/html' },
    config,
  }),
};

export const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

/** Gives each test a signed-in device, with its scheduler running on fake timers. */
export function setUpSession() {
  const context = {};
  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const fake = createTestFake();
    const requests = [];
    /** Adapters that replace the fake, by path. */
    const faults = {};
    const device = createTestDevice({
      adapter(config) {
        requests.push({ ...config, sentAt: Date.now() });
        if (!device.state.isOnline) return FAULTS['no connection'](config);
        return (faults[config.url] ?? fake.adapter)(config);
      },
    });
    const user = await createApiUser({ adapter: fake.adapter });
    const session = createSessionStore(device.ports);
    await session.startSession(await user.createSession());
    await advanceTime();
    requests.length = 0;
    const getAccount = () => session.state.getState().account;
    Object.assign(context, {
      fake,
      faults,
      device,
      user,
      session,
      getAccount,
      getProblem: () => getAccount().sync.status.getState().problem,
      listRequests: (path) => requests.filter(({ url }) => url === path),
      async restartApp() {
        getAccount().stop();
        await session.restoreSession();
        await advanceTime();
      },
    });
  });
  afterEach(() => jest.useRealTimers());
  return context;
}
