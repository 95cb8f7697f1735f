import type { ContainerType } from '@fairlead/domain/common/containerType';
import type { WorkingCalendar } from '@fairlead/domain/freeTime/dayCounting';
import type { ClockKind, ClockRules, Direction, TariffKind } from '@fairlead/domain/tariffs/tariff';
import { date, integer, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

// The constraints and comments that guide staff are in migrations/0005_tariffs.sql.

export const workingCalendars = pgTable('working_calendars', {
  country: text().primaryKey(),
  weekendDays: text()
    .array()
    .$type<WorkingCalendar['weekendDays']>()
    .notNull()
    .default(['SAT', 'SUN']),
});

export const holidays = pgTable(
  'holidays',
  { country: text().notNull(), date: date().notNull(), name: text() },
  (table) => [
    primaryKey({ name: 'holiday_is_listed_twice', columns: [table.country, table.date] }),
  ],
);

export const tariffs = pgTable('tariffs', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  kind: text().$type<TariffKind>().notNull(),
  country: text().notNull(),
  trade: text(),
  name: text().notNull(),
  code: text(),
  direction: text().$type<Direction>(),
  port: text(),
  containerType: text().$type<ContainerType>(),
  amount: numeric({ mode: 'number' }).notNull(),
  currency: text().notNull(),
  unit: text().notNull(),
  validFrom: date().notNull(),
  validTo: date(),
  clock: text().$type<ClockKind>(),
  freeDays: integer(),
  dayCounting: text().$type<ClockRules['dayCounting']>(),
});

export const tariffTiers = pgTable(
  'tariff_tiers',
  {
    tariffId: integer().notNull(),
    fromDay: integer().notNull(),
    amount: numeric({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'two_tiers_start_on_one_day', columns: [table.tariffId, table.fromDay] }),
  ],
);
