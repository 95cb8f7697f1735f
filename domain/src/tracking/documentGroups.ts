import { isUnusedRelease, type Journey } from './journeys';
import {
  filterByType,
  getReferenceType,
  hasConflictingDocuments,
  type ReferenceKey,
} from './referenceKey';
import { isVesselLoad, type TrackingEvent } from './trackingEvent';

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

/** True when the container was gated in under the booking `document` and loaded under another. */
function isRebooked({ events }: Journey, document: ReferenceKey): boolean {
  const loads = events.filter(isVesselLoad);
  return (
    getReferenceType(document) === 'BOOKING' &&
    loads.length > 0 &&
    loads.every((load) => hasConflictingDocuments(load.documents, [document]))
  );
}

/** A rebooked or unused container leaves its document, unless that would leave it with none. */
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
  for (const [document, group] of groups) {
    const remaining = group.filter(
      (journey) => !isRebooked(journey, document) && !isUnusedRelease(journey),
    );
    if (remaining.length > 0) groups.set(document, remaining);
  }
  return groups;
}
