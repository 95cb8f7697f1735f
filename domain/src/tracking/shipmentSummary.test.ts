import {
  BY_DOCUMENT,
  createActual,
  createEstimate,
  createPlan,
  deriveShipment,
  getDayTime,
  OF_SIBLING,
  SECOND_VESSEL,
} from '../../../test/support/trackingEvents';

const BOTH_DISCHARGED = [{}, OF_SIBLING].flatMap((owner) => [
  createActual('LOAD', 'CNSHA', 1, owner),
  createActual('DISC', 'DEHAM', 30, owner),
]);

describe('a booking with no container', () => {
  const BOOKING_EVENT = { ...BY_DOCUMENT, documentType: 'BKG' };
  const confirmation = createActual('CONF', '', 0, BOOKING_EVENT);

  test('is BOOKED and shows its planned voyage', () => {
    const shipment = deriveShipment([
      confirmation,
      createPlan('DEPA', 'CNSHA', 5, BY_DOCUMENT),
      createPlan('ARRI', 'DEHAM', 35, BY_DOCUMENT),
    ]);

    expect(shipment).toMatchObject({
      status: 'BOOKED',
      containers: [],
      eta: getDayTime(35),
      lastEvent: { description: 'Booking confirmed' },
    });
  });

  test('is no longer BOOKED once it is cancelled', () => {
    expect(deriveShipment([confirmation, createActual('VOID', '', 3, BOOKING_EVENT)]).status).toBe(
      'UNKNOWN',
    );
  });
});

describe('several containers', () => {
  test('give the least advanced status and the latest ETA', () => {
    const shipment = deriveShipment([
      ...BOTH_DISCHARGED.slice(0, 2),
      createActual('DEPA', 'CNSHA', 9, OF_SIBLING, SECOND_VESSEL),
      createEstimate('ARRI', 'DEHAM', 37, OF_SIBLING, SECOND_VESSEL),
    ]);

    expect(shipment).toMatchObject({ status: 'IN_TRANSIT', eta: getDayTime(37), legsDone: 0 });
  });

  test('count a container at a hub as behind one that has left it', () => {
    const events = [
      ...BOTH_DISCHARGED,
      createActual('LOAD', 'DEHAM', 32, SECOND_VESSEL),
      createActual('DEPA', 'DEHAM', 33, SECOND_VESSEL),
    ];

    expect(deriveShipment(events).status).toBe('TRANSSHIPMENT');
  });

  test('are not delivered while one is at the terminal', () => {
    expect(deriveShipment([...BOTH_DISCHARGED, createActual('GTOT', 'DEHAM', 32)])).toMatchObject({
      status: 'DISCHARGED',
      deliveredAt: undefined,
    });
  });

  test('are delivered when the last one is', () => {
    const events = [
      ...BOTH_DISCHARGED,
      createActual('GTOT', 'DEHAM', 34),
      createActual('GTOT', 'DEHAM', 32, OF_SIBLING),
    ];

    expect(deriveShipment(events).deliveredAt).toBe(getDayTime(34));
  });
});
