import type { Leg } from './legs';
import {
  isActual,
  isAtCustomerSite,
  isDifferentVessel,
  isGateIn,
  isGateOut,
  isSameLocation,
  type TrackingEvent,
} from './trackingEvent';

function isExportStart(event: TrackingEvent): boolean {
  return event.isEmpty ? isGateOut(event) : isGateIn(event) || isAtCustomerSite(event);
}

/**
 * True when the last known leg ends at a hub, or may do so. `events` holds every version, and
 * `siblingLoadLocodes` the ports where containers under the same documents were loaded.
 */
export function isLastLegToHub(
  legs: Leg[],
  events: TrackingEvent[],
  siblingLoadLocodes: string[] = [],
): boolean {
  const end = legs.at(-1)?.endEvents[0];
  if (!end) return false;
  const localEvents = events.filter((event) => isSameLocation(event, end));

  const isDescribedAsHub = localEvents.some(({ isTransshipment }) => isTransshipment);
  const wasCollected = localEvents.some(
    (event) => isGateOut(event) && isActual(event) && !event.isEmpty && event.mode === 'TRUCK',
  );
  const isSiblingHub = !wasCollected && siblingLoadLocodes.some((locode) => locode === end.locode);
  const hasMissedConnection = localEvents.some(
    (event) =>
      event.code === 'DEPA' &&
      isActual(event) &&
      event.mode === 'VESSEL' &&
      isDifferentVessel(event, end),
  );
  const isPreCarriage =
    legs.every(({ mode }) => mode !== 'VESSEL') &&
    events.some((event) => isExportStart(event) && event.timeMs < end.timeMs);
  // In a feed without plans, only the discharge tells a hub from the destination.
  const isUnplannedArrival =
    end.mode === 'VESSEL' && localEvents.every((event) => event.code === 'ARRI' && isActual(event));
  return (
    isDescribedAsHub || isSiblingHub || hasMissedConnection || isPreCarriage || isUnplannedArrival
  );
}
