import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, useTheme } from 'src/theme';

import { Icon, type IconName } from './Icon';

export interface CircleProps {
  tone?: Tone;
  size?: keyof typeof sizes.circle;
}

export function Circle({
  tone = 'brand',
  size = 'md',
  children,
}: CircleProps & { children: ReactNode }) {
  const { colors } = useTheme();
  const diameter = sizes.circle[size];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors.tint[tone],
        },
      ]}
    >
      {children}
    </View>
  );
}

export function IconCircle({
  icon,
  tone = 'brand',
  size = 'md',
}: CircleProps & { icon: IconName }) {
  return (
    <Circle tone={tone} size={size}>
      <Icon name={icon} color={tone} size={size} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
