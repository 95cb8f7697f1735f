import {
  BY_DOCUMENT,
  createActual,
  createPlan,
  deriveContainer,
  deriveShipment,
  EMPTY,
  NEXT_BOOKING,
} from '../../../test/support/trackingEvents';

const CANCELLED = [
  createPlan('DEPA', 'CNSHA', 5, BY_DOCUMENT),
  createPlan('ARRI', 'DEHAM', 35, BY_DOCUMENT),
  createActual('VOID', '', 3, BY_DOCUMENT, { documentType: 'BKG' }),
];
const EMPTY_RELEASE = createActual('GTOT', 'CNSHA', 1, EMPTY);

test.each([
  ['with no container', []],
  ['after the empty release', [EMPTY_RELEASE]],
])('a booking that is cancelled %s has no voyage', (_title, containerEvents) => {
  expect(deriveShipment([...CANCELLED, ...containerEvents])).toMatchObject({
    status: 'UNKNOWN',
    eta: undefined,
    legsTotal: 0,
  });
});

test('a cancellation does not affect a container that was loaded', () => {
  expect(deriveContainer([...CANCELLED, createActual('LOAD', 'CNSHA', 4)]).status).toBe('LOADED');
});

test('a cancellation does not affect a container that is gated in under another booking', () => {
  const events = [...CANCELLED, EMPTY_RELEASE, createActual('GTIN', 'CNSHA', 4, NEXT_BOOKING)];

  expect(deriveContainer(events).status).toBe('GATE_IN');
});
