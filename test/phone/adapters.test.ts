import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { resolveApiUrl } from '../../src/platform/apiUrl';
import { phoneCamera } from '../../src/platform/phone/camera';
import { phoneDocuments } from '../../src/platform/phone/documents';
import { createPhoneNotifications } from '../../src/platform/phone/notifications';
import { phonePhotoFiles } from '../../src/platform/phone/photoFiles';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.clearAllMocks());

function createCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

const readSharedFile = () => new File(shareAsync.mock.lastCall[0]);

/** Stands in for the native manipulator. An image file holds its size as JSON. */
function manipulateImage(source) {
  let { width, height } =
    typeof source === 'string' ? JSON.parse(new File(source).textSync()) : source;
  const context = {
    release() {},
    resize: (size) => ({ width, height } = size) && context,
    renderAsync: async () => ({
      width,
      height,
      release() {},
      saveAsync: async () => ({
        uri: createCacheFile('rendered.jpg', JSON.stringify({ width, height })),
      }),
    }),
  };
  return context;
}

describe('photo files', () => {
  async function savePicked(size) {
    ImageManipulator.manipulate.mockImplementation(manipulateImage);
    await phonePhotoFiles.saveResized(createCacheFile('picked.jpg', JSON.stringify(size)), [
      { path: 'photos/full.jpg', longEdge: 2048 },
    ]);
  }

  test.each([
    [
      { width: 3000, height: 4000 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('of %j are kept at %j in the document directory', async (size, expected) => {
    await savePicked(size);
    expect(JSON.parse(await new File(Paths.document, 'photos/full.jpg').text())).toEqual(expected);
  });

  test('leave no picked original in the cache', async () => {
    await savePicked({ width: 10, height: 10 });
    expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
  });

  test('can be shown once downloaded, until their directory is removed', async () => {
    await phonePhotoFiles.writeFile('downloads/a.jpg', new ArrayBuffer(4));
    expect((await phonePhotoFiles.openForDisplay('downloads/a.jpg')).uri).toBe(
      new File(Paths.document, 'downloads/a.jpg').uri,
    );
    await phonePhotoFiles.removeDirectory('downloads');
    expect(await phonePhotoFiles.openForDisplay('downloads/a.jpg')).toBeNull();
  });
});

describe('the camera', () => {
  test('stays closed when permission is refused', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await phoneCamera.takePhoto()).toBe('denied');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['2027:07:01 23:59:58', '2027-07-01T23:59'],
    ['0000:00:00 00:00:00', null],
    [undefined, null],
  ])('reads the EXIF time %j', async (DateTimeOriginal, takenAt) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///a.jpg', exif: { DateTimeOriginal } }],
    });
    expect(await phoneCamera.pickFromGallery()).toMatchObject([{ takenAt }]);
  });
});

describe('documents', () => {
  test('are shared under their own name, as UTF-8', async () => {
    await phoneDocuments.shareFile({ name: 'earnings.csv', mimeType: 'text/csv', text: '\uFEFFà' });
    expect([readSharedFile().name, ...(await readSharedFile().bytes())]).toEqual([
      'earnings.csv',
      0xef,
      0xbb,
      0xbf,
      0xc3,
      0xa0,
    ]);
  });

  test('are printed to a named PDF', async () => {
    printToFileAsync.mockImplementation(async ({ html }) => ({
      uri: createCacheFile('random.pdf', html),
    }));
    await phoneDocuments.sharePage('<p>Page</p>', 'statement.pdf');
    expect([readSharedFile().name, await readSharedFile().text()]).toEqual([
      'statement.pdf',
      '<p>Page</p>',
    ]);
  });

  test('report their size before they are read', async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ name: 'tours.csv', uri: createCacheFile('copy', 'a,b') }],
    });
    expect(await phoneDocuments.pickFile()).toMatchObject({ name: 'tours.csv', byteCount: 3 });
  });
});

describe('notifications', () => {
  const firesAt = new Date('2027-07-20T08:30');
  beforeEach(async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'obsolete' },
      { identifier: 'tour' },
    ]);
    await createPhoneNotifications().replaceScheduled([
      { tourId: 'tour', title: 'Old Town', body: '', firesAt },
    ]);
  });

  test('use the platform’s trigger', () => {
    const expected = Platform.select({
      ios: { type: 'calendar', year: 2027, month: 7, day: 20, hour: 8, minute: 30 },
      android: { type: 'date', date: firesAt, channelId: 'tour-reminders' },
    });
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(expected);
  });

  test('are cancelled only when obsolete', () => {
    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['obsolete']]);
  });

  test('report the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { identifier: 'tour' } },
    });
    const listener = jest.fn();
    createPhoneNotifications().subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledWith('tour');
  });
});

test.each([undefined, 'http://api.guidetally.test'])(
  'a release refuses the API address %j',
  (url) => {
    expect(() => resolveApiUrl(url)).toThrow('https://');
  },
);
