import { createClockTariff, createTariff } from '../../../test/support/tariffFixtures';
import { groupCharges } from './chargeGroups';

const MARCH = createTariff({ validFrom: '2027-03-01', validTo: '2027-03-31' });
const APRIL = createTariff({ validFrom: '2027-04-01' });

test('a tariff is current on its last day, and its successor is announced', () => {
  expect(groupCharges([MARCH, APRIL], '2027-03-31')).toMatchObject([
    { current: [[MARCH]], announced: [[APRIL]] },
  ]);
});

test('an expired tariff is omitted', () => {
  expect(groupCharges([MARCH, APRIL], '2027-04-01')).toMatchObject([
    { current: [[APRIL]], announced: [] },
  ]);
});

test.each([{ direction: 'IMPORT' }, { trade: 'Africa' }, { port: 'NLRTM' }])(
  '%j makes a separate charge',
  (scope) => {
    expect(groupCharges([createTariff(), createTariff(scope)], '2027-04-01')).toHaveLength(2);
  },
);

test('container types share a price list only when their tiers start on the same days', () => {
  const dryTariffs = ['20DV', '40HC'].map((containerType) =>
    createClockTariff({}, { containerType }),
  );
  const reeferTariff = createClockTariff(
    { freeDays: 3, tiers: [{ fromDay: 4, amount: 150 }] },
    { containerType: '40RH' },
  );

  const [charge] = groupCharges([...dryTariffs, reeferTariff], '2027-04-01');

  expect(charge.current).toEqual([dryTariffs, [reeferTariff]]);
});
