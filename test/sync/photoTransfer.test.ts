import { addPhoto, retryFailedUploads } from '../../src/features/photos/services/photo.service';
import { openPhoto } from '../../src/shared/photos/openPhoto';
import { buildChange } from '../support/records';
import { JPEG_BYTES } from '../support/testPorts';
import { advanceTime, FAULTS, setUpSession } from '../support/testSession';
import { addRecord, changeRecord, readLiveRecords } from '../support/testStore';

const app = setUpSession();

const readPhotoFile = async () =>
  (
    await app.getAccount().database.read((reader) => reader.selectRows('SELECT * FROM photo_files'))
  )[0];
const expectServerFile = async (id) =>
  expect(await app.user.backend.downloadPhoto(id, 'full')).toHaveProperty('byteLength', 4);

async function takePhoto(waitMs = 2000) {
  await addPhoto(app.getAccount(), { uri: 'file:///photo.jpg', takenAt: null });
  await advanceTime(waitMs);
  return readPhotoFile();
}

test('a new photo goes from pending to uploaded', async () => {
  expect((await takePhoto(0)).uploadState).toBe('pending');
  await advanceTime(2000);
  expect((await readPhotoFile()).uploadState).toBe('uploaded');
});

test.each(Object.keys(FAULTS))(
  'an upload that meets %s while sync works is retried three times, then fails',
  async (fault) => {
    app.faults['/photos'] = FAULTS[fault];
    const { uploadState } = await takePhoto(600_000);
    const times = app.listRequests('/photos').map(({ sentAt }) => sentAt);
    expect([uploadState, ...times.map((time) => time - times[0])]).toEqual([
      'failed',
      0,
      2000,
      6000,
      14_000,
    ]);
  },
);

test('a failed upload can be retried', async () => {
  app.faults['/photos'] = FAULTS['a 502'];
  const { id } = await takePhoto(60_000);
  delete app.faults['/photos'];
  await retryFailedUploads(app.getAccount());
  await advanceTime(1000);
  await expectServerFile(id);
});

test('losing the signal during an upload uses no retries', async () => {
  app.faults['/photos'] = (config) => {
    app.fake.behavior.mode = 'offline';
    return app.fake.adapter(config);
  };
  expect(await takePhoto(3_600_000)).toMatchObject({ uploadState: 'pending', failureCount: 0 });
});

test('a pending upload survives a restart', async () => {
  app.device.setOnline(false);
  const { id } = await takePhoto();
  app.device.state.isOnline = true;
  await app.restartApp();
  await advanceTime(1000);
  await expectServerFile(id);
});

test('a slow upload does not hold up record sync', async () => {
  app.faults['/photos'] = () => new Promise(() => {});
  await takePhoto();
  await addRecord(app.getAccount(), 'tours', 'tour');
  await advanceTime(1000);
  expect(await app.user.pullRecords('tours')).toHaveLength(1);
});

test('a deletion made offline later removes the files here and on the server', async () => {
  const { id } = await takePhoto();
  app.device.setOnline(false);
  await changeRecord(app.getAccount(), 'photos', id, { deleted: true });
  app.device.setOnline(true);
  await advanceTime(2000);
  await expect(app.user.backend.downloadPhoto(id, 'full')).rejects.toThrow();
  expect(app.device.photoFiles.size).toBe(0);
});

test('a restored server gets its photo files back', async () => {
  const restoreBackup = app.fake.createBackup();
  const { id } = await takePhoto();
  restoreBackup();
  await app.getAccount().sync.syncNow();
  await advanceTime(1000);
  await expectServerFile(id);
});

test('another device’s photo stays available offline once fetched', async () => {
  await app.user.backend.uploadPhoto('photo', new Blob([JPEG_BYTES]));
  await app.user.pushChanges([buildChange('photos', { id: 'photo' })]);
  await app.getAccount().sync.syncNow();
  const [photo] = await readLiveRecords(app.getAccount(), 'photos');
  await openPhoto(app.getAccount(), photo, 'thumbnail');
  app.fake.behavior.mode = 'offline';
  expect(await openPhoto(app.getAccount(), photo, 'thumbnail')).toHaveProperty('uri');
});
