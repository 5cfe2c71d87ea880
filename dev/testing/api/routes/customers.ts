import { matchesOwner } from 'dev/testing/api/lists';
import { defineRoute } from 'dev/testing/api/route';
import type { SuggestionKind } from 'src/networking/customers';
import {
  describeRecords,
  indexSuggestions,
  searchSuggestions,
} from 'src/offline/customerSuggestions';

export const customerRoutes = [
  defineRoute('GET /customers', ({ state, user, query }) => {
    const { entries, quotations, feedback } = state.records;
    const isVisible = ({ ownerId }: { ownerId: string }) =>
      matchesOwner(ownerId, user, {});
    const suggestions = describeRecords({
      entries: entries.list().filter(isVisible),
      quotations: quotations.list().filter(isVisible),
      feedback: feedback.list().filter(isVisible),
    });
    return {
      items: searchSuggestions(
        indexSuggestions(suggestions),
        query.kind as SuggestionKind,
        query.searchText ?? '',
      ),
    };
  }),
];
