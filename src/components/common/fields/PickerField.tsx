import { StyleSheet } from 'react-native';

import { Touchable } from 'src/components/common/controls/Touchable';
import { Icon, type IconName } from 'src/components/common/display/Icon';
import { Text } from 'src/components/common/display/Text';
import { spacing } from 'src/theme';

import { Field, useFieldStyles } from './Field';

const MIN_VALUE_FONT_SCALE = 0.85;

interface PickerFieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Empty while nothing is chosen. */
  valueText: string;
  placeholder?: string;
  icon?: IconName;
  isOpen: boolean;
  onPress(): void;
}

/** A field whose value is chosen in a sheet, which the caller renders. */
export function PickerField({
  valueText,
  placeholder = 'Select',
  icon = 'chevron-down',
  isOpen,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  const text = valueText || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[
          fieldStyles.box,
          styles.box,
          isOpen && fieldStyles.focused,
          !!fieldProps.errorMessage && fieldStyles.invalid,
        ]}
      >
        <Text
          variant="body"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={MIN_VALUE_FONT_SCALE}
          style={[fieldStyles.value, !valueText && fieldStyles.placeholder]}
        >
          {text}
        </Text>
        <Icon name={icon} size="md" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.md },
});
