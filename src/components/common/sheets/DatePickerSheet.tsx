import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from 'src/components/common/controls/Button';
import { type DatePickerProps, usePlatform } from 'src/platform';
import { spacing, useTheme } from 'src/theme';

import { Sheet, type SheetControlProps } from './Sheet';

type PickerProps = Omit<DatePickerProps, 'colorScheme' | 'accessibilityLabel'>;

export function InlineDatePicker({
  label,
  ...pickerProps
}: PickerProps & { label: string }) {
  const { DatePicker } = usePlatform();
  const { colorScheme } = useTheme();
  return (
    <View style={styles.picker}>
      <DatePicker
        {...pickerProps}
        colorScheme={colorScheme}
        accessibilityLabel={label}
      />
    </View>
  );
}

interface DatePickerSheetProps extends SheetControlProps, PickerProps {
  title: string;
}

/** Calls `onChange` and closes when the user presses Done. */
export function DatePickerSheet({
  title,
  isOpen,
  onClose,
  value,
  onChange,
  ...pickerProps
}: DatePickerSheetProps) {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const { minimumDate = value } = pickerProps;
  // The native picker shows `minimumDate` for an earlier value, without an event.
  const date = pickedDate ?? (value < minimumDate ? minimumDate : value);

  function closeSheet() {
    setPickedDate(null);
    onClose();
  }

  function confirmDate() {
    closeSheet();
    onChange(date);
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={closeSheet}
      layout="fixed"
      footer={<Button label="Done" onPress={confirmDate} />}
    >
      <InlineDatePicker
        {...pickerProps}
        label={`${title} picker`}
        value={date}
        onChange={setPickedDate}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', paddingHorizontal: spacing.gutter },
});
