import { randomUUID } from 'node:crypto';

import { getPage, listRecords, listVisible } from 'dev/testing/api/lists';
import {
  defineRoute,
  getRecord,
  HttpError,
  type Schemas,
} from 'dev/testing/api/route';
import { type ApiState, sendMail } from 'dev/testing/api/state';
import {
  buildDraft,
  buildEvent,
  buildItem,
} from 'dev/testing/quotationFactories';
import { quotationResource } from 'src/offline/resources/quotations';

type Quotation = Schemas['Quotation'];

function saveQuotation(state: ApiState, quotation: Quotation): Quotation {
  state.emitEvent('quote.updated', quotation.id);
  return state.records.quotations.save(quotation);
}

function applyEvent(
  state: ApiState,
  id: string,
  event: Schemas['QuotationEvent'],
  changes: Partial<Quotation>,
): Quotation {
  const quotation = getRecord(state.records.quotations, id);
  const history = [...quotation.history, event];
  return saveQuotation(state, { ...quotation, ...changes, history });
}

function getNextNumber(state: ApiState): string {
  const usedCount = state.records.quotations
    .list()
    .filter(({ number }) => number).length;
  return `Q-2027-${String(usedCount + 1).padStart(4, '0')}`;
}

function listQuotations(
  state: ApiState,
  user: Schemas['User'],
  query: Record<string, string | undefined>,
): Quotation[] {
  const quotations = listVisible(state.records.quotations, user);
  return listRecords(quotationResource, quotations, query);
}

export const quotationRoutes = [
  defineRoute('GET /quotations', ({ state, user, query }) =>
    getPage(listQuotations(state, user, query), query),
  ),

  defineRoute('GET /quotations/{id}', ({ state, id }) =>
    getRecord(state.records.quotations, id),
  ),

  defineRoute('GET /quotations/{id}/pdf', ({ state, id }) => {
    const { total } = getRecord(state.records.quotations, id);
    return new Blob([`%PDF total=${total}`], { type: 'application/pdf' });
  }),

  defineRoute('PUT /quotations/{id}', ({ state, user, id, body }) => {
    const stored = state.records.quotations.get(id);
    if (stored && stored.status !== 'draft') {
      throw new HttpError(409, 'not_draft');
    }
    return saveQuotation(
      state,
      buildDraft(user, {
        ...stored,
        ...body,
        id,
        currency: body.currency ?? 'USD',
        taxPct: body.taxPct ?? '0',
        items: body.items?.map(item => buildItem(item)),
        revision: body.revision ?? 1,
      }),
    );
  }),

  defineRoute('DELETE /quotations/{id}', ({ state, id }) => {
    state.records.quotations.delete(id);
    state.emitEvent('quote.deleted', id);
  }),

  defineRoute('POST /quotations/{id}/send', ({ state, id, body }) => {
    const stored = getRecord(state.records.quotations, id);
    if (body.revision !== stored.revision) {
      throw new HttpError(409, 'stale_revision');
    }
    const number = stored.number ?? getNextNumber(state);
    const recipientEmail = body.customerEmail ?? stored.customerEmail;
    const changes = { number, customerEmail: recipientEmail };
    if (!sendMail(state, recipientEmail, number)) {
      const event = buildEvent('send_failed', { recipientEmail });
      applyEvent(state, id, event, { ...changes, status: 'failed' });
      throw new HttpError(502, 'mail_failed');
    }
    const event = buildEvent('sent', { recipientEmail });
    return applyEvent(state, id, event, {
      ...changes,
      status: 'sent',
      outcome: 'awaiting',
      sentAt: event.at,
    });
  }),

  defineRoute('POST /quotations/{id}/resend', ({ state, id, body }) => {
    const stored = getRecord(state.records.quotations, id);
    const recipientEmail = body.customerEmail ?? stored.customerEmail;
    if (!sendMail(state, recipientEmail, stored.number ?? '')) {
      throw new HttpError(502, 'mail_failed');
    }
    const event = buildEvent('resent', { recipientEmail });
    return applyEvent(state, id, event, { customerEmail: recipientEmail });
  }),

  defineRoute(
    'POST /quotations/{id}/duplicate',
    ({ state, user, id, body }) => {
      const { customerName, customerEmail, taxPct, items } = getRecord(
        state.records.quotations,
        id,
      );
      const priceChanges: Schemas['DuplicatedQuotation']['priceChanges'] = [];
      const unavailableItemIndexes: number[] = [];
      const currentItems = items.map((item, itemIndex) => {
        const { productId, description, unitPrice: previousUnitPrice } = item;
        const product = state.records.products.get(productId ?? '');
        const unitPrice = product?.unitPrice ?? previousUnitPrice;
        if (productId && !product) {
          unavailableItemIndexes.push(itemIndex);
        } else if (unitPrice !== previousUnitPrice) {
          priceChanges.push({
            itemIndex,
            description,
            previousUnitPrice,
            unitPrice,
          });
        }
        return buildItem({ ...item, unitPrice });
      });
      const draft = buildDraft(user, {
        id: body.id ?? randomUUID(),
        duplicatedFrom: id,
        customerName,
        customerEmail,
        taxPct,
        items: currentItems,
      });
      saveQuotation(state, draft);
      return { ...draft, priceChanges, unavailableItemIndexes };
    },
  ),

  defineRoute('PUT /quotations/{id}/outcome', ({ state, user, id, body }) => {
    const { outcome, note } = body;
    const event = buildEvent(outcome === 'awaiting' ? 'reopened' : outcome, {
      recordedBy: user.name,
      note: note || null,
    });
    return applyEvent(state, id, event, { outcome });
  }),

  defineRoute('POST /quotations/{id}/withdraw', ({ state, user, id }) => {
    const event = buildEvent('withdrawn', { recordedBy: user.name });
    return applyEvent(state, id, event, { outcome: 'withdrawn' });
  }),
];
