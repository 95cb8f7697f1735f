import {
  BY_RAIL,
  createActual,
  createEstimate,
  deriveContainer,
  EMPTY,
} from '../../../test/support/trackingEvents';

const atHub = [
  createActual('LOAD', 'CNSHA', 1),
  createActual('DISC', 'SGSIN', 9, { isTransshipment: true }),
];

test('a discharge described as transshipment is no destination, no 100% and no clock', () => {
  expect(deriveContainer(atHub)).toMatchObject({
    status: 'TRANSSHIPMENT',
    legsDone: 1,
    legsTotal: 2,
    destination: undefined,
    eta: undefined,
    importMilestones: undefined,
  });
});

test('a truck transfer between the terminals of a hub is no delivery', () => {
  expect(deriveContainer([...atHub, createActual('GTOT', 'SGSIN', 10)]).status).toBe('IN_TRANSIT');
});

test('the port reached by rail before any vessel is known is no destination', () => {
  const container = deriveContainer([
    createActual('GTOT', 'USCHI', 0, EMPTY),
    createActual('LOAD', 'USCHI', 2, BY_RAIL),
    createActual('DISC', 'USLAX', 7, BY_RAIL),
    createActual('GTIN', 'USLAX', 8),
  ]);

  expect(container).toMatchObject({ status: 'GATE_IN', destination: undefined, legsTotal: 2 });
});

test('a truck gate-out after rail pre-carriage is no delivery', () => {
  const container = deriveContainer([
    createActual('GTIN', 'USCHI', 1),
    createActual('LOAD', 'USCHI', 2, BY_RAIL),
    createActual('DISC', 'USLAX', 7, BY_RAIL),
    createActual('GTOT', 'USLAX', 8),
  ]);

  expect(container).toMatchObject({ status: 'IN_TRANSIT', importMilestones: undefined });
});

test("a gate-in at a hub's second terminal resumes the transshipment", () => {
  const transfer = [createActual('GTOT', 'SGSIN', 10), createActual('GTIN', 'SGSIN', 10.2)];

  expect(deriveContainer([...atHub, ...transfer]).status).toBe('TRANSSHIPMENT');
});

describe('a vessel arrival before the discharge', () => {
  const arrived = [createActual('LOAD', 'CNSHA', 1), createActual('ARRI', 'BEANR', 28)];

  test('is no destination and no 100% if no plan named the port', () => {
    expect(deriveContainer(arrived)).toMatchObject({
      status: 'IN_TRANSIT',
      legsDone: 1,
      legsTotal: 2,
      destination: undefined,
      importMilestones: undefined,
    });
  });

  test('is at the destination if the plan ended there', () => {
    expect(deriveContainer([...arrived, createEstimate('ARRI', 'BEANR', 27)])).toMatchObject({
      legsTotal: 1,
      destination: { locode: 'BEANR' },
    });
  });
});
