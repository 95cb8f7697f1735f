import type { WorkingCalendar } from '@fairlead/domain/freeTime/dayCounting';
import { getValidityStatus, type Tariff, type TariffKind } from '@fairlead/domain/tariffs/tariff';
import type { Queryable } from '../db/database';
import { getCountryName } from '../locations/countryNames';
import { getZonedDate } from '../time/zonedTime';
import { listTariffs, listWorkingCalendars } from './queries';
import { getCountryTimeZone } from './timeZones';

interface CountryCatalog {
  code: string;
  name: string;
  timeZone: string;
  tariffs: Tariff[];
  calendar?: WorkingCalendar;
}

/** One entry per country that has tariffs, sorted by name. */
export async function loadCatalog(db: Queryable): Promise<CountryCatalog[]> {
  const tariffs = await listTariffs(db);
  const calendars = await listWorkingCalendars(db);
  return [...new Set(tariffs.map(({ country }) => country))]
    .map((code) => ({
      code,
      name: getCountryName(code),
      timeZone: getCountryTimeZone(code, Date.now()),
      tariffs: tariffs.filter(({ country }) => country === code),
      calendar: calendars.get(code),
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

export function findPublishedTariffs(
  { tariffs, timeZone }: CountryCatalog,
  kind: TariffKind | undefined,
  nowMs: number,
): Tariff[] {
  const today = getZonedDate(nowMs, timeZone);
  return tariffs.filter(
    (tariff) => (!kind || tariff.kind === kind) && getValidityStatus(tariff, today) !== 'EXPIRED',
  );
}

/** Tracking events name no trade, so a tariff limited to one never fits. */
export function appliesToImportsAt(tariff: Tariff, locationCode: string): boolean {
  const { clock, direction, trade, port = locationCode } = tariff;
  return clock !== undefined && direction !== 'EXPORT' && !trade && port === locationCode;
}
