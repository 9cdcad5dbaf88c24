import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';
import robotoBold from '../assets/fonts/Roboto-Bold.ttf';
import robotoMedium from '../assets/fonts/Roboto-Medium.ttf';
import robotoRegular from '../assets/fonts/Roboto-Regular.ttf';
import { SessionRoot } from './navigation/SessionRoot';
import { createBackend } from './shared/api/createBackend';
import { CrashBoundary } from './shared/components/CrashBoundary';
import { ThemeProvider } from './shared/design/ThemeProvider';
import { fontFamilies } from './shared/design/tokens';
import { ServicesContext, type Services } from './shared/hooks/useServices';
import type { Ports } from './shared/ports';
import { createSessionStore } from './shared/session/sessionStore';

const FONTS = {
  ...MaterialCommunityIcons.font,
  [fontFamilies.regular]: robotoRegular,
  [fontFamilies.medium]: robotoMedium,
  [fontFamilies.bold]: robotoBold,
};

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [hasFonts, fontError] = useFonts(FONTS);
  const session = useStore(services.session.state);
  const isReady = (hasFonts || fontError !== null) && session.status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // Rendering nothing yet leaves the thread free to start opening the database.
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <StatusBar style="light" />
            <CrashBoundary>
              <SessionRoot session={session} />
            </CrashBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Builds the services on `ports`, and starts opening the cached session. */
export function startServices(ports: Ports): Services {
  const session = createSessionStore(ports);
  void session.restoreSession();
  return { ports, session, publicBackend: createBackend(ports.transport) };
}

/** Returns the root component for an entry point. */
export function createAppComponent(ports: Ports) {
  void SplashScreen.preventAutoHideAsync();
  // Already on for phones. In a browser it takes inactive tabs out of the keyboard's reach.
  enableScreens();
  const services = startServices(ports);
  return function Root() {
    return <App services={services} />;
  };
}
