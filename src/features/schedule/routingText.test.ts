import { createRouting, RAIL_LEG, VESSEL_LEG } from '../../../test/support/routingFixtures';
import { createDateFormatter } from '../../utils/dateFormat';
import { createRoutingSummary, describeWait } from './routingText';

test.each([
  [RAIL_LEG, '2 days 5 h wait in Los Angeles'],
  [{ mode: 'VESSEL', depart: '2027-01-28T06:00:00-08:00' }, '1 day transshipment in Los Angeles'],
  [{ mode: 'TRUCK', depart: VESSEL_LEG.arrive }, '0 h wait in Los Angeles'],
])('describes wait %#', (outboundLeg, expected) => {
  expect(describeWait(VESSEL_LEG, outboundLeg)).toBe(expected);
});

test('the shared summary has the times, legs and cut-offs in the chosen date format', () => {
  const summary = createRoutingSummary(createRouting(), createDateFormatter('DD/MM/YYYY'));

  expect(summary.split('\n')).toEqual([
    'Ningbo to Chicago',
    'Departs 12/01/2027, 18:00',
    'Arrives 04/02/2027, 02:00',
    '23 days · No transshipment · local times',
    '',
    'Ningbo to Los Angeles: Pacific Skua 203E, 12/01/2027 to 27/01/2027',
    'Los Angeles to Chicago: Rail, 29/01/2027 to 04/02/2027',
    '',
    'Documents cut-off in Ningbo: 08/01/2027, 16:00',
    'Gate-in and VGM cut-off in Ningbo: 10/01/2027, 12:00',
  ]);
});
