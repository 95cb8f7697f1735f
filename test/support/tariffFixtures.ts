import { createContainer } from './shipmentFixtures';

let tariffCount = 0;

export const UTC_SCHEDULE = ['2020-01-01T00:00:00+00:00'];

export function createTariff(overrides = {}) {
  return {
    id: String(++tariffCount),
    kind: 'LOCAL_CHARGE',
    country: 'NL',
    name: 'Terminal handling',
    amount: 265,
    currency: 'EUR',
    unit: 'CONTAINER',
    validFrom: '2020-01-01',
    ...overrides,
  };
}

/** By default: demurrage with 7 free calendar days, 7 days at 45, then 80. */
export function createClockTariff(ruleOverrides = {}, overrides = {}) {
  const clock = {
    kind: 'DEMURRAGE',
    freeDays: 7,
    dayCounting: 'CALENDAR',
    tiers: [
      { fromDay: 8, toDay: 14, amount: 45 },
      { fromDay: 15, amount: 80 },
    ],
    ...ruleOverrides,
  };
  const amount = clock.tiers[0].amount;
  return createTariff({ kind: 'DND', name: 'Demurrage', unit: 'DAY', amount, clock, ...overrides });
}

export function createTerms(overrides = {}) {
  return { tariffs: [createClockTariff()], offsetSchedule: UTC_SCHEDULE, ...overrides };
}

/** A 40' HC whose final terminal is Rotterdam. */
export function createImportContainer(milestones, overrides = {}) {
  const terminal = { name: 'Rotterdam', locode: 'NLRTM' };
  return createContainer({
    status: 'DISCHARGED',
    importMilestones: { terminal, isForecast: false, ...milestones },
    ...overrides,
  });
}
