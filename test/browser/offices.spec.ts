import type { Page } from '@playwright/test';
import { DEMO_SHIPMENTS } from '../../dev/demo/shipments';
import { getButton, getScreen, openArea, readClipboard, waitForStoredCopy } from './actions/common';
import { expect, test } from './fixtures';

function getOfficeCards(page: Page) {
  return getScreen(page).getByRole('button', { name: /Office|Agency/ });
}

async function openOffice(page: Page, searchText: string) {
  await page.goto('/offices');
  await page.getByRole('textbox', { name: 'Search by country or city' }).fill(searchText);
  await getOfficeCards(page).click();
}

test('acceptance check 11: Map asks for an app and opens the office in it', async ({
  page,
  context,
}) => {
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: 'Map' }));
  await openOffice(page, 'SAO paulo');

  await getButton(page, 'Map').click();
  const pendingTab = context.waitForEvent('page');
  await page.getByRole('dialog').getByRole('button', { name: 'Google Maps' }).click();

  await expect(await pendingTab).toHaveURL(
    'https://www.google.com/maps/search/?api=1&query=-23.5558,-46.6625',
  );
  await getButton(page, 'Back').click();
  await openArea(page, 'Settings');
  await expect(getButton(page, 'Preferred map app: Google Maps')).toBeVisible();
});

test('Call copies the number where no phone app opens', async ({ page }) => {
  await openOffice(page, 'felixstowe');

  await getButton(page, 'Call').click();

  await expect(page.getByText('The number was copied.')).toBeVisible();
  expect(await readClipboard(page)).toBe('+44 1632 960118');
});

test('Trace Detail offers the office nearest the destination', async ({ page }) => {
  const { billOfLading } = DEMO_SHIPMENTS.delayedInTransit;
  await page.goto(`/trace/BL/${billOfLading}`);

  await getButton(page, /^Contact Munich Inland Office/).click();

  await expect(page.getByText(`Enquiry about shipment ${billOfLading}`)).toBeVisible();
});

test('offline, the stored offices show with "Last updated"', async ({ page, context }) => {
  await page.goto('/offices');
  await expect(getOfficeCards(page).first()).toContainText('Antwerp Office');
  await waitForStoredCopy(page, 'Antwerp Office');
  await context.route('**/api/offices*', (route) => route.abort());
  await page.reload();
  await getButton(page, 'Retry').waitFor();

  await context.setOffline(true);
  await getButton(page, 'Retry').click();

  await expect(page.getByText(/^You are offline\. Last updated /)).toBeVisible();
  await expect(getOfficeCards(page).first()).toContainText('Antwerp Office');
});

test.describe('with the device near Hamburg', () => {
  test.use({ geolocation: { latitude: 53.071234, longitude: 8.801234 } });

  test('allowing location puts the nearest office first', async ({ page, context }) => {
    await context.clearPermissions();
    await page.goto('/offices');
    await getButton(page, 'Use location').waitFor();

    await context.grantPermissions(['geolocation']);
    await getButton(page, 'Use location').click();

    await expect(getOfficeCards(page).first()).toContainText(/Hamburg Office.*95 km/);
  });

  test('the position is neither sent nor stored', async ({ page, context }) => {
    const requests: unknown[] = [];
    context.on('request', (request) => {
      requests.push([request.url(), request.headers(), request.postData()]);
    });
    await context.grantPermissions(['geolocation']);

    await page.goto('/offices');
    await getButton(page, /Hamburg Office.*95 km/).click();
    await getButton(page, 'Call').waitFor();

    const recordedText = JSON.stringify([
      requests,
      await context.storageState({ indexedDB: true }),
    ]);
    expect(recordedText).toContain('/api/offices');
    expect(recordedText).not.toMatch(/53\.0712|8\.8012/);
  });
});
