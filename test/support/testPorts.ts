import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { createFakeBackend } from '../../dev/fake/fakeBackend';
import { createMemoryKeyValueStore } from '../../dev/memoryKeyValueStore';
import { wrapNodeSqlite } from '../../dev/scripts/nodeSqlite';
import { TODAY } from './records';

export const BRITISH_LOCALE = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
};
export const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: null,
};
export const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]).buffer;

/** A clock that stands at 08:00 local time on `TODAY` until a test moves it. */
export function createTestClock() {
  let now = new Date(`${TODAY}T08:00`);
  return {
    getNow: () => now,
    setTime: (time) => (now = new Date(time)),
    advanceBy: (milliseconds) => (now = new Date(now.getTime() + milliseconds)),
  };
}

export function createTestFake(options = {}) {
  return createFakeBackend({
    getNow: createTestClock().getNow,
    createId: randomUUID,
    deliverResetCode: () => {},
    ...options,
  });
}

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createMemoryPhotoFiles(files) {
  return {
    async saveResized(sourceUri, targets) {
      if (sourceUri.includes('unreadable')) throw new Error(`Cannot decode ${sourceUri}.`);
      for (const { path } of targets) files.set(path, JPEG_BYTES);
    },
    writeFile: async (path, bytes) => files.set(path, bytes),
    openForDisplay: async (path) =>
      files.has(path) ? { uri: `memory://${path}`, release() {} } : null,
    openForUpload: async (path) => new Blob([files.get(path)]),
    shareFile: jest.fn(async () => {}),
    removeFile: async (path) => files.delete(path),
    removeDirectory: async (directory) =>
      [...files.keys()]
        .filter((path) => path.startsWith(directory))
        .forEach((path) => files.delete(path)),
  };
}

/** Returns a device's ports, on real SQLite, and the controls that a test needs. */
export function createTestDevice(transport = { adapter: createTestFake().adapter }) {
  const clock = createTestClock();
  const [databases, storedItems, photoFiles] = [new Map(), new Map(), new Map()];
  const [connectivity, foreground, reminderTaps] = [
    createEmitter(),
    createEmitter(),
    createEmitter(),
  ];
  const state = {
    isOnline: true,
    allowsNotifications: true,
    hasNotificationPermission: false,
    reminders: [],
  };

  const ports = {
    transport,
    databaseFiles: {
      async open(fileName) {
        if (!databases.has(fileName)) databases.set(fileName, new Sqlite(':memory:'));
        return wrapNodeSqlite(databases.get(fileName));
      },
      remove: async (fileName) => databases.delete(fileName),
    },
    keyValueStore: createMemoryKeyValueStore(storedItems),
    connectivity: {
      subscribe(listener) {
        listener(state.isOnline);
        return connectivity.subscribe(listener);
      },
    },
    subscribeToForeground: foreground.subscribe,
    camera: { takePhoto: jest.fn(), pickFromGallery: jest.fn() },
    photoFiles: createMemoryPhotoFiles(photoFiles),
    documents: {
      pickFile: jest.fn(),
      shareFile: jest.fn(),
      shareText: jest.fn(),
      sharePage: jest.fn(),
    },
    notifications: {
      hasPermission: async () => state.hasNotificationPermission,
      requestPermission: async () => (state.hasNotificationPermission = state.allowsNotifications),
      replaceScheduled: async (reminders) => (state.reminders = reminders),
      clearAll: async () => (state.reminders = []),
      subscribeToTaps: reminderTaps.subscribe,
    },
    openSystemSettings: jest.fn(),
    locale: BRITISH_LOCALE,
    getNow: clock.getNow,
    createId: randomUUID,
  };

  return {
    ports,
    clock,
    state,
    databases,
    storedItems,
    photoFiles,
    setOnline: (isOnline) => connectivity.emit((state.isOnline = isOnline)),
    enterForeground: foreground.emit,
    tapReminder: reminderTaps.emit,
  };
}
