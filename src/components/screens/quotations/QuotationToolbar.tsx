import { ChipRow, SearchField } from 'src/components/common';
import {
  DateFilterChip,
  MemberFilterChip,
  OptionFilterChip,
} from 'src/components/screens/shared/FilterChips';
import type { ListFilterState } from 'src/hooks/useListFilters';

import type { QuotationFilterValues } from './quotationFilters';
import { OUTCOME_OPTIONS, STATUS_OPTIONS } from './quotationLabels';

interface QuotationToolbarProps {
  filterState: ListFilterState<QuotationFilterValues>;
  hasMemberFilter?: boolean;
}

export function QuotationToolbar({
  filterState: { values, setFilter },
  hasMemberFilter,
}: QuotationToolbarProps) {
  return (
    <>
      <SearchField
        placeholder="Customer, number or item"
        value={values.searchText}
        onChange={text => setFilter('searchText', text)}
      />
      <ChipRow>
        {hasMemberFilter && (
          <MemberFilterChip
            value={values.ownerId}
            onChange={ownerId => setFilter('ownerId', ownerId)}
          />
        )}
        <OptionFilterChip
          label="Status"
          allLabel="All statuses"
          options={STATUS_OPTIONS}
          value={values.status}
          onChange={status => setFilter('status', status)}
        />
        <OptionFilterChip
          label="Outcome"
          allLabel="All outcomes"
          options={OUTCOME_OPTIONS}
          value={values.outcome}
          onChange={outcome => setFilter('outcome', outcome)}
        />
        <DateFilterChip
          value={values.dateRange}
          onChange={dateRange => setFilter('dateRange', dateRange)}
        />
      </ChipRow>
    </>
  );
}
