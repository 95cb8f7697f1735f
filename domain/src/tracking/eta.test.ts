import {
  BOOKING_PLAN,
  createActual,
  createEstimate,
  deriveContainer,
  getDayTime,
  NEWER,
  SECOND_VESSEL,
} from '../../../test/support/trackingEvents';

function createDelayedJourney(hubArrivalDay: number) {
  return [
    ...BOOKING_PLAN,
    createActual('LOAD', 'CNSHA', 1),
    createEstimate('ARRI', 'SGSIN', hubArrivalDay, NEWER),
  ];
}

describe('a delay beyond the connection', () => {
  test('gives the ETA at the hub and keeps the destination', () => {
    expect(deriveContainer(createDelayedJourney(15))).toMatchObject({
      eta: getDayTime(15),
      etaLocation: { locode: 'SGSIN' },
      destination: { locode: 'DEHAM' },
    });
  });

  test('gives no free-time forecast', () => {
    expect(deriveContainer(createDelayedJourney(15)).importMilestones).toBeUndefined();
  });

  test('does not affect a final estimate that the feed has updated since', () => {
    const update = createEstimate('ARRI', 'DEHAM', 40, SECOND_VESSEL, NEWER);

    expect(deriveContainer([...createDelayedJourney(15), update]).eta).toBe(getDayTime(40));
  });

  test('of a few hours keeps the final estimate', () => {
    expect(deriveContainer(createDelayedJourney(12.5)).eta).toBe(getDayTime(35));
  });
});
