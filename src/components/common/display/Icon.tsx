import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import { sizes, type TextColor, useTheme } from 'src/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: TextColor;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 'lg', color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={sizes.icon[size]}
      color={colors.text[color]}
    />
  );
}

/** Adapts `Icon` to the `icon` prop of Paper's components. */
export function createIconSource(props: IconProps): () => ReactElement {
  return () => <Icon {...props} />;
}
