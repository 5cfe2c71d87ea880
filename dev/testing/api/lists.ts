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

export function matchesOwner(
  ownerId: string,
  user: Schemas['User'],
  query: { ownerId?: string | null },
): boolean {
  const isVisible = user.role === 'manager' || ownerId === user.id;
  return isVisible && (!query.ownerId || ownerId === query.ownerId);
}

export function matchesSearch(texts: (string | null)[], query: Query): boolean {
  const searchText = query.searchText?.toLowerCase() ?? '';
  return texts.join(' ').toLowerCase().includes(searchText);
}

export function matchesPeriod(instant: string, query: Query): boolean {
  const time = Date.parse(instant);
  return (
    (!query.startAt || time >= Date.parse(query.startAt)) &&
    (!query.endAt || time < Date.parse(query.endAt))
  );
}
