import { DAY_MS } from '../common/calendar';
import { hasConflictingDocuments, hasSharedDocument, type ReferenceKey } from './referenceKey';
import {
  compareByTime,
  isActual,
  isByRailOrBarge,
  isCargoMovement,
  isGateIn,
  isGateOut,
  isInbound,
  isMovement,
  isOutbound,
  isSameLocation,
  isTransportEvent,
  type TrackingEvent,
} from './trackingEvent';

/** A laden container that comes back this long after its import gate-out holds new cargo. */
const MAX_TRANSFER_MS = 10 * DAY_MS;
const EXPORT_CODES = ['STUF', 'PICK', 'GTIN', 'LOAD'];

/** One use of a container, from the empty release to the empty return. */
export interface Journey {
  containerNumber: string;
  documents: ReferenceKey[];
  /** Each event of the container is in exactly one journey, stray events after the end included. */
  events: TrackingEvent[];
  emptyReturn?: TrackingEvent;
  /** A lookup by container number shows this journey. */
  isCurrent: boolean;
}

function isActualMovement(event: TrackingEvent): boolean {
  return isActual(event) && isMovement(event);
}

/** Transport events do not say whether the container is laden. */
function hasCargo({ events }: Journey): boolean {
  return events.some((event) => isCargoMovement(event) && !isTransportEvent(event));
}

function isEmptyRelease(event: TrackingEvent): boolean {
  return event.isEmpty && isGateOut(event);
}

function isExportMovement(event: TrackingEvent): boolean {
  return !event.isEmpty && EXPORT_CODES.includes(event.code);
}

/** Decides for an actual movement that shares no document with any journey. */
function isStartOfNextJourney(journey: Journey, event: TrackingEvent): boolean {
  if (journey.emptyReturn) {
    return event.documents.length > 0 || isEmptyRelease(event) || isExportMovement(event);
  }
  const previous = journey.events.at(-1) ?? event;
  if (hasConflictingDocuments(journey.documents, event.documents)) {
    const isRebookedAtTerminal =
      isExportMovement(previous) && isOutbound(event) && isSameLocation(previous, event);
    return !isRebookedAtTerminal;
  }
  if (isEmptyRelease(event)) {
    return !isEmptyRelease(previous) && (hasCargo(journey) || journey.documents.length === 0);
  }
  if (!isExportMovement(event) || !journey.events.some(isInbound)) return false;
  if (previous.isEmpty || previous.code === 'STRP') return true;
  const hasLeftByRoad = ['GTOT', 'DROP'].includes(previous.code) && !isByRailOrBarge(previous);
  return hasLeftByRoad && event.timeMs - previous.timeMs > MAX_TRANSFER_MS;
}

function findByDocument(journeys: Journey[], { documents }: TrackingEvent): Journey | undefined {
  return journeys.findLast(
    (journey) =>
      hasSharedDocument(journey.documents, documents) &&
      !(journey.emptyReturn && hasConflictingDocuments(journey.documents, documents)),
  );
}

function findContinuedJourney(journeys: Journey[], event: TrackingEvent): Journey | undefined {
  const journey = journeys.at(-1);
  return journey && !isStartOfNextJourney(journey, event) ? journey : undefined;
}

function getStartMs(journey?: Journey): number {
  return journey?.events.find(isActualMovement)?.timeMs ?? Infinity;
}

/** Plans and shipment events join the first journey that had not ended by their time. */
function findByTime(journeys: Journey[], event: TrackingEvent): Journey | undefined {
  const journey = journeys.find(
    ({ emptyReturn, documents }, index) =>
      event.timeMs <= (emptyReturn?.timeMs ?? getStartMs(journeys[index + 1])) &&
      !hasConflictingDocuments(documents, event.documents),
  );
  return journey ?? (event.documents.length === 0 ? journeys.at(-1) : undefined);
}

/** Repositioning and depot moves of an empty container are no customer's journey. */
function isRealJourney(journey: Journey): boolean {
  if (hasCargo(journey)) return true;
  const lastMovement = journey.events.findLast((event) => isActual(event) && event.isEmpty);
  const isIdle = lastMovement && isGateIn(lastMovement);
  const isRepositioned = journey.events.some((event) => event.isEmpty && event.mode === 'VESSEL');
  return journey.documents.length > 0 && !isIdle && !isRepositioned;
}

/** A journey that is only planned takes over once the last one that started has ended. */
function findCurrentJourney(journeys: Journey[]): Journey | undefined {
  const realJourneys = journeys.filter(isRealJourney);
  const started = realJourneys.findLast(({ events }) => events.some(isActualMovement));
  const availableFromMs = started ? (started.emptyReturn?.timeMs ?? Infinity) : -Infinity;
  const planned = realJourneys.findLast(
    ({ events }) =>
      !events.some(isActualMovement) && events.some(({ timeMs }) => timeMs > availableFromMs),
  );
  return planned ?? started ?? journeys.at(-1);
}

/** Splits all events of one container. Only actual movements set the boundaries. */
export function splitJourneys(containerNumber: string, events: TrackingEvent[]): Journey[] {
  const journeys: Journey[] = [];
  const assignedDocuments = new Set<ReferenceKey>();

  function addEvent(event: TrackingEvent, existingJourney?: Journey): Journey {
    const journey = existingJourney ?? {
      containerNumber,
      documents: [],
      events: [],
      isCurrent: false,
    };
    if (!existingJourney) journeys.push(journey);
    journey.events.push(event);
    // A number that a feed carries over to the next journey must not give access to it.
    for (const document of event.documents) {
      if (!assignedDocuments.has(document)) journey.documents.push(document);
      assignedDocuments.add(document);
    }
    return journey;
  }

  const sortedEvents = events.toSorted(compareByTime);
  for (const event of sortedEvents.filter(isActualMovement)) {
    const journey = addEvent(
      event,
      findByDocument(journeys, event) ?? findContinuedJourney(journeys, event),
    );
    if (event.isEmpty && isGateIn(event) && hasCargo(journey)) journey.emptyReturn ??= event;
  }
  for (const event of sortedEvents.filter((event) => !isActualMovement(event))) {
    addEvent(event, findByDocument(journeys, event) ?? findByTime(journeys, event));
  }
  const currentJourney = findCurrentJourney(journeys);
  return journeys.map((journey) => ({ ...journey, isCurrent: journey === currentJourney }));
}
