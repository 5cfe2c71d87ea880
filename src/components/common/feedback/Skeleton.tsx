import { useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowGroup } from 'src/components/common/display/Card';
import { createThemedStyles, radii, sizes, spacing } from 'src/theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

function Skeleton({
  width = '100%',
  height = spacing.md,
  radius = 'full',
}: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius: radii[radius] },
        pulseStyle,
      ]}
    />
  );
}

/** A card of loading rows in the shape of `ListRow`. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.circle.md} height={sizes.circle.md} />
            <View style={styles.lines}>
              <Skeleton width="70%" />
              <Skeleton width="45%" height={spacing.sm} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.tint.neutral },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
