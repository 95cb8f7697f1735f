import { readFile } from 'node:fs/promises';
import { DEMO_SHIPMENTS } from '../../dev/demo/shipments';
import { startFaultyServer } from '../../dev/fakeApi/fakeServers';
import { FIXTURE_SHIPMENT } from '../../dev/fakeApi/fixtureRouter';
import { getTimeFromToday } from '../support/dcsaEvents';
import { getButton, getScreen, readClipboard } from './actions/common';
import { dragByTouch } from './actions/gestures';
import { feedShipment, getShipmentRow, searchReference, traceReference } from './actions/shipments';
import { expect, PWA_DIRECTORY, test } from './fixtures';

test('acceptance check 2: a container shows its events newest first and enters the history', async ({
  page,
  server,
}) => {
  const { container } = await feedShipment(server);

  await traceReference(page, container);

  await expect(getScreen(page).getByRole('listitem')).toHaveText([
    /^Vessel arrives/,
    /^Vessel departed/,
    /^Loaded/,
    /^Gate in/,
  ]);
  await getButton(page, 'Back').click();
  await expect(getShipmentRow(page, container)).toBeVisible();
  await expect(getButton(page, /^Delete /)).toHaveCount(1);
});

test('acceptance check 3: a wrong check digit shows an error and sends no request', async ({
  page,
}) => {
  const traceQueries: string[] = [];
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname.startsWith('/api/trace')) traceQueries.push(search);
  });
  await page.goto('/trace');

  await searchReference(page, 'ABCU1234561');

  await expect(page.getByRole('alert')).toHaveText('Check the container number.');
  await getButton(page, 'Search as B/L').click();
  await expect(page.getByText('No shipment found for this number.')).toBeVisible();
  expect(traceQueries).toEqual(['?ref=ABCU1234561&type=BL']);
});

test('acceptance check 10: a stored trace opens offline with "Last updated"', async ({
  page,
  context,
  server,
}) => {
  const { booking } = await feedShipment(server);
  await traceReference(page, booking);
  // Loading the app again clears its memory, so the copy must come from storage.
  await traceReference(page, (await feedShipment(server)).booking);
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await getShipmentRow(page, booking).click();

  await expect(getScreen(page).getByText(/^You are offline\. Last updated/)).toBeVisible();
  await expect(getScreen(page).getByText('Vessel departed')).toBeVisible();
});

test('a timeout offers Retry, which then shows the shipment', async ({ page }) => {
  const slowServer = await startFaultyServer('delay', { pwaDirectory: PWA_DIRECTORY });
  try {
    await page.goto(`${slowServer.origin}/trace`);
    await searchReference(page, FIXTURE_SHIPMENT.reference);
    await expect(page.getByText('The server took too long to answer.')).toBeVisible({
      timeout: 30_000,
    });

    slowServer.setFault('none');
    await getButton(page, 'Retry').click();

    await expect(page.getByRole('heading', { name: 'Shanghai → Rotterdam' })).toBeVisible();
  } finally {
    await page.close();
    await slowServer.close();
  }
});

test('a long swipe deletes a history row and a short one does not', async ({ page, server }) => {
  const { booking, container } = await feedShipment(server);
  await traceReference(page, booking);
  await traceReference(page, container);
  await getButton(page, 'Back').click();

  await dragByTouch(getShipmentRow(page, booking), { dx: -50 });
  await dragByTouch(getShipmentRow(page, container), { dx: -160 });

  await expect(getShipmentRow(page, container)).toBeHidden();
  await expect(getShipmentRow(page, booking)).toBeVisible();
});

test('the link in a shared summary opens the same shipment', async ({ page, server }) => {
  const { container } = await feedShipment(server);
  await traceReference(page, container);
  await getButton(page, 'Share').click();
  await page.getByText('Copied to the clipboard.').waitFor();

  await page.goto((await readClipboard(page)).split('\n').at(-1)!);

  await expect(page.getByRole('heading', { name: container })).toBeVisible();
  await expect(getScreen(page).getByText('Vessel departed')).toBeVisible();
});

test('the ETA downloads as a calendar file', async ({ page, server }) => {
  const { booking } = await feedShipment(server, { etaDay: 12 });
  await traceReference(page, booking);

  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();

  const calendarText = await readFile(await (await pendingDownload).path(), 'utf8');
  expect(calendarText).toContain(`SUMMARY:ETA Rotterdam: Booking ${booking}`);
  expect(calendarText).toContain(getTimeFromToday(12).replace(/[-:]|\.000/g, ''));
});

test('a booking of 200 containers mounts only some, and finds the last by number', async ({
  page,
}) => {
  const { booking, containers } = DEMO_SHIPMENTS.twoHundredContainers;
  const containerRows = getButton(page, /^DEMU /);
  await traceReference(page, booking);
  await containerRows.nth(15).waitFor();
  expect(await containerRows.count()).toBeLessThan(containers.length / 2);

  await page.getByRole('textbox', { name: 'Find a container' }).fill(containers.at(-1)!);
  await expect(containerRows).toHaveCount(1);
  await containerRows.click();

  await expect(getScreen(page).getByText('Vessel departed')).toBeVisible();
});
