import Joi from 'joi';

import type { FieldLabels } from 'src/hooks/useFormSubmit';
import type { Quotation, QuoteItem } from 'src/networking/quotations';
import {
  createDiscountPercentage,
  createQuantity,
  createTaxPercentage,
  createUnitPrice,
} from 'src/utils/decimalValidation';
import {
  createFormSchema,
  createInstant,
  createOptionalText,
  createRequiredText,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
} from 'src/utils/validation';

export const MAX_ITEM_COUNT = 50;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const MAX_NOTES_LENGTH = 4_000;

/** Numbers are the typed text, and decimal strings after validation. */
export type ItemValues = Omit<QuoteItem, 'lineTotal'>;

export interface QuoteValues
  extends Pick<
    Quotation,
    | 'customerName'
    | 'customerEmail'
    | 'currency'
    | 'taxPct'
    | 'notes'
    | 'validUntil'
  > {
  items: ItemValues[];
}

export const ITEM_LABELS = {
  description: 'Description',
  qty: 'Quantity',
  unitPrice: 'Unit price',
  discountPct: 'Discount',
};

export const ITEM_FIELD_NAMES = Object.keys(
  ITEM_LABELS,
) as (keyof typeof ITEM_LABELS)[];

export const QUOTE_LABELS = {
  customerName: 'Customer name',
  customerEmail: 'Customer e-mail',
  items: 'Items',
  taxPct: 'Tax',
  validUntil: 'Valid until',
  currency: 'Currency',
  notes: 'Notes for the customer',
} satisfies Record<keyof QuoteValues, string>;

/** The label of every path on which the server can report an error. */
export const FIELD_LABELS: FieldLabels<QuoteValues> = {
  ...QUOTE_LABELS,
  ...Object.fromEntries(
    Array.from({ length: MAX_ITEM_COUNT }).flatMap((_, index) =>
      ITEM_FIELD_NAMES.map(name => [
        `items.${index}.${name}`,
        ITEM_LABELS[name],
      ]),
    ),
  ),
};

function defaultToZero(schema: Joi.StringSchema): Joi.StringSchema {
  return schema.optional().empty('').default('0');
}

const itemSchema = Joi.object<ItemValues>({
  productId: Joi.string().allow(null),
  description: createRequiredText(
    ITEM_LABELS.description,
    MAX_DESCRIPTION_LENGTH,
  ),
  qty: createQuantity(ITEM_LABELS.qty),
  unitPrice: createUnitPrice(ITEM_LABELS.unitPrice),
  discountPct: defaultToZero(createDiscountPercentage(ITEM_LABELS.discountPct)),
});

/** A draft may be incomplete, but the values that it has must be in bounds. */
export const draftSchema = createFormSchema<QuoteValues>({
  customerName: createOptionalText(QUOTE_LABELS.customerName, MAX_NAME_LENGTH),
  customerEmail: createOptionalText(
    QUOTE_LABELS.customerEmail,
    MAX_EMAIL_LENGTH,
  ),
  currency: Joi.string().required().label(QUOTE_LABELS.currency),
  items: Joi.array().items(itemSchema),
  taxPct: defaultToZero(createTaxPercentage(QUOTE_LABELS.taxPct)),
  validUntil: createInstant(QUOTE_LABELS.validUntil).allow(null),
  notes: createOptionalText('Notes', MAX_NOTES_LENGTH),
});
