import { createApiUser } from '../../dev/scripts/apiClient';
import { addPhoto } from '../../src/features/photos/services/photo.service';
import { saveSettings } from '../../src/features/settings/services/settings.service';
import { buildChange } from '../support/records';
import { advanceTime, FAULTS, setUpSession } from '../support/testSession';
import { addRecord, readLiveRecords } from '../support/testStore';

const app = setUpSession();
const IMAGE = { uri: 'file:///photo.jpg', takenAt: null };

const countLocalItems = () => [
  app.device.databases.size,
  app.device.storedItems.size,
  app.device.photoFiles.size,
];

async function signIn(user) {
  await app.session.startSession(await user.createSession());
  await advanceTime(1000);
}

async function signOutOffline(addUnsynced) {
  app.device.setOnline(false);
  await addUnsynced(app.getAccount());
  await app.session.signOut();
  app.device.setOnline(true);
}

test('a cached session opens without waiting for the server', async () => {
  app.fake.behavior.delayMs = 60_000;
  await app.restartApp();
  expect(app.session.state.getState().status).toBe('signedIn');
});

describe('signing out', () => {
  test('removes a fully synced copy, photo files included', async () => {
    await addPhoto(app.getAccount(), IMAGE);
    await advanceTime(2000);
    await app.session.signOut();
    expect(countLocalItems()).toEqual([0, 0, 0]);
  });

  test('keeps an unsynced change for the account’s next sign-in', async () => {
    await signOutOffline((account) => addRecord(account, 'tours', 'tour'));
    await signIn(app.user);
    expect(await app.user.pullRecords('tours')).toHaveLength(1);
  });

  test('keeps a photo whose upload failed', async () => {
    app.faults['/photos'] = FAULTS['a 502'];
    await addPhoto(app.getAccount(), IMAGE);
    await advanceTime(60_000);
    await app.session.signOut();
    expect(app.device.photoFiles.size).toBe(2);
  });

  test('hides kept data from another account', async () => {
    await signOutOffline((account) => addRecord(account, 'tours', 'tour'));
    const other = await createApiUser({ adapter: app.fake.adapter });
    await signIn(other);
    expect([await readLiveRecords(app.getAccount(), 'tours'), await other.pullChanges()]).toEqual([
      [],
      [],
    ]);
  });
});

describe('deleting the account', () => {
  beforeEach(() => addPhoto(app.getAccount(), IMAGE));

  test('removes the local copy', async () => {
    await app.session.deleteAccount();
    expect(countLocalItems()).toEqual([0, 0, 0]);
  });

  test('removes another device’s copy at its next sync', async () => {
    await app.user.backend.deleteAccount();
    await advanceTime(2000);
    expect(countLocalItems()).toEqual([0, 0, 0]);
  });

  test.each(Object.keys(FAULTS))('removes nothing on %s', async (fault) => {
    app.faults['/account'] = FAULTS[fault];
    await expect(app.session.deleteAccount()).rejects.toThrow();
    expect(await readLiveRecords(app.getAccount(), 'photos')).toHaveLength(1);
  });
});

test('a new device’s default settings never overwrite the account’s', async () => {
  await app.user.pushChanges([buildChange('settings', { currency: 'JPY' })]);
  await app.session.signOut();
  app.device.setOnline(false);
  await signIn(app.user);
  await expect(saveSettings(app.getAccount(), { weekStart: 'sun' })).rejects.toThrow(
    'synced for the first time',
  );
  app.device.setOnline(true);
  await advanceTime(1000);
  expect(app.getAccount().settings.getState().currency).toBe('JPY');
});
