import type { ContainerType } from '../common/containerType';
import type { LocalDate } from '../common/primitives';
import { getValidityStatus, type ClockKind, type ClockRules, type Tariff } from '../tariffs/tariff';

export type ClockTariff = Tariff & { clock: ClockRules };

/** A port outranks a container type, which outranks a direction. */
function getSpecificity({ port, containerType, direction }: Tariff): number {
  return (port ? 4 : 0) + (containerType ? 2 : 0) + (direction ? 1 : 0);
}

/** The most specific of a terminal's `tariffs` for one of `kinds`, valid on `startDate`. */
export function findClockTariff(
  tariffs: Tariff[],
  kinds: ClockKind[],
  containerType: ContainerType | undefined,
  startDate: LocalDate,
): ClockTariff | undefined {
  return tariffs
    .filter((tariff): tariff is ClockTariff => tariff.clock !== undefined)
    .filter((tariff) => kinds.includes(tariff.clock.kind))
    .filter((tariff) => !tariff.containerType || tariff.containerType === containerType)
    .filter((tariff) => getValidityStatus(tariff, startDate) === 'CURRENT')
    .sort((first, second) => getSpecificity(second) - getSpecificity(first))[0];
}
