import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices, FakeApiFailure } from '../../test/support/fakeServices';
import { renderApp } from '../../test/support/renderApp';
import { CATEGORY_DETAILS } from '../features/news/newsCategories';

const publishedAt = new Date().toISOString();
const ARTICLES = [
  { id: 1, category: 'RATES', title: 'New rates', body: 'From Asia.', publishedAt },
  { id: 2, category: 'LINER', title: 'New rotation', body: 'Calls at Gdańsk.', publishedAt },
];

async function renderNews(permission = 'granted') {
  const services = createFakeServices({ '/news': () => ARTICLES });
  services.notifier.getPermission.mockResolvedValue(permission);
  const app = await renderApp('/news', services);
  await screen.findByText('2 unread');
  return app;
}

function muteCategory(label) {
  return act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', false));
}

test('opening an article marks it as read', async () => {
  const { user } = await renderNews();

  await user.press(screen.getByRole('button', { name: /^Unread: New rates/ }));
  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(screen.getByRole('button', { name: /^New rates, / })).toBeOnTheScreen();
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

test('"Mark all read" removes every unread mark', async () => {
  const { user } = await renderNews();

  await user.press(screen.getByRole('button', { name: 'Mark all read' }));

  expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
});

test('the search matches article text without case or accents', async () => {
  const { user } = await renderNews();

  await user.type(screen.getByLabelText('Search news'), 'gdansk');

  expect(screen.getByText('New rotation')).toBeOnTheScreen();
  expect(screen.queryByText('New rates')).toBeNull();
});

test('with notifications denied, a category switch still filters the feed', async () => {
  const { user } = await renderNews('denied');
  await user.press(screen.getByRole('button', { name: 'Categories' }));

  await muteCategory('Rates');

  expect(screen.getByText('New rotation')).toBeOnTheScreen();
  expect(screen.queryByText('New rates')).toBeNull();
});

test('with all categories off, the feed says to turn one on', async () => {
  const { user } = await renderNews();
  await user.press(screen.getByRole('button', { name: 'Categories' }));

  for (const { label } of Object.values(CATEGORY_DETAILS)) await muteCategory(label);

  expect(screen.getByText('Turn on a category to see news.')).toBeOnTheScreen();
});

test('a withdrawn article is not shown from the stored feed', async () => {
  const { user, services } = await renderNews();
  services.api.handlers['/news/article'] = () => {
    throw new FakeApiFailure({ kind: 'notFound' });
  };

  await user.press(screen.getByRole('button', { name: /New rates/ }));

  expect(await screen.findByText('This article is no longer available.')).toBeOnTheScreen();
});

test('a link with a malformed article id shows the unavailable state', async () => {
  await renderApp('/news/abc');

  expect(await screen.findByText('This article is no longer available.')).toBeOnTheScreen();
});

test('"Notify me" requests permission and then disappears', async () => {
  const { user, services } = await renderNews('undetermined');

  await user.press(screen.getByRole('button', { name: 'Notify me' }));

  expect(services.notifier.requestPermission).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Notify me' })).toBeNull();
});
