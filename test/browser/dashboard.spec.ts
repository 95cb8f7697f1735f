import { STREAM_PATH } from '@fairlead/domain/push/streamProtocol';
import type { Page } from '@playwright/test';
import { getTimeFromToday } from '../support/dcsaEvents';
import type { TestServer } from '../support/testServer';
import { getButton, getScreen } from './actions/common';
import { dragByTouch } from './actions/gestures';
import {
  expectRowOrder,
  feedEvents,
  feedShipment,
  getShipmentRow,
  watchReference,
  watchReferences,
} from './actions/shipments';
import { expect, test } from './fixtures';

/** Returns the booking numbers in ETA order. */
async function watchNewShipments(page: Page, server: TestServer, count: number) {
  const shipments = await Promise.all(
    Array.from({ length: count }, (_, index) => feedShipment(server, { etaDay: 10 + index })),
  );
  const bookings = shipments.map(({ booking }) => booking);
  await watchReferences(page, bookings);
  return bookings;
}

async function dragCard(page: Page, booking: string, rowCount: number) {
  const card = getShipmentRow(page, booking);
  const dragSurface = card.locator('..').getByTestId('drag-surface');
  await dragSurface.waitFor();
  await dragByTouch(dragSurface, { dy: rowCount * (await card.boundingBox())!.height });
}

/** Delays the download of the draggable list until the returned function is called. */
async function delayDraggableList(page: Page) {
  let resumeDownload;
  const pendingResume = new Promise((resolve) => (resumeDownload = resolve));
  await page.route(/DraggableShipmentList/, (route) => pendingResume.then(() => route.continue()));
  return async () => {
    const pendingResponse = page.waitForResponse(/DraggableShipmentList/);
    resumeDownload();
    await (await pendingResponse).finished();
  };
}

test('acceptance check 4: a watched shipment gets a card, and its order survives a restart', async ({
  page,
  server,
}) => {
  const [first, second] = await watchNewShipments(page, server, 2);
  const { booking: third } = await feedShipment(server, { etaDay: 30 });
  await watchReference(page, third);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expectRowOrder(page, [first, second, third]);

  await dragCard(page, first, 1);
  await expectRowOrder(page, [second, first, third]);
  await page.reload();

  await expectRowOrder(page, [second, first, third]);
  await getButton(page, 'Customise').click();
  await expect(page.getByRole('radio', { name: 'Manual order' })).toBeChecked();
});

test('consecutive drags work in a scrolled list', async ({ page, server }) => {
  const bookings = await watchNewShipments(page, server, 8);
  const [fourth, fifth, sixth, seventh] = bookings.slice(3);
  await page.getByTestId('drag-surface').first().waitFor();
  await getShipmentRow(page, fifth).evaluate((card) => card.scrollIntoView({ block: 'center' }));

  await dragCard(page, sixth, -1);
  await expectRowOrder(page, [fourth, sixth, fifth, seventh]);
  await dragCard(page, fifth, -1);

  await expectRowOrder(page, bookings);
});

test('a drag starts from the card after a tap on its handle and a scroll', async ({
  page,
  server,
}) => {
  const [first, second, third, ...others] = await watchNewShipments(page, server, 6);
  await page.getByTestId('drag-surface').nth(1).tap();
  await getButton(page, 'Close').click();
  await getShipmentRow(page, first).evaluate((card) => card.scrollIntoView({ block: 'start' }));

  await dragCard(page, second, 1);

  await expectRowOrder(page, [first, third, second, ...others]);
});

test('a card can be moved by keyboard', async ({ page, server }) => {
  const [first, second, third] = await watchNewShipments(page, server, 3);
  await page.getByTestId('drag-surface').first().waitFor();

  await getButton(page, `Reorder ${third}`).press('Enter');
  await getButton(page, 'Move to top').press('Enter');

  await expectRowOrder(page, [third, first, second]);
});

test('a card can be moved by tapping its handle', async ({ page, server }) => {
  const [first, second] = await watchNewShipments(page, server, 2);

  await page.getByTestId('drag-surface').first().tap();
  await getButton(page, 'Move down').tap();

  await expectRowOrder(page, [second, first]);
});

test('the scroll position is kept when the draggable list loads', async ({ page, server }) => {
  const resumeDownload = await delayDraggableList(page);
  const bookings = await watchNewShipments(page, server, 6);
  const card = getShipmentRow(page, bookings[3]);
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const expectedBox = await card.boundingBox();

  await resumeDownload();
  await page.getByTestId('drag-surface').first().waitFor();

  expect(await card.boundingBox()).toEqual(expectedBox);
});

test('a press in progress is not lost when the draggable list loads', async ({ page, server }) => {
  const resumeDownload = await delayDraggableList(page);
  const [booking] = await watchNewShipments(page, server, 2);
  await getShipmentRow(page, booking).hover();
  await page.mouse.down();

  await resumeDownload();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: booking })).toBeVisible();
});

test('typing is not interrupted when the draggable list loads', async ({ page, server }) => {
  const resumeDownload = await delayDraggableList(page);
  await Promise.all([
    page.waitForRequest(/DraggableShipmentList/),
    watchNewShipments(page, server, 2),
  ]);
  const searchField = page.getByRole('textbox', { name: 'Search shipments' });
  await searchField.click();

  await resumeDownload();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));

  await expect(searchField).toBeFocused();
});

test('acceptance check 5: turning off ETA removes it from the card', async ({ page, server }) => {
  const { booking } = await feedShipment(server);
  await watchReference(page, booking);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(getShipmentRow(page, booking)).toContainText('ETA Rotterdam');

  await getButton(page, 'Customise').click();
  await page.getByRole('switch', { name: 'ETA' }).click();
  await getButton(page, 'Close').click();

  await expect(getShipmentRow(page, booking)).toContainText('Last event');
  await expect(getScreen(page)).not.toContainText('ETA');
});

test('pulling down refreshes the cards', async ({ page, server }) => {
  // Without the live stream, only the pull can fetch the change.
  await page.route(`**/api${STREAM_PATH}*`, (route) => route.abort());
  const { booking, events } = await feedShipment(server);
  const initialRefresh = page.waitForResponse((response) =>
    Boolean(response.request().postDataJSON()?.lookups?.[0].id),
  );
  await watchReferences(page, [booking, (await feedShipment(server)).booking]);
  await initialRefresh;
  await page.getByTestId('drag-surface').first().waitFor();
  await feedEvents(server, [events.discharge('NLRTM', getTimeFromToday(-1))]);
  await expect(getShipmentRow(page, booking)).toContainText('In transit');

  await dragByTouch(getShipmentRow(page, booking), { dy: 200 });

  await expect(getShipmentRow(page, booking)).toContainText('Discharged');
});
