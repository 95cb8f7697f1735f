import { insertRow } from '../support/insertRow';
import {
  getButton,
  getScreen,
  readClipboard,
  selectOption,
  waitForStoredCopy,
} from './actions/common';
import { openChargeList } from './actions/tariffs';
import { expect, test } from './fixtures';

test('a filtered list is shared with a link that opens its country', async ({ page }) => {
  await page.goto('/tariffs');
  await openChargeList(page, 'Trade Surcharges', 'Netherlands');
  await selectOption(page, 'Trade', 'Transatlantic');

  await getButton(page, 'Share').click();

  const sharedText = await readClipboard(page);
  expect(sharedText).toContain('Bunker adjustment factor · BAF · Transatlantic');
  expect(sharedText).not.toContain('Latin America');
  await selectOption(page, 'Country', 'Spain');
  await page.goto(sharedText.split('\n').at(-1));
  await expect(getButton(page, 'Country: Netherlands')).toBeVisible();
});

test('a list and its pickers work from the stored copy after a restart', async ({ page }) => {
  await page.goto('/tariffs');
  await openChargeList(page, 'Detention & Demurrage', 'Japan');
  await expect(page.getByRole('row', { name: /^Days 7–11 7,100 / }).first()).toBeVisible();

  await waitForStoredCopy(page, 'tariffs/DND/JP');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await page.getByRole('radio', { name: 'Import' }).click();

  await expect(page.getByRole('row', { name: /^Days 7–11 7,100 / })).toHaveCount(1);
  await expect(getScreen(page).getByRole('status')).toContainText('Last updated');
});

test('a charge that staff add appears with its country', async ({ page, database, server }) => {
  await insertRow(database, 'tariffs', {
    kind: 'LOCAL_CHARGE',
    country: 'KW',
    name: 'Seal fee',
    amount: 3.25,
    currency: 'KWD',
    unit: 'CONTAINER',
    valid_from: '2020-01-01',
  });
  await expect.poll(async () => (await server.getJson('/tariffs?country=KW')).body).toHaveLength(1);

  await page.goto('/tariffs');
  await openChargeList(page, 'Local Charges', 'Kuwait');

  await expect(getScreen(page).getByText('KWD 3.250')).toBeVisible();
});
