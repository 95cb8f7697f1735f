import fc from 'fast-check';
import {
  AT_CUSTOMER,
  BY_DOCUMENT,
  BY_RAIL,
  BY_TRUCK,
  createActual,
  createEstimate,
  createPlan,
  deriveShipment,
  EMPTY,
  NEWER,
  SECOND_VESSEL,
  SIBLING,
} from '../../../test/support/trackingEvents';
import { shipmentSchema } from '../shipments/shipment';
import { MOVEMENT_CODES } from './trackingEvent';

const PROPERTY_OPTIONS = { seed: 2202, numRuns: 300 };

const eventArbitrary = fc
  .tuple(
    fc.constantFrom(createActual, createActual, createEstimate, createPlan),
    fc.constantFrom(...MOVEMENT_CODES),
    fc.constantFrom('CNSHA', 'SGSIN', 'DEHAM'),
    fc.nat(20),
    fc.constantFrom({}, {}, { containerNumber: SIBLING }, BY_DOCUMENT),
    fc.constantFrom({}, {}, SECOND_VESSEL, BY_RAIL, BY_TRUCK, AT_CUSTOMER, EMPTY, NEWER),
  )
  .map(([createEvent, ...eventArguments]) => createEvent(...eventArguments));
const eventsArbitrary = fc.array(eventArbitrary, { minLength: 1, maxLength: 20, size: 'max' });

test('any events give a shipment that fits the contract', () => {
  const property = fc.property(eventsArbitrary, (events) => {
    expect(shipmentSchema.safeParse({ id: '', ...deriveShipment(events) }).error).toBeUndefined();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the order of the events does not matter', () => {
  const property = fc.property(eventsArbitrary, (events) => {
    expect(deriveShipment(events.toReversed())).toEqual(deriveShipment(events));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('estimates and plans alone never advance a shipment', () => {
  const property = fc.property(eventsArbitrary, (events) => {
    const estimates = events.map((event) => ({ ...event, classifier: 'EST' as const }));

    expect(deriveShipment(estimates)).toMatchObject({
      status: 'BOOKED',
      legsDone: 0,
      lastEvent: undefined,
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a container in transshipment is never at 100%', () => {
  const property = fc.property(eventsArbitrary, (events) => {
    for (const { status, legsDone, legsTotal } of deriveShipment(events).containers) {
      expect(status === 'TRANSSHIPMENT' && legsDone === legsTotal).toBe(false);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
