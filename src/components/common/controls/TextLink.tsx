import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text } from 'src/components/common/display/Text';
import { sizes, type TextColor } from 'src/theme';

import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface TextLinkProps extends Action {
  color?: TextColor;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A text-only button without padding, so it aligns with adjacent text. */
export function TextLink({
  label,
  onPress,
  color = 'brand',
  disabled,
  accessibilityLabel = label,
  style,
}: TextLinkProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <Text variant="label" color={disabled ? 'tertiary' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
