import {
  fetchShare,
  fetchSharePage,
  type Share,
  type ShareFilters,
} from 'src/networking/shares';
import type { Resource } from 'src/offline/resource';
import { compareNewestFirst } from 'src/utils/filters';
import { matchesSearch } from 'src/utils/search';

export const shareResource: Resource<Share, ShareFilters> = {
  name: 'shares',
  fetchPage: fetchSharePage,
  fetchRecord: fetchShare,
  matchesFilters: (share, filters) =>
    share.fileId === filters.fileId &&
    matchesSearch(filters.searchText, [share.recipientEmail ?? '']),
  compareRecords: (first, second) =>
    compareNewestFirst(first.sentAt, second.sentAt),
};
