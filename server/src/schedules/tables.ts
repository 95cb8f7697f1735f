import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  time,
  timestamp,
} from 'drizzle-orm/pg-core';
import { locations } from '../locations/tables';

export const DEFAULT_CONNECTION_HOURS = 24;

export const inlandMode = pgEnum('inland_mode', ['BARGE', 'RAIL', 'TRUCK']);

export const vesselCalls = pgTable(
  'vessel_calls',
  {
    reference: text().notNull(),
    vesselId: text().notNull(),
    vesselName: text(),
    serviceCode: text().notNull(),
    serviceName: text(),
    importVoyage: text(),
    exportVoyage: text(),
    portCode: text()
      .notNull()
      .references(() => locations.code),
    isCancelled: boolean().notNull().default(false),
    plannedArrival: timestamp({ withTimezone: true }),
    estimatedArrival: timestamp({ withTimezone: true }),
    actualArrival: timestamp({ withTimezone: true }),
    plannedDeparture: timestamp({ withTimezone: true }),
    estimatedDeparture: timestamp({ withTimezone: true }),
    actualDeparture: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.reference, table.vesselId] }),
    index('vessel_calls_port_code_index').on(table.portCode),
    check(
      'call_needs_a_time_from_2000_to_2099',
      sql`coalesce(least(planned_arrival, estimated_arrival, actual_arrival, planned_departure, estimated_departure, actual_departure) >= '2000-01-01T00:00Z'
		AND greatest(planned_arrival, estimated_arrival, actual_arrival, planned_departure, estimated_departure, actual_departure) < '2100-01-01T00:00Z', false)`,
    ),
  ],
);
export type VesselCallRow = typeof vesselCalls.$inferSelect;

export const inlandLinks = pgTable(
  'inland_links',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    fromCode: text()
      .notNull()
      .references(() => locations.code),
    toCode: text()
      .notNull()
      .references(() => locations.code),
    mode: inlandMode().notNull(),
    durationHours: integer().notNull(),
    weekdays: integer().array().notNull().default([1, 2, 3, 4, 5, 6, 7]),
    departureTime: time({ precision: 0 }).notNull().default('08:00'),
  },
  () => [
    check('from_and_to_must_differ', sql`from_code <> to_code`),
    check('duration_must_be_1_to_1000_hours', sql`duration_hours BETWEEN 1 AND 1000`),
    check(
      'weekdays_must_be_1_monday_to_7_sunday',
      sql`weekdays <> '{}' AND weekdays <@ '{1,2,3,4,5,6,7}' AND array_ndims(weekdays) = 1`,
    ),
  ],
);
export type InlandLinkRow = typeof inlandLinks.$inferSelect;

export const portRules = pgTable(
  'port_rules',
  {
    portCode: text()
      .primaryKey()
      .references(() => locations.code),
    connectionHours: integer().notNull().default(DEFAULT_CONNECTION_HOURS),
    documentationCutOffHours: integer(),
    vgmCutOffHours: integer(),
    gateInCutOffHours: integer(),
  },
  () => [
    check(
      'hours_must_be_0_to_720',
      sql`least(connection_hours, documentation_cut_off_hours, vgm_cut_off_hours, gate_in_cut_off_hours) >= 0
		AND greatest(connection_hours, documentation_cut_off_hours, vgm_cut_off_hours, gate_in_cut_off_hours) <= 720`,
    ),
  ],
);
export type PortRuleRow = typeof portRules.$inferSelect;
