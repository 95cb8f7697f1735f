import { normalizeSearchText } from '../common/searchText';
import { hasArrived } from '../shipments/arrival';
import type { Shipment, ShipmentEvent } from '../shipments/shipment';
import {
  createBaseline,
  getLocationKey,
  getMilestoneKey,
  listTimelines,
  listVesselDepartures,
  type Baseline,
} from './baseline';
import type { ShipmentChange } from './shipmentChange';

type Detector = (shipment: Shipment, before: Baseline, after: Baseline) => ShipmentChange[];

const detectEtaMove: Detector = (shipment, before, after) => {
  const { etaLocation } = shipment;
  // After the last leg, `eta` holds the actual arrival, which is reported as a milestone.
  if (hasArrived(shipment) || !etaLocation || !after.etaLocationKey) return [];
  const previousEta = before.etas[after.etaLocationKey]?.time;
  const current = after.etas[after.etaLocationKey];
  if (!previousEta || !current || previousEta === current.time) return [];
  const { time: eta, firstSeenTime: firstSeenEta } = current;
  return [{ kind: 'ETA_MOVED', location: etaLocation.name, eta, previousEta, firstSeenEta }];
};

function includesVessel(vessels: string[], vessel: string): boolean {
  return vessels.map(normalizeSearchText).includes(normalizeSearchText(vessel));
}

/** Vessels are compared per port, so that the planned change of vessel at a hub is not a roll. */
const detectVesselRolls: Detector = (shipment, before, after) => {
  const rollsByLocation = new Map<string, ShipmentChange>();
  for (const departure of listVesselDepartures(shipment)) {
    const { location, vessel } = departure;
    const locationKey = getLocationKey(departure);
    const previousVessels = before.departureVessels[locationKey] ?? [];
    const currentVessels = after.departureVessels[locationKey] ?? [];
    const replacedVessel = previousVessels.find((name) => !includesVessel(currentVessels, name));
    const previousVessel = replacedVessel ?? previousVessels[0];
    if (previousVessel && !includesVessel(previousVessels, vessel)) {
      rollsByLocation.set(locationKey, { kind: 'VESSEL_ROLLED', location, vessel, previousVessel });
    }
  }
  return [...rollsByLocation.values()];
};

/** Reports the latest new milestone, when the first container reaches it and when the last does. */
const detectMilestone: Detector = (shipment, before, after) => {
  const timelines = listTimelines(shipment);
  const containerCount = timelines.length;
  const getCount = ({ milestoneCounts }: Baseline, event: ShipmentEvent): number =>
    milestoneCounts[getMilestoneKey(event)] ?? 0;

  function isNewMilestone(event: ShipmentEvent): boolean {
    const previousCount = getCount(before, event);
    const isCompleted = previousCount < containerCount && getCount(after, event) === containerCount;
    return previousCount === 0 || isCompleted;
  }

  // Only a timeline's newest actual event counts: an older one that is fed late is no progress.
  const [latestEvent] = timelines
    .flatMap((timeline) => timeline.find(({ isActual }) => isActual) ?? [])
    .filter(isNewMilestone)
    .sort((a, b) => Date.parse(b.time) - Date.parse(a.time));
  if (!latestEvent) return [];
  const { location, description, time } = latestEvent;
  const reachedCount = getCount(after, latestEvent);
  return [{ kind: 'MILESTONE_REACHED', location, description, time, reachedCount, containerCount }];
};

/** Returns what differs from `before`, and the baseline for the next comparison. */
export function detectChanges(
  shipment: Shipment,
  before: Baseline | undefined,
): { changes: ShipmentChange[]; baseline: Baseline } {
  const baseline = createBaseline(shipment, before);
  const detectors = [detectMilestone, detectVesselRolls, detectEtaMove];
  const changes = before ? detectors.flatMap((detect) => detect(shipment, before, baseline)) : [];
  return { changes, baseline };
}
