import type { EntryType } from 'src/networking/entries';
import type { DateRange } from 'src/utils/dates';

/** The toolbar state of Entries Review. `null` turns a filter off. */
export interface EntryReviewFilters {
  searchText: string;
  ownerId: string | null;
  type: EntryType | null;
  dateRange: DateRange | null;
  /** Keeps the entries whose open follow-up is due before this instant. */
  followUpBefore: string | null;
}

export const NO_FILTERS: EntryReviewFilters = {
  searchText: '',
  ownerId: null,
  type: null,
  dateRange: null,
  followUpBefore: null,
};
