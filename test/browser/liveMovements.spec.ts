import { getTimeFromToday } from '../support/dcsaEvents';
import { getScreen } from './actions/common';
import { clickLastNotification, recordNotifications } from './actions/news';
import {
  feedEvents,
  feedShipment,
  getShipmentRow,
  traceReference,
  watchReference,
  watchReferences,
} from './actions/shipments';
import { expect, test } from './fixtures';

/** After this, only a stream event can make the page load the shipment again. */
async function waitForShipmentStream(page) {
  await page.waitForResponse('**/api/push/stream?*shipmentIds=*');
  await page.waitForResponse(/\/api\/trace/);
}

test('a fed event shows on an open Trace Detail', async ({ page, server }) => {
  const { booking, events } = await feedShipment(server);
  await Promise.all([waitForShipmentStream(page), traceReference(page, booking)]);

  await feedEvents(server, [events.discharge('NLRTM', getTimeFromToday(-1))]);

  await expect(getScreen(page).getByText('Discharged').first()).toBeVisible();
});

test('a fed event shows on an open Dashboard', async ({ page, server }) => {
  const { booking, events } = await feedShipment(server);
  await Promise.all([waitForShipmentStream(page), watchReference(page, booking)]);
  await Promise.all([
    page.waitForResponse(/\/api\/trace/),
    page.getByRole('tab', { name: 'Dashboard' }).click(),
  ]);

  await feedEvents(server, [events.discharge('NLRTM', getTimeFromToday(-1))]);

  await expect(getShipmentRow(page, booking)).toContainText('Discharged');
});

test('two open tabs notify of a delay once', async ({ page, context, server }) => {
  const notifications = await recordNotifications(context);
  const { booking, events } = await feedShipment(server, { etaDay: 20 });
  await watchReference(page, booking);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  const secondTab = await context.newPage();
  await Promise.all([waitForShipmentStream(secondTab), secondTab.goto('/dashboard')]);

  await feedEvents(server, [events.arrive('NLRTM', getTimeFromToday(24), { classifier: 'EST' })]);

  for (const tab of [page, secondTab]) {
    await expect(getShipmentRow(tab, booking)).toContainText('4 days later');
  }
  await expect
    .poll(() => notifications)
    .toEqual([expect.stringContaining(`ETA 4 days later: ${booking}`)]);
});

test('a backlog of changes is one notification when the app starts', async ({
  page,
  context,
  server,
}) => {
  const notifications = await recordNotifications(context);
  const shipments = await Promise.all(Array.from({ length: 12 }, () => feedShipment(server)));
  await watchReferences(
    page,
    shipments.map(({ booking }) => booking),
  );
  await page.getByTestId('drag-surface').first().waitFor();
  await page.goto('about:blank');
  await feedEvents(
    server,
    shipments.map(({ events }) => events.discharge('NLRTM', getTimeFromToday(-1))),
  );

  await page.goto('/dashboard');

  await expect
    .poll(() => notifications)
    .toEqual([expect.stringContaining('12 changes to your shipments')]);
});

test('a shipment notification opens the change log with the change marked new', async ({
  page,
  context,
  server,
}) => {
  const notifications = await recordNotifications(context);
  const { booking, events } = await feedShipment(server, { etaDay: 20 });
  await watchReference(page, booking);
  await page.getByRole('tab', { name: 'News' }).click();
  await feedEvents(server, [events.arrive('NLRTM', getTimeFromToday(22), { classifier: 'EST' })]);
  await expect.poll(() => notifications).toHaveLength(1);

  await clickLastNotification(page);

  await expect(page.getByRole('list', { name: 'Changes' })).toContainText(/ETA 2 days later\s*New/);
});
