import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  fonts,
  MAX_FONT_SCALE,
  type TextColor,
  typography,
  useTheme,
} from 'src/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  weight?: keyof typeof fonts;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'bodySmall',
  color = 'primary',
  weight,
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors.text[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
