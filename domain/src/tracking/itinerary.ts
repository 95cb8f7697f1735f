import { isLastLegToHub } from './hubs';
import { buildLegs, type Leg } from './legs';
import { dropMissedSailings, findReversedLoads } from './missedSailings';
import { dropOvertakenPlans } from './overtakenPlans';
import { selectWinningVersions } from './precedence';
import {
  compareByTime,
  isActual,
  isAtCustomerSite,
  isByRailOrBarge,
  isCargoMovement,
  isSameLocation,
  type TrackingEvent,
} from './trackingEvent';

const DOOR_ARRIVAL_CODES = ['ARRI', 'GTIN', 'DROP', 'DISC'];

export interface ItinerarySource {
  /** Every version of the container's own events and of the document events that apply to it. */
  events: TrackingEvent[];
  emptyReturn?: TrackingEvent;
  /** The ports where containers under the same documents were loaded on a vessel. */
  siblingLoadLocodes?: string[];
  isCancelled: boolean;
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
  isCancelled: boolean;
}

export function isDoorArrival(event: TrackingEvent): boolean {
  return !event.isEmpty && isAtCustomerSite(event) && DOOR_ARRIVAL_CODES.includes(event.code);
}

function isMainCarriage(event: TrackingEvent): boolean {
  const isByWaterOrRail = event.mode === 'VESSEL' || isByRailOrBarge(event);
  return isByWaterOrRail && isCargoMovement(event) && !isAtCustomerSite(event);
}

/** Feeds often give no facility type for the consignee's site, where the last truck leg ends. */
function inferCustomerSite(events: TrackingEvent[]): TrackingEvent[] {
  const lastCarriage = events.findLast(isMainCarriage);
  const last = events.findLast((event) => isCargoMovement(event) && !isAtCustomerSite(event));
  const isTruckArrival = last?.code === 'ARRI' && last.mode === 'TRUCK' && !last.facilityType;
  if (!isTruckArrival || !lastCarriage || isSameLocation(last, lastCarriage)) return events;
  if (!events.some(({ mode }) => mode === 'VESSEL')) return events;
  return events.map((event) => (event === last ? { ...event, facilityType: 'CLOC' } : event));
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
  const lastCarriageIndex = actuals.findLastIndex(isMainCarriage);
  return lastCarriageIndex === -1
    ? undefined
    : actuals.slice(lastCarriageIndex).find(isDoorArrival);
}

export function buildItinerary(source: ItinerarySource): Itinerary {
  const { emptyReturn, siblingLoadLocodes, isCancelled } = source;
  const journeyEvents = dropStrayEvents(source).filter((event) => isActual(event) || !isCancelled);
  const reversedLoads = findReversedLoads(journeyEvents);
  const winningVersions = selectWinningVersions(dropMissedSailings(journeyEvents, reversedLoads));
  const events = inferCustomerSite(dropOvertakenPlans(winningVersions));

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
    hasUnknownOnwardLeg:
      !doorDelivery && !emptyReturn && isLastLegToHub(legs, source.events, siblingLoadLocodes),
    doorDelivery,
    emptyReturn,
    isCancelled,
  };
}
