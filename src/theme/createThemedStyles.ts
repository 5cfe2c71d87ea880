import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/**
 * Returns a hook for the style sheet that `buildStyles` describes. The sheet is
 * built once per colour scheme and shared by every component instance.
 */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const sheets: Partial<Record<Theme['colorScheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.colorScheme] ??= StyleSheet.create(
      buildStyles(theme),
    ));
  };
}
