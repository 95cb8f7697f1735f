import type { Endpoint } from '@fairlead/domain/common/endpoint';
import { freeTimeTermsEndpoint } from '@fairlead/domain/freeTime/freeTimeEndpoints';
import { locationsEndpoint } from '@fairlead/domain/locations/locationEndpoints';
import { articleEndpoint, newsEndpoint } from '@fairlead/domain/news/newsEndpoints';
import { officesEndpoint } from '@fairlead/domain/offices/officeEndpoints';
import {
  catchUpEndpoint,
  deleteDeviceEndpoint,
  setSubscriptionEndpoint,
} from '@fairlead/domain/push/pushEndpoints';
import { portCurrenciesEndpoint, rateEndpoint } from '@fairlead/domain/rates/rateEndpoints';
import { routesEndpoint } from '@fairlead/domain/routes/routeEndpoints';
import { scheduleEndpoint } from '@fairlead/domain/schedules/scheduleEndpoints';
import { tariffCountriesEndpoint, tariffsEndpoint } from '@fairlead/domain/tariffs/tariffEndpoints';
import currencies from './fixtures/currencies.json';
import freeTime from './fixtures/freeTime.json';
import locations from './fixtures/locations.json';
import news from './fixtures/news.json';
import offices from './fixtures/offices.json';
import rate from './fixtures/rate.json';
import routes from './fixtures/routes.json';
import schedule from './fixtures/schedule.json';
import tariffCountries from './fixtures/tariffCountries.json';
import tariffs from './fixtures/tariffs.json';

/** The response body of each endpoint that answers alike for every valid input. */
export const FIXED_RESPONSES: [Endpoint, unknown][] = [
  [scheduleEndpoint, schedule],
  [locationsEndpoint, locations],
  [routesEndpoint, routes],
  [tariffsEndpoint, tariffs],
  [tariffCountriesEndpoint, tariffCountries],
  [freeTimeTermsEndpoint, freeTime],
  [rateEndpoint, rate],
  [portCurrenciesEndpoint, currencies],
  [newsEndpoint, news],
  [articleEndpoint, news[0]],
  [officesEndpoint, offices],
  [catchUpEndpoint, { cursor: 0, articles: [], mutedCategories: [] }],
  [setSubscriptionEndpoint, undefined],
  [deleteDeviceEndpoint, undefined],
];
