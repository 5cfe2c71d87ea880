/** The hue of a badge, an icon circle or a banner. */
export type Tone =
  | 'brand'
  | 'info'
  | 'violet'
  | 'warning'
  | 'danger'
  | 'neutral';

export type TextColor =
  | Tone
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'onBrand'
  | 'onDanger'
  | 'onHero'
  | 'onHeroMuted'
  | 'onInverse'
  | 'inverseAccent';

export interface Colors {
  page: string;
  card: string;
  sheet: string;
  muted: string;
  inverse: string;
  brand: string;
  danger: string;
  divider: string;
  outline: string;
  pressed: string;
  backdrop: string;
  heroGradient: readonly [string, string, string];
  heroAccent: string;
  heroChip: string;
  heroOutline: string;
  logo: { tile: string; pin: string };
  text: Record<TextColor, string>;
  /** Opaque, so that `text[tone]` keeps its contrast on every surface. */
  tint: Record<Tone, string>;
}

const LOGO_COLORS = { tile: '#34D399', pin: '#064E3B' };

export const lightColors: Colors = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  muted: '#F4F5F7',
  inverse: '#111827',
  brand: '#10B981',
  danger: '#B91C1C',
  divider: '#E5E7EB',
  outline: '#6B7280',
  pressed: '#11182714',
  backdrop: '#0A0E1A80',
  heroGradient: ['#047857', '#065F46', '#064E3B'],
  heroAccent: '#6EE7B7',
  heroChip: '#FFFFFF14',
  heroOutline: '#FFFFFF38',
  logo: LOGO_COLORS,
  text: {
    primary: '#111827',
    secondary: '#4B5563',
    tertiary: '#636B78',
    brand: '#047857',
    info: '#1D4ED8',
    violet: '#7E22CE',
    warning: '#92400E',
    danger: '#B91C1C',
    neutral: '#4B5563',
    onBrand: '#0A0E1A',
    onDanger: '#FFFFFF',
    onHero: '#FFFFFF',
    onHeroMuted: '#D1FAE5',
    onInverse: '#FAFAFA',
    inverseAccent: '#34D399',
  },
  tint: {
    brand: '#DEF5EE',
    info: '#E4EAFA',
    violet: '#F0E4F9',
    warning: '#FDF0DB',
    danger: '#F7E4E4',
    neutral: '#E9EBEC',
  },
};

export const darkColors: Colors = {
  page: '#0A0E1A',
  card: '#111827',
  sheet: '#1F2937',
  muted: '#171F2E',
  inverse: '#F3F4F6',
  brand: '#34D399',
  danger: '#F87171',
  divider: '#374151',
  outline: '#6B7280',
  pressed: '#FAFAFA1A',
  backdrop: '#000000A6',
  heroGradient: ['#0F3D31', '#0E2A23', '#062018'],
  heroAccent: '#6EE7B7',
  heroChip: '#FFFFFF1F',
  heroOutline: '#FFFFFF29',
  logo: LOGO_COLORS,
  text: {
    primary: '#FAFAFA',
    secondary: '#9CA3AF',
    tertiary: '#8B95A5',
    brand: '#34D399',
    info: '#60A5FA',
    violet: '#C084FC',
    warning: '#FBBF24',
    danger: '#F87171',
    neutral: '#9CA3AF',
    onBrand: '#0A0E1A',
    onDanger: '#0A0E1A',
    onHero: '#FFFFFF',
    onHeroMuted: '#D1FAE5',
    onInverse: '#111827',
    inverseAccent: '#047857',
  },
  tint: {
    brand: '#173639',
    info: '#1E2F49',
    violet: '#2D2949',
    warning: '#363327',
    danger: '#362633',
    neutral: '#272E3D',
  },
};
