const LOCALE = 'en-GB';

/** "1 day", "1,200 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString(LOCALE)} ${count === 1 ? singular : plural}`;
}

/** "USD 1,250.00", "JPY 18,000": each currency keeps its own decimals. */
export function formatMoney(amount: number, currency: string): string {
  return amount.toLocaleString(LOCALE, { style: 'currency', currency, currencyDisplay: 'code' });
}
