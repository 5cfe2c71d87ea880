import type { Identified, Resource } from 'src/offline/resource';

import type { Schemas } from './route';

type Query = Record<string, string | undefined>;

const DEFAULT_PAGE_SIZE = 30;

/** The stand-in's cursor is an offset. */
export function getPage<Item>(
  items: Item[],
  query: Query,
): { items: Item[]; nextCursor: string | null } {
  const start = Number(query.cursor ?? 0);
  const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

/** Filters and orders `records` with the app's mirror of the server's rules. */
export function listRecords<Item extends Identified, Filters extends object>(
  resource: Resource<Item, Filters>,
  records: Item[],
  query: NoInfer<Filters>,
): Item[] {
  return records
    .filter(record => resource.matchesFilters(record, query))
    .sort(resource.compareRecords);
}

export function listVisible<Item extends { ownerId: string }>(
  table: Map<string, Item>,
  user: Schemas['User'],
): Item[] {
  return [...table.values()].filter(
    ({ ownerId }) => user.role === 'manager' || ownerId === user.id,
  );
}
