import { readdir } from 'node:fs/promises';
import ExifReader from 'exifreader';
import sharp from 'sharp';
import { createJpeg, drawLandscape } from '../test/support/images';
import { buildChange } from '../test/support/records';
import {
  answerDialog,
  chooseFiles,
  dragFinger,
  expectText,
  fillFields,
  getButton,
  getTourCards,
  openTab,
  pressButton,
  saveEditor,
} from './support/actions';
import { expect, openSignedIn, test } from './support/fixtures';

const toJpegFile = (buffer) => ({ name: 'group.jpg', mimeType: 'image/jpeg', buffer });
const expectUploaded = (user, count) =>
  expect
    .poll(() => user.pullRecords('photos'), { timeout: 60_000 })
    .toMatchObject(Array(count).fill({ remoteUrl: expect.any(String) }));

async function openPhotos(page) {
  await openTab(page, 'Reviews and photos');
  await openTab(page, 'Photos');
}

async function addFromGallery(page, files) {
  await openPhotos(page);
  await pressButton(page, 'Add');
  await chooseFiles(page, 'Gallery', files);
}

test('a rotated photo with a position reaches a second browser upright and without it', async ({
  page,
  otherPage,
  openApp,
  user,
}) => {
  const original = await drawLandscape({ width: 4000, height: 3000 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD2: { DateTimeOriginal: '2027:07:02 10:00:00' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 53/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  expect(ExifReader.load(original)).toMatchObject({
    Orientation: { value: 6 },
    GPSLatitude: expect.anything(),
  });
  await openApp([buildChange('tours', { date: '2027-07-02' })]);
  await addFromGallery(page, toJpegFile(original));
  await expectUploaded(user, 1);

  await openSignedIn(otherPage, user);
  await openPhotos(otherPage);
  await pressButton(otherPage, 'Photo · 2 Jul 2027 · Old Town');
  const download = otherPage.waitForEvent('download');
  await pressButton(otherPage, 'Share');
  const received = sharp(await (await download).path());
  const { width, height, exif } = await received.metadata();
  expect([width, height, exif]).toEqual([1536, 2048, undefined]);

  // Turned clockwise, the drawing has its hills on the left and its sky on the right.
  const [, , leftBlue, , , rightBlue] = await received
    .resize(2, 1, { fit: 'fill' })
    .raw()
    .toBuffer();
  expect(rightBlue - leftBlue).toBeGreaterThan(50);
});

test('an unreadable file is named, and the rest of the batch goes on', async ({
  page,
  openApp,
}) => {
  await openApp();
  await addFromGallery(page, [
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('text') },
    toJpegFile(await createJpeg()),
  ]);
  await expectText(page, /^Couldn’t add notes\.txt/);
  await expect(page.getByTestId('photo-thumbnail')).toHaveCount(1);
});

test('a failed upload shows its badge, and Retry completes it', async ({ page, openApp, user }) => {
  await page.route('**/photos', (route) => route.fulfill({ status: 500 }));
  await openApp();
  await addFromGallery(page, toJpegFile(await createJpeg()));
  await expect(getButton(page, 'Failed · Retry')).toBeVisible({ timeout: 60_000 });
  await page.unroute('**/photos');
  await pressButton(page, 'Failed · Retry');
  await expectUploaded(user, 1);
});

test.describe('with two photos of today’s tour', () => {
  test.beforeEach(async ({ page, openApp, user }) => {
    await openApp([
      buildChange('tours', { id: 'tour' }),
      buildChange('reviews', { tourId: 'tour' }),
    ]);
    await addFromGallery(page, Array(2).fill(toJpegFile(await createJpeg())));
    await expectUploaded(user, 2);
  });
  const openFirstPhoto = (page) =>
    getButton(page, /^Photo · /)
      .first()
      .click();

  test('they are still there after an offline reload', async ({ page, context }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await openTab(page, 'Photos');
    await expect(page.getByTestId('photo-thumbnail').locator('img')).toHaveCount(2);
  });

  test('the tour’s editor shows them and its review', async ({ page }) => {
    await openTab(page, 'Agenda');
    await getTourCards(page).click();
    await expect(getButton(page, /^(Photo \d|A visitor)/)).toHaveCount(3);
  });

  test('full screen swipes to the next', async ({ page }) => {
    await openFirstPhoto(page);
    await expectText(page, '1 of 2');
    await dragFinger(page, [300, 400], [100, 400]);
    await expectText(page, '2 of 2');
  });

  test('a caption can be added', async ({ page }) => {
    await openFirstPhoto(page);
    await pressButton(page, 'Edit details');
    await fillFields(page, { Caption: 'At the fountain' });
    await saveEditor(page);
    await expectText(page, 'At the fountain');
  });

  test('deleting one removes its file from the server', async ({ page, server, user }) => {
    await openFirstPhoto(page);
    await pressButton(page, 'Delete');
    await answerDialog(page, 'Delete');
    await expect.poll(() => readdir(`${server.PHOTO_DIR}/${user.userId}`)).toHaveLength(1);
  });
});
