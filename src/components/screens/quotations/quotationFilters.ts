import type {
  QuotationOutcome,
  QuotationStatus,
} from 'src/networking/quotations';
import type { DateRange } from 'src/utils/dates';

/** The toolbar state of a quotation list. `null` turns a filter off. */
export interface QuotationFilterValues {
  searchText: string;
  ownerId: string | null;
  status: QuotationStatus | null;
  outcome: QuotationOutcome | null;
  dateRange: DateRange | null;
}

export const NO_QUOTATION_FILTERS: QuotationFilterValues = {
  searchText: '',
  ownerId: null,
  status: null,
  outcome: null,
  dateRange: null,
};
