import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';
import { darkColors, fontFamilies, lightColors, type Colors } from './tokens';

export function buildMaterialTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const isDark = colors === darkColors;
  const inverse = isDark ? lightColors : darkColors;
  return {
    ...base,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.line,
      error: colors.error,
      backdrop: colors.scrim,
      inverseSurface: inverse.fill,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.tones.success.ink,
      elevation: { ...base.colors.elevation, level3: colors.card },
    },
  };
}

export function buildNavigationTheme(colors: Colors): Theme {
  return {
    ...DefaultTheme,
    dark: colors === darkColors,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: colors.error,
    },
  };
}
