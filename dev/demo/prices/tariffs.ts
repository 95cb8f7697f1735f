import type { Queryable } from '../../../server/src/db/database';
import {
  holidays,
  tariffs,
  tariffTiers,
  workingCalendars,
} from '../../../server/src/tariffs/tables';
import { COUNTRY_PROFILES } from './countryProfiles';
import { createTariffRows } from './tariffRows';

const FIXED_HOLIDAYS = [
  { country: 'CA', monthAndDay: '01-01', name: "New Year's Day" },
  { country: 'CA', monthAndDay: '07-01', name: 'Canada Day' },
  { country: 'CA', monthAndDay: '12-25', name: 'Christmas Day' },
  { country: 'US', monthAndDay: '01-01', name: "New Year's Day" },
  { country: 'US', monthAndDay: '07-04', name: 'Independence Day' },
  { country: 'US', monthAndDay: '12-25', name: 'Christmas Day' },
];

const LATER_TIERS = [
  { chargedDay: 6, priceFactor: 1.5 },
  { chargedDay: 11, priceFactor: 2 },
];

async function seedWorkingCalendars(db: Queryable, now: Date): Promise<void> {
  const countries = new Set(FIXED_HOLIDAYS.map(({ country }) => country));
  const calendarRows = [...countries].map((country) => ({ country }));
  const holidayRows = [-1, 0, 1].flatMap((yearOffset) =>
    FIXED_HOLIDAYS.map(({ country, monthAndDay, name }) => ({
      country,
      name,
      date: `${now.getUTCFullYear() + yearOffset}-${monthAndDay}`,
    })),
  );
  await db.insert(workingCalendars).values(calendarRows).onConflictDoNothing();
  await db.insert(holidays).values(holidayRows).onConflictDoNothing();
}

function createTierRows({
  id,
  freeDays,
  amount,
}: typeof tariffs.$inferSelect): (typeof tariffTiers.$inferInsert)[] {
  if (freeDays === null) return [];
  return LATER_TIERS.map(({ chargedDay, priceFactor }) => ({
    tariffId: id,
    fromDay: freeDays + chargedDay,
    amount: Math.round(amount * priceFactor),
  }));
}

/** The prices are invented. A row that would overlap an existing one is skipped. */
export async function seedTariffs(db: Queryable, now: Date): Promise<void> {
  await db.transaction(async (transaction) => {
    await seedWorkingCalendars(transaction, now);
    const insertedTariffs = await transaction
      .insert(tariffs)
      .values(COUNTRY_PROFILES.flatMap((profile) => createTariffRows(profile, now)))
      .onConflictDoNothing()
      .returning();
    const tierRows = insertedTariffs.flatMap(createTierRows);
    if (tierRows.length > 0) await transaction.insert(tariffTiers).values(tierRows);
  });
}
