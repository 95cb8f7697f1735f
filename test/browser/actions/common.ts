import { expect, type Page } from '@playwright/test';
import moment from 'moment';

/** The screen in front. Others stay mounted behind it, so text queries must be scoped to this. */
export function getScreen(page: Page) {
  return page.getByRole('main');
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openArea(page: Page, title: string) {
  await getButton(page, 'Open menu').click();
  await page
    .getByRole('navigation', { name: 'All areas' })
    .getByRole('button', { name: title })
    .click();
  await expect(page).toHaveTitle(`${title} · Fairlead`);
}

export async function selectOption(page: Page, fieldLabel: string, optionName: string | RegExp) {
  await getButton(page, new RegExp(`^${fieldLabel}: `)).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

export async function pickDate(page: Page, fieldLabel: string, date: string) {
  await getButton(page, new RegExp(`^${fieldLabel}: `)).click();
  const shownMonth = await page
    .getByRole('dialog')
    .getByText(/^[A-Z][a-z]+ \d{4}$/)
    .innerText();
  const monthCount = moment
    .utc(date)
    .startOf('month')
    .diff(moment.utc(shownMonth, 'MMMM YYYY'), 'months');
  for (let step = 0; step < Math.abs(monthCount); step++) {
    await getButton(page, monthCount > 0 ? 'Next month' : 'Previous month').click();
  }
  await getButton(page, moment.utc(date).format('D MMMM YYYY')).click();
}

export async function deleteAllLocalData(page: Page) {
  await openArea(page, 'Settings');
  await getButton(page, 'Delete all local data').click();
  await getButton(page, 'Delete').click();
  await page.getByText('All local data was deleted.').waitFor();
}

/** Desktop Chromium has no share sheet, so shared text arrives here too. */
export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export function readDeviceId(page: Page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('preferences/deviceId')).value);
}

/** An answer shows a few milliseconds before it is stored, and a test can reload within those. */
export async function waitForStoredCopy(page: Page, keyOrContent: string) {
  async function readStoredCopies() {
    const { origins } = await page.context().storageState({ indexedDB: true });
    return JSON.stringify(origins.map((origin) => origin.indexedDB));
  }
  await expect.poll(readStoredCopies).toContain(keyOrContent);
}
