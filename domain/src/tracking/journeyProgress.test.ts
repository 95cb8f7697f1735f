import {
  AT_CUSTOMER,
  BY_RAIL,
  BY_TRUCK,
  createActual,
  createEstimate,
  createPlan,
  deriveContainer,
  EMPTY,
  getDayTime,
  SECOND_VESSEL,
} from '../../../test/support/trackingEvents';

const OCEAN_LEG = [
  createActual('LOAD', 'CNSHA', 1),
  createActual('DEPA', 'CNSHA', 2),
  createActual('ARRI', 'DEHAM', 30),
  createActual('DISC', 'DEHAM', 31),
];

describe('a journey with a hub and a rail leg', () => {
  const steps = [
    [createActual('GTOT', 'CNSHA', 0, EMPTY), 'Gate out, empty', 'BOOKED', 0],
    [createActual('GTIN', 'CNSHA', 2), 'Gate in, full', 'GATE_IN', 0],
    [createActual('LOAD', 'CNSHA', 4), 'Loaded', 'LOADED', 0],
    [createActual('DEPA', 'CNSHA', 5), 'Vessel departed', 'IN_TRANSIT', 0],
    [createActual('ARRI', 'SGSIN', 10), 'Vessel arrived', 'IN_TRANSIT', 1],
    [createActual('DISC', 'SGSIN', 11), 'Discharged for transshipment', 'TRANSSHIPMENT', 1],
    [createActual('LOAD', 'SGSIN', 14, SECOND_VESSEL), 'Loaded', 'TRANSSHIPMENT', 1],
    [createActual('DEPA', 'SGSIN', 15, SECOND_VESSEL), 'Vessel departed', 'IN_TRANSIT', 1],
    [createActual('ARRI', 'DEHAM', 40, SECOND_VESSEL), 'Vessel arrived', 'IN_TRANSIT', 2],
    [createActual('DISC', 'DEHAM', 41, SECOND_VESSEL), 'Discharged', 'TRANSSHIPMENT', 2],
    [createActual('GTOT', 'DEHAM', 42, BY_RAIL), 'Gate out to rail, full', 'IN_TRANSIT', 2],
    [createActual('DEPA', 'DEHAM', 43, BY_RAIL), 'Departed by rail', 'IN_TRANSIT', 2],
    [createActual('ARRI', 'DEMUC', 44, BY_RAIL), 'Arrived by rail', 'DISCHARGED', 3],
    [createActual('GTIN', 'DEMUC', 45, BY_RAIL), 'Gate in by rail, full', 'DISCHARGED', 3],
    [createActual('GTOT', 'DEMUC', 47), 'Gate out, full', 'DELIVERED', 3],
    [createActual('GTIN', 'DEMUC', 50, EMPTY), 'Empty returned', 'DELIVERED', 3],
  ] as const;
  const actuals = steps.map(([event]) => event);
  const plans = actuals.map((event) => ({ ...event, classifier: 'PLN' as const }));

  test.each(steps.map(([, ...expected], index) => [index + 1, ...expected] as const))(
    'step %i, "%s", gives %s with %i legs done',
    (stepCount, description, status, legsDone) => {
      const container = deriveContainer([...plans, ...actuals.slice(0, stepCount)]);

      expect(container).toMatchObject({
        status,
        legsDone,
        legsTotal: 3,
        lastEvent: { description },
        origin: { locode: 'CNSHA' },
        destination: { locode: 'DEMUC' },
        eta: getDayTime(44),
      });
      expect(container.events).toHaveLength(steps.length);
    },
  );

  test('the free-time clock starts at the inland terminal, not at the port', () => {
    expect(deriveContainer(actuals).importMilestones).toMatchObject({
      terminal: { locode: 'DEMUC' },
      availableAt: getDayTime(44),
      isForecast: false,
      gateOutAt: getDayTime(47),
      emptyReturnAt: getDayTime(50),
    });
  });

  test('the clock is a forecast from the ETA while the container is at a hub', () => {
    expect(deriveContainer([...plans, ...actuals.slice(0, 10)]).importMilestones).toMatchObject({
      terminal: { locode: 'DEMUC' },
      availableAt: getDayTime(44),
      isForecast: true,
    });
  });
});

describe('delivery', () => {
  test('the final discharge starts the clock and is no delivery', () => {
    expect(deriveContainer(OCEAN_LEG)).toMatchObject({
      status: 'DISCHARGED',
      legsDone: 1,
      legsTotal: 1,
      importMilestones: { availableAt: getDayTime(31), isForecast: false },
    });
  });

  test.each(['RAIL', 'BARGE'] as const)('a gate-out to %s is no delivery and no leg', (mode) => {
    expect(
      deriveContainer([...OCEAN_LEG, createActual('GTOT', 'DEHAM', 33, { mode })]),
    ).toMatchObject({
      status: 'IN_TRANSIT',
      legsTotal: 1,
      importMilestones: undefined,
    });
  });

  test('a truck gate-out is no delivery while a rail leg is planned', () => {
    const events = [
      ...OCEAN_LEG,
      createActual('GTOT', 'DEHAM', 33),
      createEstimate('ARRI', 'DEMUC', 36, BY_RAIL),
    ];

    expect(deriveContainer(events)).toMatchObject({ status: 'IN_TRANSIT', legsTotal: 2 });
  });

  test('a laden gate-in at a rail ramp is no empty return', () => {
    const events = [
      ...OCEAN_LEG,
      createActual('GTOT', 'DEHAM', 33),
      createActual('GTIN', 'DEHAM', 33.1, { facilityType: 'RAMP' }),
    ];

    expect(deriveContainer(events)).toMatchObject({ status: 'IN_TRANSIT', deliveredAt: undefined });
  });

  test('an inland terminal known only by its gate events is the destination', () => {
    const container = deriveContainer([
      ...OCEAN_LEG,
      createActual('GTOT', 'DEHAM', 33, BY_RAIL),
      createActual('GTIN', 'DEMUC', 35, BY_RAIL, { facilityType: 'RAMP' }),
      createActual('GTOT', 'DEMUC', 37),
    ]);

    expect(container).toMatchObject({
      deliveredAt: getDayTime(37),
      destination: { locode: 'DEMUC' },
      importMilestones: { availableAt: getDayTime(35) },
    });
  });

  test('the gate-out is no delivery while a door delivery is planned', () => {
    const events = [
      ...OCEAN_LEG,
      createActual('GTOT', 'DEHAM', 33),
      createPlan('DROP', 'DEBER', 34, AT_CUSTOMER),
    ];

    expect(deriveContainer(events)).toMatchObject({
      status: 'IN_TRANSIT',
      eta: getDayTime(34),
      destination: { locode: 'DEBER' },
    });
  });

  test('a planned truck leg to the door does not make the port a hub', () => {
    const events = [...OCEAN_LEG, createPlan('ARRI', 'DEBER', 34, AT_CUSTOMER)];

    expect(deriveContainer(events)).toMatchObject({
      status: 'DISCHARGED',
      legsDone: 1,
      legsTotal: 2,
    });
  });

  test('a truck leg to the door delivers on arrival and leaves the clock at the port', () => {
    const container = deriveContainer([
      ...OCEAN_LEG,
      createActual('GTOT', 'DEHAM', 33),
      createActual('DEPA', 'DEHAM', 33.1, BY_TRUCK),
      createActual('ARRI', 'DEBER', 34, AT_CUSTOMER),
    ]);

    expect(container).toMatchObject({
      deliveredAt: getDayTime(34),
      lastEvent: { description: 'Delivered' },
      legsTotal: 2,
      importMilestones: { terminal: { locode: 'DEHAM' }, gateOutAt: getDayTime(33) },
    });
  });

  test('a truck that arrives at an unspecified facility after the voyage has delivered', () => {
    const container = deriveContainer([
      ...OCEAN_LEG,
      createActual('GTOT', 'DEHAM', 33),
      createActual('ARRI', 'DEBER', 34, BY_TRUCK),
    ]);

    expect(container).toMatchObject({
      deliveredAt: getDayTime(34),
      importMilestones: { terminal: { locode: 'DEHAM' } },
    });
  });

  test("a truck's arrival at the shipper is no delivery", () => {
    expect(deriveContainer([createActual('ARRI', 'CNSZH', 0, AT_CUSTOMER)]).status).toBe('BOOKED');
  });

  test('an empty return after the discharge implies the delivery', () => {
    expect(deriveContainer([...OCEAN_LEG, createActual('GTIN', 'DEHAM', 40, EMPTY)])).toMatchObject(
      {
        status: 'DELIVERED',
        deliveredAt: getDayTime(40),
      },
    );
  });

  test('a cancelled export is not delivered by its empty return', () => {
    const events = [
      createActual('GTIN', 'CNSHA', 1),
      createActual('GTOT', 'CNSHA', 2),
      createActual('GTIN', 'CNSHA', 4, EMPTY),
    ];

    expect(deriveContainer(events).status).toBe('UNKNOWN');
  });

  test('a gate-out delivers although the feed omitted the arrival and the discharge', () => {
    const events = [
      createActual('LOAD', 'CNSHA', 1),
      createEstimate('ARRI', 'DEHAM', 30),
      createActual('GTOT', 'DEHAM', 33),
    ];

    expect(deriveContainer(events)).toMatchObject({ status: 'DELIVERED', legsDone: 1 });
  });
});

describe('legs', () => {
  test('an intermediate call of the same vessel makes no leg', () => {
    const events = [
      ...OCEAN_LEG,
      createActual('ARRI', 'LKCMB', 12),
      createActual('DEPA', 'LKCMB', 13),
    ];

    expect(deriveContainer(events).legsTotal).toBe(1);
  });

  test('a load stamped after the departure does not take the container back to port', () => {
    const events = [createActual('DEPA', 'CNSHA', 2), createActual('LOAD', 'CNSHA', 2.1)];

    expect(deriveContainer(events)).toMatchObject({ status: 'IN_TRANSIT', legsTotal: 1 });
  });

  test('an arrival stamped after the discharge does not put the container back on board', () => {
    const events = [
      createActual('LOAD', 'CNSHA', 1),
      createActual('DISC', 'DEHAM', 30),
      createActual('ARRI', 'DEHAM', 30.1),
    ];

    expect(deriveContainer(events)).toMatchObject({ status: 'DISCHARGED', legsTotal: 1 });
  });
});
