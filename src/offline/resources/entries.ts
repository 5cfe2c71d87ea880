import {
  type Entry,
  type EntryFilters,
  fetchEntry,
  fetchEntryPage,
} from 'src/networking/entries';
import type { Resource } from 'src/offline/resource';
import { getCustomerName, matchesCustomer } from 'src/utils/customerNames';
import {
  compareNewestFirst,
  matchesPeriod,
  matchesValue,
} from 'src/utils/filters';
import { matchesSearch } from 'src/utils/search';

function matchesFollowUp(
  { followUpAt, followUpDoneAt }: Entry,
  { followUp, followUpBefore }: EntryFilters,
): boolean {
  if (!followUp && !followUpBefore) {
    return true;
  }
  return (
    followUpAt !== null &&
    followUpDoneAt === null &&
    matchesPeriod({ endAt: followUpBefore }, followUpAt)
  );
}

export const entryResource: Resource<Entry, EntryFilters> = {
  name: 'entries',
  fetchPage: fetchEntryPage,
  fetchRecord: fetchEntry,
  matchesFilters: (entry, filters) =>
    matchesValue(filters.ownerId, entry.ownerId) &&
    matchesCustomer(filters.customer, getCustomerName(entry)) &&
    matchesValue(filters.type, entry.type) &&
    matchesPeriod(filters, entry.occurredAt) &&
    matchesFollowUp(entry, filters) &&
    matchesSearch(filters.searchText, [
      entry.contactName,
      entry.company,
      entry.notes,
    ]),
  compareRecords: (first, second) =>
    compareNewestFirst(first.occurredAt, second.occurredAt),
};
