import {
  ChipRow,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from 'src/components/common';
import {
  EntryRow,
  getEntrySectionTitle,
} from 'src/components/screens/entries/EntryRow';
import { ENTRY_TYPE_FILTER_OPTIONS } from 'src/components/screens/entries/entryTypes';
import {
  DateFilterChip,
  MemberFilterChip,
  OptionFilterChip,
} from 'src/components/screens/shared/FilterChips';
import { useEntryList } from 'src/hooks/entries';
import { useListFilters } from 'src/hooks/useListFilters';
import type { Entry, EntryType } from 'src/networking/entries';
import type { ScreenProps } from 'src/routes/types';
import type { DateRange } from 'src/utils/dates';

interface FilterValues {
  searchText: string;
  ownerId: string | null;
  type: EntryType | null;
  dateRange: DateRange | null;
}

const NO_FILTERS: FilterValues = {
  searchText: '',
  ownerId: null,
  type: null,
  dateRange: null,
};

function renderEntry(entry: Entry) {
  return <EntryRow entry={entry} showsOwner />;
}

export function EntriesReviewScreen({
  navigation,
}: ScreenProps<'EntriesReview'>) {
  const { values, setFilter, filters, isFiltered, clearFilters } =
    useListFilters(NO_FILTERS);
  const list = useEntryList(filters);

  return (
    <Screen>
      <ScreenHeader title="Entries review" />
      <PagedList
        list={list}
        renderItem={renderEntry}
        getSectionTitle={getEntrySectionTitle}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        empty={{
          icon: 'notebook-outline',
          title: 'No entries yet',
          message: 'Entries appear here as soon as your team logs them.',
          action: {
            label: 'Open team',
            onPress: () => navigation.navigate('Team'),
          },
        }}
        toolbar={
          <>
            <SearchField
              placeholder="Search contact, company or notes"
              value={values.searchText}
              onChange={text => setFilter('searchText', text)}
            />
            <ChipRow>
              <MemberFilterChip
                value={values.ownerId}
                onChange={ownerId => setFilter('ownerId', ownerId)}
              />
              <OptionFilterChip
                label="Type"
                allLabel="All types"
                options={ENTRY_TYPE_FILTER_OPTIONS}
                value={values.type}
                onChange={type => setFilter('type', type)}
              />
              <DateFilterChip
                value={values.dateRange}
                onChange={dateRange => setFilter('dateRange', dateRange)}
              />
            </ChipRow>
          </>
        }
      />
    </Screen>
  );
}
