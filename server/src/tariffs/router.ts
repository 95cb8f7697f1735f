import { freeTimeTermsEndpoint } from '@fairlead/domain/freeTime/freeTimeEndpoints';
import { tariffCountriesEndpoint, tariffsEndpoint } from '@fairlead/domain/tariffs/tariffEndpoints';
import { appliesToTrade } from '@fairlead/domain/tariffs/trades';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { createLiveSnapshot } from '../db/liveSnapshot';
import { addEndpoint } from '../http/endpoints';
import { findLocations } from '../locations/queries';
import { locations } from '../locations/tables';
import { appliesToImportsAt, findPublishedTariffs, loadCatalog } from './catalog';
import { holidays, tariffs, tariffTiers, workingCalendars } from './tables';
import { createOffsetSchedule } from './timeZones';

export async function createTariffsRouter(context: ServerContext): Promise<Router> {
  const router = Router();
  const catalog = await createLiveSnapshot(
    context,
    [tariffs, tariffTiers, workingCalendars, holidays, locations],
    () => loadCatalog(context.db),
  );

  addEndpoint(router, tariffsEndpoint, ({ kind, country, trade }) =>
    catalog.current
      .filter(({ code }) => !country || code === country)
      .flatMap((entry) => findPublishedTariffs(entry, kind, Date.now()))
      .filter((tariff) => !trade || appliesToTrade(tariff, trade)),
  );

  addEndpoint(router, tariffCountriesEndpoint, ({ kind }) =>
    catalog.current
      .filter((entry) => findPublishedTariffs(entry, kind, Date.now()).length > 0)
      .map(({ code, name, timeZone }) => ({
        code,
        name,
        offsetSchedule: createOffsetSchedule(timeZone, Date.now()),
      })),
  );

  addEndpoint(router, freeTimeTermsEndpoint, async ({ location: locationCode }) => {
    const location = (await findLocations(context.db, [locationCode])).get(locationCode);
    // Events can name a UN/LOCODE that is not in `locations`. Its prefix is the country.
    const country = location?.country ?? locationCode.slice(0, 2);
    const entry = catalog.current.find(({ code }) => code === country);
    const timeZone = location?.timeZone ?? entry?.timeZone ?? 'UTC';
    return {
      tariffs: entry?.tariffs.filter((tariff) => appliesToImportsAt(tariff, locationCode)) ?? [],
      calendar: entry?.calendar,
      offsetSchedule: createOffsetSchedule(timeZone, Date.now()),
    };
  });

  return router;
}
