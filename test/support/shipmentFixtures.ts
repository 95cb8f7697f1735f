import { randomUUID } from 'node:crypto';
import moment from 'moment';
import { FakeApiFailure } from './fakeServices';

let bookingCount = 0;

/** Noon UTC, `dayCount` days from today. */
export function createEventTime(dayCount: number) {
  return moment.utc().add(dayCount, 'days').format('YYYY-MM-DD[T12:00:00+00:00]');
}

export function createEvent(overrides = {}) {
  return {
    code: 'DEPA',
    description: 'Vessel departed',
    location: 'Shanghai',
    locode: 'CNSHA',
    vessel: 'Northern Petrel',
    voyage: '612W',
    time: createEventTime(-10),
    isActual: true,
    ...overrides,
  };
}

function createJourneySummary() {
  const destination = { name: 'Rotterdam', locode: 'NLRTM' };
  return {
    status: 'IN_TRANSIT',
    origin: { name: 'Shanghai', locode: 'CNSHA' },
    destination,
    eta: createEventTime(20),
    etaLocation: destination,
    vessel: 'Northern Petrel',
    voyage: '612W',
    lastEvent: createEvent(),
    legsDone: 0,
    legsTotal: 1,
  };
}

export function createContainer(overrides = {}) {
  return {
    ...createJourneySummary(),
    number: 'CSQU3054383',
    isoType: '45G1',
    events: [createEvent()],
    ...overrides,
  };
}

/** A booking with a unique reference and one container, at sea from Shanghai to Rotterdam. */
export function createShipment(overrides = {}) {
  return {
    ...createJourneySummary(),
    id: randomUUID(),
    reference: String(48_000_000 + ++bookingCount),
    refType: 'BOOKING',
    containers: [createContainer()],
    events: [],
    ...overrides,
  };
}

/** API handlers for `createFakeServices`. They read `shipments` on each call, so it may change. */
export function createTraceHandlers(shipments) {
  const findShipment = ({ id, ref }) =>
    shipments.find((shipment) => (id ? shipment.id === id : shipment.reference === ref));
  return {
    '/trace': (lookup) => {
      const shipment = findShipment(lookup);
      if (!shipment) throw new FakeApiFailure({ kind: 'notFound' });
      return shipment;
    },
    '/trace/batch': ({ lookups }) => lookups.map((lookup) => findShipment(lookup) ?? null),
  };
}
