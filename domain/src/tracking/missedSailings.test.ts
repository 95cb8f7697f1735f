import {
  BY_DOCUMENT,
  createActual,
  createEstimate,
  deriveContainer,
  getDayTime,
  NEWER,
  SECOND_VESSEL,
} from '../../../test/support/trackingEvents';

const SAILING = [
  createActual('DEPA', 'SGSIN', 12, BY_DOCUMENT),
  createEstimate('ARRI', 'DEHAM', 35, BY_DOCUMENT),
];

test('a vessel that sailed before the gate-in does not carry the container', () => {
  expect(deriveContainer([...SAILING, createActual('GTIN', 'SGSIN', 15)])).toMatchObject({
    status: 'GATE_IN',
    eta: undefined,
  });
});

test('a connection that sailed before the discharge leaves the container at its hub', () => {
  const feeder = [
    createActual('LOAD', 'CNSHA', 1, SECOND_VESSEL),
    createActual('DISC', 'SGSIN', 15, SECOND_VESSEL),
  ];

  expect(deriveContainer([...SAILING, ...feeder])).toMatchObject({
    status: 'TRANSSHIPMENT',
    eta: undefined,
    legsTotal: 2,
  });
});

describe('a later vessel that is reported after the departure', () => {
  const events = [
    ...SAILING,
    createActual('GTIN', 'SGSIN', 10),
    createEstimate('DEPA', 'SGSIN', 19, BY_DOCUMENT, SECOND_VESSEL, NEWER),
    createEstimate('ARRI', 'DEHAM', 42, BY_DOCUMENT, SECOND_VESSEL, NEWER),
  ];

  test('replaces the sailing of a container that was not loaded', () => {
    expect(deriveContainer(events)).toMatchObject({ status: 'GATE_IN', eta: getDayTime(42) });
  });

  test('does not affect a container that was loaded', () => {
    expect(deriveContainer([...events, createActual('LOAD', 'SGSIN', 11)])).toMatchObject({
      status: 'IN_TRANSIT',
      eta: getDayTime(35),
    });
  });
});
