import { addDays, LOCAL_DATE_FORMAT } from '@fairlead/domain/common/calendar';
import type { LocalDate } from '@fairlead/domain/common/primitives';
import { directionSchema } from '@fairlead/domain/tariffs/tariff';
import moment from 'moment';
import type { Queryable } from '../../../server/src/db/database';
import { ecbRates, exchangeRates } from '../../../server/src/rates/tables';
import { DEMO_LOCATIONS } from '../network';
import { COUNTRY_PROFILES } from './countryProfiles';

const WEEK_OFFSETS = [-6, -5, -4, -3, -2, -1, 0, 1, 2];
const REFERENCE_DAY_COUNT = 60;
const DOLLARS_PER_EURO = 1.16;

/** Varies `rate` by up to 1%, and always alike for one `date`. */
function varyRate(rate: number, date: LocalDate): number {
  const factor = 1 + 0.01 * Math.sin(moment.utc(date).dayOfYear() / 9 + rate);
  return Number((rate * factor).toPrecision(5));
}

function createCarrierRates(now: Date): (typeof exchangeRates.$inferInsert)[] {
  const monday = moment.utc(now).startOf('isoWeek').format(LOCAL_DATE_FORMAT);
  const weekStarts = WEEK_OFFSETS.map((weekOffset) => addDays(monday, 7 * weekOffset));

  return DEMO_LOCATIONS.flatMap(({ code, kind }) => {
    const profile = COUNTRY_PROFILES.find(({ country }) => code.startsWith(country));
    if (kind !== 'PORT' || !profile) return [];
    const [fromCurrency, baseRate] =
      profile.currency === 'USD' ? ['EUR', DOLLARS_PER_EURO] : ['USD', profile.unitsPerDollar];
    return weekStarts.flatMap((validFrom) =>
      directionSchema.options.map((direction) => ({
        port: code,
        direction,
        fromCurrency,
        toCurrency: profile.currency,
        rate: varyRate(baseRate, validFrom),
        validFrom,
        validTo: addDays(validFrom, 6),
      })),
    );
  });
}

function createReferenceRates(now: Date): (typeof ecbRates.$inferInsert)[] {
  const today = moment.utc(now).format(LOCAL_DATE_FORMAT);
  const quotedProfiles = COUNTRY_PROFILES.filter(
    ({ currency }) => !['EUR', 'AED'].includes(currency),
  );
  return Array.from({ length: REFERENCE_DAY_COUNT }, (_, index) => addDays(today, -index))
    .filter((date) => moment.utc(date).isoWeekday() <= 5)
    .flatMap((date) =>
      quotedProfiles.map(({ currency, unitsPerDollar }) => ({
        date,
        currency,
        rate: String(varyRate(unitsPerDollar * DOLLARS_PER_EURO, date)),
      })),
    );
}

/** All rates are invented, the reference rates too. Existing rows are left as they are. */
export async function seedRates(db: Queryable, now: Date): Promise<void> {
  await db.insert(exchangeRates).values(createCarrierRates(now)).onConflictDoNothing();
  await db.insert(ecbRates).values(createReferenceRates(now)).onConflictDoNothing();
}
