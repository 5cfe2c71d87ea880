import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import {
  createIconSource,
  type IconName,
} from 'src/components/common/display/Icon';
import {
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from 'src/theme';

import type { Action } from './TextLink';

export interface IconAction extends Action {
  icon?: IconName;
}

interface ButtonProps extends IconAction {
  variant?: keyof typeof VARIANTS;
  size?: 'md' | 'sm';
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const OUTLINE_WIDTH = 1;

const VARIANTS = {
  primary: { mode: 'contained', fill: 'brand', text: 'onBrand' },
  danger: { mode: 'contained', fill: 'danger', text: 'onDanger' },
  secondary: { mode: 'outlined', fill: null, text: 'primary' },
  dangerOutline: { mode: 'outlined', fill: null, text: 'danger' },
  text: { mode: 'text', fill: null, text: 'brand' },
} as const;

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'md',
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { mode, fill, text } = VARIANTS[variant];
  const iconColor = disabled ? 'tertiary' : text;
  return (
    <PaperButton
      compact
      mode={mode}
      buttonColor={fill ? colors[fill] : undefined}
      textColor={colors.text[text]}
      icon={
        icon && createIconSource({ name: icon, size: 'md', color: iconColor })
      }
      loading={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => onPress()}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.button, mode !== 'outlined' && styles.noOutline, style]}
      contentStyle={styles[size]}
      labelStyle={[
        size === 'md' ? typography.body : typography.label,
        styles.label,
      ]}
    >
      {label}
    </PaperButton>
  );
}

/** Lays buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.rowItem}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Every variant has the outline's width, so that all are equally high.
  button: { borderRadius: radii.full, borderWidth: OUTLINE_WIDTH },
  noOutline: { borderColor: 'transparent' },
  md: {
    minHeight: sizes.control - 2 * OUTLINE_WIDTH,
    paddingHorizontal: spacing.sm,
  },
  sm: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, fontFamily: fonts.semibold },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowItem: { flexGrow: 1 },
});
