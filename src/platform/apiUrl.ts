import { Platform } from 'react-native';

/** Returns the API's address in a release: the page's own origin, or a phone build's HTTPS setting. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (Platform.OS === 'web') return window.location.origin;
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is ${configuredUrl}.`);
  }
  return configuredUrl.replace(/\/+$/, '');
}
