import type { Container, Shipment } from '../shipments/shipment';
import {
  assignDocumentEvents,
  groupJourneysByDocument,
  type DocumentEvents,
} from './documentLinks';
import { deriveJourneyProgress } from './journeyProgress';
import type { Journey } from './journeys';
import {
  createReferenceKey,
  getReference,
  getReferenceType,
  type ReferenceKey,
} from './referenceKey';
import { summarizeJourneys } from './shipmentSummary';
import { isActual, type TrackingEvent } from './trackingEvent';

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
    .filter(
      (event) =>
        event.code === 'LOAD' && event.mode === 'VESSEL' && isActual(event) && !event.isEmpty,
    );
  return [...new Set(loads.flatMap(({ locode }) => locode ?? []))];
}

function deriveContainer(
  journey: Journey,
  documentEvents: TrackingEvent[],
  siblingLoadLocodes: string[],
): Container {
  const typedEvents = journey.events.filter(({ isoType }) => isoType);
  return {
    number: journey.containerNumber,
    isoType: (typedEvents.findLast(isActual) ?? typedEvents[0])?.isoType ?? '',
    ...deriveJourneyProgress({
      events: [...journey.events, ...documentEvents].filter(({ documentType }) => !documentType),
      emptyReturn: journey.emptyReturn,
      siblingLoadLocodes: new Set(siblingLoadLocodes),
    }),
  };
}

/** `documentEvents` are shown only while the reference has no container. */
function buildShipment(
  referenceKey: ReferenceKey,
  containers: Container[],
  documentEvents: TrackingEvent[] = [],
): DerivedShipment {
  const progress =
    containers.length === 0 ? deriveJourneyProgress({ events: documentEvents }) : undefined;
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

/** The answer for each journey and each document in the scope, one at a time. */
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
