import { addDays } from '@fairlead/domain/common/calendar';
import { computeCrossRate, ECB_BASE_CURRENCY } from '@fairlead/domain/rates/crossRate';
import type { CurrencyPair, ExchangeRate, RateRequest } from '@fairlead/domain/rates/rateEndpoints';
import { and, between, count, desc, eq, gte, inArray, lte, max } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { ecbRates, exchangeRates } from './tables';

const MAX_ECB_RATE_AGE_DAYS = 11;

type FoundRate = Pick<ExchangeRate, 'rate' | 'validFrom' | 'validTo' | 'source'>;

export async function findCarrierRate(
  db: Queryable,
  { port, dir, from, to, date }: RateRequest,
): Promise<FoundRate | undefined> {
  const { rate, validFrom, validTo } = exchangeRates;
  const [row] = await db
    .select({ rate, validFrom, validTo })
    .from(exchangeRates)
    .where(
      and(
        eq(exchangeRates.port, port),
        eq(exchangeRates.direction, dir),
        eq(exchangeRates.fromCurrency, from),
        eq(exchangeRates.toCurrency, to),
        lte(validFrom, date),
        gte(validTo, date),
      ),
    );
  return row && { ...row, source: 'CARRIER' };
}

/** From the latest reference date, on or before the vessel date, that quotes both currencies. */
export async function findEcbRate(
  db: Queryable,
  { from, to, date }: RateRequest,
): Promise<FoundRate | undefined> {
  const rows = await db
    .select()
    .from(ecbRates)
    .where(
      and(
        between(ecbRates.date, addDays(date, -MAX_ECB_RATE_AGE_DAYS), date),
        inArray(ecbRates.currency, [from, to]),
      ),
    )
    .orderBy(desc(ecbRates.date));

  for (const referenceDate of new Set(rows.map((row) => row.date))) {
    const dayRows = rows.filter((row) => row.date === referenceDate);
    const euroRates = new Map(dayRows.map((row) => [row.currency, row.rate]));
    const rate = computeCrossRate(euroRates, { from, to });
    if (rate) return { rate, validFrom: referenceDate, validTo: date, source: 'ECB' };
  }
  return undefined;
}

/** The most often published pair comes first. */
export function listCarrierPairs(db: Queryable, port: string): Promise<CurrencyPair[]> {
  const { fromCurrency, toCurrency } = exchangeRates;
  return db
    .select({ from: fromCurrency, to: toCurrency })
    .from(exchangeRates)
    .where(eq(exchangeRates.port, port))
    .groupBy(fromCurrency, toCurrency)
    .orderBy(desc(count()), fromCurrency, toCurrency);
}

/** The currencies of the latest reference date. */
export async function listEcbCurrencies(db: Queryable): Promise<string[]> {
  const latestDate = db.select({ date: max(ecbRates.date) }).from(ecbRates);
  const rows = await db.select().from(ecbRates).where(eq(ecbRates.date, latestDate));
  return rows.length > 0 ? [ECB_BASE_CURRENCY, ...rows.map((row) => row.currency)] : [];
}
