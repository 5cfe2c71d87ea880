import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import {
  createIconSource,
  type IconName,
} from 'src/components/common/display/Icon';
import { radii, sizes, type TextColor } from 'src/theme';

import type { Action } from './TextLink';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: TextColor;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** `label` is the accessible name; it is not displayed. */
export function IconButton({
  icon,
  label,
  onPress,
  color,
  isLoading = false,
  disabled = false,
  style,
}: IconButtonProps) {
  return (
    <PaperIconButton
      icon={createIconSource({ name: icon, color })}
      accessibilityLabel={label}
      loading={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: 0,
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.38 },
});
