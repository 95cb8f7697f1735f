import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { use, type ReactElement } from 'react';
import { App } from './screens/App';
import { runBackgroundCheck } from './screens/effects/backgroundCheck';
import type { Services } from './services/services';
import { createStore } from './store/createStore';
import { STORE_MODULES } from './storeModules';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const pendingStore = createStore(STORE_MODULES, services);
  void services.backgroundTask.register(async () => runBackgroundCheck(await pendingStore));

  registerRootComponent(function Root(): ReactElement {
    return <App store={use(pendingStore)} services={services} />;
  });
}
