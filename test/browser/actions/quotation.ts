import type { Page } from '@playwright/test';
import { getButton } from './common';
import { pickPlace } from './places';

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label });
}

/** Fills in the required fields of the Quotation screen. */
export async function fillQuoteForm(page: Page, commodity = 'Clementines') {
  await pickPlace(page, 'Origin', 'ESVLC');
  await pickPlace(page, 'Destination', 'CATOR');
  await getField(page, 'Commodity').fill(commodity);
}

/** Submits the form and returns the portal's tab. */
export async function openPortal(page: Page, buttonName = 'Get binding quote') {
  const pendingTab = page.context().waitForEvent('page');
  await getButton(page, buttonName).click();
  const portalTab = await pendingTab;
  await portalTab.getByRole('heading').waitFor();
  return portalTab;
}
