import {
  BOOKING_KEY,
  BY_DOCUMENT,
  BY_RAIL,
  CONTAINER,
  createActual,
  createEstimate,
  deriveContainer,
  deriveShipment,
  getDayTime,
  NEWER,
  OF_SIBLING,
  SECOND_VESSEL,
  SIBLING,
} from '../../../test/support/trackingEvents';
import type { TrackingEvent } from './trackingEvent';

const GATE_INS = [createActual('GTIN', 'CNSHA', 0), createActual('GTIN', 'CNSHA', 0, OF_SIBLING)];
const SAILING = [
  createActual('DEPA', 'CNSHA', 2, BY_DOCUMENT),
  createEstimate('ARRI', 'DEHAM', 30, BY_DOCUMENT),
];
const SIBLING_ROLLED = [...GATE_INS, ...SAILING, createActual('LOAD', 'CNSHA', 1)];

describe('an event linked by document', () => {
  test('applies to all containers while none is loaded', () => {
    expect(deriveShipment([...GATE_INS, ...SAILING]).containers).toMatchObject([
      { status: 'IN_TRANSIT', eta: getDayTime(30) },
      { status: 'IN_TRANSIT', eta: getDayTime(30) },
    ]);
  });

  test('does not apply to a rolled container', () => {
    expect(deriveShipment(SIBLING_ROLLED).containers).toMatchObject([
      { status: 'IN_TRANSIT', eta: getDayTime(30) },
      { status: 'GATE_IN', eta: undefined, vessel: undefined },
    ]);
  });

  test("for the rolled container's new vessel does not apply to the one that sailed", () => {
    const events = [
      ...SIBLING_ROLLED,
      createActual('DEPA', 'CNSHA', 9, BY_DOCUMENT, SECOND_VESSEL, NEWER),
      createEstimate('ARRI', 'DEHAM', 37, BY_DOCUMENT, SECOND_VESSEL, NEWER),
    ];

    expect(deriveShipment(events).containers).toMatchObject([
      { vessel: 'First', eta: getDayTime(30), legsTotal: 1 },
      { vessel: 'Second', eta: getDayTime(37), legsTotal: 1 },
    ]);
  });

  test("does not apply to a container that took the same vessel's next voyage", () => {
    const events = [...SIBLING_ROLLED, createActual('LOAD', 'CNSHA', 9, OF_SIBLING)];

    expect(deriveContainer(events, SIBLING).status).toBe('LOADED');
  });

  test('does not apply to a container that the vessel has discharged', () => {
    const events = [
      createActual('LOAD', 'CNSHA', 1),
      createActual('DISC', 'DEHAM', 30),
      createActual('DEPA', 'DEHAM', 31, BY_DOCUMENT),
    ];

    expect(deriveContainer(events)).toMatchObject({ status: 'DISCHARGED', legsTotal: 1 });
  });

  test('does not apply to the sibling of a container that the vessel has discharged', () => {
    const events = [
      createActual('DISC', 'DEHAM', 23, OF_SIBLING, SECOND_VESSEL),
      createActual('DISC', 'DEHAM', 30),
      createActual('DEPA', 'DEHAM', 31, BY_DOCUMENT),
    ];

    expect(deriveContainer(events, SIBLING)).toMatchObject({ status: 'DISCHARGED', legsTotal: 1 });
  });

  test.each([
    ['train', BY_RAIL],
    ['connecting vessel', SECOND_VESSEL],
  ])(
    'for a %s with no reported load applies only to the discharged container',
    (_title, transport) => {
      const events = [
        ...SIBLING_ROLLED,
        createActual('DISC', 'DEHAM', 31),
        createActual('DEPA', 'DEHAM', 33, transport, BY_DOCUMENT),
      ];

      expect(deriveShipment(events).containers).toMatchObject([
        { status: 'IN_TRANSIT' },
        { status: 'GATE_IN' },
      ]);
    },
  );

  test('for a train does not apply to a container that is still at sea', () => {
    const events = [
      ...SIBLING_ROLLED,
      createActual('LOAD', 'CNSHA', 9, OF_SIBLING, SECOND_VESSEL),
      createActual('GTOT', 'DEHAM', 32, BY_RAIL),
      createActual('DEPA', 'DEHAM', 33, BY_RAIL, BY_DOCUMENT),
    ];

    expect(deriveContainer(events, SIBLING).lastEvent).toMatchObject({ code: 'LOAD' });
  });
});

test('a container rolled at a hub is in transshipment, not at its destination', () => {
  const events = [
    ...[{}, OF_SIBLING].flatMap((owner) => [
      createActual('LOAD', 'CNSHA', 1, owner),
      createActual('DISC', 'SGSIN', 8, owner),
    ]),
    createActual('LOAD', 'SGSIN', 11, SECOND_VESSEL),
    createActual('DEPA', 'SGSIN', 12, SECOND_VESSEL, BY_DOCUMENT),
  ];

  expect(deriveContainer(events, SIBLING)).toMatchObject({
    status: 'TRANSSHIPMENT',
    destination: undefined,
    legsTotal: 2,
  });
});

describe('a B/L', () => {
  const UNDER_BL: Partial<TrackingEvent> = { documents: ['BL:DEMO000001', BOOKING_KEY] };
  const departure = createActual('DEPA', 'CNSHA', 2, BY_DOCUMENT, UNDER_BL);

  test("that no container names lists its booking's containers", () => {
    expect(deriveShipment([...GATE_INS, departure], 'BL:DEMO000001').containers).toHaveLength(2);
  });

  test('for part of a booking lists only its own containers', () => {
    const events = [...GATE_INS, departure, createActual('LOAD', 'CNSHA', 1, UNDER_BL)];

    expect(deriveShipment(events, 'BL:DEMO000001').containers).toMatchObject([
      { number: CONTAINER },
    ]);
  });
});
