import { randomUUID } from 'node:crypto';
import type { Journey } from '@fairlead/domain/tracking/journeys';
import { isActual, isCargoMovement } from '@fairlead/domain/tracking/trackingEvent';
import { computeDigest } from '../digest';
import type { ShipmentRow } from '../tables';

export type ShipmentIdentity = Pick<
  ShipmentRow,
  'id' | 'isCurrent' | 'anchorEventDigest' | 'journeyDigest'
>;

export function computeJourneyDigest({ events, documents, isCurrent, reusedAt }: Journey): string {
  const eventVersions = events.map(({ digest, lastImportId }) => `${digest}@${lastImportId}`);
  return computeDigest([isCurrent, reusedAt, ...documents, ...eventVersions].join());
}

function findAnchorEventDigest({ events }: Journey): string | null {
  const anchorEvent =
    events.find((event) => isActual(event) && isCargoMovement(event)) ?? events[0];
  return anchorEvent?.digest ?? null;
}

/**
 * The ids of a document, or of one `journey` of a container, given the ids stored for its reference.
 * Late events can extend, split or merge journeys, so a container's id is tied to one event and
 * follows it. After a merge the journey has several ids, of which one is handed out.
 */
export function assignIdentities(
  storedIdentities: ShipmentIdentity[],
  journey?: Journey,
): ShipmentIdentity[] {
  if (!journey) {
    const id = storedIdentities[0]?.id ?? randomUUID();
    return [{ id, isCurrent: true, anchorEventDigest: null, journeyDigest: null }];
  }
  const anchored = storedIdentities
    .filter(({ anchorEventDigest }) =>
      journey.events.some(({ digest }) => digest === anchorEventDigest),
    )
    .sort((left, right) => Number(right.isCurrent) - Number(left.isCurrent));
  const identities =
    anchored.length > 0
      ? anchored
      : [{ id: randomUUID(), anchorEventDigest: findAnchorEventDigest(journey) }];
  const journeyDigest = computeJourneyDigest(journey);
  return identities.map(({ id, anchorEventDigest }, index) => ({
    id,
    isCurrent: journey.isCurrent && index === 0,
    anchorEventDigest,
    journeyDigest,
  }));
}
