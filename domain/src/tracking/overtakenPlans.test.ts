import {
  BY_DOCUMENT,
  createActual,
  createEstimate,
  createPlan,
  deriveContainer,
  FOURTH_VESSEL,
  getDayTime,
  listPlans,
  NEWER,
  SECOND_VESSEL,
  THIRD_VESSEL,
} from '../../../test/support/trackingEvents';

const GATE_IN = createActual('GTIN', 'CNSHA', 0);
const DEPARTED = [GATE_IN, createActual('LOAD', 'CNSHA', 1), createActual('DEPA', 'CNSHA', 2)];
const DIRECT_PLAN = [createEstimate('DEPA', 'CNSHA', 2), createEstimate('ARRI', 'DEHAM', 30)];
const HUB_PLAN = [
  createEstimate('DEPA', 'CNSHA', 2),
  createEstimate('ARRI', 'SGSIN', 8),
  createEstimate('DEPA', 'SGSIN', 12, SECOND_VESSEL),
  createEstimate('ARRI', 'DEHAM', 35, SECOND_VESSEL),
];

describe('a rolled vessel', () => {
  test('leaves when a newer plan names another vessel', () => {
    const container = deriveContainer([
      GATE_IN,
      ...DIRECT_PLAN,
      createPlan('DEPA', 'CNSHA', 9, SECOND_VESSEL, NEWER),
      createPlan('ARRI', 'DEHAM', 37, SECOND_VESSEL, NEWER),
    ]);

    expect(container).toMatchObject({ vessel: 'Second', eta: getDayTime(37), legsTotal: 1 });
    expect(container.events).toHaveLength(3);
  });

  test('takes its ETA along when the container is loaded on another vessel', () => {
    const events = [GATE_IN, ...DIRECT_PLAN, createActual('LOAD', 'CNSHA', 9, SECOND_VESSEL)];

    expect(deriveContainer(events)).toMatchObject({
      vessel: 'Second',
      eta: undefined,
      legsTotal: 1,
    });
  });

  test('makes no leg when the container was taken off it before it sailed', () => {
    const container = deriveContainer([
      GATE_IN,
      ...DIRECT_PLAN,
      createActual('LOAD', 'CNSHA', 1),
      createActual('DISC', 'CNSHA', 1.5),
      createActual('DEPA', 'CNSHA', 2, BY_DOCUMENT),
    ]);

    expect(container).toMatchObject({ status: 'GATE_IN', legsTotal: 0, eta: undefined });
  });

  test('a new routing replaces both vessels and the hub', () => {
    const newPlan = [
      createEstimate('DEPA', 'CNSHA', 5, THIRD_VESSEL, NEWER),
      createEstimate('ARRI', 'MYTPP', 11, THIRD_VESSEL, NEWER),
      createEstimate('DEPA', 'MYTPP', 14, FOURTH_VESSEL, NEWER),
      createEstimate('ARRI', 'DEHAM', 38, FOURTH_VESSEL, NEWER),
    ];

    expect(listPlans([GATE_IN, ...HUB_PLAN, ...newPlan])).toEqual([
      'DEPA CNSHA',
      'ARRI MYTPP',
      'DEPA MYTPP',
      'ARRI DEHAM',
    ]);
  });

  test('a direct sailing replaces all three vessels of a routing via two hubs', () => {
    const directVessel = { vesselName: 'Direct' };
    const events = [
      ...HUB_PLAN.slice(0, 3),
      createEstimate('ARRI', 'NLRTM', 30, SECOND_VESSEL),
      createEstimate('DEPA', 'NLRTM', 33, THIRD_VESSEL),
      createEstimate('ARRI', 'DEHAM', 35, THIRD_VESSEL),
      createEstimate('DEPA', 'CNSHA', 5, directVessel, NEWER),
      createEstimate('ARRI', 'DEHAM', 33, directVessel, NEWER),
    ];

    expect(listPlans(events)).toEqual(['DEPA CNSHA', 'ARRI DEHAM']);
  });
});

describe('a diversion', () => {
  test('announced by a newer estimate replaces the destination', () => {
    const events = [...DEPARTED, ...DIRECT_PLAN, createEstimate('ARRI', 'DEBRV', 29, NEWER)];

    expect(listPlans(events)).toEqual(['ARRI DEBRV']);
  });

  test('shown by a discharge elsewhere removes the planned arrival', () => {
    const events = [...DEPARTED, ...DIRECT_PLAN, createActual('DISC', 'DEBRV', 28)];

    expect(listPlans(events)).toEqual([]);
    expect(deriveContainer(events)).toMatchObject({ status: 'DISCHARGED', legsTotal: 1 });
  });

  test('to another hub keeps the destination', () => {
    const events = [...DEPARTED, ...HUB_PLAN, createActual('DISC', 'MYTPP', 7)];

    expect(listPlans(events)).toEqual(['ARRI DEHAM']);
    expect(deriveContainer(events)).toMatchObject({ status: 'TRANSSHIPMENT', legsTotal: 2 });
  });

  test("to another hub drops the old connection's ETA once the container moves on", () => {
    const events = [
      ...DEPARTED,
      ...HUB_PLAN,
      createActual('DISC', 'MYTPP', 7),
      createActual('LOAD', 'MYTPP', 9, THIRD_VESSEL),
    ];

    expect(deriveContainer(events)).toMatchObject({ eta: undefined, legsTotal: 2 });
  });

  test('straight to the destination removes the hub', () => {
    const events = [...DEPARTED, ...HUB_PLAN, createActual('DISC', 'DEHAM', 30)];

    expect(listPlans(events)).toEqual([]);
  });

  test('to an unplanned hub keeps the new onward leg', () => {
    const events = [
      ...DEPARTED,
      ...DIRECT_PLAN,
      createActual('DISC', 'NLRTM', 28),
      createEstimate('ARRI', 'DEHAM', 33, SECOND_VESSEL, NEWER),
    ];

    expect(deriveContainer(events)).toMatchObject({ status: 'TRANSSHIPMENT', eta: getDayTime(33) });
  });

  test('to an unplanned hub can be announced while the container is at sea', () => {
    const newPlan = [
      createEstimate('ARRI', 'NLRTM', 28, NEWER),
      createEstimate('DEPA', 'NLRTM', 31, SECOND_VESSEL, NEWER),
      createEstimate('ARRI', 'DEHAM', 33, SECOND_VESSEL, NEWER),
    ];

    expect(listPlans([...DEPARTED, ...DIRECT_PLAN, ...newPlan])).toEqual([
      'ARRI NLRTM',
      'DEPA NLRTM',
      'ARRI DEHAM',
    ]);
  });
});

describe('an overdue plan', () => {
  test('stays a plan, so a missed connection still marks the hub', () => {
    const events = [...DEPARTED, ...HUB_PLAN, createActual('DISC', 'SGSIN', 14)];

    expect(listPlans(events)).toEqual(['DEPA SGSIN', 'ARRI DEHAM']);
    expect(deriveContainer(events).status).toBe('TRANSSHIPMENT');
  });

  test('leaves once the container is beyond it', () => {
    const events = [
      createPlan('GTIN', 'CNSHA', 0),
      createPlan('LOAD', 'CNSHA', 1),
      createActual('DEPA', 'CNSHA', 2),
    ];

    expect(listPlans(events)).toEqual([]);
  });

  test('for a discharge leaves when the arrival is delayed beyond it', () => {
    const events = [
      ...DEPARTED,
      createPlan('DISC', 'DEHAM', 31),
      createEstimate('ARRI', 'DEHAM', 34),
    ];

    expect(listPlans(events)).toEqual(['ARRI DEHAM']);
  });

  test('for a connection gives no ETA earlier than the delayed arrival at its hub', () => {
    const events = [...DEPARTED, ...HUB_PLAN, createEstimate('ARRI', 'SGSIN', 36, NEWER)];

    expect(deriveContainer(events)).toMatchObject({
      etaLocation: { locode: 'SGSIN' },
      destination: { locode: 'DEHAM' },
      legsTotal: 2,
    });
  });

  test('for a connection still marks the hub after a departure later than all of it', () => {
    const events = [
      ...HUB_PLAN,
      createActual('DEPA', 'CNSHA', 36),
      createEstimate('ARRI', 'SGSIN', 42, NEWER),
    ];

    expect(deriveContainer(events)).toMatchObject({
      destination: { locode: 'DEHAM' },
      legsTotal: 2,
    });
  });
});
