import {
  fetchQuotation,
  fetchQuotationPage,
  type Quotation,
  type QuotationFilters,
} from 'src/networking/quotations';
import type { Resource } from 'src/offline/resource';
import { matchesCustomer } from 'src/utils/customerNames';
import {
  compareNewestFirst,
  matchesPeriod,
  matchesValue,
} from 'src/utils/filters';
import { matchesSearch } from 'src/utils/search';

/** Returns the instant by which lists order and filter `quotation`. */
export function getListedAt(quotation: Quotation): string {
  return quotation.sentAt ?? quotation.createdAt;
}

export const quotationResource: Resource<Quotation, QuotationFilters> = {
  name: 'quotations',
  fetchPage: fetchQuotationPage,
  fetchRecord: fetchQuotation,
  matchesFilters: (quotation, filters) =>
    matchesValue(filters.ownerId, quotation.ownerId) &&
    matchesCustomer(filters.customer, quotation.customerName) &&
    matchesValue(filters.status, quotation.status) &&
    matchesValue(filters.outcome, quotation.outcome) &&
    matchesPeriod(filters, getListedAt(quotation)) &&
    matchesSearch(filters.searchText, [
      quotation.customerName,
      quotation.customerEmail,
      quotation.number ?? '',
      ...quotation.items.map(item => item.description),
    ]),
  compareRecords: (first, second) =>
    compareNewestFirst(getListedAt(first), getListedAt(second)),
};
