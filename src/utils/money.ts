const formatsByCurrency = new Map<string, Intl.NumberFormat>();

/** Formats a decimal string with 2 decimals, which every amount has. */
export function formatMoney(amount: string, currency: string): string {
  // Creating a format costs far more than using it.
  const format =
    formatsByCurrency.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
  formatsByCurrency.set(currency, format);
  return format.format(Number(amount));
}
