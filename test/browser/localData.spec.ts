import { deleteAllLocalData, getButton, getScreen, readDeviceId } from './actions/common';
import { fillQuoteForm, getField } from './actions/quotation';
import { getShipmentRow, watchReference } from './actions/shipments';
import { expect, test } from './fixtures';

const REFERENCE = '48120937';
const EMPTY_DASHBOARD = 'No shipments yet. Trace a container and tap Watch.';
const EMPTY_HISTORY = 'No history yet.';

/** Every key and value in localStorage and IndexedDB, as one text. */
async function readBrowserStorage(context) {
  return JSON.stringify((await context.storageState({ indexedDB: true })).origins);
}

test('acceptance check 1: a fresh install is empty, with all six news categories on', async ({
  page,
}) => {
  await page.goto('/');
  await expect(getScreen(page).getByText(EMPTY_DASHBOARD)).toBeVisible();

  await page.getByRole('tab', { name: 'Trace' }).click();
  await expect(getScreen(page).getByText(EMPTY_HISTORY)).toBeVisible();

  await page.getByRole('tab', { name: 'News' }).click();
  await getButton(page, 'Categories').click();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(6);
});

test('acceptance check 12: deleting all local data, even offline, returns to the empty state', async ({
  page,
  context,
}) => {
  await watchReference(page, REFERENCE);
  await page.getByRole('tab', { name: 'Quotation' }).click();
  await fillQuoteForm(page, 'Clementines');
  await context.setOffline(true);
  await getButton(page, 'Get binding quote').click();
  await expect.poll(() => readBrowserStorage(context)).toContain('Clementines');
  const deviceId = await readDeviceId(page);

  await deleteAllLocalData(page);

  await expect(getScreen(page).getByText(EMPTY_DASHBOARD)).toBeVisible();
  await page.getByRole('tab', { name: 'Trace' }).click();
  await expect(getScreen(page).getByText(EMPTY_HISTORY)).toBeVisible();
  await page.getByRole('tab', { name: 'Quotation' }).click();
  await expect(getField(page, 'Commodity')).toHaveValue('');
  await expect(getScreen(page)).not.toContainText('Valencia');
  expect(await readBrowserStorage(context)).not.toMatch(
    new RegExp(`${REFERENCE}|Clementines|Valencia|NLRTM|${deviceId}`),
  );
});

test('a second tab follows a watch and a deletion in the first', async ({ page, context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await getScreen(secondTab).getByText(EMPTY_DASHBOARD).waitFor();

  await watchReference(page, REFERENCE);
  await expect(getShipmentRow(secondTab, REFERENCE)).toContainText('Rotterdam');

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await deleteAllLocalData(page);
  await expect(getScreen(secondTab).getByText(EMPTY_DASHBOARD)).toBeVisible();
  expect(await readBrowserStorage(context)).not.toContain(REFERENCE);
});
