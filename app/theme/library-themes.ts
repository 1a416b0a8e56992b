import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { type ColorScheme, PALETTES } from './palette';
import { FONTS } from './typography';

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = PALETTES[scheme];
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      primaryContainer: colors.primaryFill,
      onPrimaryContainer: colors.onFill,
      secondaryContainer: colors.tabPill,
      onSecondaryContainer: colors.accent,
      surfaceVariant: colors.hairline,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const colors = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.hairline,
      notification: colors.dangerFill,
    },
  };
}
