import type { Route, RoutePort } from '@fairlead/domain/routes/routeEndpoints';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { getCountryName } from '../locations/countryNames';
import { locations } from '../locations/tables';
import { routePorts, routes } from './tables';

/** AE2 sorts before AE10. */
const codeCollator = new Intl.Collator('en', { numeric: true });

/** A route as staff entered it. Its `path` may be empty. */
export type StoredRoute = Omit<Route, 'imageUrls'>;

async function loadRotations(db: Queryable): Promise<Map<string, RoutePort[]>> {
  const rows = await db
    .select({ routeCode: routePorts.routeCode, dayOffset: routePorts.dayOffset, port: locations })
    .from(routePorts)
    .innerJoin(locations, eq(locations.code, routePorts.locationCode))
    .orderBy(routePorts.dayOffset, routePorts.id);
  const rotations = new Map<string, RoutePort[]>();
  for (const { routeCode, dayOffset, port } of rows) {
    const { code, name, country, lat, lng } = port;
    const coordinates = lat === null || lng === null ? null : { lat, lng };
    const rotation = rotations.get(routeCode) ?? [];
    rotation.push({
      locode: code,
      name,
      countryName: getCountryName(country),
      dayOffset,
      coordinates,
    });
    rotations.set(routeCode, rotation);
  }
  return rotations;
}

/** Omits a route until it has two ports, since staff insert the route before its rotation. */
export async function loadRoutes(db: Queryable): Promise<StoredRoute[]> {
  const [rows, rotations] = await Promise.all([db.select().from(routes), loadRotations(db)]);
  return rows
    .sort((first, second) => codeCollator.compare(first.code, second.code))
    .map(({ code, name, tradeArea, path }) => {
      const rotation = rotations.get(code) ?? [];
      const firstDay = rotation[0]?.dayOffset ?? 0;
      const ports = rotation.map((port) => ({ ...port, dayOffset: port.dayOffset - firstDay }));
      const transitDays = ports.at(-1)?.dayOffset ?? 0;
      return { id: code, name, tradeArea, ports, transitDays, path: path ?? [] };
    })
    .filter(({ ports }) => ports.length >= 2);
}
