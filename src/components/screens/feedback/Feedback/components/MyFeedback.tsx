import { useMemo } from 'react';

import {
  ChipRow,
  ChoiceChips,
  PagedList,
  SearchField,
} from 'src/components/common';
import { STATUS_OPTIONS } from 'src/components/screens/feedback/feedbackOptions';
import {
  FeedbackRow,
  getFeedbackSectionTitle,
} from 'src/components/screens/feedback/FeedbackRow';
import { omitIcons } from 'src/components/screens/shared/options';
import { useFeedbackList } from 'src/hooks/feedback';
import { useCurrentUser } from 'src/hooks/services';
import { useListFilters } from 'src/hooks/useListFilters';
import type { Feedback, FeedbackStatus } from 'src/networking/feedback';

interface FilterValues {
  searchText: string;
  status: FeedbackStatus | null;
}

const NO_FILTERS: FilterValues = { searchText: '', status: null };
const STATUS_FILTER_OPTIONS = [
  { value: null, label: 'All' },
  ...omitIcons(STATUS_OPTIONS),
];

function renderFeedback(feedback: Feedback) {
  return <FeedbackRow feedback={feedback} />;
}

export function MyFeedback({ onAdd }: { onAdd(): void }) {
  const ownerId = useCurrentUser().id;
  const { values, setFilter, filters, isFiltered, clearFilters } =
    useListFilters(NO_FILTERS);
  const list = useFeedbackList(
    useMemo(() => ({ ...filters, ownerId }), [filters, ownerId]),
  );
  return (
    <PagedList
      list={list}
      renderItem={renderFeedback}
      getSectionTitle={getFeedbackSectionTitle}
      isFiltered={isFiltered}
      onClearFilters={clearFilters}
      empty={{
        icon: 'message-alert-outline',
        title: 'No feedback yet',
        message:
          'Pass on a complaint or a feature request, and follow its status here.',
        action: { label: 'Add feedback', icon: 'plus', onPress: onAdd },
      }}
      toolbar={
        <>
          <SearchField
            placeholder="Search customer, product or text"
            value={values.searchText}
            onChange={text => setFilter('searchText', text)}
          />
          <ChipRow>
            <ChoiceChips
              options={STATUS_FILTER_OPTIONS}
              value={values.status}
              onChange={status => setFilter('status', status)}
            />
          </ChipRow>
        </>
      }
    />
  );
}
