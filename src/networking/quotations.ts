import type { RemoteFile } from './files';
import type { ApiClient } from './transport';
import type { ListFilters, Page, PageRequest, Schemas } from './types';

export type Quotation = Schemas['Quotation'];
export type QuoteItem = Schemas['QuoteItem'];
export type QuotationStatus = Schemas['QuotationStatus'];
export type QuotationOutcome = Schemas['QuotationOutcome'];
export type QuotationEvent = Schemas['QuotationEvent'];
export type QuotationFilters = ListFilters<'/quotations'>;
export type Delivery = Schemas['QuotationResend'];
export type OutcomeWrite = Schemas['OutcomeWrite'];

/** How the prices of a duplicate differ from those of its original. */
export type PriceReview = Pick<
  Schemas['DuplicatedQuotation'],
  'priceChanges' | 'unavailableItemIndexes'
>;

export function fetchQuotationPage(
  client: ApiClient,
  params: QuotationFilters & PageRequest,
): Promise<Page<Quotation>> {
  return client.sendRequest({ url: '/quotations', params });
}

export function fetchQuotation(
  client: ApiClient,
  quotationId: string,
): Promise<Quotation> {
  return client.sendRequest({ url: `/quotations/${quotationId}` });
}

export function putQuotation(
  client: ApiClient,
  quotation: Quotation,
): Promise<Quotation> {
  const data: Schemas['QuotationWrite'] = {
    customerName: quotation.customerName,
    customerEmail: quotation.customerEmail,
    currency: quotation.currency,
    items: quotation.items.map(item => ({
      productId: item.productId,
      description: item.description,
      qty: item.qty,
      unitPrice: item.unitPrice,
      discountPct: item.discountPct,
    })),
    taxPct: quotation.taxPct,
    notes: quotation.notes,
    validUntil: quotation.validUntil,
    revision: quotation.revision,
  };
  const url = `/quotations/${quotation.id}`;
  return client.sendRequest({ method: 'PUT', url, data });
}

export function deleteQuotation(
  client: ApiClient,
  quotationId: string,
): Promise<void> {
  const url = `/quotations/${quotationId}`;
  return client.sendRequest({ method: 'DELETE', url });
}

/** The server refuses the request unless it holds the same `revision`. */
export function sendQuotation(
  client: ApiClient,
  { id, revision }: Quotation,
  delivery: Delivery,
): Promise<Quotation> {
  const data: Schemas['QuotationSend'] = { ...delivery, revision };
  const url = `/quotations/${id}/send`;
  return client.sendRequest({ method: 'POST', url, data });
}

export function resendQuotation(
  client: ApiClient,
  { id }: Quotation,
  data: Delivery,
): Promise<Quotation> {
  const url = `/quotations/${id}/resend`;
  return client.sendRequest({ method: 'POST', url, data });
}

/** Repeating the call with the same `duplicateId` creates no second draft. */
export function duplicateQuotation(
  client: ApiClient,
  quotationId: string,
  duplicateId: string,
): Promise<Quotation & PriceReview> {
  const data: Schemas['QuotationDuplicate'] = { id: duplicateId };
  const url = `/quotations/${quotationId}/duplicate`;
  return client.sendRequest({ method: 'POST', url, data });
}

export function putOutcome(
  client: ApiClient,
  quotationId: string,
  data: OutcomeWrite,
): Promise<Quotation> {
  const url = `/quotations/${quotationId}/outcome`;
  return client.sendRequest({ method: 'PUT', url, data });
}

export function withdrawQuotation(
  client: ApiClient,
  quotationId: string,
): Promise<Quotation> {
  const url = `/quotations/${quotationId}/withdraw`;
  return client.sendRequest({ method: 'POST', url, data: {} });
}

/** Only a sent PDF is cached, because only that one never changes. */
export function describePdf({ id, number, status }: Quotation): RemoteFile {
  return {
    url: `/quotations/${id}/pdf`,
    name: `${number ?? 'Draft quotation'}.pdf`,
    mimeType: 'application/pdf',
    cacheKey: status === 'sent' ? `quotation-${id}` : undefined,
  };
}
