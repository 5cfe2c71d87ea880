import {
  fetchLockerFile,
  fetchLockerFilePage,
  type LockerFile,
  type LockerFileFilters,
} from 'src/networking/locker';
import type { Resource } from 'src/offline/resource';
import { compareNewestFirst, matchesValue } from 'src/utils/filters';
import { matchesSearch } from 'src/utils/search';

export const lockerResource: Resource<LockerFile, LockerFileFilters> = {
  name: 'locker',
  fetchPage: fetchLockerFilePage,
  fetchRecord: fetchLockerFile,
  matchesFilters: (file, filters) =>
    matchesValue(filters.kind, file.kind) &&
    matchesValue(filters.ownerId, file.ownerId) &&
    matchesSearch(filters.searchText, [file.title, ...file.tags]),
  compareRecords: (first, second) =>
    compareNewestFirst(first.createdAt, second.createdAt),
};
