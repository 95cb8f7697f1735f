import type { Journey } from './journeys';
import { selectWinningVersions } from './precedence';
import {
  isActual,
  isActualMovement,
  isDifferentVessel,
  isInbound,
  isOutbound,
  isSameLocation,
  isSameVessel,
  isVesselLoad,
  type TrackingEvent,
} from './trackingEvent';

/** True when the containers under one document were not all loaded on the same vessels. */
export function isSplitBooking(journeys: Journey[]): boolean {
  const vesselSequences = journeys.map(({ events }) => {
    const vessels = events.filter(isVesselLoad).map((load) => load.vesselImo ?? load.vesselName);
    return [...new Set(vessels)].join();
  });
  return new Set(vesselSequences).size > 1;
}

function listVesselCalls(events: TrackingEvent[]): TrackingEvent[] {
  return selectWinningVersions(events.filter(({ mode }) => mode === 'VESSEL'));
}

/** True when a sibling's vessel did not load the container, and no later sailing is known. */
function isRolledWithoutPlan(events: TrackingEvent[], siblingEvents: TrackingEvent[]): boolean {
  const calls = listVesselCalls(events);
  const lastMovement = selectWinningVersions(events).findLast(isActualMovement);
  const isAtCurrentLocation = (call: TrackingEvent): boolean =>
    lastMovement !== undefined && isSameLocation(call, lastMovement);

  const siblingDepartures = listVesselCalls(siblingEvents).filter(isOutbound);
  const missedDeparture = calls.some(isActual)
    ? siblingDepartures.find(isAtCurrentLocation)
    : siblingDepartures[0];
  if (!missedDeparture) return false;

  return !calls
    .filter(isOutbound)
    .filter((call) => isSameLocation(call, missedDeparture) || isAtCurrentLocation(call))
    .some((call) => isActual(call) || call.timeMs > missedDeparture.timeMs);
}

/**
 * Follows the container from `departure` through its hubs, where it takes the first connection.
 * Returns the later connections at each hub that a sibling reaches too late for the first.
 */
function findSiblingConnections(departure: TrackingEvent, calls: TrackingEvent[]): TrackingEvent[] {
  const arrival = calls.findLast(
    (call) => isInbound(call) && isSameVessel(call, departure) && call.timeMs > departure.timeMs,
  );
  if (!arrival) return [];

  const laterHubCalls = calls.filter(
    (call) =>
      isSameLocation(call, arrival) &&
      isDifferentVessel(call, arrival) &&
      call.timeMs > arrival.timeMs,
  );
  const siblingArrival = laterHubCalls.find(isInbound);
  const [connection, ...otherConnections] = laterHubCalls.filter(isOutbound);
  if (!siblingArrival || !connection || siblingArrival.timeMs < connection.timeMs) return [];

  return [
    ...otherConnections.filter(
      (other) => isDifferentVessel(other, connection) && other.timeMs > siblingArrival.timeMs,
    ),
    ...findSiblingConnections(connection, calls),
  ];
}

/**
 * A leg with no container loaded yet is assigned to the whole booking, although in a split booking
 * it continues only one part's voyage. `assignedEvents` is a subset of `bookingEvents`.
 */
export function dropSiblingPlans(
  journey: Journey,
  assignedEvents: TrackingEvent[],
  bookingEvents: TrackingEvent[],
): TrackingEvent[] {
  const assignedDigests = new Set(assignedEvents.map(({ digest }) => digest));
  const siblingEvents = bookingEvents.filter(({ digest }) => !assignedDigests.has(digest));
  if (isRolledWithoutPlan([...journey.events, ...assignedEvents], siblingEvents)) {
    return assignedEvents.filter(isActual);
  }

  const lastLoad = journey.events.findLast(isVesselLoad);
  if (!lastLoad) return assignedEvents;
  const calls = listVesselCalls([...journey.events, ...bookingEvents]);
  const connections = findSiblingConnections(lastLoad, calls);
  return assignedEvents.filter(
    (event) => !connections.some((connection) => isSameVessel(connection, event)),
  );
}
