import Big from 'big.js';
import type { CurrencyPair } from './rateEndpoints';

export const ECB_BASE_CURRENCY = 'EUR';
const DERIVED_SIGNIFICANT_DIGITS = 6;

/** `euroRates` holds one day's units of each currency for one euro. */
export function computeCrossRate(
  euroRates: Map<string, string>,
  { from, to }: CurrencyPair,
): number | undefined {
  const fromRate = from === ECB_BASE_CURRENCY ? '1' : euroRates.get(from);
  const toRate = to === ECB_BASE_CURRENCY ? '1' : euroRates.get(to);
  if (!fromRate || !toRate) return undefined;
  if (from === ECB_BASE_CURRENCY) return Number(toRate);
  return new Big(toRate).div(fromRate).prec(DERIVED_SIGNIFICANT_DIGITS).toNumber();
}
