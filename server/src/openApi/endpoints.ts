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
import { traceBatchEndpoint, traceEndpoint } from '@fairlead/domain/shipments/traceEndpoints';
import { tariffCountriesEndpoint, tariffsEndpoint } from '@fairlead/domain/tariffs/tariffEndpoints';

export const JSON_ENDPOINTS: Endpoint[] = [
  traceEndpoint,
  traceBatchEndpoint,
  scheduleEndpoint,
  locationsEndpoint,
  routesEndpoint,
  tariffsEndpoint,
  tariffCountriesEndpoint,
  freeTimeTermsEndpoint,
  rateEndpoint,
  portCurrenciesEndpoint,
  newsEndpoint,
  articleEndpoint,
  officesEndpoint,
  setSubscriptionEndpoint,
  catchUpEndpoint,
  deleteDeviceEndpoint,
];
