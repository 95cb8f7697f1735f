import { traceBatchEndpoint, traceEndpoint } from '@fairlead/domain/shipments/traceEndpoints';
import { Router } from 'express';
import type { RouterFactory } from '../context';
import { parseInput } from '../http/endpoints';
import { compressJson, joinCompressedJson, sendCompressedJson } from '../http/gzipJson';
import { getClientAddress } from '../http/requestLimits';
import { MissedLookupLimiter } from './missedLookupLimiter';
import { parseLookupKeys } from './referenceLookup';
import { createShipmentReader } from './shipments/shipmentReader';

const NULL_BODY = compressJson(null);

/** Response bodies are stored compressed, so these routes skip addEndpoint's serialization. */
export const createTraceRouter: RouterFactory = ({ db, settings }) => {
  const router = Router();
  const readShipments = createShipmentReader(db);
  const limiter = new MissedLookupLimiter(settings.MISSED_LOOKUPS_PER_HOUR);

  router.get(traceEndpoint.path, async (request, response) => {
    const keys = parseLookupKeys(parseInput(traceEndpoint.input, request.query), 'ref');
    const client = getClientAddress(request);
    limiter.assertAllowed(client, Date.now());
    const [body] = await readShipments([{ keys }]);
    limiter.recordLookup(client, body ? 0 : 1, Date.now());
    if (body) sendCompressedJson(request, response, body);
    else response.status(404).end();
  });

  router.post(traceBatchEndpoint.path, async (request, response) => {
    const { lookups } = parseInput(traceBatchEndpoint.input, request.body);
    const selectors = lookups.map((lookup, index) =>
      'id' in lookup
        ? { id: lookup.id.toLowerCase(), keys: [] }
        : { keys: parseLookupKeys(lookup, `lookups.${index}.ref`) },
    );
    const bodies = await readShipments(selectors);
    // Ids cannot be guessed, so a limited office can still refresh its watched shipments.
    const referenceBodies = bodies.filter((_body, index) => !selectors[index]?.id);
    if (referenceBodies.length > 0) {
      const missCount = referenceBodies.filter((body) => !body).length;
      limiter.recordLookup(getClientAddress(request), missCount, Date.now());
    }
    const arrayBody = joinCompressedJson(bodies.map((body) => body ?? NULL_BODY));
    sendCompressedJson(request, response, arrayBody);
  });

  return router;
};
