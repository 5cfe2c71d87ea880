import type { QueryClient } from '@tanstack/react-query';

import { readCachedRecords, removeRecord } from './recordCache';
import {
  fetchAllPages,
  getListKey,
  type ListData,
  type QueryContext,
} from './recordQueries';
import type { Identified, Resource } from './resource';

const MAX_RECORD_COUNT = 3_000;
const MIN_INTERVAL_MS = 15 * 60_000;

function listMatchingIds<Item extends Identified, Filters extends object>(
  queryClient: QueryClient,
  resource: Resource<Item, Filters>,
  filters: Filters,
): string[] {
  return [...readCachedRecords(queryClient, resource).values()]
    .filter(record => resource.matchesFilters(record, filters))
    .map(record => record.id);
}

/**
 * Also removes the cached records that match `filters` and that the server no
 * longer lists: a deletion while the socket was closed has no event.
 */
async function fetchList<Item extends Identified, Filters extends object>(
  { client, queryClient }: QueryContext,
  resource: Resource<Item, Filters>,
  filters: Filters,
  signal: AbortSignal,
): Promise<ListData<Item>> {
  const absentIds = new Set(listMatchingIds(queryClient, resource, filters));
  const page = await fetchAllPages(client, resource, filters, MAX_RECORD_COUNT);
  if (!signal.aborted && page.items.length < MAX_RECORD_COUNT) {
    page.items.forEach(record => absentIds.delete(record.id));
    // Another response may have replaced a record with a copy that stays.
    listMatchingIds(queryClient, resource, filters)
      .filter(recordId => absentIds.has(recordId))
      .forEach(recordId => removeRecord(queryClient, resource.name, recordId));
  }
  return { pages: [page], pageParams: [undefined] };
}

/** Keeps a list of `resource` on the phone, unless its copy is recent. */
export async function prefetchList<
  Item extends Identified,
  Filters extends object,
>(
  context: QueryContext,
  resource: Resource<Item, Filters>,
  filters: Filters,
): Promise<void> {
  const { queryClient } = context;
  // The key omits `startAt`, which moves, so a new copy replaces the old.
  const queryKey = getListKey(
    resource.name,
    { ...filters, startAt: undefined },
    'prefetched',
  );
  // Not `staleTime`, which every reconnection voids by invalidating all queries.
  const fetchedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  if (Math.abs(Date.now() - fetchedAt) >= MIN_INTERVAL_MS) {
    await queryClient.prefetchQuery({
      queryKey,
      queryFn: ({ signal }) => fetchList(context, resource, filters, signal),
      staleTime: 0,
      // An equal response counts as new data, so that its time is persisted.
      structuralSharing: false,
    });
  }
}
