import {
  type Feedback,
  type FeedbackFilters,
  fetchFeedback,
  fetchFeedbackPage,
} from 'src/networking/feedback';
import type { Resource } from 'src/offline/resource';
import { matchesCustomer } from 'src/utils/customerNames';
import {
  compareNewestFirst,
  matchesPeriod,
  matchesValue,
} from 'src/utils/filters';
import { matchesSearch } from 'src/utils/search';

export const feedbackResource: Resource<Feedback, FeedbackFilters> = {
  name: 'feedback',
  fetchPage: fetchFeedbackPage,
  fetchRecord: fetchFeedback,
  matchesFilters: (feedback, filters) =>
    matchesValue(filters.ownerId, feedback.ownerId) &&
    matchesCustomer(filters.customer, feedback.customerName) &&
    matchesValue(filters.status, feedback.status) &&
    matchesValue(filters.kind, feedback.kind) &&
    matchesValue(filters.productId, feedback.productId) &&
    matchesPeriod(filters, feedback.createdAt) &&
    matchesSearch(filters.searchText, [
      feedback.customerName,
      feedback.productName,
      feedback.description,
    ]),
  compareRecords: (first, second) =>
    compareNewestFirst(first.createdAt, second.createdAt),
};
