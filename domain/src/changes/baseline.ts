import { z } from 'zod';
import { HOUR_MS } from '../common/calendar';
import { offsetTimeSchema } from '../common/primitives';
import type { Shipment, ShipmentEvent } from '../shipments/shipment';

/** Smaller moves of the ETA accumulate until their sum reaches this. */
const MIN_ETA_MOVE_MS = HOUR_MS;

/** What has been reported about a shipment so far. The next answer is compared with it. */
export const baselineSchema = z.object({
  /** The key in `etas` of the shipment's current ETA. */
  etaLocationKey: z.string().optional(),
  /** By location key: after a missed connection, the ETA is that of the hub until it is rebooked. */
  etas: z.record(z.object({ time: offsetTimeSchema, firstSeenTime: offsetTimeSchema })),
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

function mergeEta(
  { eta, etaLocation }: Shipment,
  previous?: Baseline,
): Pick<Baseline, 'etaLocationKey' | 'etas'> {
  const etas = { ...previous?.etas };
  if (!eta || !etaLocation) return { etas };
  const etaLocationKey = etaLocation.locode ?? etaLocation.name;
  const { time, firstSeenTime } = etas[etaLocationKey] ?? { time: eta, firstSeenTime: eta };
  const hasMoved = Math.abs(Date.parse(eta) - Date.parse(time)) >= MIN_ETA_MOVE_MS;
  etas[etaLocationKey] = { time: hasMoved ? eta : time, firstSeenTime };
  return { etaLocationKey, etas };
}

export function createBaseline(shipment: Shipment, previous?: Baseline): Baseline {
  return {
    ...mergeEta(shipment, previous),
    departureVessels: { ...previous?.departureVessels, ...groupDepartureVessels(shipment) },
    milestoneCounts: countMilestones(shipment),
  };
}
