import { traceBatchEndpoint, traceEndpoint } from '@fairlead/domain/shipments/traceEndpoints';
import { Router } from 'express';
import type { RouterFactory } from '../context';
import { parseInput } from '../http/endpoints';
import { getClientAddress } from '../http/requestLimits';
import { MissedLookupLimiter } from './missedLookupLimiter';
import { parseLookupKeys } from './referenceLookup';
import { createShipmentReader } from './shipments/shipmentReader';

/** Response bodies are stored as JSON text, so these routes skip addEndpoint's serialization. */
export const createTraceRouter: RouterFactory = ({ db, settings }) => {
  const router = Router();
  const reader = createShipmentReader(db);
  const limiter = new MissedLookupLimiter(settings.MISSED_LOOKUPS_PER_HOUR);

  router.get(traceEndpoint.path, async (request, response) => {
    const [key, fallbackKey] = parseLookupKeys(
      parseInput(traceEndpoint.input, request.query),
      'ref',
    );
    const client = getClientAddress(request);
    limiter.assertAllowed(client, Date.now());
    const shipment = await reader.findOne(key, fallbackKey);
    limiter.recordLookup(client, shipment ? 0 : 1, Date.now());
    if (shipment) response.type('json').send(shipment.responseBody);
    else response.status(404).end();
  });

  router.post(traceBatchEndpoint.path, async (request, response) => {
    const lookups = parseInput(traceBatchEndpoint.input, request.body).lookups.map(
      (lookup, index) =>
        'id' in lookup
          ? { id: lookup.id.toLowerCase(), keys: [] }
          : { keys: parseLookupKeys(lookup, `lookups.${index}.ref`) },
    );
    const found = await reader.findMany(
      lookups.flatMap(({ id }) => id ?? []),
      lookups.flatMap(({ keys }) => keys),
    );
    const currentByKey = new Map(
      found
        .filter(({ isCurrent }) => isCurrent)
        .map((shipment) => [shipment.referenceKey, shipment]),
    );
    const results = lookups.map(({ id, keys }) =>
      id
        ? found.find((shipment) => shipment.id === id)
        : keys.map((key) => currentByKey.get(key)).find(Boolean),
    );

    // Ids cannot be guessed, so a limited office can still refresh its watched shipments.
    const referenceResults = results.filter((_result, index) => !lookups[index]?.id);
    if (referenceResults.length > 0) {
      const missCount = referenceResults.filter((shipment) => !shipment).length;
      limiter.recordLookup(getClientAddress(request), missCount, Date.now());
    }
    response
      .type('json')
      .send(`[${results.map((shipment) => shipment?.responseBody ?? 'null').join(',')}]`);
  });

  return router;
};
