import { defineRoute } from 'dev/testing/api/route';
import type { SuggestionKind } from 'src/networking/customers';
import {
  describeRecords,
  indexSuggestions,
  searchSuggestions,
} from 'src/offline/customerSuggestions';

import { listEntries } from './entries';
import { listQuotations } from './quotations';

export const customerRoutes = [
  defineRoute('GET /customers', ({ state, user, query }) => {
    const suggestions = describeRecords({
      entries: listEntries(state, user, {}),
      quotations: listQuotations(state, user, {}),
      feedback: [],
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
