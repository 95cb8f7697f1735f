import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/support/fakeServices';
import { renderApp } from '../../../test/support/renderApp';

function renderSettings(permission) {
  const services = createFakeServices();
  services.notifier.getPermission.mockResolvedValue(permission);
  return renderApp('/settings', services);
}

test('granted permission shows no banner', async () => {
  await renderSettings('granted');

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  expect(screen.queryByText('Notifications are blocked.')).toBeNull();
});

test('denied permission shows a banner that opens the system settings', async () => {
  const { user, services } = await renderSettings('denied');

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
});

test('a denied request still shows the banner after a restart', async () => {
  const { user, services, store } = await renderSettings('undetermined');
  services.notifier.requestPermission.mockResolvedValue('denied');
  await user.press(await screen.findByRole('button', { name: 'Allow notifications' }));
  await store.saveChanges();
  screen.unmount();

  await renderApp('/settings', services);

  expect(await screen.findByText('Notifications are blocked.')).toBeOnTheScreen();
});
