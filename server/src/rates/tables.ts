import type { Direction } from '@fairlead/domain/tariffs/tariff';
import { date, integer, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

// The constraints and comments that guide staff are in migrations/0005_tariffs.sql.

export const exchangeRates = pgTable('exchange_rates', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  port: text().notNull(),
  direction: text().$type<Direction>().notNull(),
  fromCurrency: text().notNull(),
  toCurrency: text().notNull(),
  rate: numeric({ mode: 'number' }).notNull(),
  validFrom: date().notNull(),
  validTo: date().notNull(),
});

export const ecbRates = pgTable(
  'ecb_rates',
  { date: date().notNull(), currency: text().notNull(), rate: numeric().notNull() },
  (table) => [
    primaryKey({ name: 'ecb_rate_is_listed_twice', columns: [table.date, table.currency] }),
  ],
);
