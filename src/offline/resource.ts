import type { ApiClient } from 'src/networking/transport';
import type { Page, PageRequest } from 'src/networking/types';

export interface Identified {
  id: string;
}

/** How to read one kind of record from the API, and from the cache offline. */
export interface Resource<Item extends Identified, Filters extends object> {
  /** First element of every query key of this resource. */
  name: string;
  fetchPage(
    client: ApiClient,
    params: Filters & PageRequest,
  ): Promise<Page<Item>>;
  fetchRecord(client: ApiClient, recordId: string): Promise<Item>;
  /** Mirrors the server's filters. */
  matchesFilters(record: Item, filters: Filters): boolean;
  /** Mirrors the server's order. */
  compareRecords(first: Item, second: Item): number;
}
