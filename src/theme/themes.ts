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

import { type Colors, darkColors, lightColors } from './colors';
import { fonts } from './tokens';

type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.regular,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...base.colors,
      primary: colors.brand,
      onPrimary: colors.text.onBrand,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.muted,
      onSurface: colors.text.primary,
      onSurfaceVariant: colors.text.secondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
    },
  };
}

function createTheme(colorScheme: ColorScheme, colors: Colors): Theme {
  const isDark = colorScheme === 'dark';
  return {
    colorScheme,
    colors,
    paper: createPaperTheme(isDark ? MD3DarkTheme : MD3LightTheme, colors),
    navigation: {
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.text.brand,
        background: colors.page,
        card: colors.card,
        text: colors.text.primary,
        border: colors.divider,
        notification: colors.danger,
      },
    },
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};
