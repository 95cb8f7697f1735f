import {
  BOOKING_PLAN,
  BY_DOCUMENT,
  BY_TRUCK,
  createActual,
  createEstimate,
  deriveContainer,
  deriveShipment,
  FOURTH_VESSEL,
  getDayTime,
  listPlans,
  NEWER,
  OF_SIBLING,
  SIBLING,
  THIRD_VESSEL,
} from '../../../test/support/trackingEvents';

const SIBLING_ROLLED = [
  ...BOOKING_PLAN,
  createActual('GTIN', 'CNSHA', 0, OF_SIBLING),
  createActual('LOAD', 'CNSHA', 1),
];

function createSiblingPlan(hubArrivalDay: number) {
  return [
    createEstimate('DEPA', 'CNSHA', 5, BY_DOCUMENT, THIRD_VESSEL, NEWER),
    createEstimate('ARRI', 'SGSIN', hubArrivalDay, BY_DOCUMENT, THIRD_VESSEL, NEWER),
    createEstimate('DEPA', 'SGSIN', 19, BY_DOCUMENT, FOURTH_VESSEL, NEWER),
    createEstimate('ARRI', 'DEHAM', 42, BY_DOCUMENT, FOURTH_VESSEL, NEWER),
  ];
}

test("a container rolled at the origin does not keep its sibling's second leg", () => {
  expect(listPlans(SIBLING_ROLLED, SIBLING)).toEqual([]);
});

test.each([
  ['planned', []],
  ['loaded', [createActual('LOAD', 'CNSHA', 4, OF_SIBLING, THIRD_VESSEL)]],
])('each part keeps its own connection when the rolled container is %s again', (_title, loads) => {
  expect(
    deriveShipment([...SIBLING_ROLLED, ...createSiblingPlan(15), ...loads]).containers,
  ).toMatchObject([
    { eta: getDayTime(35), legsTotal: 2 },
    { eta: getDayTime(42), legsTotal: 2 },
  ]);
});

test('a newer connection applies to both parts when both were in time for the old one', () => {
  expect(deriveShipment([...SIBLING_ROLLED, ...createSiblingPlan(11)]).containers).toMatchObject([
    { eta: getDayTime(42) },
    { eta: getDayTime(42) },
  ]);
});

test('a replaced plan does not return while the new vessel has loaded only one container', () => {
  const events = [
    ...BOOKING_PLAN,
    ...createSiblingPlan(15),
    createActual('GTIN', 'CNSHA', 0),
    createActual('LOAD', 'CNSHA', 4, OF_SIBLING, THIRD_VESSEL),
  ];

  expect(listPlans(events)).toEqual([]);
});

test("a container that leaves its sibling's hub by truck is delivered there", () => {
  const events = [
    ...[{}, OF_SIBLING].flatMap((owner) => [
      createActual('LOAD', 'CNSHA', 1, owner),
      createActual('DISC', 'SGSIN', 8, owner),
    ]),
    createActual('LOAD', 'SGSIN', 11, OF_SIBLING, THIRD_VESSEL),
    createActual('GTOT', 'SGSIN', 12, BY_TRUCK),
  ];

  expect(deriveContainer(events)).toMatchObject({
    status: 'DELIVERED',
    destination: { locode: 'SGSIN' },
  });
});
