import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  fetchSuggestions,
  type SuggestionKind,
} from 'src/networking/customers';
import type { Collection } from 'src/offline/collection';
import {
  describeRecords,
  type IndexedSuggestion,
  indexSuggestions,
  searchSuggestions,
} from 'src/offline/customerSuggestions';
import { mergeWrites } from 'src/offline/mergeWrites';
import { readCachedRecords } from 'src/offline/recordCache';
import type { Identified } from 'src/offline/resource';
import { MAX_SEARCH_LENGTH } from 'src/utils/validation';

import { useSession } from './services';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 150;

/** Indexes the cached records and the outbox, as they are on mounting. */
function useLocalSuggestions(): IndexedSuggestion[] {
  const { queryClient, collections } = useSession();
  return useMemo(() => {
    function listRecords<Item extends Identified>({
      resource,
      outbox,
    }: Collection<Item, object>): Item[] {
      const records = readCachedRecords(queryClient, resource).values();
      const { writes } = outbox.store.getState();
      return mergeWrites(resource, {}, [...records], writes);
    }
    return indexSuggestions(
      describeRecords({
        entries: listRecords(collections.entries),
        quotations: listRecords(collections.quotations),
        feedback: listRecords(collections.feedback),
      }),
    );
  }, [queryClient, collections]);
}

/**
 * Answers from the phone at once. The server's matches join the same search
 * when they arrive, so a failed request only leaves out older customers.
 */
export function useCustomerSuggestions(
  kind: SuggestionKind,
  searchText: string,
): IndexedSuggestion[] {
  const { client } = useSession();
  const localSuggestions = useLocalSuggestions();
  const params = {
    kind,
    searchText: useDebouncedValue(searchText, DEBOUNCE_MS),
  };
  const { data } = useQuery({
    queryKey: ['customers', params],
    queryFn: () => fetchSuggestions(client, params),
    enabled: params.searchText.length <= MAX_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return useMemo(
    () =>
      searchSuggestions(
        [...localSuggestions, ...indexSuggestions(data?.items ?? [])],
        kind,
        searchText,
      ),
    [localSuggestions, data, kind, searchText],
  );
}
