import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';
import robotoBold from '../assets/fonts/Roboto-Bold.ttf';
import robotoMedium from '../assets/fonts/Roboto-Medium.ttf';
import robotoRegular from '../assets/fonts/Roboto-Regular.ttf';
import { SessionRoot } from './navigation/SessionRoot';
import { createBackend } from './shared/api/createBackend';
import { CrashBoundary } from './shared/components/CrashBoundary';
import { buildMaterialTheme } from './shared/design/libraryThemes';
import { ColorsContext } from './shared/design/theme';
import { darkColors, fontFamilies, lightColors } from './shared/design/tokens';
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
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const materialTheme = useMemo(() => buildMaterialTheme(colors), [colors]);
  const [hasFonts, fontError] = useFonts(FONTS);
  const session = useStore(services.session.state);
  const isReady = (hasFonts || fontError !== null) && session.status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ColorsContext value={colors}>
            <PaperProvider theme={materialTheme}>
              <StatusBar style="light" />
              <CrashBoundary>{isReady && <SessionRoot session={session} />}</CrashBoundary>
            </PaperProvider>
          </ColorsContext>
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

/** Returns the root component for an entry point. The database opens while the fonts load. */
export function createAppComponent(ports: Ports) {
  void SplashScreen.preventAutoHideAsync();
  // Already on for phones. In a browser it takes inactive tabs out of the keyboard's reach.
  enableScreens();
  const services = startServices(ports);
  return function Root() {
    return <App services={services} />;
  };
}
