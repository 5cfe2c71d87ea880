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
import {
  createFeedbackCollection,
  type FeedbackCollection,
} from 'src/offline/feedback/feedbackCollection';
import { entryResource } from 'src/offline/resources/entries';
import { quotationResource } from 'src/offline/resources/quotations';
import type { FileSystem } from 'src/platform';

/** Every resource that can be written offline. */
export type Collections = {
  entries: Collection<Entry, EntryFilters>;
  quotations: Collection<Quotation, QuotationFilters>;
  feedback: FeedbackCollection;
};

export function createCollections(
  context: CollectionContext,
  client: ApiClient,
  fileSystem: FileSystem,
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
    feedback: createFeedbackCollection(context, client, fileSystem),
  };
}
