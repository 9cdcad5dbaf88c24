import { MS_PER_DAY } from '@guidetally/domain/calendar';
import sharp from 'sharp';
import { createApiUser } from '../../dev/scripts/apiClient';
import { createJpeg, drawLandscape } from '../support/images';
import { buildChange } from '../support/records';
import { setUpServer } from '../support/testServer';

const server = setUpServer({ PHOTO_QUOTA_MB: '1' });
let user;
beforeEach(async () => {
  user = await createApiUser(server.transport);
});

const uploadPhoto = (id, bytes) => user.backend.uploadPhoto(id, new Blob([bytes]));
const createPaddedJpeg = async (byteCount) => Buffer.concat([await createJpeg()], byteCount);

test.each([
  ['a PNG', () => drawLandscape().png().toBuffer(), 'invalid_photo'],
  ['a JPEG signature alone', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'invalid_photo'],
  ['a truncated JPEG', async () => (await createJpeg()).subarray(0, 2000), 'invalid_photo'],
  ['more than 25 megapixels', () => createJpeg({ width: 5001, height: 5000 }), 'too_large'],
  ['more than 10 MB', () => createPaddedJpeg(10 * 1024 * 1024 + 1), 'too_large'],
])('refuses %s and keeps no file', async (_name, createBytes, code) => {
  await expect(uploadPhoto('photo', await createBytes())).rejects.toMatchObject({ code });
  expect(server.listPhotoFiles()).toEqual([]);
});

test('refuses an id that is a path', async () => {
  await expect(uploadPhoto('../photo', await createJpeg())).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('holds the quota against parallel uploads', async () => {
  const bytes = await createPaddedJpeg(400_000);
  const results = await Promise.allSettled(
    ['a', 'b', 'c', 'd'].map((id) => uploadPhoto(id, bytes)),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'quota_exceeded',
    'quota_exceeded',
  ]);
  expect(server.listPhotoFiles()).toHaveLength(2);
});

test('counts a repeated upload once', async () => {
  const bytes = await createPaddedJpeg(700_000);
  await uploadPhoto('photo', bytes);
  await uploadPhoto('photo', bytes);
  expect(server.listPhotoFiles()).toHaveLength(1);
});

test('serves a thumbnail', async () => {
  await uploadPhoto('photo', await createJpeg());
  expect(
    await sharp(await user.backend.downloadPhoto('photo', 'thumbnail')).metadata(),
  ).toMatchObject({ width: 480, height: 360 });
});

test('purges the files of deleted photos and of records that never arrived', async () => {
  for (const id of ['live', 'deleted', 'orphan']) await uploadPhoto(id, await createJpeg());
  await user.pushChanges([
    buildChange('photos', { id: 'live' }),
    buildChange('photos', { id: 'deleted', deleted: true }),
  ]);
  server.clock.advanceBy(30 * MS_PER_DAY);
  await server.runPurge();
  expect(await server.runQuery('SELECT id FROM photo_files')).toEqual([{ id: 'live' }]);
  expect(server.listPhotoFiles()).toHaveLength(1);
});
