import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from 'src/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children: ReactNode;
  /** `highlight` suits rows; `fade` suits content with its own background. */
  feedback?: 'highlight' | 'fade';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'fade',
  style,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.pressed },
  fade: { opacity: 0.6 },
}));
