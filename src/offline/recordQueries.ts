import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

import type { ApiClient } from 'src/networking/transport';
import type { Page } from 'src/networking/types';

import type { Identified, Resource } from './resource';

const MAX_PAGE_SIZE = 500;

export interface QueryContext {
  client: ApiClient;
  queryClient: QueryClient;
}

/** Every list query holds this shape, so one routine can update them all. */
export type ListData<Item> = InfiniteData<Page<Item>, string | undefined>;

/**
 * `paged` loads a page at a time, `complete` loads every page at once, and
 * `prefetched` is a complete list that is kept for offline use.
 */
export type ListMode = 'paged' | 'complete' | 'prefetched';

export type ListKey<Filters> = readonly [string, 'list', Filters, ListMode];

export function getListKey<Filters>(
  resourceName: string,
  filters: Filters,
  mode: ListMode,
): ListKey<Filters> {
  return [resourceName, 'list', filters, mode];
}

export function isListKey(queryKey: QueryKey): boolean {
  return queryKey[1] === 'list';
}

export function isPrefetchedKey(queryKey: QueryKey): boolean {
  return queryKey[3] === 'prefetched';
}

export function isRecordKey(queryKey: QueryKey): boolean {
  return queryKey[1] === 'record';
}

export function getRecordKey(
  resourceName: string,
  recordId: string,
): readonly [string, 'record', string] {
  return [resourceName, 'record', recordId];
}

export async function fetchAllPages<
  Item extends Identified,
  Filters extends object,
>(
  client: ApiClient,
  resource: Resource<Item, Filters>,
  filters: Filters,
  maxRecordCount = Infinity,
): Promise<Page<Item>> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const params = { ...filters, cursor, limit: MAX_PAGE_SIZE };
    const page = await resource.fetchPage(client, params);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < maxRecordCount);
  return { items, nextCursor: null };
}
