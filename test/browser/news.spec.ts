import { insertArticle } from '../support/newsArticles';
import {
  deleteAllLocalData,
  getButton,
  getScreen,
  readClipboard,
  waitForStoredCopy,
} from './actions/common';
import {
  clickLastNotification,
  createUniqueTitle,
  getArticleCard,
  getCategorySwitch,
  openNews,
  recordNotifications,
  toggleCategory,
} from './actions/news';
import { expect, test } from './fixtures';

test('acceptance check 9: a muted category leaves the feed and sends no push', async ({
  page,
  context,
  database,
}) => {
  const notifications = await recordNotifications(context);
  const linerTitle = createUniqueTitle('New rotation');
  await openNews(page);
  await expect(getArticleCard(page, ', Rates, ').first()).toBeVisible();

  await toggleCategory(page, 'Rates');
  await insertArticle(database, createUniqueTitle('Rate increase'), { category: 'RATES' });
  await insertArticle(database, linerTitle, { category: 'LINER' });

  await expect.poll(() => notifications).toEqual([`Liner Services: ${linerTitle}`]);
  await expect(getArticleCard(page, linerTitle)).toBeVisible();
  await expect(getArticleCard(page, ', Rates, ')).toHaveCount(0);
});

test('a failed sync reverts the switch and shows a toast above the sheet', async ({
  page,
  context,
}) => {
  await openNews(page);
  await getButton(page, 'Categories').click();
  await context.setOffline(true);

  await getCategorySwitch(page, 'Rates').click();

  await expect(page.getByRole('dialog').getByText('Could not turn off Rates.')).toBeInViewport();
  await expect(getCategorySwitch(page, 'Rates')).toBeChecked();
});

test('a notification opens its article, whose markup stays text', async ({
  page,
  context,
  database,
}) => {
  const notifications = await recordNotifications(context);
  const body = '<b>Bold</b> <img src=x onerror=alert(1)>';
  await openNews(page);
  await insertArticle(database, createUniqueTitle('Markup'), { body });
  await expect.poll(() => notifications).toHaveLength(1);

  await clickLastNotification(page);

  await expect(page.getByRole('article')).toContainText(body);
});

test('an article published while the app was closed notifies at the next start', async ({
  page,
  context,
  database,
}) => {
  const notifications = await recordNotifications(context);
  const title = createUniqueTitle('Missed');
  await openNews(page);
  await page.waitForFunction(() => localStorage.getItem('news/cursor'));
  await page.goto('about:blank');
  await insertArticle(database, title);

  await openNews(page);

  await expect.poll(() => notifications).toEqual([`General Information: ${title}`]);
});

test('two open tabs notify of an article once', async ({ page, context, database }) => {
  const notifications = await recordNotifications(context);
  const title = createUniqueTitle('Many tabs');
  await openNews(page);
  const secondTab = await context.newPage();
  await openNews(secondTab);

  await insertArticle(database, title);

  for (const tab of [page, secondTab]) await expect(getArticleCard(tab, title)).toBeVisible();
  await expect.poll(() => notifications).toEqual([`General Information: ${title}`]);
});

test('the streams of six open tabs leave a connection for a seventh', async ({ context }) => {
  for (let tabCount = 0; tabCount < 7; tabCount++) {
    const tab = await context.newPage();
    await tab.goto('/news');
    await expect(getArticleCard(tab, /^Unread: /).first()).toBeVisible();
  }
});

test('offline, the feed and its articles show with "Last updated"', async ({
  page,
  context,
  database,
}) => {
  const title = createUniqueTitle('Stored');
  await insertArticle(database, title, { body: 'Kept on the device.' });
  await openNews(page);
  await getArticleCard(page, title).click();
  await page.getByRole('article').waitFor();
  await waitForStoredCopy(page, title);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('article')).toContainText('Kept on the device.');
  await getButton(page, 'Back').click();
  await expect(getArticleCard(page, title)).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Retry').click();
  await expect(getScreen(page).getByText(/^You are offline\. Last updated /)).toBeVisible();
});

test('a shared link opens an article that is older than the feed', async ({
  page,
  database,
  server,
}) => {
  const title = createUniqueTitle('Archived');
  const articleId = await insertArticle(database, title, { publishedIn: '-2 years' });
  const link = `${server.origin}/news/${articleId}`;

  await page.goto(link);
  await getButton(page, 'Share').click();

  await expect.poll(() => readClipboard(page)).toBe(`${title}\n\nDetails follow.\n\n${link}`);
});

test('deleting all local data deletes the subscriptions on the server', async ({
  page,
  database,
}) => {
  const listDevices = () => database.query('select id from push_devices order by id');
  const otherDevices = await listDevices();
  await openNews(page);
  await toggleCategory(page, 'Rates');
  expect(await listDevices()).toHaveLength(otherDevices.length + 1);

  await deleteAllLocalData(page);

  await expect.poll(listDevices).toEqual(otherDevices);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a click on its notification opens the article', async ({ page, context, database }) => {
    const title = createUniqueTitle('From the worker');
    await context.grantPermissions(['notifications']);
    const [worker] = await Promise.all([context.waitForEvent('serviceworker'), openNews(page)]);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await insertArticle(database, title);
    await getArticleCard(page, title).waitFor();
    const countNotifications = async () => (await self.registration.getNotifications()).length;
    await expect.poll(() => worker.evaluate(countNotifications)).toBe(1);

    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    });

    await expect(page.getByRole('article')).toContainText(title);
  });
});
