import {
  BOOKING_KEY,
  CONTAINER,
  createActual,
  createEstimate,
  createPlan,
  deriveContainer,
  deriveShipment,
  EMPTY,
  getDayTime,
  NEXT_BOOKING,
} from '../../../test/support/trackingEvents';
import { splitJourneys } from './journeys';

const NO_DOCUMENTS = { documents: [] };

function createJourney(overrides = {}) {
  return [
    createActual('GTOT', 'CNSHA', 0, EMPTY, overrides),
    createActual('LOAD', 'CNSHA', 3, overrides),
    createActual('DISC', 'DEHAM', 30, overrides),
    createActual('GTOT', 'DEHAM', 32, overrides),
    createActual('GTIN', 'DEHAM', 35, EMPTY, overrides),
  ];
}

describe.each([
  ['with documents', {}, NEXT_BOOKING],
  ['without documents', NO_DOCUMENTS, NO_DOCUMENTS],
])('a reused container in a feed %s', (_title, firstDocuments, nextDocuments) => {
  const firstJourney = createJourney(firstDocuments);

  test('shows only its latest journey', () => {
    const container = deriveContainer([
      ...firstJourney,
      createActual('GTOT', 'DEHAM', 40, EMPTY, nextDocuments),
      createActual('GTIN', 'DEHAM', 42, nextDocuments),
    ]);

    expect(container).toMatchObject({ status: 'GATE_IN', importMilestones: undefined });
    expect(container.events).toHaveLength(2);
  });

  test('starts a new journey although the feed omitted the empty moves', () => {
    const events = [...firstJourney.slice(0, -1), createActual('GTIN', 'DEHAM', 50, nextDocuments)];

    expect(deriveContainer(events).events).toHaveLength(1);
  });

  test.each([
    ['a depot move', [createActual('GTOT', 'DEHAM', 40, EMPTY, firstDocuments)]],
    ['a late vessel arrival', [createActual('ARRI', 'DEHAM', 40, firstDocuments)]],
    ['a late estimate', [createEstimate('ARRI', 'NLRTM', 40, firstDocuments)]],
    ['a repeated discharge', [createActual('DISC', 'DEHAM', 40, firstDocuments)]],
    [
      'a repositioning',
      [
        createActual('GTOT', 'DEHAM', 40, EMPTY, nextDocuments),
        createActual('LOAD', 'DEHAM', 42, EMPTY, nextDocuments),
      ],
    ],
  ])('is not reopened by %s', (_strayTitle, strayEvents) => {
    expect(deriveContainer([...firstJourney, ...strayEvents])).toEqual(
      deriveContainer(firstJourney),
    );
  });
});

test('a reuse without an empty return stops the detention clock of the first journey', () => {
  const events = [...createJourney().slice(0, -1), createActual('GTIN', 'DEHAM', 42, NEXT_BOOKING)];

  expect(deriveShipment(events).containers[0].importMilestones?.emptyReturnAt).toBe(getDayTime(42));
});

test.each([
  [1, 'DISCHARGED'],
  [5, 'GATE_IN'],
])('without documents, a laden container back in port after %i days is %s', (dayCount, status) => {
  const events = [
    ...createJourney(NO_DOCUMENTS).slice(0, -1),
    createActual('GTIN', 'DEHAM', 32 + dayCount, NO_DOCUMENTS, { facilityType: 'POTE' }),
  ];

  expect(deriveContainer(events).status).toBe(status);
});

test('a booking keeps its own journey after the container is reused', () => {
  const events = [...createJourney(), createActual('GTIN', 'DEHAM', 42, NEXT_BOOKING)];

  expect(deriveShipment(events)).toEqual(deriveShipment(createJourney()));
});

test('a B/L number that a feed carries over gives no access to the next journey', () => {
  const firstJourney = createJourney({ documents: ['BL:DEMO000001', BOOKING_KEY] });
  const nextGateIn = createActual('GTIN', 'DEHAM', 42, {
    documents: ['BL:DEMO000001', 'BOOKING:55500011'],
  });

  expect(deriveShipment([...firstJourney, nextGateIn], 'BL:DEMO000001').containers).toMatchObject([
    { status: 'DELIVERED' },
  ]);
});

test("the next booking's plan does not replace a journey in progress", () => {
  const events = [...createJourney().slice(0, 2), createPlan('LOAD', 'DEHAM', 45, NEXT_BOOKING)];

  expect(deriveContainer(events)).toMatchObject({ status: 'LOADED', legsTotal: 1 });
});

test("the next booking's plan takes over after the empty return", () => {
  const events = [...createJourney(), createPlan('LOAD', 'DEHAM', 45, NEXT_BOOKING)];

  expect(deriveContainer(events).status).toBe('BOOKED');
});

test('a container that is rebooked at the terminal stays on one journey', () => {
  const events = [createActual('GTIN', 'CNSHA', 1), createActual('LOAD', 'CNSHA', 9, NEXT_BOOKING)];

  expect(splitJourneys(CONTAINER, events)).toHaveLength(1);
});

test('an empty gate-in before stuffing does not end the journey', () => {
  const events = [createActual('GTIN', 'CNSHA', 1, EMPTY), ...createJourney().slice(0, 2)];

  expect(deriveContainer(events).status).toBe('LOADED');
});
