import Big from 'big.js';

const AMOUNT_DECIMAL_PLACES = 2;
const HUNDRED = new Big(100);

/** Every value is a decimal string. */
export interface PricedLine {
  qty: string;
  unitPrice: string;
  discountPct: string;
}

export interface Totals {
  subtotal: string;
  taxAmount: string;
  total: string;
}

function formatAmount(amount: Big): string {
  return amount.toFixed(AMOUNT_DECIMAL_PLACES, Big.roundHalfUp);
}

export function sumAmounts(amounts: readonly string[]): string {
  return formatAmount(
    amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)),
  );
}

export function calculateLineTotal(line: PricedLine): string {
  const payablePct = HUNDRED.minus(line.discountPct);
  return formatAmount(
    payablePct.times(line.qty).times(line.unitPrice).div(HUNDRED),
  );
}

/** Rounds each line, then the total. The tax is the rest, as on the server. */
export function calculateTotals(
  lines: readonly PricedLine[],
  taxPct: string,
): Totals {
  const subtotal = sumAmounts(lines.map(calculateLineTotal));
  const total = formatAmount(HUNDRED.plus(taxPct).times(subtotal).div(HUNDRED));
  const taxAmount = formatAmount(new Big(total).minus(subtotal));
  return { subtotal, taxAmount, total };
}
