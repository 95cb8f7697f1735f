import { deriveShipments, type DerivedShipment } from '@fairlead/domain/tracking/deriveShipments';
import type { Journey } from '@fairlead/domain/tracking/journeys';
import { createReferenceKey, type ReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import type { Queryable } from '../../db/database';
import { compressJson } from '../../http/gzipJson';
import { splitIntoBatches } from '../../imports/batches';
import { findLocations } from '../../locations/queries';
import { notifyShipmentsChanged } from '../changeNotifications';
import { loadScope } from './loadScope';
import { listLocodes, localizeShipment } from './localizeShipment';
import { assignIdentities, computeJourneyDigest } from './shipmentIdentity';
import {
  deleteUnanchoredShipments,
  findIdentitiesByKey,
  getLocationRevision,
  upsertShipments,
} from './shipmentQueries';

/** These bound the memory in use, and the time between two turns of the event loop. */
const KEYS_PER_SCOPE = 300;
const SHIPMENTS_PER_UPSERT = 100;

async function saveShipments(
  transaction: Queryable,
  derived: DerivedShipment[],
  locationRevision: number,
): Promise<void> {
  const identitiesByKey = await findIdentitiesByKey(
    transaction,
    derived.map(({ referenceKey }) => referenceKey),
  );
  const locations = await findLocations(
    transaction,
    new Set(derived.flatMap(({ shipment }) => listLocodes(shipment))),
  );
  const rows = derived.flatMap(({ referenceKey, journey, shipment }) =>
    assignIdentities(identitiesByKey.get(referenceKey) ?? [], journey).map((identity) => ({
      referenceKey,
      ...identity,
      locationRevision,
      responseBody: compressJson(localizeShipment({ id: identity.id, ...shipment }, locations)),
    })),
  );
  await notifyShipmentsChanged(transaction, await upsertShipments(transaction, rows));
}

/** Derives again each shipment that the events stored under `touchedKeys` can affect. */
export async function rebuildShipments(
  transaction: Queryable,
  touchedKeys: Iterable<ReferenceKey>,
): Promise<void> {
  const locationRevision = await getLocationRevision(transaction);
  const pendingKeys = new Set(touchedKeys);
  for (const seedKeys of splitIntoBatches(pendingKeys, KEYS_PER_SCOPE)) {
    await deleteUnanchoredShipments(transaction, seedKeys);
    const seedIdentities = await findIdentitiesByKey(transaction, seedKeys);
    const isOutdated = (journey: Journey): boolean => {
      const stored = seedIdentities.get(createReferenceKey('CONTAINER', journey.containerNumber));
      if (!stored) return false;
      const digest = computeJourneyDigest(journey);
      return !stored.some(({ journeyDigest }) => journeyDigest === digest);
    };
    const scope = await loadScope(transaction, seedKeys, isOutdated);
    for (const derived of splitIntoBatches(deriveShipments(scope), SHIPMENTS_PER_UPSERT)) {
      await saveShipments(transaction, derived, locationRevision);
      // A container stays pending, since its other journeys may be outside this scope.
      for (const { referenceKey, journey } of derived) {
        if (!journey) pendingKeys.delete(referenceKey);
      }
    }
  }
}
