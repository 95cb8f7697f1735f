import { getButton } from './actions/common';
import { pickPlace } from './actions/places';
import { expect, test } from './fixtures';

test('picks places despite a typo, and swaps them', async ({ page }) => {
  await page.goto('/schedule');
  await pickPlace(page, 'Origin', 'NLRTM', 'roterdam');
  await pickPlace(page, 'Destination', 'SGSIN', 'sg sin');

  await getButton(page, 'Swap origin and destination').click();

  await expect(getButton(page, /^Origin: Singapore/)).toBeVisible();
  await expect(getButton(page, 'Destination: Rotterdam, Netherlands')).toBeVisible();
});

test('a recent pick can be chosen offline after a restart', async ({ page, context }) => {
  await page.goto('/schedule');
  await pickPlace(page, 'Origin', 'NLRTM');
  await page.reload();
  await getButton(page, /^Destination: /).waitFor();

  await context.setOffline(true);
  await pickPlace(page, 'Destination', 'NLRTM', 'rott');

  await expect(getButton(page, 'Destination: Rotterdam, Netherlands')).toBeVisible();
});
