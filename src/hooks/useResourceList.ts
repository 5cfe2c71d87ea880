import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { mergeWrites } from 'src/offline/mergeWrites';
import type { QueuedWrite } from 'src/offline/outbox';
import { getListItems, readCachedRecords } from 'src/offline/recordCache';
import { fetchAllPages, getListKey } from 'src/offline/recordQueries';
import type { Identified, Resource } from 'src/offline/resource';
import type { ListState } from 'src/utils/listState';

import { useSession } from './services';
import { useLoadStatus } from './useLoadStatus';

export interface ListOptions {
  /** `complete` loads every page at once. Use it only for bounded lists. */
  mode?: 'paged' | 'complete';
}

const NO_WRITES: readonly never[] = [];

/**
 * Lists `resource` from the server. Without a current answer, it applies
 * `filters` to every cached record instead. Memoize `filters`.
 */
export function useResourceList<
  Item extends Identified,
  Filters extends object,
>(
  resource: Resource<Item, Filters>,
  filters: Filters,
  { mode = 'paged' }: ListOptions = {},
  writes: readonly QueuedWrite<Item>[] = NO_WRITES,
): ListState<Item> {
  const { client, queryClient } = useSession();
  const isSearch = 'searchText' in filters && Boolean(filters.searchText);
  const queryKey = getListKey(resource.name, filters, mode);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      mode === 'complete'
        ? fetchAllPages(client, resource, filters)
        : resource.fetchPage(client, { ...filters, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    // Search results are neither kept nor persisted.
    gcTime: isSearch ? 0 : Infinity,
  });
  const { data } = query;
  const { isLoading, errorMessage, isOffline, refresh } = useLoadStatus(query);
  const hasCurrentAnswer = !isOffline && query.isSuccess;
  const hasMore = hasCurrentAnswer && query.hasNextPage;

  const items = useMemo(() => {
    const records = hasCurrentAnswer
      ? getListItems(data)
      : [...readCachedRecords(queryClient, resource).values()].filter(record =>
          resource.matchesFilters(record, filters),
        );
    return mergeWrites(resource, filters, records, writes);
  }, [hasCurrentAnswer, data, queryClient, resource, filters, writes]);

  return {
    items,
    isLoading: isLoading && items.length === 0,
    errorMessage,
    isOffline,
    refresh,
    hasMore,
    isLoadingMore: query.isFetchingNextPage,
    async loadMore() {
      if (hasMore && !query.isFetchingNextPage) {
        // A running refetch is awaited; cancelling it would lose its changes.
        if (queryClient.isFetching({ queryKey, exact: true }) > 0) {
          await query.refetch({ cancelRefetch: false });
        }
        await query.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
