import type { Page } from '@playwright/test';
import { getButton, selectOption } from './common';
import { pickPlace } from './places';

/** Starts on the Tariffs screen. */
export async function openChargeList(page: Page, title: string, countryName: string) {
  await getButton(page, new RegExp(`^${title}`)).click();
  await selectOption(page, 'Country', countryName);
}

export async function openExchangeRate(page: Page, portCode: string) {
  await page.goto('/tariffs');
  await getButton(page, /^Rate of Exchange/).click();
  await pickPlace(page, 'Port', portCode);
}

export function getRateHeading(page: Page) {
  return page.getByRole('heading', { name: /^1 [A-Z]{3} = / });
}
