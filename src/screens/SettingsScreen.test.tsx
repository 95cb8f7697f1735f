import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/support/renderApp';

test('the chosen theme survives a restart', async () => {
  const { user, services, store } = await renderApp('/settings');
  await user.press(screen.getByRole('radio', { name: 'Dark' }));
  await store.saveChanges();
  screen.unmount();

  await renderApp('/settings', services);

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('deleting all local data assigns a new deviceId', async () => {
  const { user, store } = await renderApp('/settings');
  const previousDeviceId = store.getState().preferences.deviceId;

  await user.press(screen.getByRole('button', { name: 'Delete all local data' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('All local data was deleted.')).toBeOnTheScreen();
  expect(store.getState().preferences.deviceId).toMatch(/^[0-9a-f-]{36}$/);
  expect(store.getState().preferences.deviceId).not.toBe(previousDeviceId);
});
