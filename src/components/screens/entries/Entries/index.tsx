import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import {
  Chip,
  ChipRow,
  ChoiceChips,
  DateRangeSheet,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  TabHeader,
} from 'src/components/common';
import {
  EntryRow,
  getEntrySectionTitle,
} from 'src/components/screens/entries/EntryRow';
import { ENTRY_TYPE_FILTER_OPTIONS } from 'src/components/screens/entries/entryTypes';
import { useEntryList, usePendingEntryCount } from 'src/hooks/entries';
import { useCurrentUser } from 'src/hooks/services';
import { useListFilters } from 'src/hooks/useListFilters';
import type { Entry, EntryType } from 'src/networking/entries';
import { type DateRange, formatDateRange } from 'src/utils/dates';
import { formatCount } from 'src/utils/text';

interface FilterValues {
  searchText: string;
  type: EntryType | null;
  dateRange: DateRange | null;
}

const NO_FILTERS: FilterValues = {
  searchText: '',
  type: null,
  dateRange: null,
};
const TYPE_OPTIONS = [
  { value: null, label: 'All' },
  ...ENTRY_TYPE_FILTER_OPTIONS,
];

function renderEntry(entry: Entry) {
  return <EntryRow entry={entry} />;
}

function getOfflineMessage(pendingCount: number): string | undefined {
  const pendingEntries = formatCount(pendingCount, 'entry', 'entries');
  return pendingCount > 0
    ? `You're offline. ${pendingEntries} will sync later.`
    : undefined;
}

export function EntriesScreen() {
  const navigation = useNavigation();
  const ownerId = useCurrentUser().id;
  const { values, setFilter, filters, isFiltered, clearFilters } =
    useListFilters(NO_FILTERS);
  const list = useEntryList(
    useMemo(() => ({ ...filters, ownerId }), [filters, ownerId]),
  );
  const pendingCount = usePendingEntryCount();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const openDateSheet = () => setIsDateSheetOpen(true);
  const addEntry = () => navigation.navigate('EntryForm');

  return (
    <Screen>
      <TabHeader
        title="Entries"
        actions={
          (isFiltered || list.items.length > 0) && (
            <IconButton
              icon="calendar-range-outline"
              label="Filter by date"
              onPress={openDateSheet}
            />
          )
        }
      />
      <PagedList
        list={list}
        renderItem={renderEntry}
        getSectionTitle={getEntrySectionTitle}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        offlineMessage={getOfflineMessage(pendingCount)}
        floatingAction={{ label: 'Add entry', icon: 'plus', onPress: addEntry }}
        empty={{
          icon: 'notebook-plus-outline',
          title: 'No entries yet',
          message:
            'Log a meeting, call or chat and your manager sees it right away.',
          action: { label: 'Add', icon: 'plus', onPress: addEntry },
        }}
        toolbar={
          <>
            <SearchField
              placeholder="Search contact, company or notes"
              value={values.searchText}
              onChange={text => setFilter('searchText', text)}
            />
            <ChipRow>
              {values.dateRange && (
                <Chip
                  variant="menu"
                  isSelected
                  label={formatDateRange(values.dateRange)}
                  onPress={openDateSheet}
                />
              )}
              <ChoiceChips
                options={TYPE_OPTIONS}
                value={values.type}
                onChange={type => setFilter('type', type)}
              />
            </ChipRow>
          </>
        }
      />
      <DateRangeSheet
        isOpen={isDateSheetOpen}
        onClose={() => setIsDateSheetOpen(false)}
        value={values.dateRange}
        onChange={dateRange => setFilter('dateRange', dateRange)}
      />
    </Screen>
  );
}
