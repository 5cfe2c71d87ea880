import dayjs from 'dayjs';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Touchable } from 'src/components/common/controls/Touchable';
import { Icon } from 'src/components/common/display/Icon';
import { Text } from 'src/components/common/display/Text';
import { DatePickerSheet } from 'src/components/common/sheets/DatePickerSheet';
import type { DatePickerProps } from 'src/platform';
import { spacing } from 'src/theme';
import { formatDate, formatDayTime, formatIsoDay } from 'src/utils/dates';

import { type BoundFieldProps, Field, useFieldStyles } from './Field';

const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    formatValue: formatDate,
    serializeDate: formatIsoDay,
  },
  datetime: {
    icon: 'calendar-clock-outline',
    formatValue: formatDayTime,
    serializeDate: (date: Date) => date.toISOString(),
  },
} as const;

interface DateFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>,
    Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  placeholder?: string;
}

/** The form value is `YYYY-MM-DD` for `date`, and an instant for `datetime`. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  placeholder = 'Select',
  ...pickerProps
}: DateFieldProps<Values, Output>) {
  const fieldStyles = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue, serializeDate } = MODES[pickerProps.mode];
  const value: string | null = field.value;
  const valueText = value ? formatValue(value) : placeholder;
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[
          fieldStyles.box,
          styles.box,
          isOpen && fieldStyles.focused,
          fieldState.invalid && fieldStyles.invalid,
        ]}
      >
        <Text
          variant="body"
          numberOfLines={1}
          style={[fieldStyles.value, !value && fieldStyles.placeholder]}
        >
          {valueText}
        </Text>
        <Icon name={icon} size="md" />
      </Touchable>
      <DatePickerSheet
        {...pickerProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={value ? dayjs(value).toDate() : new Date()}
        onChange={date => field.onChange(serializeDate(date))}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.md },
});
