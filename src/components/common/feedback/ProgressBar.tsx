import { View } from 'react-native';

import {
  createThemedStyles,
  radii,
  spacing,
  type Tone,
  useTheme,
} from 'src/theme';

interface ProgressBarProps {
  /** Between 0 and 1. */
  fraction: number;
  /** The accessible name; it is not displayed. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  fraction,
  label,
  tone = 'brand',
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const backgroundColor = tone === 'brand' ? colors.brand : colors.text[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percentage}%`, backgroundColor }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.tint.neutral },
  fill: { height: spacing.sm, borderRadius: radii.full },
}));
