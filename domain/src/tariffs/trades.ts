import { normalizeSearchText } from '../common/searchText';
import type { Tariff } from './tariff';

type TradeScope = Pick<Tariff, 'trade'>;

/** Staff type trade names, so case, accents and punctuation are ignored. */
export function isSameTrade(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}

export function appliesToTrade(charge: TradeScope, trade: string): boolean {
  return !charge.trade || isSameTrade(charge.trade, trade);
}

/** Sorted, with the first spelling of each trade. */
export function listTrades(charges: TradeScope[]): string[] {
  const trades: string[] = [];
  for (const { trade } of charges) {
    if (trade && !trades.some((listedTrade) => isSameTrade(listedTrade, trade))) trades.push(trade);
  }
  return trades.sort();
}
