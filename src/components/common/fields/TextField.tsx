import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { IconButton } from 'src/components/common/controls/IconButton';
import { Text } from 'src/components/common/display/Text';
import { MAX_FONT_SCALE, radii, sizes, spacing, useTheme } from 'src/theme';
import { countCharacters, formatNumber } from 'src/utils/text';

import { type BoundFieldProps, Field, useFieldStyles } from './Field';

const MULTILINE_MIN_HEIGHT = 120;
const COMPACT_MULTILINE_MIN_HEIGHT = 72;
const COUNTER_THRESHOLD = 0.8;

const VARIANTS = {
  text: {},
  multiline: { multiline: true, textAlignVertical: 'top' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { autoCapitalize: 'none', autoCorrect: false },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>,
    Omit<TextInputProps, 'value' | 'onChangeText' | 'style' | 'multiline'> {
  /** Selects the keypad, capitalisation and layout. */
  variant?: keyof typeof VARIANTS;
  /** Starts a `multiline` field two lines high. */
  isCompact?: boolean;
  /** Shows a counter near this length. The schema enforces it, not the input. */
  characterLimit?: number;
  /** A unit after the value, such as "%". */
  suffix?: string;
}

function formatCounter(text: string, limit: number): string | undefined {
  const length = countCharacters(text);
  return length >= limit * COUNTER_THRESHOLD
    ? `${formatNumber(length)} / ${formatNumber(limit)}`
    : undefined;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  variant = 'text',
  isCompact,
  characterLimit,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const fieldStyles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const text: string = field.value ?? '';
  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      counter={characterLimit ? formatCounter(text, characterLimit) : undefined}
    >
      <View
        style={[
          fieldStyles.box,
          variant === 'multiline' && styles.multilineBox,
          isFocused && fieldStyles.focused,
          fieldState.invalid && fieldStyles.invalid,
        ]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          placeholderTextColor={colors.text.tertiary}
          selectionColor={colors.brand}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={variant === 'password' && !isRevealed}
          submitBehavior={
            inputProps.returnKeyType === 'next' ? 'submit' : undefined
          }
          {...VARIANTS[variant]}
          {...inputProps}
          value={text}
          onChangeText={field.onChange}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            field.onBlur();
            onBlur?.(event);
          }}
          style={[
            fieldStyles.value,
            styles.input,
            variant === 'multiline' && styles.multilineInput,
            isCompact && styles.compactInput,
          ]}
        />
        {suffix ? (
          <Text variant="body" color="tertiary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {variant === 'password' && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
  },
  multilineBox: { borderRadius: radii.card },
  multilineInput: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  compactInput: { minHeight: COMPACT_MULTILINE_MIN_HEIGHT },
  suffix: { marginRight: spacing.lg },
  revealButton: { marginRight: spacing.xs },
});
