import { DAY_MS, MINUTE_MS } from '@fairlead/domain/common/calendar';
import { getTimeFromToday } from '../support/dcsaEvents';
import { insertArticle } from '../support/newsArticles';
import { createUniqueTitle, openNews, recordNotifications } from './actions/news';
import { feedEvents, feedShipment, watchReference } from './actions/shipments';
import { expect, test } from './fixtures';

function hideTab(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

test('a hidden tab closes its stream and polls for news', async ({ page, context, database }) => {
  const notifications = await recordNotifications(context);
  const title = createUniqueTitle('Polled');
  await page.clock.install();
  await openNews(page);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('/push/stream')),
    hideTab(page),
  ]);

  await insertArticle(database, title);

  await expect(async () => {
    await page.clock.fastForward(MINUTE_MS);
    expect(notifications).toEqual([`General Information: ${title}`]);
  }).toPass();
});

test('an open tab shows the reminder before the last free day', async ({
  page,
  context,
  server,
}) => {
  const notifications = await recordNotifications(context);
  const { booking, events } = await feedShipment(server, { etaDay: -1 });
  await feedEvents(server, [events.discharge('NLRTM', getTimeFromToday(-1))]);
  await page.clock.install();
  await watchReference(page, booking);
  await page.getByText('Demurrage free until').waitFor();

  await page.clock.fastForward(14 * DAY_MS);

  await expect
    .poll(() => notifications)
    .toEqual([expect.stringContaining(`Last free day is tomorrow: ${booking}`)]);
});
