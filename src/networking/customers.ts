import type { ApiClient } from './transport';
import type { ListFilters, Schemas } from './types';

export type CustomerSuggestion = Schemas['CustomerSuggestion'];
export type SuggestionKind = Schemas['SuggestionKind'];

export function fetchSuggestions(
  client: ApiClient,
  params: ListFilters<'/customers'>,
): Promise<Schemas['CustomerSuggestionList']> {
  return client.sendRequest({ url: '/customers', params });
}
