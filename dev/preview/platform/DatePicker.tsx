import dayjs from 'dayjs';

import type { DatePickerProps } from 'src/platform';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export function DatePicker({
  value,
  mode,
  colorScheme,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const { type, format } = INPUTS[mode];
  const formatDate = (date?: Date) => date && dayjs(date).format(format);

  function handleChange(text: string) {
    // The text is empty while the date is incomplete.
    if (text) {
      // A native picker in date mode keeps the time of day.
      const time = mode === 'date' ? dayjs(value).format('THH:mm:ss') : '';
      onChange(dayjs(text + time).toDate());
    }
  }

  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      defaultValue={formatDate(value)}
      min={formatDate(minimumDate)}
      max={formatDate(maximumDate)}
      onChange={event => handleChange(event.target.value)}
      style={{
        colorScheme,
        margin: '16px 0',
        padding: 16,
        border: '1px solid #8886',
        borderRadius: 12,
        background: 'transparent',
        font: '17px Poppins-Regular',
      }}
    />
  );
}
