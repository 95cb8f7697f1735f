import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServices } from '../../../test/support/fakeServices';
import { renderApp } from '../../../test/support/renderApp';
import { createEventTime, createShipment } from '../../../test/support/shipmentFixtures';
import { createImportContainer, createTerms } from '../../../test/support/tariffFixtures';
import { createStoreWithWatches } from '../../../test/support/watchedShipments';
import { setContractFreeDays } from '../../features/freeTime/freeTimeSlice';
import { unwatchShipment, watchShipment } from '../../features/shipments/watchThunks';

function setAppState(state) {
  AppState.currentState = state;
  const changeListeners = AppState.addEventListener.mock.calls.filter(
    ([type]) => type === 'change',
  );
  return act(async () => changeListeners.forEach(([, handleChange]) => handleChange(state)));
}

async function renderWithReminder() {
  const containers = [createImportContainer({ availableAt: createEventTime(-1) })];
  const shipment = createShipment({ containers });
  const { services } = await createStoreWithWatches([shipment]);
  services.api.handlers['/tariffs/free-time'] = () => createTerms();
  const { store } = await renderApp('/settings', services);
  const getReminders = () => services.notifier.replaceScheduled.mock.lastCall[0];
  await waitFor(() => expect(getReminders()).toHaveLength(1));
  return { store, services, shipmentId: shipment.id, getReminders };
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

test('the notification tap that started the app opens its article', async () => {
  const article = { id: 7, category: 'RATES', title: 'New rates', body: 'Text' };
  const services = createFakeServices({
    '/news/article': () => ({ ...article, publishedAt: createEventTime(-1) }),
  });
  services.notifier.onTap.mockImplementationOnce((openLink) => void openLink('/news/7'));

  await renderApp('/', services);

  expect(await screen.findByRole('heading', { name: 'New rates' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('the stream closes in the background and opens again in the foreground', async () => {
  const { eventStream } = (await renderApp('/settings')).services;

  await setAppState('background');
  expect(eventStream.close).toHaveBeenCalled();
  expect(eventStream.open).toHaveBeenCalledTimes(1);

  await setAppState('active');
  expect(eventStream.open).toHaveBeenCalledTimes(2);
});

test('permission is requested at the first watch, not at launch', async () => {
  const services = createFakeServices();
  services.notifier.getPermission.mockResolvedValue('undetermined');
  const { store } = await renderApp('/settings', services);
  await screen.findByText('Not set up');
  expect(services.notifier.requestPermission).not.toHaveBeenCalled();

  await act(async () => store.dispatch(watchShipment(createShipment())));

  expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('a streamed change is marked new during the first visit only', async () => {
  const shipments = [createShipment({ eta: createEventTime(20) })];
  const { services } = await createStoreWithWatches(shipments);
  const { user } = await renderApp(`/trace/BOOKING/${shipments[0].reference}`, services);
  await screen.findByRole('button', { name: 'Unwatch' });
  const [{ shipmentIds, handleChange }] = services.eventStream.subscribeToShipments.mock.lastCall;

  shipments[0] = { ...shipments[0], eta: createEventTime(22) };
  await act(async () => handleChange(shipmentIds));
  expect(await screen.findByText('New')).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Dashboard' }));
  await user.press(screen.getByRole('tab', { name: 'Trace' }));
  expect(screen.getByText('ETA 2 days later')).toBeOnTheScreen();
  expect(screen.queryByText('New')).toBeNull();
});

test('a reminder moves with the contract free days', async () => {
  const { store, shipmentId, getReminders } = await renderWithReminder();
  const expectedDate = new Date(getReminders()[0].date);
  expectedDate.setDate(expectedDate.getDate() + 3);

  await act(async () =>
    store.dispatch(setContractFreeDays({ shipmentId, kind: 'DEMURRAGE', freeDays: 10 })),
  );

  expect(getReminders()).toMatchObject([{ date: expectedDate }]);
});

test('a reminder is scheduled when the tariff arrives after a failed request', async () => {
  const containers = [createImportContainer({ availableAt: createEventTime(-1) })];
  const { services } = await createStoreWithWatches([createShipment({ containers })]);
  const { user } = await renderApp('/settings', services);
  const { replaceScheduled } = services.notifier;
  await waitFor(() => expect(replaceScheduled).toHaveBeenCalledWith([]));
  services.api.handlers['/tariffs/free-time'] = () => createTerms();

  await user.press(screen.getByRole('tab', { name: 'Dashboard' }));

  await waitFor(() => expect(replaceScheduled.mock.lastCall[0]).toHaveLength(1));
});

test('unwatching cancels the reminder', async () => {
  const { store, shipmentId, getReminders } = await renderWithReminder();

  await act(async () => store.dispatch(unwatchShipment(shipmentId)));

  expect(getReminders()).toEqual([]);
});

test('deleting all local data removes reminders and shown notifications', async () => {
  const { store, services, getReminders } = await renderWithReminder();

  await act(() => store.deleteAllLocalData());

  expect(services.notifier.clear).toHaveBeenCalled();
  expect(getReminders()).toEqual([]);
});
