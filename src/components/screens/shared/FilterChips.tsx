import { useState } from 'react';

import {
  Chip,
  DateRangeSheet,
  type Option,
  OptionSheet,
} from 'src/components/common';
import { useUserList } from 'src/hooks/users';
import { type DateRange, formatDateRange } from 'src/utils/dates';

interface FilterChipProps<Value> {
  /** `null` means that the filter is off. */
  value: Value | null;
  onChange(value: Value | null): void;
}

interface OptionFilterChipProps<Value> extends FilterChipProps<Value> {
  label: string;
  /** The option that turns the filter off, such as "All types". */
  allLabel: string;
  options: readonly Option<Value>[];
}

export function OptionFilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: OptionFilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        variant="menu"
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? allLabel}`}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const ALL_MEMBERS = {};

export function MemberFilterChip(props: FilterChipProps<string>) {
  const { items } = useUserList(ALL_MEMBERS, { mode: 'complete' });
  return (
    <OptionFilterChip
      {...props}
      label="Member"
      allLabel="All members"
      options={items.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

export function DateFilterChip({
  value,
  onChange,
}: FilterChipProps<DateRange>) {
  const [isOpen, setIsOpen] = useState(false);
  const rangeLabel = value && formatDateRange(value);
  return (
    <>
      <Chip
        variant="menu"
        label={rangeLabel ?? 'Date'}
        accessibilityLabel={`Date: ${rangeLabel ?? 'Any date'}`}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <DateRangeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
