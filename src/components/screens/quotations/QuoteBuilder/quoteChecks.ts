import Big from 'big.js';
import type { Path } from 'react-hook-form';

import { calculateLineTotal, calculateTotals } from 'src/utils/totals';
import { createEmailText, createFormSchema } from 'src/utils/validation';

import { QUOTE_LABELS, type QuoteValues } from './schema';

const MAX_AMOUNT = new Big('999999999999.99');

const recipientSchema = createFormSchema<Pick<QuoteValues, 'customerEmail'>>({
  customerEmail: createEmailText(QUOTE_LABELS.customerEmail),
});

/** A fault that `draftSchema` does not find, as a sentence for the user. */
interface Violation {
  path: Path<QuoteValues>;
  message: string;
}

/** Finds amounts beyond what the server can store. */
export function findAmountViolations({
  items,
  taxPct,
}: QuoteValues): Violation[] {
  const violations = items.flatMap((item, index): Violation[] =>
    MAX_AMOUNT.lt(calculateLineTotal(item))
      ? [{ path: `items.${index}.qty`, message: 'The line total is too large' }]
      : [],
  );
  const isTotalTooLarge = MAX_AMOUNT.lt(calculateTotals(items, taxPct).total);
  return violations.length === 0 && isTotalTooLarge
    ? [{ path: 'items', message: 'The total is too large' }]
    : violations;
}

/** Finds what a valid draft lacks for sending. `today` is `YYYY-MM-DD`. */
export function findSendViolations(
  { customerName, customerEmail, items, validUntil }: QuoteValues,
  today: string,
): Violation[] {
  const violations: Violation[] = [];
  const { error } = recipientSchema.validate({ customerEmail });
  if (!customerName) {
    const message = `${QUOTE_LABELS.customerName} is required`;
    violations.push({ path: 'customerName', message });
  }
  if (error) {
    violations.push({ path: 'customerEmail', message: error.message });
  }
  if (items.length === 0) {
    violations.push({ path: 'items', message: 'Add at least one item' });
  }
  if (!validUntil || validUntil < today) {
    const message = 'Choose today or a later date';
    violations.push({ path: 'validUntil', message });
  }
  return violations;
}
