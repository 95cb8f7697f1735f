import {
  CONTAINER,
  createActual,
  deriveShipment,
  EMPTY,
  NEXT_BOOKING,
  OF_SIBLING,
  SECOND_VESSEL,
} from '../../../test/support/trackingEvents';

const SIBLING_RELEASE = createActual('GTOT', 'CNSHA', 0, EMPTY, OF_SIBLING);
const SIBLING_REBOOKED = [
  createActual('GTIN', 'CNSHA', 1, OF_SIBLING),
  createActual('LOAD', 'CNSHA', 9, OF_SIBLING, SECOND_VESSEL, NEXT_BOOKING),
];

test.each([
  ['returned unused', [SIBLING_RELEASE, createActual('GTIN', 'CNSHA', 1, EMPTY, OF_SIBLING)]],
  [
    'stuffed for another booking',
    [SIBLING_RELEASE, createActual('GTIN', 'CNSHA', 1, OF_SIBLING, NEXT_BOOKING)],
  ],
  ['rebooked at the terminal', SIBLING_REBOOKED],
])('a container that was %s leaves the booking', (_title, siblingEvents) => {
  const { containers } = deriveShipment([createActual('LOAD', 'CNSHA', 2), ...siblingEvents]);

  expect(containers).toMatchObject([{ number: CONTAINER }]);
});

test('a booking whose containers were all rebooked still follows them', () => {
  expect(deriveShipment(SIBLING_REBOOKED)).toMatchObject({ status: 'LOADED', vessel: 'Second' });
});
