export type { TextColor, Tone } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { ThemeProvider, type ThemePreference, useTheme } from './ThemeProvider';
export * from './tokens';
export { useIsLargeText } from './useIsLargeText';
