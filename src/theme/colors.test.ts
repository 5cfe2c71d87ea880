import { darkColors, lightColors } from './colors';

const TONES = [
  'brand',
  'info',
  'violet',
  'warning',
  'danger',
  'neutral',
] as const;

function parseChannels(hex: string) {
  return hex.match(/\w\w/g)!.map(channel => parseInt(channel, 16) / 255);
}

function blendColors(overlay: string, background: string) {
  const channels = parseChannels(overlay);
  const alpha = channels[3];
  return parseChannels(background).map(
    (channel, index) => channels[index] * alpha + channel * (1 - alpha),
  );
}

function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: number[], background: number[]) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  const { text, tint, heroGradient } = colors;
  const surfaces = [colors.page, colors.card, colors.sheet, colors.muted];
  const textPairs = [
    ...(['primary', 'secondary', 'tertiary', ...TONES] as const).flatMap(role =>
      surfaces.map(surface => [text[role], surface]),
    ),
    ...TONES.map(tone => [text[tone], tint[tone]]),
    ...heroGradient.flatMap(stop => [
      [text.onHero, stop],
      [text.onHeroMuted, stop],
    ]),
    [text.onBrand, colors.brand],
    [text.onDanger, colors.danger],
    [text.onInverse, colors.inverse],
    [text.inverseAccent, colors.inverse],
  ];

  it('meet WCAG AA for every text and background pair', () => {
    const failingPairs = textPairs.filter(
      ([foreground, background]) =>
        getContrastRatio(parseChannels(foreground), parseChannels(background)) <
        4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it('meet WCAG AA for a hero chip on every gradient stop', () => {
    const ratios = heroGradient.map(stop =>
      getContrastRatio(
        parseChannels(text.onHero),
        blendColors(colors.heroChip, stop),
      ),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it('meet WCAG AA for a field outline on every surface', () => {
    const ratios = surfaces.map(surface =>
      getContrastRatio(parseChannels(colors.outline), parseChannels(surface)),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
  });
});
