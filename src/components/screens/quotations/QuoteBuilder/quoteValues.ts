import dayjs from 'dayjs';
import { v4 as createUuid } from 'uuid';

import type { Organization } from 'src/networking/organization';
import type { Product } from 'src/networking/products';
import type { Quotation } from 'src/networking/quotations';
import type { User } from 'src/networking/users';
import { formatIsoDay } from 'src/utils/dates';
import {
  formatDecimalInput,
  formatPriceInput,
  parseDecimal,
} from 'src/utils/decimals';
import {
  calculateLineTotal,
  calculateTotals,
  type PricedLine,
} from 'src/utils/totals';

import type { ItemValues, QuoteValues } from './schema';

export interface Customer {
  name: string;
  email?: string;
}

/** Returns the current day in `timeZone` as `YYYY-MM-DD`. */
export function getToday(timeZone: string): string {
  const [month, day, year] = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(new Date())
    .split('/');
  return `${year}-${month}-${day}`;
}

export function createBlankDraft(
  owner: User,
  organization: Organization,
  customer: Customer | undefined,
): Quotation {
  const now = new Date().toISOString();
  const validUntil = dayjs(getToday(organization.timeZone))
    .add(organization.defaultValidityDays, 'day')
    .toDate();
  return {
    id: createUuid(),
    ownerId: owner.id,
    ownerName: owner.name,
    number: null,
    customerName: customer?.name ?? '',
    customerEmail: customer?.email ?? '',
    currency: organization.currency,
    items: [],
    taxPct: organization.defaultTaxPct,
    notes: '',
    validUntil: formatIsoDay(validUntil),
    ...calculateTotals([], organization.defaultTaxPct),
    status: 'draft',
    isSending: false,
    sentAt: null,
    duplicatedFrom: null,
    outcome: null,
    history: [],
    revision: 0,
    createdAt: now,
    updatedAt: now,
  };
}

function formatPercentageInput(percentage: string): string {
  return Number(percentage) === 0 ? '' : formatDecimalInput(percentage);
}

export function getQuoteValues(quotation: Quotation): QuoteValues {
  return {
    customerName: quotation.customerName,
    customerEmail: quotation.customerEmail,
    currency: quotation.currency,
    items: quotation.items.map(item => ({
      productId: item.productId,
      description: item.description,
      qty: formatDecimalInput(item.qty),
      unitPrice: formatPriceInput(item.unitPrice),
      discountPct: formatPercentageInput(item.discountPct),
    })),
    taxPct: formatPercentageInput(quotation.taxPct),
    notes: quotation.notes,
    validUntil: quotation.validUntil,
  };
}

/** `values` must have passed validation. */
export function applyQuoteValues(
  quotation: Quotation,
  values: QuoteValues,
): Quotation {
  return {
    ...quotation,
    ...values,
    ...calculateTotals(values.items, values.taxPct),
    items: values.items.map(item => ({
      ...item,
      lineTotal: calculateLineTotal(item),
    })),
    updatedAt: new Date().toISOString(),
  };
}

export function hasEqualContent(first: Quotation, second: Quotation): boolean {
  return (
    JSON.stringify(getQuoteValues(first)) ===
    JSON.stringify(getQuoteValues(second))
  );
}

export function createCustomItem(description: string): ItemValues {
  return {
    productId: null,
    description,
    qty: '1',
    unitPrice: '',
    discountPct: '',
  };
}

export function createProductItem(product: Product): ItemValues {
  return {
    ...createCustomItem(product.name),
    productId: product.id,
    unitPrice: formatPriceInput(product.unitPrice),
  };
}

/** Reads a number that is still being typed. Unreadable text counts as 0. */
export function parseTypedNumber(text: string): string {
  return parseDecimal(text) ?? '0';
}

export function parseTypedLine(item: PricedLine): PricedLine {
  return {
    qty: parseTypedNumber(item.qty),
    unitPrice: parseTypedNumber(item.unitPrice),
    discountPct: parseTypedNumber(item.discountPct),
  };
}
