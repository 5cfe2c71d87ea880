import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from 'src/components/common/controls/Button';
import { ChipGroup, ChoiceChips } from 'src/components/common/controls/Chip';
import { spacing } from 'src/theme';
import {
  type DateRange,
  formatDate,
  formatDateRange,
  getDayRange,
  getLastDay,
  getRangePresets,
  getRecentDayRange,
} from 'src/utils/dates';

import { InlineDatePicker } from './DatePickerSheet';
import { OptionSheet } from './OptionSheet';
import { Sheet, type SheetControlProps } from './Sheet';

const ANY_TIME = 'Any time';
const CUSTOM_RANGE = 'Custom range';
const DEFAULT_CUSTOM_DAY_COUNT = 7;

interface DateRangeSheetProps extends SheetControlProps {
  /** `null` means any time. */
  value: DateRange | null;
  onChange(value: DateRange | null): void;
}

export function DateRangeSheet({
  value,
  onChange,
  ...sheetProps
}: DateRangeSheetProps) {
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const presets = [{ label: ANY_TIME, range: null }, ...getRangePresets()];
  const presetLabels = presets.map(preset => preset.label);
  const valueLabel = value ? formatDateRange(value) : ANY_TIME;

  function selectOption(label: string) {
    const preset = presets.find(candidate => candidate.label === label);
    if (preset) {
      onChange(preset.range);
    } else {
      setCustomRange(value ?? getRecentDayRange(DEFAULT_CUSTOM_DAY_COUNT));
    }
  }

  function applyCustomRange() {
    setCustomRange(null);
    onChange(customRange);
  }

  return (
    <>
      <OptionSheet
        {...sheetProps}
        title="Filter by date"
        options={[...presetLabels, CUSTOM_RANGE].map(label => ({
          label,
          value: label,
        }))}
        value={presetLabels.includes(valueLabel) ? valueLabel : CUSTOM_RANGE}
        onChange={selectOption}
      />
      <Sheet
        title={CUSTOM_RANGE}
        isOpen={customRange !== null}
        onClose={() => setCustomRange(null)}
        layout="fixed"
        footer={<Button label="Apply" onPress={applyCustomRange} />}
      >
        {customRange && (
          <RangePicker range={customRange} onChange={setCustomRange} />
        )}
      </Sheet>
    </>
  );
}

interface RangePickerProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** Moving one bound past the other moves both, so the range stays valid. */
function RangePicker({ range, onChange }: RangePickerProps) {
  const [isEditingStart, setIsEditingStart] = useState(true);
  const firstDay = new Date(range.startAt);
  const lastDay = getLastDay(range);

  function changeBound(day: Date) {
    onChange(
      isEditingStart
        ? getDayRange(day, day > lastDay ? day : lastDay)
        : getDayRange(day < firstDay ? day : firstDay, day),
    );
  }

  return (
    <>
      <View style={styles.bounds}>
        <ChipGroup label="Date to change">
          <ChoiceChips
            options={[
              { value: true, label: `From ${formatDate(firstDay)}` },
              { value: false, label: `To ${formatDate(lastDay)}` },
            ]}
            value={isEditingStart}
            onChange={setIsEditingStart}
          />
        </ChipGroup>
      </View>
      <InlineDatePicker
        mode="date"
        label={isEditingStart ? 'First day' : 'Last day'}
        value={isEditingStart ? firstDay : lastDay}
        onChange={changeBound}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bounds: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
