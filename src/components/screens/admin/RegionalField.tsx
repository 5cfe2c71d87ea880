import { useMemo, useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Icon, ListRow, PickerField, SearchSheet } from 'src/components/common';
import { useRegionalOptions } from 'src/hooks/organization';
import type { RegionalOptions } from 'src/networking/organization';
import { matchesSearch } from 'src/utils/search';
import { createStaticList } from 'src/utils/staticList';
import { joinParts } from 'src/utils/text';

interface RegionalOption {
  id: string;
  title: string;
  subtitle: string;
}

function getCityName(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}

const KINDS = {
  currency: {
    searchPlaceholder: 'Search currencies',
    listOptions: ({ currencies }: RegionalOptions): RegionalOption[] =>
      currencies.map(({ code, name }) => ({
        id: code,
        title: code,
        subtitle: name,
      })),
  },
  timeZone: {
    searchPlaceholder: 'Search city or country',
    listOptions: ({ timeZones }: RegionalOptions): RegionalOption[] =>
      timeZones
        .map(({ name, country }) => ({
          id: name,
          title: getCityName(name),
          subtitle: country ?? 'Universal time',
        }))
        .sort((first, second) => (first.title < second.title ? -1 : 1)),
  },
};

interface RegionalFieldProps<Values extends FieldValues> {
  kind: keyof typeof KINDS;
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Chooses a currency or a time zone. The server lists them; Hermes cannot. */
export function RegionalField<Values extends FieldValues>({
  kind,
  control,
  name,
  label,
  hint,
}: RegionalFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { record, errorMessage, retry } = useRegionalOptions();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const { searchPlaceholder, listOptions } = KINDS[kind];
  const options = useMemo(
    () => (record ? listOptions(record) : []),
    [record, listOptions],
  );
  const selected = options.find(({ id }) => id === field.value);
  const items = useMemo(() => {
    const others = options.filter(option => option !== selected);
    return (selected ? [selected, ...others] : others).filter(option =>
      matchesSearch(searchText, [option.id, option.title, option.subtitle]),
    );
  }, [options, selected, searchText]);

  function closeSheet() {
    setIsOpen(false);
    setSearchText('');
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        errorMessage={fieldState.error?.message}
        valueText={
          selected
            ? joinParts(selected.title, selected.subtitle)
            : getCityName(field.value)
        }
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <SearchSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        searchPlaceholder={searchPlaceholder}
        searchText={searchText}
        onSearch={setSearchText}
        list={{
          ...createStaticList(items),
          isLoading: !record && !errorMessage,
          errorMessage: record ? null : errorMessage,
          refresh: async () => retry(),
        }}
        empty={{
          icon: 'earth',
          title: 'Nothing to choose from',
          message: 'Close this list and try again.',
        }}
        renderItem={option => (
          <ListRow
            title={option.title}
            titleColor={option === selected ? 'brand' : undefined}
            subtitle={option.subtitle}
            trailing={
              option === selected && <Icon name="check" color="brand" />
            }
            onPress={() => {
              closeSheet();
              field.onChange(option.id);
            }}
          />
        )}
      />
    </>
  );
}
