import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createAppComponent } from './src/App';
import { resolveApiUrl } from './src/platform/apiUrl';
import { registerServiceWorker } from './src/platform/browser/serviceWorker';
import { createPlatformPorts } from './src/platform/createPlatformPorts';

const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL);
registerRootComponent(createAppComponent(createPlatformPorts(apiUrl)));
if (Platform.OS === 'web') registerServiceWorker();
