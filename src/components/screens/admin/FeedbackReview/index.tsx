import {
  ChipRow,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from 'src/components/common';
import {
  KIND_OPTIONS,
  STATUS_OPTIONS,
} from 'src/components/screens/feedback/feedbackOptions';
import { getFeedbackSectionTitle } from 'src/components/screens/feedback/FeedbackRow';
import {
  DateFilterChip,
  MemberFilterChip,
  OptionFilterChip,
} from 'src/components/screens/shared/FilterChips';
import { useFeedbackList } from 'src/hooks/feedback';
import { useListFilters } from 'src/hooks/useListFilters';
import type {
  Feedback,
  FeedbackKind,
  FeedbackStatus,
} from 'src/networking/feedback';
import type { ScreenProps } from 'src/routes/types';
import type { DateRange } from 'src/utils/dates';

import { ProductFilterChip } from './components/ProductFilterChip';
import { ReviewRow } from './components/ReviewRow';

interface FilterValues {
  searchText: string;
  status: FeedbackStatus | null;
  kind: FeedbackKind | null;
  productId: string | null;
  ownerId: string | null;
  dateRange: DateRange | null;
}

const NO_FILTERS: FilterValues = {
  searchText: '',
  status: null,
  kind: null,
  productId: null,
  ownerId: null,
  dateRange: null,
};

function renderFeedback(feedback: Feedback) {
  return <ReviewRow feedback={feedback} />;
}

export function FeedbackReviewScreen({
  route,
  navigation,
}: ScreenProps<'FeedbackReview'>) {
  const { values, setFilter, filters, isFiltered, clearFilters } =
    useListFilters(NO_FILTERS, route.params);
  const list = useFeedbackList(filters);
  const openStakeholders = () => navigation.navigate('Stakeholders');

  return (
    <Screen>
      <ScreenHeader
        title="Feedback review"
        actions={
          <IconButton
            icon="card-account-mail-outline"
            label="Stakeholders"
            onPress={openStakeholders}
          />
        }
      />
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
            'Complaints and feature requests appear here as your team submits them.',
          action: { label: 'Set up stakeholders', onPress: openStakeholders },
        }}
        toolbar={
          <>
            <SearchField
              placeholder="Search customer, product or text"
              value={values.searchText}
              onChange={text => setFilter('searchText', text)}
            />
            <ChipRow>
              <OptionFilterChip
                label="Status"
                allLabel="All statuses"
                options={STATUS_OPTIONS}
                value={values.status}
                onChange={status => setFilter('status', status)}
              />
              <OptionFilterChip
                label="Kind"
                allLabel="All kinds"
                options={KIND_OPTIONS}
                value={values.kind}
                onChange={kind => setFilter('kind', kind)}
              />
              <ProductFilterChip
                value={values.productId}
                onChange={productId => setFilter('productId', productId)}
              />
              <MemberFilterChip
                value={values.ownerId}
                onChange={ownerId => setFilter('ownerId', ownerId)}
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
