import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import {
  type Delivery,
  describePdf,
  duplicateQuotation,
  type OutcomeWrite,
  type PriceReview,
  putOutcome,
  type Quotation,
  type QuotationFilters,
  withdrawQuotation,
} from 'src/networking/quotations';
import { saveRevision } from 'src/offline/collection';
import type { QueuedWrite } from 'src/offline/outbox';
import { storeRecord } from 'src/offline/recordCache';
import { quotationResource } from 'src/offline/resources/quotations';
import { usePlatform } from 'src/platform';
import {
  deliverQuotation,
  type DeliveryMode,
} from 'src/services/quotationDelivery';
import type { ListState } from 'src/utils/listState';
import type { RecordState } from 'src/utils/recordState';

import {
  useCollectionList,
  useCollectionRecord,
  useQueuedWrite,
} from './collections';
import { useSession } from './services';
import { type RecordMutation, useRecordMutation } from './useRecordMutation';
import type { ListOptions } from './useResourceList';

/** Memoize `filters`. */
export function useQuotationList(
  filters: QuotationFilters,
  options?: ListOptions,
): ListState<Quotation> {
  const { quotations } = useSession().collections;
  return useCollectionList(quotations, filters, options);
}

export function useQuotation(quotationId: string): RecordState<Quotation> {
  return useCollectionRecord(useSession().collections.quotations, quotationId);
}

export function useQuotationWrite(
  quotationId: string,
): QueuedWrite<Quotation> | undefined {
  return useQueuedWrite(useSession().collections.quotations, quotationId);
}

interface QuotationActions {
  /** Returns the draft as queued. Its id is new if it was sent or deleted. */
  saveDraft(draft: Quotation): Quotation;
  deleteDraft(draft: Quotation): void;
  discardWrite(quotationId: string): void;
  /** Resolves once the server has the quotation's queued write. */
  syncDraft(quotationId: string): Promise<void>;
  /** See `deliverQuotation`. */
  deliver(
    quotation: Quotation,
    mode: DeliveryMode,
    delivery: Delivery,
  ): Promise<Quotation | null>;
}

export function useQuotationActions(): QuotationActions {
  const session = useSession();
  return useMemo(() => {
    const { quotations } = session.collections;
    const { outbox } = quotations;
    return {
      saveDraft(draft) {
        if (outbox.findWrite(draft.id)?.refusal?.code !== 'not_draft') {
          return saveRevision(quotations, draft);
        }
        // Another device sent the quotation, so the edit becomes a new draft.
        const copy = saveRevision(quotations, { ...draft, id: createUuid() });
        outbox.discardWrite(draft.id);
        return copy;
      },
      deleteDraft: draft => outbox.enqueueWrite('delete', draft),
      discardWrite: outbox.discardWrite,
      syncDraft: outbox.syncRecord,
      deliver: (...parameters) => deliverQuotation(session, ...parameters),
    };
  }, [session]);
}

export function useDuplicateQuotation(
  quotationId: string,
): UseMutationResult<{ draft: Quotation; review: PriceReview }, Error, void> {
  const { client, queryClient, collections } = useSession();
  // Kept until a success, so that a retry after a lost response is idempotent.
  const duplicateId = useRef<string | null>(null);
  return useMutation({
    async mutationFn() {
      await collections.quotations.outbox.syncRecord(quotationId);
      duplicateId.current ??= createUuid();
      const { priceChanges, unavailableItemIndexes, ...draft } =
        await duplicateQuotation(client, quotationId, duplicateId.current);
      duplicateId.current = null;
      storeRecord(queryClient, quotationResource, draft);
      return { draft, review: { priceChanges, unavailableItemIndexes } };
    },
  });
}

export function useRecordOutcome(
  quotationId: string,
): RecordMutation<Quotation, OutcomeWrite> {
  return useRecordMutation(quotationResource, (client, outcome) =>
    putOutcome(client, quotationId, outcome),
  );
}

/** The mutation's input is the quotation id. */
export function useWithdrawQuotation(): RecordMutation<Quotation, string> {
  return useRecordMutation(quotationResource, withdrawQuotation);
}

/** Hands the PDF to the phone's share sheet, from the cache when it is there. */
export function useSharePdf(): UseMutationResult<void, Error, Quotation> {
  const { shareSheet } = usePlatform();
  const { downloads } = useSession().fileCaches;
  return useMutation({
    mutationFn: async quotation =>
      shareSheet.shareFile(await downloads.loadFile(describePdf(quotation))),
  });
}
