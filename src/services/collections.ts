import { deleteEntry, putEntry } from 'src/networking/entries';
import type { Entry, EntryFilters } from 'src/networking/entries';
import {
  deleteQuotation,
  putQuotation,
  type Quotation,
  type QuotationFilters,
} from 'src/networking/quotations';
import type { ApiClient } from 'src/networking/transport';
import {
  type Collection,
  type CollectionContext,
  createCollection,
} from 'src/offline/collection';
import { entryResource } from 'src/offline/resources/entries';
import { quotationResource } from 'src/offline/resources/quotations';

/** Every resource that can be written offline. */
export type Collections = {
  entries: Collection<Entry, EntryFilters>;
  quotations: Collection<Quotation, QuotationFilters>;
};

export function createCollections(
  context: CollectionContext,
  client: ApiClient,
): Collections {
  return {
    entries: createCollection(context, entryResource, {
      putRecord: entry => putEntry(client, entry),
      deleteRecord: entryId => deleteEntry(client, entryId),
    }),
    quotations: createCollection(context, quotationResource, {
      putRecord: quotation => putQuotation(client, quotation),
      deleteRecord: quotationId => deleteQuotation(client, quotationId),
    }),
  };
}
