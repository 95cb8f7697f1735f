import type { Coordinates } from '@fairlead/domain/common/coordinates';
import { sql } from 'drizzle-orm';
import { check, integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { locations } from '../locations/tables';

export const routes = pgTable(
  'routes',
  {
    code: text().primaryKey(),
    name: text().notNull(),
    tradeArea: text().notNull(),
    path: jsonb().$type<Coordinates[]>(),
  },
  () => [
    check('code_must_be_1_to_12_capitals_or_digits', sql`code ~ '^[A-Z0-9][A-Z0-9-]{0,11}$'`),
    check('name_must_not_be_empty', sql`trim(name) <> ''`),
    check('trade_area_must_not_be_empty', sql`trim(trade_area) <> ''`),
    check(
      'path_must_be_a_list_of_at_most_2000_lat_lng_points',
      sql`jsonb_path_query_array(path, '$[0 to 1999] ? (@.lat.type() == "number" && @.lng.type() == "number" && @.lat.abs() <= 90 && @.lng.abs() <= 180)') = path`,
    ),
  ],
);

/** A rotation is ordered by `dayOffset`, then `id`. A loop lists its first port again at the end. */
export const routePorts = pgTable(
  'route_ports',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    routeCode: text()
      .notNull()
      .references(() => routes.code, { onUpdate: 'cascade', onDelete: 'cascade' }),
    locationCode: text()
      .notNull()
      .references(() => locations.code, { onUpdate: 'cascade' }),
    dayOffset: integer().notNull(),
  },
  (table) => [
    check('day_offset_must_be_0_to_365', sql`day_offset between 0 and 365`),
    unique('port_must_not_be_listed_twice_on_one_day').on(
      table.routeCode,
      table.dayOffset,
      table.locationCode,
    ),
  ],
);
