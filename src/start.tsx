import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { use, type ReactElement } from 'react';
import { App } from './screens/App';
import type { Services } from './services/services';
import { createStore } from './store/createStore';
import { STORE_MODULES } from './storeModules';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const pendingStore = createStore(STORE_MODULES, services);

  registerRootComponent(function Root(): ReactElement {
    return <App store={use(pendingStore)} services={services} />;
  });
}
