import { isTooEarlyForRate, RATE_TOO_EARLY_MESSAGE } from '@fairlead/domain/rates/publication';
import { portCurrenciesEndpoint, rateEndpoint } from '@fairlead/domain/rates/rateEndpoints';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { addEndpoint } from '../http/endpoints';
import { HttpProblem } from '../http/problem';
import { findLocations } from '../locations/queries';
import { getCountryTimeZone } from '../tariffs/timeZones';
import { getZonedDate } from '../time/zonedTime';
import { findCarrierRate, findEcbRate, listCarrierPairs, listEcbCurrencies } from './queries';

/** The server names currencies because Hermes has no Intl.DisplayNames. */
const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

export function createRatesRouter({ db }: ServerContext): Router {
  const router = Router();

  addEndpoint(router, rateEndpoint, async (request) => {
    const { dir, date, from, to } = request;
    if (from === to) throw new HttpProblem(400, 'Choose two different currencies.');
    const port = (await findLocations(db, [request.port])).get(request.port);
    if (!port) throw new HttpProblem(404, `There is no port with the code ${request.port}.`);

    const timeZone = port.timeZone ?? getCountryTimeZone(port.country, Date.now());
    if (isTooEarlyForRate(date, getZonedDate(Date.now(), timeZone))) {
      throw new HttpProblem(422, RATE_TOO_EARLY_MESSAGE);
    }
    const rate = (await findCarrierRate(db, request)) ?? (await findEcbRate(db, request));
    if (!rate) {
      throw new HttpProblem(
        404,
        `No ${from} to ${to} rate is published for ${port.code} on ${date}.`,
      );
    }
    return { port: port.code, direction: dir, from, to, ...rate };
  });

  addEndpoint(router, portCurrenciesEndpoint, async ({ port }) => {
    const pairs = port ? await listCarrierPairs(db, port) : [];
    const codes = new Set([
      ...pairs.flatMap(({ from, to }) => [from, to]),
      ...(await listEcbCurrencies(db)),
    ]);
    return {
      currencies: [...codes].sort().map((code) => ({ code, name: currencyNames.of(code) ?? code })),
      usualPair: pairs[0],
    };
  });

  return router;
}
