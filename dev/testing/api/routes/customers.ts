import { listVisible } from 'dev/testing/api/lists';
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
    const suggestions = describeRecords({
      entries: listVisible(entries, user),
      quotations: listVisible(quotations, user),
      feedback: listVisible(feedback, user),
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
