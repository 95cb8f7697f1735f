import { buildLegs, type Leg } from './legs';
import { dropOvertakenPlans } from './overtakenPlans';
import { selectWinningVersions } from './precedence';
import {
  compareByTime,
  isActual,
  isAtCustomerSite,
  isCargoMovement,
  isGateOut,
  isSameLocation,
  isSameVessel,
  type TrackingEvent,
} from './trackingEvent';
import { dropReplacedVessels, findReversedLoads } from './vesselChanges';

const DOOR_ARRIVAL_CODES = ['ARRI', 'GTIN', 'DROP', 'DISC'];

export interface ItinerarySource {
  /** Every version of the container's own events and of the document events that apply to it. */
  events: TrackingEvent[];
  emptyReturn?: TrackingEvent;
  /** The ports where containers under the same documents were loaded on a vessel. */
  siblingLoadLocodes?: Set<string>;
}

/** What happened to one container and what is still expected, with contradictions resolved. */
export interface Itinerary {
  /** The actual events in time order, then the planned ones. */
  timeline: TrackingEvent[];
  /** The part of `timeline` that moves the laden container. */
  cargoEvents: TrackingEvent[];
  legs: Leg[];
  /** The last known leg ends at a hub, and the feed has not named the next one yet. */
  hasUnknownOnwardLeg: boolean;
  doorDelivery?: TrackingEvent;
  emptyReturn?: TrackingEvent;
}

export function isDoorArrival(event: TrackingEvent): boolean {
  return !event.isEmpty && isAtCustomerSite(event) && DOOR_ARRIVAL_CODES.includes(event.code);
}

function resolveEvents(events: TrackingEvent[], reversedLoads: TrackingEvent[]): TrackingEvent[] {
  const effectiveEvents = events.filter((event) => !reversedLoads.includes(event));
  const ownActuals = effectiveEvents.filter((event) => isActual(event) && event.containerNumber);
  const missedSailings = reversedLoads.filter(
    (load) => !ownActuals.some((event) => event.code === 'LOAD' && isSameVessel(event, load)),
  );
  const applicableEvents = effectiveEvents.filter(
    (event) => !missedSailings.some((load) => isSameVessel(event, load)),
  );
  return dropOvertakenPlans(
    selectWinningVersions(dropReplacedVessels(applicableEvents, ownActuals)),
  );
}

/** Leaves out what follows the empty return, and sea moves of the container without its cargo. */
function dropStrayEvents({ events, emptyReturn }: ItinerarySource): TrackingEvent[] {
  const hasCargo = events.some((event) => !event.isEmpty && ['LOAD', 'DISC'].includes(event.code));
  return events.filter((event) => {
    if (hasCargo && event.isEmpty && event.mode === 'VESSEL') return false;
    return !emptyReturn || (isActual(event) && event.timeMs <= emptyReturn.timeMs);
  });
}

function findDoorDelivery(actuals: TrackingEvent[]): TrackingEvent | undefined {
  const lastCarriageIndex = actuals.findLastIndex(
    (event) =>
      isCargoMovement(event) && event.mode && event.mode !== 'TRUCK' && !isAtCustomerSite(event),
  );
  return lastCarriageIndex === -1
    ? undefined
    : actuals.slice(lastCarriageIndex).find(isDoorArrival);
}

function isLastLegToHub(legs: Leg[], { events, siblingLoadLocodes }: ItinerarySource): boolean {
  const end = legs.at(-1)?.endEvents[0];
  if (!end) return false;
  const isPreCarriage =
    legs.every(({ mode }) => mode !== 'VESSEL') &&
    events.some((event) => event.isEmpty && isGateOut(event) && event.timeMs < end.timeMs);
  return (
    isPreCarriage ||
    Boolean(end.locode && siblingLoadLocodes?.has(end.locode)) ||
    events.some((event) => event.isTransshipment && isSameLocation(event, end))
  );
}

export function buildItinerary(source: ItinerarySource): Itinerary {
  const { emptyReturn } = source;
  const journeyEvents = dropStrayEvents(source);
  const reversedLoads = findReversedLoads(journeyEvents);
  const events = resolveEvents(journeyEvents, reversedLoads);
  const actuals = events.filter(isActual);
  const doorDelivery = findDoorDelivery(actuals);
  const plans = events.filter((event) => !isActual(event) && (event.isEmpty || !doorDelivery));
  const cargoEvents = [...actuals, ...plans].filter(isCargoMovement);
  const legs = buildLegs(cargoEvents);
  const history = [...actuals, ...selectWinningVersions(reversedLoads)].sort(compareByTime);
  return {
    timeline: [...history, ...plans],
    cargoEvents,
    legs,
    hasUnknownOnwardLeg: !doorDelivery && !emptyReturn && isLastLegToHub(legs, source),
    doorDelivery,
    emptyReturn,
  };
}
