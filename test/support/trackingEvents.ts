import { DAY_MS } from '@fairlead/domain/common/calendar';
import { deriveShipments } from '@fairlead/domain/tracking/deriveShipments';
import { splitJourneys } from '@fairlead/domain/tracking/journeys';
import type { ReferenceKey } from '@fairlead/domain/tracking/referenceKey';
import type { TrackingEvent } from '@fairlead/domain/tracking/trackingEvent';

type Overrides = Partial<TrackingEvent>;

export const CONTAINER = 'TSTU0000011';
export const SIBLING = 'TSTU0000027';
export const BOOKING_KEY: ReferenceKey = 'BOOKING:48120937';

export const EMPTY = { isEmpty: true };
export const BY_DOCUMENT = { containerNumber: undefined };
export const OF_SIBLING = { containerNumber: SIBLING };
export const BY_RAIL: Overrides = { mode: 'RAIL', vesselName: undefined };
export const BY_TRUCK: Overrides = { mode: 'TRUCK', vesselName: undefined };
export const AT_CUSTOMER: Overrides = { ...BY_TRUCK, facilityType: 'CLOC' };
export const SECOND_VESSEL = { vesselName: 'Second' };
export const THIRD_VESSEL = { vesselName: 'Third' };
export const FOURTH_VESSEL = { vesselName: 'Fourth' };
export const NEXT_BOOKING: Overrides = { documents: ['BOOKING:55500011'] };
export const NEWER = { reportedAtMs: 1 };

export function getDayTime(day: number) {
  return new Date(Date.UTC(2026, 0, 1) + day * DAY_MS).toISOString();
}

function defineEventFactory(classifier: TrackingEvent['classifier']) {
  return (code: string, locode: string, day: number, ...overrides: Overrides[]): TrackingEvent => {
    const isCarriage = ['LOAD', 'DEPA', 'ARRI', 'DISC'].includes(code);
    const defaults = {
      containerNumber: CONTAINER,
      documents: [BOOKING_KEY],
      code,
      classifier,
      locode,
      time: getDayTime(day),
      timeMs: Date.parse(getDayTime(day)),
      ...(isCarriage ? { mode: 'VESSEL', vesselName: 'First' } : { mode: 'TRUCK' }),
      isEmpty: false,
      isTransshipment: false,
      reportedAtMs: 0,
      firstImportId: 1,
      lastImportId: 1,
    };
    const event = Object.assign(defaults, ...overrides);
    return { ...event, digest: JSON.stringify(event) };
  };
}

export const createActual = defineEventFactory('ACT');
export const createEstimate = defineEventFactory('EST');
export const createPlan = defineEventFactory('PLN');

/** A booking's estimates from Shanghai via Singapore to Hamburg. */
export const BOOKING_PLAN = [
  createEstimate('DEPA', 'CNSHA', 2, BY_DOCUMENT),
  createEstimate('ARRI', 'SGSIN', 8, BY_DOCUMENT),
  createEstimate('DEPA', 'SGSIN', 12, BY_DOCUMENT, SECOND_VESSEL),
  createEstimate('ARRI', 'DEHAM', 35, BY_DOCUMENT, SECOND_VESSEL),
];

/** The answer to a lookup of `key`, derived without a database. */
export function deriveShipment(events: TrackingEvent[], key: ReferenceKey = BOOKING_KEY) {
  const containerNumbers = new Set(events.flatMap((event) => event.containerNumber ?? []));
  const journeys = [...containerNumbers].flatMap((number) =>
    splitJourneys(
      number,
      events.filter((event) => event.containerNumber === number),
    ),
  );
  const documentEvents = new Map<ReferenceKey, TrackingEvent[]>();
  for (const event of events.filter(({ containerNumber }) => !containerNumber)) {
    for (const document of event.documents) {
      documentEvents.set(document, [...(documentEvents.get(document) ?? []), event]);
    }
  }
  return [...deriveShipments({ journeys, documentEvents })].find(
    ({ referenceKey, journey }) => referenceKey === key && journey?.isCurrent !== false,
  )!.shipment;
}

export function deriveContainer(events: TrackingEvent[], containerNumber = CONTAINER) {
  return deriveShipment(events, `CONTAINER:${containerNumber}`).containers[0];
}

/** The container's planned events as "CODE LOCODE", earliest first. */
export function listPlans(events: TrackingEvent[], containerNumber = CONTAINER) {
  return deriveContainer(events, containerNumber)
    .events.filter(({ isActual }) => !isActual)
    .map(({ code, locode }) => `${code} ${locode}`)
    .reverse();
}
