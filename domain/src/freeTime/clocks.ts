import { addDays, countDaysBetween, getLocalDate } from '../common/calendar';
import type { ContainerType } from '../common/containerType';
import type { LocalDate } from '../common/primitives';
import { getContainerType } from '../shipments/isoType';
import type { Container } from '../shipments/shipment';
import type { ClockKind } from '../tariffs/tariff';
import { computeChargeLines, sumAmounts, type ChargeLine } from './charges';
import { findClockTariff, type ClockTariff } from './clockTariff';
import { countWorkingDays, EVERY_DAY_CALENDAR, getDateOfWorkingDay } from './dayCounting';
import type { FreeTimeTerms } from './freeTimeEndpoints';

/** A container's import milestones as local dates. */
export interface ImportDates {
  availableOn: LocalDate;
  isForecast: boolean;
  gateOutOn?: LocalDate;
  emptyReturnOn?: LocalDate;
}

export type ContractFreeDays = Partial<Record<ClockKind, number>>;

export interface ClockContext {
  terms: FreeTimeTerms;
  contractFreeDays: ContractFreeDays;
  /** At the terminal. */
  today: LocalDate;
}

export interface Clock {
  kind: ClockKind;
  containerNumber: string;
  tariff: ClockTariff;
  status: 'FORECAST' | 'RUNNING' | 'STOPPED';
  startDate: LocalDate;
  stopDate?: LocalDate;
  freeDays: number;
  lastFreeDay: LocalDate;
  /** Calendar days from today to `lastFreeDay`. Only a running clock has them. */
  daysLeft?: number;
  /** Calendar or working days, as the tariff counts them. */
  daysUsed: number;
  chargeLines: ChargeLine[];
  amount: number;
  currency: string;
}

type ClockPeriod = Pick<Clock, 'tariff' | 'status' | 'startDate' | 'stopDate'>;

export function getImportDates({ importMilestones }: Container): ImportDates | undefined {
  if (!importMilestones) return undefined;
  const { availableAt, isForecast, gateOutAt, emptyReturnAt } = importMilestones;
  return {
    availableOn: getLocalDate(availableAt),
    isForecast,
    gateOutOn: gateOutAt && getLocalDate(gateOutAt),
    emptyReturnOn: emptyReturnAt && getLocalDate(emptyReturnAt),
  };
}

function createPeriod(
  tariff: ClockTariff,
  startDate: LocalDate,
  stopDate: LocalDate | undefined,
  isForecast: boolean,
): ClockPeriod {
  const openStatus = isForecast ? 'FORECAST' : 'RUNNING';
  return { tariff, startDate, stopDate, status: stopDate ? 'STOPPED' : openStatus };
}

function findPeriods(
  { availableOn, isForecast, gateOutOn, emptyReturnOn }: ImportDates,
  isDelivered: boolean,
  containerType: ContainerType | undefined,
  { tariffs }: FreeTimeTerms,
): ClockPeriod[] {
  const tariff = findClockTariff(tariffs, ['DEMURRAGE', 'COMBINED'], containerType, availableOn);
  if (tariff?.clock.kind === 'COMBINED') {
    return [createPeriod(tariff, availableOn, emptyReturnOn, isForecast && !gateOutOn)];
  }
  // The container left the terminal on an unknown date, so separate clocks cannot be counted.
  if (!gateOutOn && (isDelivered || emptyReturnOn)) return [];

  const periods = tariff ? [createPeriod(tariff, availableOn, gateOutOn, isForecast)] : [];
  if (!gateOutOn) return periods;
  const detentionStart = addDays(gateOutOn, 1);
  const detentionTariff = findClockTariff(tariffs, ['DETENTION'], containerType, detentionStart);
  if (!detentionTariff) return periods;
  return [...periods, createPeriod(detentionTariff, detentionStart, emptyReturnOn, false)];
}

function computeClock(
  containerNumber: string,
  period: ClockPeriod,
  { terms, contractFreeDays, today }: ClockContext,
): Clock {
  const { tariff, status, startDate, stopDate = today } = period;
  const { kind, dayCounting, tiers } = tariff.clock;
  const calendar = (dayCounting === 'WORKING' && terms.calendar) || EVERY_DAY_CALENDAR;
  const freeDays = contractFreeDays[kind] ?? tariff.clock.freeDays;
  const lastFreeDay = getDateOfWorkingDay(startDate, freeDays, calendar);
  const daysUsed = status === 'FORECAST' ? 0 : countWorkingDays(startDate, stopDate, calendar);
  const chargeLines = computeChargeLines(tiers, freeDays, daysUsed);
  return {
    ...period,
    kind,
    containerNumber,
    freeDays,
    lastFreeDay,
    daysLeft: status === 'RUNNING' ? countDaysBetween(today, lastFreeDay) : undefined,
    daysUsed,
    chargeLines,
    amount: sumAmounts(chargeLines),
    currency: tariff.currency,
  };
}

/**
 * The container's clocks, in the order in which they run. Empty where no tariff fits.
 * `assumedDates` replace its milestones, to price a pick-up or return that has not happened.
 */
export function computeClocks(
  container: Container,
  context: ClockContext,
  assumedDates?: Pick<ImportDates, 'gateOutOn' | 'emptyReturnOn'>,
): Clock[] {
  const dates = getImportDates(container);
  if (!dates) return [];
  const periods = findPeriods(
    { ...dates, ...assumedDates },
    container.status === 'DELIVERED',
    getContainerType(container.isoType),
    context.terms,
  );
  return periods.map((period) => computeClock(container.number, period, context));
}
