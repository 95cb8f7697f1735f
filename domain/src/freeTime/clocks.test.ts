import {
  createClockTariff,
  createImportContainer,
  createTerms,
} from '../../../test/support/tariffFixtures';
import { computeClocks } from './clocks';
import { findUrgentClock } from './urgentClock';

/** 5 December 2026 is a Saturday. */
const getDate = (day: number) => `2026-12-${String(day).padStart(2, '0')}`;
const getTime = (day: number) => `${getDate(day)}T10:00:00+01:00`;

const DETENTION = createClockTariff({
  kind: 'DETENTION',
  freeDays: 4,
  tiers: [{ fromDay: 5, amount: 60 }],
});
const SEPARATE_TARIFFS = [createClockTariff(), DETENTION];

/** The container is discharged on 5 December unless `milestones` says otherwise. */
function computeTestClocks({
  milestones = {},
  container = {},
  today = 5,
  contractFreeDays = {},
  assumedDates = undefined,
  ...terms
}) {
  return computeClocks(
    createImportContainer({ availableAt: getTime(5), ...milestones }, container),
    { terms: createTerms(terms), contractFreeDays, today: getDate(today) },
    assumedDates,
  );
}

describe('published cases', () => {
  test('discharged on the 5th with 7 free days and collected on the 15th: 4 days are charged', () => {
    const [clock] = computeTestClocks({ milestones: { gateOutAt: getTime(15) }, today: 20 });

    expect(clock).toMatchObject({ lastFreeDay: '2026-12-11', chargeLines: [{ dayCount: 4 }] });
  });

  test('12 contract free days do not shift the tiers: 8 × 80 + 3 × 120', () => {
    const tiers = [
      { fromDay: 8, toDay: 20, amount: 80 },
      { fromDay: 21, amount: 120 },
    ];
    const [clock] = computeTestClocks({
      tariffs: [createClockTariff({ kind: 'COMBINED', tiers })],
      milestones: { availableAt: getTime(1), gateOutAt: getTime(10), emptyReturnAt: getTime(23) },
      contractFreeDays: { COMBINED: 12 },
      today: 30,
    });

    expect(clock.chargeLines).toMatchObject([
      { dayCount: 8, dailyRate: 80 },
      { dayCount: 3, dailyRate: 120 },
    ]);
    expect(clock.amount).toBe(1000);
  });

  test('7 free days, 7 days at 45, then 80: 17 days cost 555', () => {
    const [clock] = computeTestClocks({ today: 21 });

    expect(clock).toMatchObject({ daysUsed: 17, amount: 555 });
  });
});

describe('counting', () => {
  test.each([
    { today: 5, daysLeft: 6, amount: 0 },
    { today: 11, daysLeft: 0, amount: 0 },
    { today: 12, daysLeft: -1, amount: 45 },
  ])('on day $today of December, daysLeft is $daysLeft', ({ today, ...expected }) => {
    expect(computeTestClocks({ today })).toMatchObject([{ status: 'RUNNING', ...expected }]);
  });

  test.each(['2026-12-05T23:30:00-08:00', '2026-12-05T00:30:00+13:00'])(
    'a discharge at %s starts on its local date',
    (availableAt) => {
      expect(computeTestClocks({ milestones: { availableAt } })[0].startDate).toBe('2026-12-05');
    },
  );

  test('detention starts the day after gate-out, which stops demurrage', () => {
    const clocks = computeTestClocks({
      tariffs: SEPARATE_TARIFFS,
      milestones: { gateOutAt: getTime(9) },
      today: 15,
    });

    expect(clocks).toMatchObject([
      { kind: 'DEMURRAGE', status: 'STOPPED', daysUsed: 5, daysLeft: undefined },
      { kind: 'DETENTION', startDate: '2026-12-10', lastFreeDay: '2026-12-13', amount: 120 },
    ]);
  });

  test('a return on the day of gate-out uses no detention day', () => {
    const milestones = { gateOutAt: getTime(9), emptyReturnAt: getTime(9) };

    expect(computeTestClocks({ tariffs: [DETENTION], milestones })).toMatchObject([
      { status: 'STOPPED', daysUsed: 0 },
    ]);
  });

  test('a combined clock keeps running after gate-out', () => {
    const clocks = computeTestClocks({
      tariffs: [createClockTariff({ kind: 'COMBINED' })],
      milestones: { gateOutAt: getTime(9) },
      today: 13,
    });

    expect(clocks).toMatchObject([{ status: 'RUNNING', amount: 90 }]);
  });

  test('chargeable days before the first tier take its rate', () => {
    const [clock] = computeTestClocks({ contractFreeDays: { DEMURRAGE: 0 }, today: 7 });

    expect(clock.chargeLines).toMatchObject([{ fromDay: 1, toDay: 3, dailyRate: 45 }]);
  });

  test('a working-day tariff skips the weekend and holidays', () => {
    const [clock] = computeTestClocks({
      tariffs: [createClockTariff({ dayCounting: 'WORKING' })],
      calendar: { weekendDays: ['SAT', 'SUN'], holidays: ['2026-12-08'] },
      today: 21,
    });

    expect(clock).toMatchObject({ lastFreeDay: '2026-12-16', daysUsed: 10, amount: 135 });
  });

  test('a holiday on a Friday and Saturday weekend is skipped once', () => {
    const [clock] = computeTestClocks({
      tariffs: [createClockTariff({ dayCounting: 'WORKING' })],
      calendar: { weekendDays: ['FRI', 'SAT'], holidays: ['2026-12-11', '2026-12-13'] },
      today: 20,
    });

    expect(clock).toMatchObject({ lastFreeDay: '2026-12-15', daysUsed: 10, amount: 135 });
  });

  test('contract free days beyond the first tier leave only the later rate', () => {
    const [clock] = computeTestClocks({ contractFreeDays: { DEMURRAGE: 16 }, today: 22 });

    expect(clock.chargeLines).toMatchObject([{ fromDay: 17, toDay: 18, amount: 160 }]);
  });

  test('a calendar-day tariff ignores the working calendar', () => {
    const calendar = { weekendDays: ['SAT', 'SUN'], holidays: ['2026-12-08'] };

    expect(computeTestClocks({ calendar })[0].lastFreeDay).toBe('2026-12-11');
  });

  test('a forecast accrues nothing, even after the ETA has passed', () => {
    expect(computeTestClocks({ milestones: { isForecast: true }, today: 20 })).toMatchObject([
      { status: 'FORECAST', lastFreeDay: '2026-12-11', daysLeft: undefined, amount: 0 },
    ]);
  });

  test('assumed dates price both clocks of a container that has not arrived', () => {
    const clocks = computeTestClocks({
      tariffs: SEPARATE_TARIFFS,
      milestones: { isForecast: true },
      today: 1,
      assumedDates: { gateOutOn: getDate(15), emptyReturnOn: getDate(20) },
    });

    expect(clocks.map(({ amount }) => amount)).toEqual([180, 60]);
  });

  test.each([
    ['delivered', { container: { status: 'DELIVERED' } }],
    ['returned', { milestones: { emptyReturnAt: getTime(12) } }],
  ])('a container %s with no gate-out has no separate clocks', (_name, options) => {
    expect(computeTestClocks({ tariffs: SEPARATE_TARIFFS, today: 30, ...options })).toEqual([]);
  });

  test('a container without import milestones has no clock', () => {
    expect(computeTestClocks({ container: { importMilestones: undefined } })).toEqual([]);
  });
});

describe('tariff selection', () => {
  test.each([
    [{ direction: 'IMPORT' }, {}],
    [{ containerType: '40HC' }, { direction: 'IMPORT' }],
    [{ port: 'NLRTM' }, { containerType: '40HC', direction: 'IMPORT' }],
  ])('%j outranks %j', (specificScope, generalScope) => {
    const expected = createClockTariff({}, specificScope);
    const tariffs = [createClockTariff({}, generalScope), expected];

    expect(computeTestClocks({ tariffs })[0].tariff).toBe(expected);
  });

  test("a port's combined tariff replaces the country's separate ones", () => {
    const tariffs = [
      ...SEPARATE_TARIFFS,
      createClockTariff({ kind: 'COMBINED' }, { port: 'NLRTM' }),
    ];

    expect(computeTestClocks({ tariffs, milestones: { gateOutAt: getTime(6) } })).toMatchObject([
      { kind: 'COMBINED' },
    ]);
  });

  test('a clock keeps the tariff that was valid when it started', () => {
    const expected = createClockTariff({}, { validTo: getDate(5) });
    const tariffs = [createClockTariff({}, { validFrom: getDate(6) }), expected];

    expect(computeTestClocks({ tariffs, today: 20 })[0].tariff).toBe(expected);
  });

  test.each(['22G1', '45U1', ''])('a 40HC tariff gives no figure for isoType "%s"', (isoType) => {
    const tariffs = [createClockTariff({}, { containerType: '40HC' })];

    expect(computeTestClocks({ tariffs, container: { isoType } })).toEqual([]);
  });
});

describe('findUrgentClock', () => {
  test('returns the earliest deadline with the amount of all clocks', () => {
    const clocks = [
      ...computeTestClocks({ today: 13 }),
      ...computeTestClocks({ today: 13, milestones: { availableAt: getTime(3) } }),
    ];

    expect(findUrgentClock(clocks)).toMatchObject({
      lastFreeDay: getDate(9),
      daysLeft: -4,
      amount: 270,
    });
  });

  test('keeps the demurrage in the amount once detention runs', () => {
    const clocks = computeTestClocks({
      tariffs: SEPARATE_TARIFFS,
      milestones: { gateOutAt: getTime(15) },
      today: 20,
    });

    expect(findUrgentClock(clocks)).toMatchObject({ kind: 'DETENTION', amount: 4 * 45 + 60 });
  });

  test('ignores forecasts and stopped clocks', () => {
    const clocks = [
      ...computeTestClocks({ milestones: { isForecast: true } }),
      ...computeTestClocks({ milestones: { gateOutAt: getTime(15) } }),
    ];

    expect(findUrgentClock(clocks)).toBeUndefined();
  });
});
