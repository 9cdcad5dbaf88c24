import { countQueuedChanges } from '../../src/shared/database/queue.repository';
import { buildChange } from '../support/records';
import { advanceTime, FAULTS, setUpSession } from '../support/testSession';
import { addRecord, readLiveRecords } from '../support/testStore';

const app = setUpSession();

async function addTour(id = 'tour', fields = {}) {
  await addRecord(app.getAccount(), 'tours', id, fields);
  await advanceTime(1000);
}

/** Invalidates the access token alone, as its expiry does. */
async function expireAccessToken() {
  await app.getAccount().saveTokens({ ...(await app.user.createSession()), token: 'expired' });
}

test('pushes shortly after a write, then goes quiet', async () => {
  await addTour();
  await advanceTime(600_000);
  expect(await app.user.pullRecords('tours')).toHaveLength(1);
  expect(app.listRequests('/sync')).toHaveLength(1);
});

test('pulls when the app returns to the foreground', async () => {
  await app.user.pushChanges([buildChange('tours')]);
  app.device.enterForeground();
  await advanceTime();
  expect(await readLiveRecords(app.getAccount(), 'tours')).toHaveLength(1);
});

test('waits while offline, and pushes on reconnect', async () => {
  app.device.setOnline(false);
  await addTour();
  expect(app.getProblem()).toBe('offline');
  app.device.setOnline(true);
  await advanceTime();
  expect([app.getProblem(), (await app.user.pullRecords('tours')).length]).toEqual([null, 1]);
});

test.each(Object.keys(FAULTS))('keeps the queue through %s, and retries', async (fault) => {
  app.faults['/sync'] = FAULTS[fault];
  await addTour();
  expect([app.getProblem(), await app.getAccount().database.read(countQueuedChanges)]).toEqual([
    'offline',
    1,
  ]);
  delete app.faults['/sync'];
  await advanceTime(2500);
  expect([app.getProblem(), (await app.user.pullRecords('tours')).length]).toEqual([null, 1]);
});

test('syncs although the system wrongly reports no connection', async () => {
  app.device.setOnline(false);
  app.device.state.isOnline = true;
  await addTour();
  expect([app.getProblem(), (await app.user.pullRecords('tours')).length]).toEqual([null, 1]);
});

test('gives up on a request after 15 seconds', async () => {
  app.fake.behavior.delayMs = 60_000;
  await addTour();
  await advanceTime(14_999);
  expect(app.getProblem()).toBeNull();
  await advanceTime(1);
  expect(app.getProblem()).toBe('offline');
});

test('waits longer before each retry', async () => {
  app.fake.behavior.mode = 'serverError';
  await addTour();
  await advanceTime(40_000);
  const times = app.listRequests('/sync').map(({ sentAt }) => sentAt);
  expect(
    times.slice(1).map((time, index) => Math.floor(Math.log2((time - times[index]) / 1000))),
  ).toEqual([1, 2, 3, 4]);
});

test('gets a long queue through a link that carries only small requests', async () => {
  app.faults['/sync'] = (config) =>
    (config.data.length > 50_000 ? FAULTS['no connection'] : app.fake.adapter)(config);
  for (let index = 0; index < 30; index += 1)
    await addRecord(app.getAccount(), 'tours', `tour-${index}`, { notes: 'x'.repeat(5000) });
  await advanceTime(60_000);
  expect(await app.user.pullRecords('tours')).toHaveLength(30);
});

describe('a 401', () => {
  test('on several calls at once leads to one refresh', async () => {
    await expireAccessToken();
    const { backend } = app.getAccount();
    await Promise.all(['a', 'b', 'c'].map((id) => backend.deletePhoto(id)));
    expect(app.listRequests('/auth/refresh')).toHaveLength(1);
  });

  test.each(Object.keys(FAULTS))('is no expiry when the refresh meets %s', async (fault) => {
    await expireAccessToken();
    app.faults['/auth/refresh'] = FAULTS[fault];
    await addTour();
    expect(app.getProblem()).toBe('offline');
  });

  test('that a refresh cannot fix pauses sync until the next sign-in', async () => {
    await app.getAccount().backend.signOut();
    await addTour('before');
    await addTour('while-expired');
    expect([app.getProblem(), app.listRequests('/auth/refresh').length]).toEqual(['expired', 1]);
    await app.session.startSession(await app.user.createSession());
    await advanceTime();
    expect(await app.user.pullRecords('tours')).toHaveLength(2);
  });
});
