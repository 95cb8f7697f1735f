import type { LocalDate } from '../common/primitives';
import { getValidityStatus, type Tariff } from './tariff';

/** Tariffs that differ only in container type and amount, so that one table shows them all. */
export type PriceList = [Tariff, ...Tariff[]];

/** One named charge for one trade, direction and port. */
export interface Charge extends Pick<
  Tariff,
  'id' | 'name' | 'code' | 'trade' | 'direction' | 'portName'
> {
  current: PriceList[];
  announced: PriceList[];
}

/** Hermes has no `Map.groupBy`. Groups keep the order of their first member. */
function groupTariffs(tariffs: Tariff[], getKeyParts: (tariff: Tariff) => unknown[]): PriceList[] {
  const groups = new Map<string, PriceList>();
  for (const tariff of tariffs) {
    const key = JSON.stringify(getKeyParts(tariff));
    const group = groups.get(key);
    if (group) group.push(tariff);
    else groups.set(key, [tariff]);
  }
  return [...groups.values()];
}

function getChargeKeyParts({ name, code, trade, direction, port, clock }: Tariff): unknown[] {
  return [name, code, trade, direction, port, clock?.kind];
}

function getPriceListKeyParts({ validFrom, validTo, unit, currency, clock }: Tariff): unknown[] {
  const tierStarts = clock?.tiers.map(({ fromDay }) => fromDay);
  return [validFrom, validTo, unit, currency, clock?.dayCounting, tierStarts];
}

/** Omits expired tariffs, which a stored copy can still hold. */
export function groupCharges(tariffs: Tariff[], today: LocalDate): Charge[] {
  const unexpired = tariffs.filter((tariff) => getValidityStatus(tariff, today) !== 'EXPIRED');
  return groupTariffs(unexpired, getChargeKeyParts).map((group) => {
    const { id, name, code, trade, direction, portName } = group[0];
    const priceLists = groupTariffs(group, getPriceListKeyParts);
    const current = priceLists.filter(([tariff]) => tariff.validFrom <= today);
    const announced = priceLists
      .filter(([tariff]) => tariff.validFrom > today)
      .sort(([first], [second]) => first.validFrom.localeCompare(second.validFrom));
    return { id, name, code, trade, direction, portName, current, announced };
  });
}
