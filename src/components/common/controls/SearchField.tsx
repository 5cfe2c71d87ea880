import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from 'src/components/common/display/Icon';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from 'src/theme';
import { MAX_SEARCH_LENGTH } from 'src/utils/validation';

import { IconButton } from './IconButton';

const DEBOUNCE_MS = 200;

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  /** Called once typing pauses, so a keystroke renders only this field. */
  onChange(value: string): void;
}

export function SearchField({
  placeholder,
  value,
  onChange,
}: SearchFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? value;

  function commitText(nextText: string) {
    setTypedText(null);
    onChange(nextText);
  }

  const onTypingPause = useEffectEvent(commitText);
  useEffect(() => {
    if (typedText === null) {
      return;
    }
    const timer = setTimeout(() => onTypingPause(typedText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  return (
    <View style={styles.field}>
      <Icon name="magnify" size="md" color="tertiary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.text.tertiary}
        selectionColor={colors.brand}
        keyboardAppearance={colorScheme}
        value={text}
        onChangeText={setTypedText}
        onSubmitEditing={() => commitText(text)}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="tertiary"
          onPress={() => commitText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.muted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.bodySmall.fontSize,
    includeFontPadding: false,
    color: colors.text.primary,
  },
}));
