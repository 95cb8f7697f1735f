import {
  createContainer,
  createEvent,
  createShipment,
} from '../../../test/support/shipmentFixtures';
import { findAttention } from './attention';

const now = new Date('2027-03-10T12:00:00Z');
const firstSeenEta = '2027-03-20T22:00:00+01:00';
const overdueEvent = createEvent({ isActual: false, time: '2027-03-09T12:00:00+00:00' });

function createShipmentWithEvents(events, containerOverrides = {}) {
  const containers = [createContainer({ events, ...containerOverrides })];
  return createShipment({ eta: '2027-03-24T08:00:00+01:00', containers });
}

test.each([
  ['2027-03-18T22:00:00+01:00', undefined],
  ['2027-03-21T21:59:00+01:00', undefined],
  ['2027-03-21T22:00:00+01:00', { kind: 'delay', dayCount: 1 }],
  ['2027-03-24T08:00:00+01:00', { kind: 'delay', dayCount: 4 }],
])('an ETA of %s gives %j', (eta, expected) => {
  expect(findAttention(createShipment({ eta }), { now, firstSeenEta })).toEqual(expected);
});

test('a delay needs no attention after arrival', () => {
  const shipment = createShipment({ eta: '2027-03-24T08:00:00+01:00', legsDone: 1, legsTotal: 1 });
  expect(findAttention(shipment, { now, firstSeenEta })).toBeUndefined();
});

test.each([
  ['2027-03-10T14:00:00+08:00', undefined],
  ['2027-03-10T13:59:00+08:00', 'overdue'],
])('an event planned for %s gives %s', (time, expectedKind) => {
  const shipment = createShipmentWithEvents([createEvent({ isActual: false, time })]);
  expect(findAttention(shipment, { now })?.kind).toBe(expectedKind);
});

test('the earliest overdue event is reported', () => {
  const earlierEvent = createEvent({ isActual: false, time: '2027-03-01T12:00:00+00:00' });
  const shipment = createShipmentWithEvents([overdueEvent, earlierEvent]);
  expect(findAttention(shipment, { now })).toEqual({ kind: 'overdue', event: earlierEvent });
});

test('a planned event of a delivered container is not overdue', () => {
  const shipment = createShipmentWithEvents([overdueEvent], { status: 'DELIVERED' });
  expect(findAttention(shipment, { now })).toBeUndefined();
});

test.each([
  [3, undefined],
  [2, 'freeTime'],
  [0, 'freeTime'],
  [-5, 'freeTime'],
])('%i free days left gives %s', (daysLeft, expectedKind) => {
  const attention = findAttention(createShipment(), { now, urgentClock: { daysLeft } });
  expect(attention?.kind).toBe(expectedKind);
});

test('free time takes precedence over an overdue event', () => {
  const shipment = createShipmentWithEvents([overdueEvent]);
  expect(findAttention(shipment, { now, urgentClock: { daysLeft: 1 } })?.kind).toBe('freeTime');
});

test('an overdue event takes precedence over a delay', () => {
  const shipment = createShipmentWithEvents([overdueEvent]);
  expect(findAttention(shipment, { now, firstSeenEta })?.kind).toBe('overdue');
});
