import { z } from 'zod';
import { HOUR_MS } from '../common/calendar';
import { offsetTimeSchema } from '../common/primitives';
import type { Shipment, ShipmentEvent } from '../shipments/shipment';

/** Smaller moves of the ETA accumulate until their sum reaches this. */
const MIN_ETA_MOVE_MS = HOUR_MS;

/** What has been reported about a shipment so far. The next answer is compared with it. */
export const baselineSchema = z.object({
  eta: z
    .object({ locationKey: z.string(), time: offsetTimeSchema, firstSeenTime: offsetTimeSchema })
    .optional(),
  /** By location key. */
  departureVessels: z.record(z.array(z.string())),
  /** By milestone key: the number of containers that have reached it. */
  milestoneCounts: z.record(z.number()),
});
export type Baseline = z.infer<typeof baselineSchema>;

export function getLocationKey({ locode, location }: ShipmentEvent): string {
  return locode ?? location;
}

/** Omits the time and description, so that a correction of either is not a new milestone. */
export function getMilestoneKey(event: ShipmentEvent): string {
  return [event.code, event.mode, getLocationKey(event)].join('/');
}

/** One timeline per container, or the booking's own while it has no container. */
export function listTimelines({ containers, events }: Shipment): ShipmentEvent[][] {
  return containers.length > 0 ? containers.map((container) => container.events) : [events];
}

export function listVesselDepartures(shipment: Shipment): (ShipmentEvent & { vessel: string })[] {
  return listTimelines(shipment)
    .flat()
    .filter(({ code }) => code === 'LOAD' || code === 'DEPA')
    .flatMap((event) => (event.vessel ? { ...event, vessel: event.vessel } : []));
}

function groupDepartureVessels(shipment: Shipment): Baseline['departureVessels'] {
  const vesselsByLocation: Baseline['departureVessels'] = {};
  for (const departure of listVesselDepartures(shipment)) {
    const vessels = (vesselsByLocation[getLocationKey(departure)] ??= []);
    if (!vessels.includes(departure.vessel)) vessels.push(departure.vessel);
  }
  return vesselsByLocation;
}

function countMilestones(shipment: Shipment): Baseline['milestoneCounts'] {
  const counts: Baseline['milestoneCounts'] = {};
  for (const timeline of listTimelines(shipment)) {
    const milestoneKeys = new Set(timeline.filter(({ isActual }) => isActual).map(getMilestoneKey));
    for (const key of milestoneKeys) counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

/** An ETA for another location, as when the leg beyond a hub becomes known, starts afresh. */
function getBaselineEta(
  { eta, etaLocation }: Shipment,
  previous: Baseline['eta'],
): Baseline['eta'] {
  if (!eta || !etaLocation) return previous;
  const locationKey = etaLocation.locode ?? etaLocation.name;
  if (previous?.locationKey !== locationKey) return { locationKey, time: eta, firstSeenTime: eta };
  const hasMoved = Math.abs(Date.parse(eta) - Date.parse(previous.time)) >= MIN_ETA_MOVE_MS;
  return hasMoved ? { ...previous, time: eta } : previous;
}

export function createBaseline(shipment: Shipment, previous?: Baseline): Baseline {
  return {
    eta: getBaselineEta(shipment, previous?.eta),
    departureVessels: { ...previous?.departureVessels, ...groupDepartureVessels(shipment) },
    milestoneCounts: countMilestones(shipment),
  };
}
