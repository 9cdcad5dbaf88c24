import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking, Platform } from 'react-native';
import type { DeviceLocale, Ports } from '../shared/ports';
import { browserCamera } from './browser/camera';
import { createBrowserDatabaseFiles } from './browser/databaseFiles';
import { browserDocuments } from './browser/documents';
import { createBrowserPhotoFiles } from './browser/photoFiles';
import { createConnectivity } from './connectivity';
import { phoneCamera } from './phone/camera';
import { phoneDatabaseFiles } from './phone/databaseFiles';
import { phoneDocuments } from './phone/documents';
import { createPhoneNotifications } from './phone/notifications';
import { phonePhotoFiles } from './phone/photoFiles';

function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? '',
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}

function subscribeToForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

const createBrowserPorts = () => ({
  databaseFiles: createBrowserDatabaseFiles(),
  camera: browserCamera,
  photoFiles: createBrowserPhotoFiles(),
  documents: browserDocuments,
  notifications: null,
  openSystemSettings: null,
});

const createPhonePorts = () => ({
  databaseFiles: phoneDatabaseFiles,
  camera: phoneCamera,
  photoFiles: phonePhotoFiles,
  documents: phoneDocuments,
  notifications: createPhoneNotifications(),
  openSystemSettings: () => Linking.openSettings(),
});

/** Returns the real ports of the phone or browser that the app runs on. */
export function createPlatformPorts(apiUrl: string): Ports {
  return {
    ...(Platform.OS === 'web' ? createBrowserPorts() : createPhonePorts()),
    transport: { baseURL: apiUrl },
    keyValueStore: AsyncStorage,
    connectivity: createConnectivity(apiUrl),
    subscribeToForeground,
    locale: readDeviceLocale(),
    getNow: () => new Date(),
    createId: randomUUID,
  };
}
