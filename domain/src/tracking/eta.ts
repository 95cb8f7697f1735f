import { DAY_MS } from '../common/calendar';
import type { Itinerary } from './itinerary';
import { getLegArrival, isLegDone, isLegStarted, type Leg } from './legs';
import { isActual, isTransportEvent, type TrackingEvent } from './trackingEvent';

/** A connection that is missed by less than this often waits or makes up the time. */
const CONNECTION_TOLERANCE_MS = DAY_MS;

function isBeforeUpstreamCall(estimate: TrackingEvent, cargoEvents: TrackingEvent[]): boolean {
  return cargoEvents.some(
    (call) => isTransportEvent(call) && call.mode !== 'TRUCK' && call.timeMs > estimate.timeMs,
  );
}

/** True when `estimate` dates from a plan whose connection a later report has made impossible. */
function dependsOnMissedConnection(estimate: TrackingEvent, legs: Leg[]): boolean {
  return legs.some((leg, index) => {
    const arrival = getLegArrival(leg);
    const nextLeg = legs[index + 1];
    const departure = nextLeg?.startEvents.at(-1);
    if (!arrival || !nextLeg || !departure || isLegStarted(nextLeg)) return false;
    return (
      arrival.timeMs > departure.timeMs + CONNECTION_TOLERANCE_MS &&
      arrival.reportedAtMs > departure.reportedAtMs &&
      estimate.reportedAtMs <= departure.reportedAtMs
    );
  });
}

/** Feeds update one call at a time, so a delay upstream can leave an estimate that cannot be met. */
export function isInfeasibleEstimate(arrival: TrackingEvent, itinerary: Itinerary): boolean {
  if (isActual(arrival)) return false;
  const scheduledLegs = itinerary.legs.filter(({ mode }) => mode !== 'TRUCK');
  return (
    isBeforeUpstreamCall(arrival, itinerary.cargoEvents) ||
    dependsOnMissedConnection(arrival, scheduledLegs)
  );
}

/** The arrival at the destination, or else the expected arrival at the furthest known hub. */
export function findEtaEvent(
  itinerary: Itinerary,
  finalArrival?: TrackingEvent,
): TrackingEvent | undefined {
  if (finalArrival && !isInfeasibleEstimate(finalArrival, itinerary)) return finalArrival;
  const { legs } = itinerary;
  return legs
    .map((leg) => (isLegDone(leg) ? undefined : getLegArrival(leg)))
    .findLast(
      (arrival, index) =>
        arrival &&
        arrival !== finalArrival &&
        !dependsOnMissedConnection(arrival, legs.slice(0, index + 1)),
    );
}
