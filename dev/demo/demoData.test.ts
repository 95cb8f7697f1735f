import { HOUR_MS } from '@fairlead/domain/common/calendar';
import { getDistanceKm } from '@fairlead/domain/common/coordinates';
import fc from 'fast-check';
import { z } from 'zod';
import { readCsvRows } from './dataFiles';
import { createDemoClock } from './feeds/clock';
import { createMovements } from './feeds/movements';
import { createTimetable, type PortCall } from './feeds/timetable';
import { DEMO_INLAND_LINKS, DEMO_LOCATIONS, DEMO_SERVICES } from './network';
import { DEMO_SHIPMENTS } from './shipments';

const KM_PER_NAUTICAL_MILE = 1.852;

function getLastCargoMovements(seededAt: Date) {
  const clock = createDemoClock(seededAt);
  const timetable = createTimetable(clock);
  return Object.values(DEMO_SHIPMENTS)
    .filter((shipment) => shipment !== DEMO_SHIPMENTS.overdue)
    .map((shipment) => {
      const [lastMovement] = createMovements(shipment, timetable, clock)
        .filter(({ timeMs, isEmpty }) => timeMs <= clock.nowMs && !isEmpty)
        .sort((first, second) => second.timeMs - first.timeMs);
      return `${shipment.booking} ${lastMovement.code} ${lastMovement.locationCode}`;
    });
}

test('every location is on a rotation or an inland link', () => {
  const servedCodes = new Set([
    ...DEMO_SERVICES.flatMap(({ rotation }) => rotation.map(({ port }) => port)),
    ...DEMO_INLAND_LINKS.map(({ inland }) => inland),
  ]);

  expect(servedCodes).toEqual(new Set(DEMO_LOCATIONS.map(({ code }) => code)));
});

test('every vessel can reach its next port at 22 knots', () => {
  const rowSchema = z.object({ code: z.string(), lat: z.coerce.number(), lng: z.coerce.number() });
  const ports = new Map(readCsvRows('locations.csv', rowSchema).map((row) => [row.code, row]));
  const previousCalls = new Map<string, PortCall>();

  for (const call of createTimetable(createDemoClock(new Date()))) {
    const previousCall = previousCalls.get(call.vessel.name);
    previousCalls.set(call.vessel.name, call);
    if (!previousCall) continue;
    const distanceKm = getDistanceKm(ports.get(previousCall.port), ports.get(call.port));
    const hoursAtSea = (call.arrival.plannedMs - previousCall.departure.plannedMs) / HOUR_MS;
    expect(hoursAtSea * 22).toBeGreaterThan(distanceKm / KM_PER_NAUTICAL_MILE);
  }
});

test('each shipment is at the same stage whenever it is seeded', () => {
  const expectedMovements = getLastCargoMovements(new Date('2027-01-08T12:00:00Z'));
  const hourOffsets = fc.noBias(fc.nat(24 * 730));

  fc.assert(
    fc.property(hourOffsets, (hourOffset) => {
      const seededAt = new Date(Date.UTC(2027, 0, 1, hourOffset, 59));
      expect(getLastCargoMovements(seededAt)).toEqual(expectedMovements);
    }),
    { seed: 1, numRuns: 25 },
  );
});
