import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createThemedStyles, radii, spacing, useTheme } from 'src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface HeroCardProps {
  children: ReactNode;
  overline?: string;
  style?: StyleProp<ViewStyle>;
}

/** Text inside uses the colours `onHero` and `onHeroMuted`. */
export function HeroCard({ children, overline, style }: HeroCardProps) {
  const styles = useStyles();
  const { heroGradient } = useTheme().colors;
  const gradientId = useId();
  return (
    <View style={[styles.card, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={heroGradient[0]} />
              <Stop offset="0.55" stopColor={heroGradient[1]} />
              <Stop offset="1" stopColor={heroGradient[2]} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {overline ? (
        <Text variant="overline" color="onHeroMuted" numberOfLines={1}>
          {overline}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function HeroChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.chipRow}>{children}</View>;
}

export function HeroChip({ label, icon }: { label: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      {icon && <Icon name={icon} size="sm" color="onHero" />}
      <Text variant="caption" weight="medium" color="onHero" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroGradient[1],
  },
  chipRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.heroOutline,
    backgroundColor: colors.heroChip,
  },
}));
