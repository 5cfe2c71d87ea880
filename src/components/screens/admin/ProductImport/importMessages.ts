import { getErrorMessage } from 'src/networking/errorMessages';
import { type FieldErrors, hasErrorCode } from 'src/networking/errors';
import type { Schemas } from 'src/networking/types';

const COLUMN_TITLES: Record<string, string> = {
  name: 'Name',
  sku: 'SKU',
  unitPrice: 'Price',
  currency: 'Currency',
  active: 'Active',
};

const FILE_PROBLEMS: Record<string, string> = {
  'file.invalid':
    "This file can't be read. Save it as XLSX or CSV, without a password.",
  'quotes.invalid':
    'A quotation mark in this file is out of place. Fix it, or save the file as XLSX.',
  'rows.required': 'There are no products under the column titles.',
  'rows.too_long':
    'This file has more than 10,000 rows. Split it into smaller files.',
  'sheets.duplicate':
    'More than one sheet holds a price list. Keep one sheet in each file.',
};

/** `%s` stands for the text at fault. */
const REFUSAL_MESSAGES: Record<Schemas['RefusalReason'], string> = {
  extra_cells:
    'It has more cells than there are columns. Put a name or price that has a comma in quotation marks.',
  missing_name: 'The name is missing.',
  invalid_name: 'The name must be plain text of at most 120 characters.',
  missing_sku: 'The SKU is missing.',
  invalid_sku: 'The SKU must be plain text of at most 64 characters.',
  rounded_sku:
    'A spreadsheet shortened the SKU to %s. Format the column as text and enter it again.',
  repeated_sku: 'The SKU %s is on more than one row. Keep one.',
  missing_price: 'The price is missing.',
  invalid_price: '%s is not a price.',
  ambiguous_price:
    '%s could mean thousands or decimals. Write it with 2 decimals, or with no separator.',
  negative_price: 'The price %s is negative.',
  price_too_large: 'The price %s is too large.',
  price_too_precise: 'The price %s has more than 2 decimals.',
  invalid_currency: '%s is not a currency. Use a code such as EUR.',
  ambiguous_currency:
    '%s stands for several currencies. Add a Currency column with its code.',
  conflicting_currency: 'It names different currencies: %s.',
  invalid_active: 'Active must be Yes or No, not %s.',
};

export const TOO_LARGE_MESSAGE =
  'This file is too large. The limit is 5 MB and 10,000 rows.';
export const WRONG_TYPE_MESSAGE =
  'Only CSV and XLSX files can be imported. Save it as one of those.';

export function getRefusalMessage({
  reason,
  value,
}: Schemas['RefusedRow']): string {
  return REFUSAL_MESSAGES[reason].replace('%s', () => `“${value}”`);
}

function describeFileProblem(fields: FieldErrors): string {
  const [field = '', code] = Object.entries(fields)[0] ?? [];
  const titles = Object.keys(fields)
    .map(name => COLUMN_TITLES[name])
    .join(' or ');
  const columnProblem =
    code === 'duplicate'
      ? `More than one column could be the ${titles}. Rename the ones that you don't want.`
      : `No column is titled ${titles}. Add a row with the titles Name, SKU and Price above the products.`;
  return FILE_PROBLEMS[`${field}.${code}`] ?? columnProblem;
}

/** Returns why a whole file could not be previewed. */
export function getPreviewErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'invalid_price_list')) {
    return describeFileProblem(error.fields);
  }
  return hasErrorCode(error, 'payload_too_large')
    ? TOO_LARGE_MESSAGE
    : getErrorMessage(error);
}
