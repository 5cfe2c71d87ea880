import type { ListState } from './listState';

/** Describes `items` that are all in memory, so the list has no paging. */
export function createStaticList<Item>(
  items: readonly Item[],
): ListState<Item> {
  return {
    items,
    isLoading: false,
    errorMessage: null,
    isOffline: false,
    hasMore: false,
    isLoadingMore: false,
    loadMore() {},
    async refresh() {},
  };
}
