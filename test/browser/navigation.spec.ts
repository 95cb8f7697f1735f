import type { Page } from '@playwright/test';
import { DEMO_SHIPMENTS } from '../../dev/demo/shipments';
import { getButton, openArea } from './actions/common';
import { findSailings } from './actions/schedule';
import { expect, test } from './fixtures';

function getTitle(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

async function quoteSailing(page: Page) {
  await page.goto('/schedule');
  await findSailings(page, 'CNNGB', 'USCHI');
  await getButton(page, 'Quote').click();
  await expect(getButton(page, /^Origin: Ningbo/)).toBeVisible();
}

test('browser back returns from Quotation to the quoted sailing', async ({ page }) => {
  await quoteSailing(page);

  await page.goBack();

  await expect(getTitle(page)).toHaveText('Ningbo to Chicago');
});

test('browser forward returns to the prefilled Quotation', async ({ page }) => {
  await quoteSailing(page);
  await page.goBack();
  await getButton(page, 'Quote').waitFor();

  await page.goForward();

  await expect(getTitle(page)).toHaveText('Quotation');
  await expect(getButton(page, /^Origin: Ningbo/)).toBeVisible();
});

test('browser back retraces the areas opened from the drawer', async ({ page }) => {
  await page.goto('/news');
  await openArea(page, 'Tariffs');
  await openArea(page, 'Settings');
  await expect(page).toHaveURL('/settings');

  await page.goBack();
  await expect(getTitle(page)).toHaveText('Tariffs');
  await page.goBack();
  await expect(getTitle(page)).toHaveText('News');
});

test('browser back closes the sheet of the screen that it leaves', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'News' }).click();
  await getButton(page, 'Categories').click();
  await page.getByRole('dialog').waitFor();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test("another area's detail screen survives a reload", async ({ page }) => {
  await page.goto(`/trace/BL/${DEMO_SHIPMENTS.delayedInTransit.billOfLading}`);
  await getButton(page, /^Contact Munich/).click();
  await expect(page).toHaveURL(/\/trace\/offices\//);

  await page.reload();

  await expect(getButton(page, 'Call')).toBeVisible();
});

test('an opened screen focuses its title', async ({ page }) => {
  await page.goto('/tariffs');

  await getButton(page, /^Rate of Exchange/).press('Enter');

  await expect(page.getByRole('heading', { name: 'Rate of Exchange' })).toBeFocused();
});

test('Back focuses the control that opened the screen', async ({ page }) => {
  await page.goto('/tariffs');
  await getButton(page, /^Rate of Exchange/).press('Enter');

  await getButton(page, 'Back').press('Enter');

  await expect(getButton(page, /^Rate of Exchange/)).toBeFocused();
});

test('the drawer takes the focus and returns it on Escape', async ({ page }) => {
  await page.goto('/tariffs');

  await getButton(page, 'Open menu').press('Enter');
  await expect(getButton(page, 'Tariffs')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Open menu')).toBeFocused();
});
