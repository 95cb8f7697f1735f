import { DAY_MS } from '../common/calendar';
import type { Journey } from './journeys';
import {
  filterByType,
  getReferenceType,
  hasConflictingDocuments,
  type ReferenceKey,
} from './referenceKey';
import {
  hasVessel,
  isActual,
  isCargoMovement,
  isGateOut,
  isInbound,
  isOutbound,
  isSameLocation,
  isSameVessel,
  type TrackingEvent,
} from './trackingEvent';

/** Terminals and vessels report separately, so a load can be stamped after the departure. */
const REPORTING_TOLERANCE_MS = DAY_MS;

/** The events that name no container, by each document that they name. */
export type DocumentEvents = Map<ReferenceKey, TrackingEvent[]>;

/** The B/L of a journey that names only its booking, or the reverse, if there is exactly one. */
function inferDocuments({ documents }: Journey, documentEvents: DocumentEvents): ReferenceKey[] {
  const pairedDocuments = documents
    .flatMap((document) => documentEvents.get(document) ?? [])
    .flatMap((event) => event.documents);
  const candidates = [...new Set(pairedDocuments)].filter(
    (document) => filterByType(documents, getReferenceType(document)).length === 0,
  );
  return candidates.length === 1 ? candidates : [];
}

export function groupJourneysByDocument(
  journeys: Journey[],
  documentEvents: DocumentEvents,
): Map<ReferenceKey, Journey[]> {
  const groups = new Map<ReferenceKey, Journey[]>();
  for (const document of documentEvents.keys()) groups.set(document, []);
  for (const journey of journeys) {
    for (const document of [...journey.documents, ...inferDocuments(journey, documentEvents)]) {
      const group = groups.get(document) ?? [];
      group.push(journey);
      groups.set(document, group);
    }
  }
  return groups;
}

function isOnVessel(journey: Journey, call: TrackingEvent): boolean {
  const vesselEvents = journey.events.filter(
    (event) => isActual(event) && isSameVessel(event, call),
  );
  const [first] = vesselEvents;
  if (!first) return false;
  const isBeforeLoad = first.code === 'LOAD' && call.timeMs < first.timeMs - REPORTING_TOLERANCE_MS;
  if (isBeforeLoad && isActual(call)) return false;

  const last = vesselEvents.at(-1) ?? first;
  if (last.code !== 'DISC') return true;
  if (!isSameLocation(last, call)) return call.timeMs < last.timeMs;
  return isInbound(call) && (!isActual(call) || call.timeMs < last.timeMs + REPORTING_TOLERANCE_MS);
}

/** Trains and trucks have no identity, so the container's previous movement decides. */
function isOnInlandTransport(journey: Journey, call: TrackingEvent): boolean {
  const previous = journey.events.findLast(
    (event) => isActual(event) && isCargoMovement(event) && event.timeMs <= call.timeMs,
  );
  if (!previous || previous.mode !== call.mode) return false;
  return isOutbound(previous) || isGateOut(previous);
}

function isLoadedFor(journey: Journey, event: TrackingEvent): boolean {
  if (hasVessel(event)) return isOnVessel(journey, event);
  return isActual(event) && isOnInlandTransport(journey, event);
}

/** A vessel sails on after the discharge, and that is no move of the container. */
function isKnownToBeAshore(journey: Journey, call: TrackingEvent): boolean {
  const hasUsedVessel = journey.events.some(
    (event) => isActual(event) && isSameVessel(event, call),
  );
  return isActual(call) && hasUsedVessel && !isOnVessel(journey, call);
}

/**
 * An event linked by document applies to the containers loaded on its vessel, or to all of the
 * document's containers while none is, so a rolled container does not inherit a sibling's voyage.
 */
export function assignDocumentEvents(
  journeysByDocument: Map<ReferenceKey, Journey[]>,
  documentEvents: DocumentEvents,
): Map<Journey, TrackingEvent[]> {
  const assignedEvents = new Map<Journey, TrackingEvent[]>();
  const allEvents = [...documentEvents.values()].flat();
  for (const event of new Map(allEvents.map((event) => [event.digest, event])).values()) {
    const named = new Set(event.documents.flatMap((key) => journeysByDocument.get(key) ?? []));
    const candidates = [...named].filter(
      (journey) =>
        !hasConflictingDocuments(journey.documents, event.documents) &&
        !isKnownToBeAshore(journey, event),
    );
    const loaded = candidates.filter((journey) => isLoadedFor(journey, event));
    for (const journey of loaded.length > 0 ? loaded : candidates) {
      const events = assignedEvents.get(journey) ?? [];
      events.push(event);
      assignedEvents.set(journey, events);
    }
  }
  return assignedEvents;
}
