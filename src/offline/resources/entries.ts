import {
  type Entry,
  type EntryFilters,
  fetchEntry,
  fetchEntryPage,
} from 'src/networking/entries';
import type { Resource } from 'src/offline/resource';
import {
  compareNewestFirst,
  matchesPeriod,
  matchesValue,
} from 'src/utils/filters';
import { matchesSearch } from 'src/utils/search';

function hasOpenFollowUp(entry: Entry): boolean {
  return entry.followUpAt !== null && entry.followUpDoneAt === null;
}

export const entryResource: Resource<Entry, EntryFilters> = {
  name: 'entries',
  fetchPage: fetchEntryPage,
  fetchRecord: fetchEntry,
  matchesFilters: (entry, filters) =>
    matchesValue(filters.ownerId, entry.ownerId) &&
    matchesValue(filters.type, entry.type) &&
    matchesPeriod(filters, entry.occurredAt) &&
    (!filters.followUp || hasOpenFollowUp(entry)) &&
    matchesSearch(filters.searchText, [
      entry.contactName,
      entry.company,
      entry.notes,
    ]),
  compareRecords: (first, second) =>
    compareNewestFirst(first.occurredAt, second.occurredAt),
};
