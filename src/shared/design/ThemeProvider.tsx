import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';
import { buildMaterialTheme } from './libraryThemes';
import { ColorsContext } from './theme';
import { darkColors, lightColors } from './tokens';

/** Provides the colours of the system's appearance, to the app's components and to Paper's. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  // Importing MD3LightTheme instead would put every Paper component in the bundle.
  const defaultTheme = useTheme();
  const theme = useMemo(() => buildMaterialTheme(defaultTheme, colors), [defaultTheme, colors]);
  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </ColorsContext>
  );
}
