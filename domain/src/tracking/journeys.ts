import { DAY_MS } from '../common/calendar';
import type { OffsetTime } from '../common/primitives';
import { hasConflictingDocuments, hasSharedDocument, type ReferenceKey } from './referenceKey';
import {
  compareByTime,
  isActual,
  isActualMovement,
  isByRailOrBarge,
  isCargoMovement,
  isGateIn,
  isGateOut,
  isInbound,
  isOutbound,
  isSameLocation,
  isTransportEvent,
  type TrackingEvent,
} from './trackingEvent';

/** A laden container that is gated in later than this after its import gate-out holds new cargo. */
const MAX_PORT_TRANSFER_MS = 3 * DAY_MS;
const MAX_INLAND_TRANSFER_MS = 10 * DAY_MS;
const EXPORT_CODES = ['STUF', 'PICK', 'GTIN', 'LOAD'];

/** One use of a container, from the empty release to the empty return. */
export interface Journey {
  containerNumber: string;
  documents: ReferenceKey[];
  /** Each event of the container is in exactly one journey, stray events after the end included. */
  events: TrackingEvent[];
  emptyReturn?: TrackingEvent;
  /** The start of the next journey, if this one has no empty return. */
  reusedAt?: OffsetTime;
  /** A lookup by container number shows this journey. */
  isCurrent: boolean;
}

/** Transport events do not say whether the container is laden. */
function hasCargo({ events }: Journey): boolean {
  return events.some((event) => isCargoMovement(event) && !isTransportEvent(event));
}

function isEmptyRelease(event: TrackingEvent): boolean {
  return event.isEmpty && isGateOut(event);
}

/** True when the empty container was released, then returned or reused without carrying cargo. */
export function isUnusedRelease(journey: Journey): boolean {
  if (hasCargo(journey)) return false;
  const movements = journey.events.filter(isActualMovement);
  const isReturned = movements.slice(-1).some(isGateIn);
  return movements.some(isEmptyRelease) && (isReturned || journey.reusedAt !== undefined);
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
  const isBackInPort =
    isGateIn(event) && event.facilityType === 'POTE' && isSameLocation(previous, event);
  const maxTransferMs = isBackInPort ? MAX_PORT_TRANSFER_MS : MAX_INLAND_TRANSFER_MS;
  return hasLeftByRoad && event.timeMs - previous.timeMs > maxTransferMs;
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

function findStart(journey?: Journey): TrackingEvent | undefined {
  return journey?.events.find(isActualMovement);
}

/** Plans and shipment events join the first journey that had not ended by their time. */
function findByTime(journeys: Journey[], event: TrackingEvent): Journey | undefined {
  const journey = journeys.find(({ emptyReturn, documents }, index) => {
    const end = emptyReturn ?? findStart(journeys[index + 1]);
    const hasEnded = end !== undefined && end.timeMs < event.timeMs;
    return !hasEnded && !hasConflictingDocuments(documents, event.documents);
  });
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
  return journeys.map((journey, index) => ({
    ...journey,
    reusedAt: journey.emptyReturn ? undefined : findStart(journeys[index + 1])?.time,
    isCurrent: journey === currentJourney,
  }));
}
