import { Platform, type TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const radii = {
  thumbnail: 14,
  card: 20,
  hero: 28,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  control: 52,
  chip: 36,
  header: 56,
  row: 64,
  logo: 60,
  icon: { sm: 16, md: 20, lg: 24, xl: 40 },
  circle: { sm: 32, md: 40, lg: 56, xl: 88 },
} as const;

export const shadows = {
  card: '0 2px 10px rgba(17, 24, 39, 0.06)',
  floating: '0 6px 18px rgba(10, 14, 26, 0.22)',
} as const;

/** Animation durations in milliseconds. */
export const durations = { fast: 160, normal: 240 } as const;

/** Each weight is its own family, because Android selects fonts by file name. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const MAX_FONT_SCALE = 1.6;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
