import type { Container, Shipment } from '../shipments/shipment';
import { isBookingCancelled } from './cancellation';
import { groupJourneysByDocument, type DocumentEvents } from './documentGroups';
import { assignDocumentEvents } from './documentLinks';
import { deriveJourneyProgress } from './journeyProgress';
import type { Journey } from './journeys';
import {
  createReferenceKey,
  getReference,
  getReferenceType,
  type ReferenceKey,
} from './referenceKey';
import { summarizeJourneys } from './shipmentSummary';
import { isActual, isVesselLoad, type TrackingEvent } from './trackingEvent';

/** Journeys with all of their siblings, and the events of all their documents. */
export interface DerivationScope {
  journeys: Journey[];
  documentEvents: DocumentEvents;
}

export interface DerivedShipment {
  referenceKey: ReferenceKey;
  /** Set for a lookup by container number. */
  journey?: Journey;
  shipment: Omit<Shipment, 'id'>;
}

function getLoadLocodes(journeys: Journey[]): string[] {
  const loads = journeys
    .flatMap(({ events, emptyReturn }) =>
      events.filter(({ timeMs }) => timeMs < (emptyReturn?.timeMs ?? Infinity)),
    )
    .filter(isVesselLoad);
  return [...new Set(loads.flatMap(({ locode }) => locode ?? []))];
}

function deriveContainer(
  journey: Journey,
  documentEvents: TrackingEvent[],
  siblingLoadLocodes: string[],
): Container {
  const typedEvents = journey.events.filter(({ isoType }) => isoType);
  const events = [...journey.events, ...documentEvents];
  const source = {
    events: events.filter(({ documentType }) => !documentType),
    emptyReturn: journey.emptyReturn,
    siblingLoadLocodes,
    isCancelled: isBookingCancelled(events),
  };
  return {
    number: journey.containerNumber,
    isoType: (typedEvents.findLast(isActual) ?? typedEvents[0])?.isoType ?? '',
    ...deriveJourneyProgress(source, journey.reusedAt),
  };
}

/** `documentEvents` are shown only while the reference has no container. */
function buildShipment(
  referenceKey: ReferenceKey,
  containers: Container[],
  documentEvents: TrackingEvent[] = [],
): DerivedShipment {
  const progress =
    containers.length === 0
      ? deriveJourneyProgress({
          events: documentEvents,
          isCancelled: isBookingCancelled(documentEvents),
        })
      : undefined;
  const sortedContainers = containers.toSorted((left, right) =>
    left.number < right.number ? -1 : 1,
  );
  const shipment = {
    reference: getReference(referenceKey),
    refType: getReferenceType(referenceKey),
    ...summarizeJourneys(progress ? [progress] : sortedContainers),
    containers: sortedContainers,
    events: progress?.events ?? [],
  };
  return { referenceKey, shipment };
}

/**
 * The answer for each journey and each document in the scope, one at a time. The stages are:
 *
 * 1. `journeys`: the caller splits each container's events into journeys.
 * 2. `documentLinks`: events that name only a document are assigned to journeys.
 * 3. `itinerary`: superseded versions and overtaken plans are dropped, and the rest form legs.
 * 4. `journeyProgress`: the itinerary gives a container's status, destination, ETA and timeline.
 * 5. `shipmentSummary`: a document's containers are summarized.
 */
export function* deriveShipments({
  journeys,
  documentEvents,
}: DerivationScope): Generator<DerivedShipment> {
  const journeysByDocument = groupJourneysByDocument(journeys, documentEvents);
  const assignedEvents = assignDocumentEvents(journeysByDocument, documentEvents);
  const loadLocodes = new Map(
    [...journeysByDocument].map(([document, group]) => [document, getLoadLocodes(group)]),
  );

  const containers = new Map<Journey, Container>();
  for (const journey of journeys) {
    const siblingLoadLocodes = journey.documents.flatMap((key) => loadLocodes.get(key) ?? []);
    const container = deriveContainer(
      journey,
      assignedEvents.get(journey) ?? [],
      siblingLoadLocodes,
    );
    containers.set(journey, container);
    yield {
      ...buildShipment(createReferenceKey('CONTAINER', container.number), [container]),
      journey,
    };
  }

  for (const [document, group] of journeysByDocument) {
    // A booking can be split over several B/Ls, so explicit links exclude the inferred ones.
    const explicitGroup = group.filter(({ documents }) => documents.includes(document));
    const members = explicitGroup.length > 0 ? explicitGroup : group;
    const memberContainers = members.flatMap((journey) => containers.get(journey) ?? []);
    yield buildShipment(document, memberContainers, documentEvents.get(document));
  }
}
