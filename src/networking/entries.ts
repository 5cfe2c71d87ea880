import type { ApiClient } from './transport';
import type { ListFilters, Page, PageRequest, Schemas } from './types';

export type EntryType = Schemas['EntryType'];
export type EntryFilters = ListFilters<'/entries'>;

export interface Entry extends Omit<Schemas['Entry'], 'location'> {
  /** Until the entry syncs, `at` holds the time of the fix. */
  location: (Schemas['Coordinates'] & { at?: string }) | null;
}

export function fetchEntryPage(
  client: ApiClient,
  params: EntryFilters & PageRequest,
): Promise<Page<Entry>> {
  return client.sendRequest({ url: '/entries', params });
}

export function fetchEntry(client: ApiClient, entryId: string): Promise<Entry> {
  return client.sendRequest({ url: `/entries/${entryId}` });
}

export function putEntry(client: ApiClient, entry: Entry): Promise<Entry> {
  const data: Schemas['EntryWrite'] = {
    type: entry.type,
    contactName: entry.contactName,
    company: entry.company,
    occurredAt: entry.occurredAt,
    notes: entry.notes,
    followUpAt: entry.followUpAt,
    followUpDoneAt: entry.followUpDoneAt,
    location: entry.location,
    revision: entry.revision,
  };
  const url = `/entries/${entry.id}`;
  return client.sendRequest({ method: 'PUT', url, data });
}

export function deleteEntry(client: ApiClient, entryId: string): Promise<void> {
  return client.sendRequest({ method: 'DELETE', url: `/entries/${entryId}` });
}
