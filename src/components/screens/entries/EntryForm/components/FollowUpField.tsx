import dayjs from 'dayjs';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import {
  Chip,
  ChipGroup,
  ChoiceChips,
  DatePickerSheet,
  Field,
} from 'src/components/common';
import {
  ENTRY_LABELS,
  type EntryValues,
} from 'src/components/screens/entries/EntryForm/schema';
import {
  getFollowUpInstant,
  getFollowUpPresets,
} from 'src/components/screens/followUps/followUpDates';
import { formatShortDate } from 'src/utils/dates';

export function FollowUpField({ control }: { control: Control<EntryValues> }) {
  const { field, fieldState } = useController({ control, name: 'followUpAt' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = ENTRY_LABELS.followUpAt;
  const presets = getFollowUpPresets();
  const preset = presets.find(({ value }) =>
    dayjs(value).isSame(field.value, 'day'),
  );
  const customDate = preset ? null : field.value;

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <ChipGroup label={label}>
        <ChoiceChips
          options={[{ label: 'None', value: null }, ...presets]}
          value={preset?.value ?? field.value}
          onChange={field.onChange}
        />
        <Chip
          variant="radio"
          label={customDate ? formatShortDate(customDate) : 'Date…'}
          isSelected={customDate !== null}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      <DatePickerSheet
        title="Follow-up date"
        mode="date"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={field.value ? new Date(field.value) : new Date()}
        onChange={day => field.onChange(getFollowUpInstant(day))}
      />
    </Field>
  );
}
