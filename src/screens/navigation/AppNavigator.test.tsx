import { act, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { createFakeServices } from '../../../test/support/fakeServices';
import { renderApp } from '../../../test/support/renderApp';

const backHandlers = new Set();

beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

/** Like Android, it calls the newest handler first and stops at one that returns true. */
function pressSystemBack() {
  return act(async () => [...backHandlers].reverse().some((handleBack) => handleBack()));
}

function openLink(path) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  return act(async () => handleUrl({ url: `https://app.example.com${path}` }));
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

test('system back returns to the previous area', async () => {
  const { user } = await renderApp('/settings');
  await user.press(screen.getByRole('tab', { name: 'Schedule' }));

  await pressSystemBack();

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('system back returns to the screen that a shared link interrupted', async () => {
  await renderApp('/schedule');
  await openLink('/tariffs/exchange-rate');
  await findHeading('Rate of Exchange');

  await pressSystemBack();

  expect(await findHeading('Schedule')).toBeOnTheScreen();
});

test('Back returns to the screen that a notification tap interrupted', async () => {
  const services = createFakeServices();
  const onTap = jest.spyOn(services.notifier, 'onTap');
  const { user } = await renderApp('/schedule', services);
  const [handleTap] = onTap.mock.lastCall;
  await act(async () => handleTap('/news/7'));

  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await findHeading('Schedule')).toBeOnTheScreen();
});

test("Back from the link that started the app opens its area's first screen", async () => {
  const { user } = await renderApp('/tariffs/exchange-rate');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await findHeading('Tariffs')).toBeOnTheScreen();
});

test('a link closes the open sheet', async () => {
  const { user } = await renderApp('/settings');
  await user.press(screen.getByRole('button', { name: 'Delete all local data' }));

  await openLink('/tariffs/exchange-rate');

  expect(screen.queryByText('Delete all local data?', { includeHiddenElements: true })).toBeNull();
});
