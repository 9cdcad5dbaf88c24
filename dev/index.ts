import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createAppComponent } from '../src/App';
import { createPlatformPorts } from '../src/platform/createPlatformPorts';
import { createFakeAppComponent } from './createFakeAppComponent';

/** The API runs on the machine that serves this bundle, so a phone reaches it by the same host. */
function getDevHost(): string | undefined {
  return Platform.OS === 'web'
    ? window.location.hostname
    : Constants.expoConfig?.hostUri?.split(':')[0];
}

// `npm run dev` sets the port of the real server. `npm run dev:fake` sets none.
const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT;
registerRootComponent(
  apiPort
    ? createAppComponent(createPlatformPorts(`http://${getDevHost()}:${apiPort}`))
    : createFakeAppComponent(),
);
