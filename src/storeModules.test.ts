import { freeTimeTermsEndpoint } from '@fairlead/domain/freeTime/freeTimeEndpoints';
import { newsEndpoint } from '@fairlead/domain/news/newsEndpoints';
import { officesEndpoint } from '@fairlead/domain/offices/officeEndpoints';
import { portCurrenciesEndpoint, rateEndpoint } from '@fairlead/domain/rates/rateEndpoints';
import { routesEndpoint } from '@fairlead/domain/routes/routeEndpoints';
import { traceEndpoint } from '@fairlead/domain/shipments/traceEndpoints';
import { tariffCountriesEndpoint, tariffsEndpoint } from '@fairlead/domain/tariffs/tariffEndpoints';
// Devices hold data like this. If a test below fails, add a migration; never edit the file.
import version1 from '../test/storedFormats/version1.json';
import { createFakeServices } from '../test/support/fakeServices';
import { createStore } from './store/createStore';
import { loadStoredCopy } from './store/storedCopies';
import { STORE_MODULES } from './storeModules';

const ENDPOINTS_BY_KEY_PREFIX = {
  freeTime: freeTimeTermsEndpoint,
  news: newsEndpoint,
  offices: officesEndpoint,
  rateCurrencies: portCurrenciesEndpoint,
  rates: rateEndpoint,
  routes: routesEndpoint,
  shipment: traceEndpoint,
  tariffCountries: tariffCountriesEndpoint,
  tariffs: tariffsEndpoint,
};

test.each(Object.entries(version1.records))(
  'the version 1 record %s opens whole',
  async (key, stored) => {
    const services = createFakeServices();
    services.recordStorage.texts.set(key, JSON.stringify(stored));

    const store = await createStore(STORE_MODULES, services);

    expect(store.getState()).toHaveProperty(key.split('/'), stored.value);
  },
);

test.each(Object.entries(version1.copies))(
  'the version 1 copy %s opens whole',
  async (key, stored) => {
    const services = createFakeServices();
    services.responseCache.texts.set(key, JSON.stringify(stored));
    const store = await createStore([], services);
    const { output: schema } = ENDPOINTS_BY_KEY_PREFIX[key.split(/[/-]/)[0]];

    await store.dispatch(loadStoredCopy(key, { schema }));

    expect(store.getState().queries[key]).toMatchObject(stored.value);
  },
);
