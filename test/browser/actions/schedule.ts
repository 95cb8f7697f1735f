import type { Page } from '@playwright/test';
import { getButton, getScreen } from './common';
import { pickPlace } from './places';

/** Searches from the open Schedule form, and returns the routings that the server answered. */
export async function findSailings(page: Page, from: string, to: string) {
  await pickPlace(page, 'Origin', from);
  await pickPlace(page, 'Destination', to);
  const response = page.waitForResponse(/\/api\/schedule\?/);
  await getButton(page, 'Find sailings').click();
  return (await response).json();
}

export function getRoutingCards(page: Page) {
  return getScreen(page).getByRole('button', { name: /transshipment/ });
}
