import { normalizeReference } from '@fairlead/domain/shipments/reference';
import { shipmentSchema, type Shipment } from '@fairlead/domain/shipments/shipment';
import {
  traceBatchEndpoint,
  traceEndpoint,
  type ShipmentLookup,
} from '@fairlead/domain/shipments/traceEndpoints';
import express, { Router } from 'express';
import { addEndpoint, parseInput } from '../../server/src/http/endpoints';
import { HttpProblem } from '../../server/src/http/problem';
import { FIXED_RESPONSES } from './fixedResponses';
import traceFixture from './fixtures/trace.json';

export const FIXTURE_SHIPMENT = shipmentSchema.parse(traceFixture);

function findShipment(lookup: ShipmentLookup): Shipment | null {
  const isMatch =
    'id' in lookup
      ? lookup.id === FIXTURE_SHIPMENT.id
      : normalizeReference(lookup.ref) === FIXTURE_SHIPMENT.reference;
  return isMatch ? FIXTURE_SHIPMENT : null;
}

export function createFixtureRouter(): Router {
  const router = Router().use(express.json());
  router.get(traceEndpoint.path, (request, response) => {
    const shipment = findShipment(parseInput(traceEndpoint.input, request.query));
    if (shipment) response.json(shipment);
    else response.status(404).end();
  });
  addEndpoint(router, traceBatchEndpoint, ({ lookups }) => lookups.map(findShipment));
  for (const [endpoint, body] of FIXED_RESPONSES) addEndpoint(router, endpoint, () => body);
  return router.use((request) => {
    throw new HttpProblem(404, `There is no fixture for ${request.method} ${request.path}.`);
  });
}
