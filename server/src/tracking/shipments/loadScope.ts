import type { DerivationScope } from '@fairlead/domain/tracking/deriveShipments';
import { splitJourneys, type Journey } from '@fairlead/domain/tracking/journeys';
import {
  getReference,
  getReferenceType,
  type ReferenceKey,
} from '@fairlead/domain/tracking/referenceKey';
import type { Queryable } from '../../db/database';
import { findContainerKeys, findEventsByKey } from '../eventQueries';

/**
 * Loads the documents among `seedKeys`, the journeys that `isSeedJourney` selects, and all that is
 * connected to them by a document. The search follows journeys and not containers: reuse connects
 * every container to every other.
 */
export async function loadScope(
  db: Queryable,
  seedKeys: ReferenceKey[],
  isSeedJourney: (journey: Journey) => boolean,
): Promise<DerivationScope> {
  const scope: DerivationScope = { journeys: [], documentEvents: new Map() };
  const loadedKeys = new Set<ReferenceKey>();
  const unconnectedJourneys = new Set<Journey>();
  let pendingKeys = seedKeys;

  while (pendingKeys.length > 0) {
    for (const key of pendingKeys) loadedKeys.add(key);
    const connectedKeys = [await findContainerKeys(db, pendingKeys)];
    for (const [key, events] of await findEventsByKey(db, pendingKeys)) {
      if (getReferenceType(key) === 'CONTAINER') {
        for (const journey of splitJourneys(getReference(key), events)) {
          unconnectedJourneys.add(journey);
        }
      } else {
        scope.documentEvents.set(key, events);
        connectedKeys.push(events.flatMap(({ documents }) => documents));
      }
    }
    for (const journey of unconnectedJourneys) {
      if (journey.documents.some((key) => loadedKeys.has(key)) || isSeedJourney(journey)) {
        unconnectedJourneys.delete(journey);
        scope.journeys.push(journey);
        connectedKeys.push(journey.documents);
      }
    }
    pendingKeys = [...new Set(connectedKeys.flat())].filter((key) => !loadedKeys.has(key));
  }
  return scope;
}
