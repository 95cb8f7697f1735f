import type { TransportMode } from '../common/transportMode';
import {
  isActual,
  isAtCustomerSite,
  isDifferentVessel,
  isInbound,
  isOutbound,
  isSameLocation,
  isSameVessel,
  isTransportEvent,
  type TrackingEvent,
} from './trackingEvent';

/** One move between two locations on one vessel, barge, train or truck. Either end can be unknown. */
export interface Leg {
  mode?: TransportMode;
  /** The load and the departure. */
  startEvents: TrackingEvent[];
  /** The arrival and the discharge, or else the first event that shows the container has arrived. */
  endEvents: TrackingEvent[];
}

export function isLegDone(leg: Leg): boolean {
  return leg.endEvents.some(isActual);
}

export function isLegStarted(leg: Leg): boolean {
  return leg.startEvents.some(isActual) || isLegDone(leg);
}

export function getLegArrival({ endEvents }: Leg): TrackingEvent | undefined {
  return endEvents.find(({ code }) => code === 'ARRI') ?? endEvents[0];
}

/** False for a leg to the consignee's door. */
export function isLegToTerminal(leg: Leg): boolean {
  return !leg.endEvents.some(isAtCustomerSite);
}

/** Gate events make no leg, and neither does a lift on or off a truck. */
function isLegEvent(event: TrackingEvent): boolean {
  return event.mode === 'TRUCK' ? isTransportEvent(event) : isOutbound(event) || isInbound(event);
}

/** The vessel sails on from an intermediate call with the container still on board. */
function isOnwardDeparture({ startEvents, endEvents }: Leg, event: TrackingEvent): boolean {
  return (
    event.code === 'DEPA' &&
    endEvents.every(isTransportEvent) &&
    startEvents.some((start) => isSameVessel(start, event) && start.voyage === event.voyage)
  );
}

function isPartOfLeg(leg: Leg, event: TrackingEvent, isLastLeg: boolean): boolean {
  const [start] = leg.startEvents;
  const [end] = leg.endEvents;
  const legEvents = [...leg.startEvents, ...leg.endEvents];
  if (leg.mode !== event.mode || legEvents.some((other) => isDifferentVessel(other, event))) {
    return false;
  }
  const isLegVessel = legEvents.some((other) => isSameVessel(other, event));
  if (isInbound(event)) {
    if (!end) return isLegVessel || isLastLeg;
    return isSameLocation(end, event) || (isLegVessel && leg.endEvents.every(isTransportEvent));
  }
  if (start) return isSameLocation(start, event) || isOnwardDeparture(leg, event);
  // A departure can be postponed beyond an arrival estimate that has not been updated.
  return (
    end !== undefined && !isActual(end) && !isSameLocation(end, event) && (isLegVessel || isLastLeg)
  );
}

function addToLeg(leg: Leg, event: TrackingEvent): void {
  if (isInbound(event)) {
    leg.endEvents = [...leg.endEvents.filter((end) => isSameLocation(end, event)), event];
  } else {
    leg.startEvents.push(event);
    leg.endEvents = leg.endEvents.filter((end) => !isSameLocation(end, event));
  }
}

function groupIntoLegs(events: TrackingEvent[]): Leg[] {
  const legs: Leg[] = [];
  for (const event of events.filter(isLegEvent)) {
    let leg = legs.findLast((candidate) =>
      isPartOfLeg(candidate, event, candidate === legs.at(-1)),
    );
    if (!leg) {
      leg = { mode: event.mode, startEvents: [], endEvents: [] };
      legs.push(leg);
    }
    addToLeg(leg, event);
  }
  return legs;
}

/** Estimates are updated one at a time, so connections order planned legs better than times do. */
function orderByConnection(legs: Leg[]): Leg[] {
  const orderedLegs: Leg[] = [];
  for (const leg of legs) {
    const [end] = leg.endEvents;
    const nextIndex = orderedLegs.findIndex((next) => {
      const [start] = next.startEvents;
      return end && start && !isLegStarted(next) && isSameLocation(start, end);
    });
    orderedLegs.splice(nextIndex === -1 ? orderedLegs.length : nextIndex, 0, leg);
  }
  return orderedLegs;
}

/** Where a feed omits the arrival, the next actual event in another location ends the leg. */
function inferMissingEnd(leg: Leg, events: TrackingEvent[]): Leg {
  const start = leg.startEvents.at(-1);
  if (!start || !isLegStarted(leg) || leg.endEvents.length > 0) return leg;
  const end = events.find(
    (event) => isActual(event) && event.timeMs > start.timeMs && !isSameLocation(event, start),
  );
  return end ? { ...leg, endEvents: [end] } : leg;
}

/** A truck that only calls at a terminal, or leaves it for an unknown address, makes no leg. */
function isBetweenTwoLocations(leg: Leg, events: TrackingEvent[]): boolean {
  const [end] = leg.endEvents;
  if (leg.mode !== 'TRUCK') return true;
  if (!end) return false;
  const start = leg.startEvents[0] ?? events[events.indexOf(end) - 1];
  if (!start) return false;
  return !isSameLocation(start, end) || isAtCustomerSite(start) !== isAtCustomerSite(end);
}

/** `events` are the cargo movements: the actual ones in time order, then the planned ones. */
export function buildLegs(events: TrackingEvent[]): Leg[] {
  return orderByConnection(groupIntoLegs(events))
    .map((leg) => inferMissingEnd(leg, events))
    .filter((leg) => isBetweenTwoLocations(leg, events));
}
