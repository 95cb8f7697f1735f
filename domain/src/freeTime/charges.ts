import Big from 'big.js';
import type { Tier } from '../tariffs/tariff';

/** Consecutive chargeable days at one daily rate. */
export interface ChargeLine {
  fromDay: number;
  toDay: number;
  dayCount: number;
  dailyRate: number;
  amount: number;
}

export function sumAmounts(items: { amount: number }[]): number {
  return items.reduce((sum, { amount }) => sum.plus(amount), new Big(0)).toNumber();
}

/** `freeDays` never shifts the tiers. Chargeable days before the first tier take its rate. */
export function computeChargeLines(
  tiers: Tier[],
  freeDays: number,
  daysUsed: number,
): ChargeLine[] {
  return tiers.flatMap((tier, index) => {
    const fromDay = Math.max(index === 0 ? 1 : tier.fromDay, freeDays + 1);
    const toDay = Math.min(tier.toDay ?? daysUsed, daysUsed);
    const dayCount = toDay - fromDay + 1;
    if (dayCount <= 0) return [];
    const amount = new Big(tier.amount).times(dayCount).toNumber();
    return [{ fromDay, toDay, dayCount, dailyRate: tier.amount, amount }];
  });
}
