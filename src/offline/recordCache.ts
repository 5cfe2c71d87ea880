import type { QueryClient } from '@tanstack/react-query';

import type { Page } from 'src/networking/types';

import {
  getRecordKey,
  isListKey,
  type ListData,
  type ListKey,
} from './recordQueries';
import type { Identified, Resource } from './resource';

export function getListItems<Item>(
  data: { pages: Page<Item>[] } | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Returns the most recently fetched copy of every cached record, by id. */
export function readCachedRecords<
  Item extends Identified,
  Filters extends object,
>(
  queryClient: QueryClient,
  resource: Resource<Item, Filters>,
): Map<string, Item> {
  const records = queryClient
    .getQueryCache()
    .findAll({ queryKey: [resource.name] })
    .filter(query => query.state.data !== undefined)
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ queryKey, state }) =>
      isListKey(queryKey)
        ? getListItems(state.data as ListData<Item>)
        : [state.data as Item],
    );
  return new Map(records.map(record => [record.id, record]));
}

/** Removes `recordId` from every list, then adds what `getInsertion` returns. */
function updateLists<Item extends Identified, Filters>(
  queryClient: QueryClient,
  resourceName: string,
  recordId: string,
  getInsertion: (filters: Filters) => Item[],
): void {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: [resourceName, 'list'] });
  for (const query of queries) {
    const data = query.state.data as ListData<Item> | undefined;
    if (!data) {
      continue;
    }
    const [, , filters] = query.queryKey as ListKey<Filters>;
    const pages = data.pages.map((page, pageIndex) => ({
      ...page,
      items: [
        ...(pageIndex === 0 ? getInsertion(filters) : []),
        ...page.items.filter(item => item.id !== recordId),
      ],
    }));
    // `setState` keeps the fetch time, so a stale list is still refetched.
    query.setState({ data: { ...data, pages } });
  }
}

/** Applies a record that the server returned to every cached query. */
export function storeRecord<Item extends Identified, Filters extends object>(
  queryClient: QueryClient,
  resource: Resource<Item, Filters>,
  record: Item,
): void {
  queryClient.setQueryData(getRecordKey(resource.name, record.id), record);
  updateLists(queryClient, resource.name, record.id, (filters: Filters) =>
    resource.matchesFilters(record, filters) ? [record] : [],
  );
}

export function removeRecord(
  queryClient: QueryClient,
  resourceName: string,
  recordId: string,
): void {
  const queryKey = getRecordKey(resourceName, recordId);
  // Removal would not notify an open screen; a reset makes it refetch.
  queryClient.resetQueries({ queryKey, type: 'active' });
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  updateLists(queryClient, resourceName, recordId, () => []);
}
