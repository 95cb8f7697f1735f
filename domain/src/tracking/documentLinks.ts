import type { DocumentEvents } from './documentGroups';
import type { Journey } from './journeys';
import { hasConflictingDocuments, type ReferenceKey } from './referenceKey';
import { dropSiblingPlans, isSplitBooking } from './splitBookings';
import {
  hasVessel,
  isActual,
  isCargoMovement,
  isGateOut,
  isInbound,
  isOutbound,
  isSameLocation,
  isSameVessel,
  REPORTING_TOLERANCE_MS,
  type TrackingEvent,
} from './trackingEvent';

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

/** A vessel sails on after the discharge, and that moves neither the container nor a sibling. */
function isKnownToBeAshore(journey: Journey, call: TrackingEvent): boolean {
  const hasUsedVessel = journey.events.some(
    (event) => isActual(event) && isSameVessel(event, call),
  );
  return isActual(call) && hasUsedVessel && !isOnVessel(journey, call);
}

/** True when the container was discharged in time for `call`, whose load the feed has not sent. */
function isDischargedFor(journey: Journey, call: TrackingEvent): boolean {
  const lastVesselEvent = journey.events.findLast(
    (event) => isActual(event) && event.mode === 'VESSEL' && event.timeMs <= call.timeMs,
  );
  if (!isActual(call) || lastVesselEvent?.code !== 'DISC') return false;
  return call.mode !== 'VESSEL' || (isOutbound(call) && isSameLocation(lastVesselEvent, call));
}

/**
 * An event linked by document applies to the containers loaded on its vessel, or to all that can
 * be while none is, so a rolled container does not inherit a sibling's voyage.
 */
function selectJourneys(event: TrackingEvent, documentJourneys: Journey[]): Journey[] {
  const candidates = [...new Set(documentJourneys)].filter(
    (journey) => !hasConflictingDocuments(journey.documents, event.documents),
  );
  if (event.documentType) return candidates;
  const loaded = candidates.filter((journey) => isLoadedFor(journey, event));
  if (loaded.length > 0) return loaded;
  if (candidates.some((journey) => isKnownToBeAshore(journey, event))) return [];
  const discharged = candidates.filter((journey) => isDischargedFor(journey, event));
  return discharged.length > 0 ? discharged : candidates;
}

export function assignDocumentEvents(
  journeysByDocument: Map<ReferenceKey, Journey[]>,
  documentEvents: DocumentEvents,
): Map<Journey, TrackingEvent[]> {
  const assignedEvents = new Map<Journey, TrackingEvent[]>();
  const allEvents = [...documentEvents.values()].flat();
  for (const event of new Map(allEvents.map((event) => [event.digest, event])).values()) {
    const documentJourneys = event.documents.flatMap((key) => journeysByDocument.get(key) ?? []);
    for (const journey of selectJourneys(event, documentJourneys)) {
      const events = assignedEvents.get(journey) ?? [];
      events.push(event);
      assignedEvents.set(journey, events);
    }
  }

  for (const [document, journeys] of journeysByDocument) {
    if (!isSplitBooking(journeys)) continue;
    const bookingEvents = documentEvents.get(document) ?? [];
    for (const journey of journeys) {
      const events = assignedEvents.get(journey) ?? [];
      assignedEvents.set(journey, dropSiblingPlans(journey, events, bookingEvents));
    }
  }
  return assignedEvents;
}
