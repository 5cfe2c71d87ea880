import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { calculateLineTotal, calculateTotals } from 'src/utils/totals';

import type { Schemas } from './api/route';

type Quotation = Schemas['Quotation'];
type QuoteItem = Schemas['QuoteItem'];
type QuotationEvent = Schemas['QuotationEvent'];

export function buildItem(overrides: Partial<QuoteItem> = {}): QuoteItem {
  const item = {
    productId: null,
    description: 'Installation',
    qty: '1',
    unitPrice: '50.00',
    discountPct: '0',
    ...overrides,
  };
  return { ...item, lineTotal: calculateLineTotal(item) };
}

export function buildEvent(
  type: QuotationEvent['type'],
  overrides: Partial<QuotationEvent> = {},
): QuotationEvent {
  return {
    type,
    at: new Date().toISOString(),
    recipientEmail: null,
    signerName: null,
    recordedBy: null,
    note: null,
    ...overrides,
  };
}

/** Returns a draft that is ready to send. Its totals follow from its items. */
export function buildDraft(
  owner: Schemas['User'],
  overrides: Partial<Quotation> = {},
): Quotation {
  const now = new Date().toISOString();
  const { items = [buildItem()], taxPct = '0' } = overrides;
  return {
    id: randomUUID(),
    ownerId: owner.id,
    ownerName: owner.name,
    number: null,
    customerName: 'Cedar Hotels',
    customerEmail: 'mei@cedar.example',
    currency: 'USD',
    items,
    taxPct,
    notes: '',
    validUntil: dayjs().add(30, 'day').format('YYYY-MM-DD'),
    status: 'draft',
    isSending: false,
    sentAt: null,
    duplicatedFrom: null,
    outcome: null,
    history: [],
    revision: 1,
    createdAt: now,
    updatedAt: now,
    ...overrides,
    ...calculateTotals(items, taxPct),
  };
}

export function buildSentQuotation(
  owner: Schemas['User'],
  overrides: Partial<Quotation> = {},
): Quotation {
  return buildDraft(owner, {
    number: 'Q-2027-0042',
    status: 'sent',
    sentAt: new Date().toISOString(),
    outcome: 'awaiting',
    history: [buildEvent('sent', { recipientEmail: 'mei@cedar.example' })],
    ...overrides,
  });
}
