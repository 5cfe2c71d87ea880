import { StyleSheet } from 'react-native';
import WheelDatePicker from 'react-native-date-picker';

import type { DatePickerProps } from 'src/platform';

/** Always inline: the library's patch in `patches/` does not support `modal`. */
export function DatePicker({
  value,
  colorScheme,
  onChange,
  ...pickerProps
}: DatePickerProps) {
  return (
    <WheelDatePicker
      {...pickerProps}
      date={value}
      theme={colorScheme}
      onDateChange={onChange}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
