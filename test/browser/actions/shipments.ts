import { expect, type Page } from '@playwright/test';
import {
  createBookingNumber,
  createContainerNumber,
  createEventBuilder,
  getTimeFromToday,
} from '../../support/dcsaEvents';
import type { TestServer } from '../../support/testServer';
import { getButton, getScreen, waitForStoredCopy } from './common';

export async function feedEvents(server: TestServer, events: object[]) {
  expect((await server.postFeed('events', events)).status).toBeLessThan(300);
}

/** Feeds a new booking with one container, at sea from Shanghai. */
export async function feedShipment(server: TestServer, { etaDay = 20, port = 'NLRTM' } = {}) {
  const booking = createBookingNumber();
  const container = createContainerNumber();
  const events = createEventBuilder({ booking, container });
  await feedEvents(server, [
    events.gateIn('CNSHA', getTimeFromToday(-42)),
    events.load('CNSHA', getTimeFromToday(-41)),
    events.depart('CNSHA', getTimeFromToday(-40)),
    events.arrive(port, getTimeFromToday(etaDay), { classifier: 'EST' }),
  ]);
  return { booking, container, events };
}

export function getReferenceField(page: Page) {
  return page.getByRole('textbox', { name: 'Reference' });
}

/** Requires the Trace screen to be open. */
export async function searchReference(page: Page, reference: string) {
  await getReferenceField(page).fill(reference);
  await getButton(page, 'Search').click();
}

/** Loads the app, and ends on Trace Detail. */
export async function traceReference(page: Page, reference: string) {
  await page.goto('/trace');
  await searchReference(page, reference);
  await getButton(page, 'Share').waitFor();
  await waitForStoredCopy(page, reference);
}

/** Loads the app, and ends on Trace Detail. */
export async function watchReference(page: Page, reference: string) {
  await traceReference(page, reference);
  await getButton(page, 'Watch').click();
  await getButton(page, 'Unwatch').waitFor();
}

/** Loads the app, and ends on the Trace screen. */
export async function pasteIntoTrace(page: Page, text: string) {
  await page.goto('/trace');
  await getReferenceField(page).focus();
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await page.keyboard.press('ControlOrMeta+V');
}

/** Loads the app, watches two or more references, and ends on the Dashboard. */
export async function watchReferences(page: Page, references: string[]) {
  await pasteIntoTrace(page, references.join('\n'));
  await getButton(page, `Watch ${references.length} shipments`).click();
  await getSummaryCount(page, `${references.length} Watched`).waitFor();
  for (const reference of references) await waitForStoredCopy(page, reference);
}

export function getSummaryCount(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** A Dashboard card or a history row, depending on the open screen. */
export function getShipmentRow(page: Page, reference: string) {
  return getScreen(page).getByRole('button', { name: new RegExp(`^${reference}`) });
}

export async function expectRowOrder(page: Page, bookings: string[]) {
  await expect(getShipmentRow(page, '\\d{8}')).toContainText(bookings);
}
