const formatsByKey = new Map<string, Intl.NumberFormat>();

/** Formats a decimal string. A summary may round it with `decimalCount` 0. */
export function formatMoney(
  amount: string,
  currency: string,
  decimalCount: 0 | 2 = 2,
): string {
  const formatKey = `${currency}:${decimalCount}`;
  // Creating a format costs far more than using it.
  const format =
    formatsByKey.get(formatKey) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  formatsByKey.set(formatKey, format);
  return format.format(Number(amount));
}
