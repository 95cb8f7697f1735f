import { CONTAINER_TYPE_LABELS, containerTypeSchema } from '@fairlead/domain/common/containerType';
import type { Charge, PriceList } from '@fairlead/domain/tariffs/chargeGroups';
import {
  DAY_UNIT_LABELS,
  DIRECTION_LABELS,
  formatDayRange,
  type ClockKind,
  type Tariff,
  type TariffKind,
} from '@fairlead/domain/tariffs/tariff';
import type { DateFormatter } from '../../utils/dateFormat';
import { formatCount, formatMoney } from '../../utils/numberFormat';
import { joinDetails } from '../shipments/shipmentText';

export const TARIFF_KIND_TITLES: Record<TariffKind, string> = {
  SURCHARGE: 'Trade Surcharges',
  LOCAL_CHARGE: 'Local Charges & Service Fees',
  DND: 'Detention & Demurrage',
};

const UNIT_LABELS: Record<string, string> = {
  CONTAINER: 'Per container',
  TEU: 'Per TEU',
  BL: 'Per B/L',
  DAY: 'Per day',
  PERCENT: 'Share of the freight',
};

const CLOCK_DESCRIPTIONS: Record<ClockKind, string> = {
  DEMURRAGE: 'in the terminal',
  DETENTION: 'outside the terminal',
  COMBINED: 'in or outside the terminal',
};

export function formatScope({ code, direction, trade, portName }: Charge): string {
  return joinDetails(code, direction && DIRECTION_LABELS[direction], trade, portName);
}

/** Undefined when `containerType` is absent and `priceList` has no row for a specific type. */
export function formatContainerType(
  { containerType }: Tariff,
  priceList: PriceList,
): string | undefined {
  if (!containerType) return priceList.length > 1 ? 'Other types' : undefined;
  const knownType = containerTypeSchema.safeParse(containerType).data;
  return knownType ? CONTAINER_TYPE_LABELS[knownType] : containerType;
}

export function formatUnit({ unit, clock, currency }: Tariff): string {
  if (!clock) return UNIT_LABELS[unit] ?? unit;
  return `${currency} per ${DAY_UNIT_LABELS[clock.dayCounting]} ${CLOCK_DESCRIPTIONS[clock.kind]}`;
}

export function formatPrice({ amount, currency, unit }: Tariff): string {
  return unit === 'PERCENT' ? `${amount}%` : formatMoney(amount, currency);
}

export function formatValidity(
  { validFrom, validTo }: Tariff,
  { formatDate }: DateFormatter,
): string {
  if (!validTo) return `Valid from ${formatDate(validFrom)}`;
  return `Valid ${formatDate(validFrom)} to ${formatDate(validTo)}`;
}

function formatPriceOrTiers(tariff: Tariff): string {
  if (!tariff.clock) return formatPrice(tariff);
  const tiers = tariff.clock.tiers.map(
    (tier) =>
      `${formatDayRange(tier).toLowerCase()} at ${formatMoney(tier.amount, tariff.currency)}`,
  );
  return [formatCount(tariff.clock.freeDays, 'free day'), ...tiers].join(', ');
}

function formatPriceList(priceList: PriceList, dateFormatter: DateFormatter): string {
  const heading = joinDetails(
    formatUnit(priceList[0]),
    formatValidity(priceList[0], dateFormatter),
  );
  const lines = priceList.map((tariff) =>
    [formatContainerType(tariff, priceList), formatPriceOrTiers(tariff)].filter(Boolean).join(': '),
  );
  return [heading, ...lines].join('\n- ');
}

export function formatShareText(
  title: string,
  charges: Charge[],
  dateFormatter: DateFormatter,
): string {
  const sections = charges.map((charge) =>
    [
      joinDetails(charge.name, formatScope(charge)),
      ...charge.current.map((list) => formatPriceList(list, dateFormatter)),
      ...charge.announced.map((list) => `Announced: ${formatPriceList(list, dateFormatter)}`),
    ].join('\n'),
  );
  return [title, ...sections].join('\n\n');
}
