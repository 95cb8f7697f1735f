import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/screens/App';
// Compiling the lazy screens takes seconds, which must not count against a query's timeout.
import '../../src/screens/navigation/lazyScreens';
import { createStore } from '../../src/store/createStore';
import { STORE_MODULES } from '../../src/storeModules';
import { createFakeServices } from './fakeServices';

/**
 * Starts the whole app as a link to `path` would. Pass the same `services` again for a restart.
 * If the screen crashes, this throws the error that the app's error boundary caught.
 */
export async function renderApp(path: string, services = createFakeServices()) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`fairlead:/${path}`);
  const store = await createStore(STORE_MODULES, services);
  render(<App store={store} services={services} />);
  await screen.findAllByRole('heading');
  const [crashError] = services.crashReporter.reportError.mock.lastCall ?? [];
  if (crashError) throw crashError;
  return { store, services, user: userEvent.setup() };
}
