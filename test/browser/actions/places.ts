import type { Page } from '@playwright/test';
import { getButton } from './common';

/** Picks the location `code` in the place field `fieldLabel`, after searching for `searchText`. */
export async function pickPlace(page: Page, fieldLabel: string, code: string, searchText = code) {
  await getButton(page, new RegExp(`^${fieldLabel}: `)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(searchText);
  await sheet.getByRole('button', { name: new RegExp(`${code}$`) }).click();
}
