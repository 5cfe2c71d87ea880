import dayjs from 'dayjs';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DatePickerSheet } from 'src/components/common/sheets/DatePickerSheet';
import type { DatePickerProps } from 'src/platform';
import { formatDate, formatDayTime, formatIsoDay } from 'src/utils/dates';

import type { BoundFieldProps } from './Field';
import { PickerField } from './PickerField';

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
  placeholder,
  ...pickerProps
}: DateFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue, serializeDate } = MODES[pickerProps.mode];
  const value: string | null = field.value;
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        valueText={value ? formatValue(value) : ''}
        placeholder={placeholder}
        icon={icon}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <DatePickerSheet
        {...pickerProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={value ? dayjs(value).toDate() : new Date()}
        onChange={date => field.onChange(serializeDate(date))}
      />
    </>
  );
}
