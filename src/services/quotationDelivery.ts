import { ApiError, hasErrorCode } from 'src/networking/errors';
import {
  type Delivery,
  fetchQuotation,
  type Quotation,
  resendQuotation,
  sendQuotation,
} from 'src/networking/quotations';
import { storeRecord } from 'src/offline/recordCache';
import { quotationResource } from 'src/offline/resources/quotations';

import type { Session } from './session';

/** `send` delivers a draft or retries a failed one; `resend` repeats a mail. */
export type DeliveryMode = 'send' | 'resend';

type DeliveryContext = Pick<Session, 'client' | 'queryClient' | 'collections'>;

const REQUESTS = { send: sendQuotation, resend: resendQuotation };

function countDeliveries({ history }: Quotation): number {
  return history.filter(({ type }) => type === 'sent' || type === 'resent')
    .length;
}

/** True when the server may have sent the e-mail despite `error`. */
function isInconclusive(error: unknown): boolean {
  return hasErrorCode(
    error,
    'timeout',
    'network',
    'unavailable',
    'internal_error',
    'send_in_progress',
  );
}

/**
 * E-mails `quotation` once its queued write has synced. Resolves to the sent
 * quotation, or to `null` when the result could not be confirmed. Rejects only
 * when the e-mail is known not to have been accepted.
 */
export async function deliverQuotation(
  { client, queryClient, collections }: DeliveryContext,
  quotation: Quotation,
  mode: DeliveryMode,
  delivery: Delivery,
): Promise<Quotation | null> {
  function storeQuotation(record: Quotation): Quotation {
    storeRecord(queryClient, quotationResource, record);
    return record;
  }

  await collections.quotations.outbox.syncRecord(quotation.id);
  try {
    return storeQuotation(await REQUESTS[mode](client, quotation, delivery));
  } catch (error) {
    const reloaded = await fetchQuotation(client, quotation.id).then(
      storeQuotation,
      () => null,
    );
    if (!isInconclusive(error)) {
      throw error;
    }
    if (!reloaded || reloaded.isSending) {
      return null;
    }
    if (countDeliveries(reloaded) > countDeliveries(quotation)) {
      return reloaded;
    }
    throw reloaded.status === 'failed' ? new ApiError('mail_failed') : error;
  }
}
