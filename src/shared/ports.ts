import type { WallClock } from '@guidetally/domain/calendar';
import type { CreateAxiosDefaults } from 'axios';

export type SqlValue = string | number | null;
export type Unsubscribe = () => void;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
}

/** Thrown by `DatabaseFiles.open` while another browser tab holds the databases. */
export class DatabaseLockedError extends Error {}

export interface DatabaseFiles {
  open: (fileName: string) => Promise<SqlConnection>;
  remove: (fileName: string) => Promise<void>;
}

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface PickedImage {
  uri: string;
  name: string;
  /** The time in the image's EXIF data, if it has one. */
  takenAt: WallClock | null;
}

export interface Camera {
  /** Resolves to no images when the guide cancels. */
  takePhoto: () => Promise<PickedImage[] | 'denied'>;
  pickFromGallery: () => Promise<PickedImage[]>;
}

export interface DisplayedFile {
  uri: string;
  release: () => void;
}

/** Persistent photo storage. Every `path` is relative to the app's own directory. */
export interface PhotoFiles {
  /** Saves `sourceUri` upright, as JPEG without metadata, once for each target, largest first. */
  saveResized: (sourceUri: string, targets: { path: string; longEdge: number }[]) => Promise<void>;
  writeFile: (path: string, bytes: ArrayBuffer) => Promise<void>;
  /** Resolves to null when there is no such file. */
  openForDisplay: (path: string) => Promise<DisplayedFile | null>;
  /** Returns the file in the form that this platform's `FormData` accepts. */
  openForUpload: (path: string) => Promise<Blob>;
  shareFile: (path: string, fileName: string) => Promise<void>;
  removeFile: (path: string) => Promise<void>;
  removeDirectory: (path: string) => Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Documents {
  pickFile: () => Promise<PickedFile | null>;
  shareFile: (file: TextFile) => Promise<void>;
  shareText: (text: string) => Promise<'shared' | 'copied'>;
  /** Shares `html` as a PDF on a phone, and prints it in a browser. */
  sharePage: (html: string, fileName: string) => Promise<void>;
}

export interface Reminder {
  tourId: string;
  title: string;
  body: string;
  firesAt: Date;
}

export interface Notifications {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Makes `reminders` the only pending notifications. */
  replaceScheduled: (reminders: Reminder[]) => Promise<void>;
  /** Removes pending and delivered notifications. */
  clearAll: () => Promise<void>;
  /** Reports each tapped reminder, including the one that launched the app. */
  subscribeToTaps: (listener: (tourId: string) => void) => Unsubscribe;
}

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  /** Null when the language tag decides. */
  uses24HourClock: boolean | null;
}

/** Everything outside the app, handed in by an entry point. */
export interface Ports {
  transport: Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>;
  databaseFiles: DatabaseFiles;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  camera: Camera;
  photoFiles: PhotoFiles;
  documents: Documents;
  /** Null where local notifications do not exist. */
  notifications: Notifications | null;
  /** Null where the app cannot open the system's settings. */
  openSystemSettings: (() => Promise<void>) | null;
  locale: DeviceLocale;
  getNow: () => Date;
  createId: () => string;
}
