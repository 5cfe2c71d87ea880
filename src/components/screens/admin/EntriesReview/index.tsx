import {
  Chip,
  ChipRow,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from 'src/components/common';
import { ExportButton } from 'src/components/screens/admin/ExportButton';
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
import type { Entry } from 'src/networking/entries';
import type { ScreenProps } from 'src/routes/types';
import { getRecentDayRange } from 'src/utils/dates';

import { NO_FILTERS } from './filters';

function renderEntry(entry: Entry) {
  return <EntryRow entry={entry} showsOwner />;
}

export function EntriesReviewScreen({
  navigation,
  route,
}: ScreenProps<'EntriesReview'>) {
  const { values, setFilter, filters, isFiltered, clearFilters } =
    useListFilters(NO_FILTERS, route.params);
  const list = useEntryList(filters);
  const showsOverdueOnly = values.followUpBefore !== null;

  return (
    <Screen>
      <ScreenHeader
        title="Entries review"
        actions={
          <ExportButton
            resource="entries"
            filters={filters}
            disabled={list.items.length === 0}
          />
        }
      />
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
              <DateFilterChip
                value={values.dateRange}
                onChange={dateRange => setFilter('dateRange', dateRange)}
              />
              <Chip
                label="Overdue"
                accessibilityLabel={`Overdue follow-ups only: ${
                  showsOverdueOnly ? 'on' : 'off'
                }`}
                isSelected={showsOverdueOnly}
                onPress={() =>
                  setFilter(
                    'followUpBefore',
                    showsOverdueOnly ? null : getRecentDayRange(1).startAt,
                  )
                }
              />
              <OptionFilterChip
                label="Type"
                allLabel="All types"
                options={ENTRY_TYPE_FILTER_OPTIONS}
                value={values.type}
                onChange={type => setFilter('type', type)}
              />
            </ChipRow>
          </>
        }
      />
    </Screen>
  );
}
