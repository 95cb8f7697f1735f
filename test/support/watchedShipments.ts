import { cacheShipment } from '../../src/features/shipments/shipmentsApi';
import { watchShipment } from '../../src/features/shipments/watchThunks';
import { createStore } from '../../src/store/createStore';
import { STORE_MODULES } from '../../src/storeModules';
import { createFakeServices } from './fakeServices';
import { createTraceHandlers } from './shipmentFixtures';

/** A store that watches `shipments`, with the watches and copies already in storage. */
export async function createStoreWithWatches(shipments, serverShipments = shipments) {
  const services = createFakeServices(createTraceHandlers(serverShipments));
  const store = await createStore(STORE_MODULES, services);
  for (const shipment of shipments) {
    store.dispatch(watchShipment(shipment));
    await store.dispatch(cacheShipment(shipment));
  }
  await store.saveChanges();
  return { store, services };
}

/** The inputs of the requests sent to `path`. */
export function listRequestInputs(services, path: string) {
  return services.api.send.mock.calls
    .filter(([endpoint]) => endpoint.path === path)
    .map(([, input]) => input);
}
