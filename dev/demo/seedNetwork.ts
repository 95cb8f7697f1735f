import type { Database } from '../../server/src/db/database';
import { importLocations } from '../../server/src/locations/importLocations';
import { routePorts, routes } from '../../server/src/routes/tables';
import { inlandLinks, portRules } from '../../server/src/schedules/tables';
import { readDataFile } from './dataFiles';
import { importStrictly } from './importStrictly';
import { DEMO_INLAND_LINKS, DEMO_LOCATIONS, DEMO_SERVICES, type DemoService } from './network';

const CUT_OFFS = { documentationCutOffHours: 84, vgmCutOffHours: 48, gateInCutOffHours: 48 };

export async function seedLocations(db: Database): Promise<void> {
  await importStrictly(db, importLocations, readDataFile('locations.csv'), new Date());
}

function createRoutePorts(service: DemoService): (typeof routePorts.$inferInsert)[] {
  const { code: routeCode, rotation, vesselCount } = service;
  const firstCall = rotation[0]!;
  return [
    ...rotation.map(({ port, arrivalHour }) => ({
      routeCode,
      locationCode: port,
      dayOffset: Math.round((arrivalHour - firstCall.arrivalHour) / 24),
    })),
    { routeCode, locationCode: firstCall.port, dayOffset: vesselCount * 7 },
  ];
}

async function seedRoutes(db: Database): Promise<void> {
  await db.transaction(async (transaction) => {
    const insertedRoutes = await transaction
      .insert(routes)
      .values(DEMO_SERVICES.map(({ code, name, tradeArea }) => ({ code, name, tradeArea })))
      .onConflictDoNothing()
      .returning();
    const insertedCodes = new Set(insertedRoutes.map(({ code }) => code));
    const newServices = DEMO_SERVICES.filter(({ code }) => insertedCodes.has(code));
    if (newServices.length === 0) return;
    await transaction.insert(routePorts).values(newServices.flatMap(createRoutePorts));
  });
}

function getLinkKey({ fromCode, toCode, mode }: typeof inlandLinks.$inferInsert): string {
  return [fromCode, toCode, mode].join();
}

async function seedInlandLinks(db: Database): Promise<void> {
  const existingKeys = new Set((await db.select().from(inlandLinks)).map(getLinkKey));
  const missingLinks = DEMO_INLAND_LINKS.flatMap(({ inland, port, ...link }) => [
    { ...link, fromCode: inland, toCode: port },
    { ...link, fromCode: port, toCode: inland },
  ]).filter((link) => !existingKeys.has(getLinkKey(link)));
  if (missingLinks.length > 0) await db.insert(inlandLinks).values(missingLinks);
}

async function seedPortRules(db: Database): Promise<void> {
  const ports = DEMO_LOCATIONS.filter(({ kind }) => kind === 'PORT');
  const rules = ports.map(({ code }) => ({ portCode: code, ...CUT_OFFS }));
  await db.insert(portRules).values(rules).onConflictDoNothing();
}

/** Imports the locations, then adds the missing rows of the tables that staff maintain. */
export async function seedNetwork(db: Database): Promise<void> {
  await seedLocations(db);
  await seedRoutes(db);
  await seedInlandLinks(db);
  await seedPortRules(db);
}
