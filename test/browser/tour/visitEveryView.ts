import { expect, test, type Locator, type Page } from '@playwright/test';
import { DEMO_SHIPMENTS } from '../../../dev/demo/shipments';
import { getButton, getScreen, openArea } from '../actions/common';
import { pickPlace } from '../actions/places';
import { fillQuoteForm, getField, openPortal } from '../actions/quotation';
import { findSailings, getRoutingCards } from '../actions/schedule';
import { getShipmentRow, pasteIntoTrace, searchReference } from '../actions/shipments';
import { getRateHeading, openChargeList } from '../actions/tariffs';

const { delayedInTransit, inDemurrage, partlyDelivered } = DEMO_SHIPMENTS;

/** Runs while the screen or sheet `viewName` is shown, and must leave it shown. */
type ViewCheck = (viewName: string) => Promise<void>;
type Tour = ReturnType<typeof createTour>;

function createTour(page: Page, checkView: ViewCheck) {
  async function visitView(viewName: string, content: Locator) {
    await expect(content.first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await test.step(viewName, () => checkView(viewName));
  }

  async function pressButton(name: string | RegExp) {
    await getButton(page, name).first().click();
  }

  async function visitSheet(viewName: string, buttonName: string | RegExp = viewName) {
    const button = getButton(page, buttonName).first();
    await button.press('Enter');
    await visitView(`${viewName} sheet`, page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await expect(button).toBeFocused();
  }

  return { page, visitView, visitSheet, pressButton };
}

async function visitDashboard({ page, visitView, visitSheet, pressButton }: Tour) {
  await page.goto('/');
  await visitView('Empty Dashboard', getButton(page, 'Trace a shipment'));
  const bookings = [delayedInTransit, inDemurrage, partlyDelivered].map(({ booking }) => booking);
  await pasteIntoTrace(page, bookings.join('\n'));
  await visitView('Pasted references', getButton(page, 'Watch 3 shipments'));
  await pressButton('Watch 3 shipments');
  await visitView('Dashboard', getShipmentRow(page, inDemurrage.booking));
  await visitSheet('Customise');
  await visitSheet('Share this list');
  await visitSheet('Move', /^Reorder /);
  await pressButton('Show as list');
  await visitView('Shipment list', getButton(page, 'Show as cards'));
  await pressButton('Open menu');
  await getButton(page, 'Settings').click({ trial: true });
  await visitView('Drawer', page.getByRole('navigation', { name: 'All areas' }));
  await page.keyboard.press('Escape');
}

async function visitTrace({ page, visitView, visitSheet, pressButton }: Tour) {
  await openArea(page, 'Trace');
  await searchReference(page, inDemurrage.booking);
  await visitView('Trace Detail', getButton(page, /^Free time: /));
  await visitSheet('Add label');
  await pressButton(/^Free time: /);
  await visitView('Free time', getButton(page, /^I pick up on: /));
  await pressButton('Back');
  await pressButton('Back');
  await searchReference(page, 'ABCU1234561');
  await visitView('Trace', getScreen(page).getByRole('alert'));
  await visitSheet('Clear trace history', 'Clear all');
}

async function visitSchedule({ page, visitView, visitSheet, pressButton }: Tour) {
  await page.goto('/schedule');
  await findSailings(page, 'CNNGB', 'USCHI');
  await visitView('Schedule results', getRoutingCards(page));
  await visitSheet('Sort', /^Sort by: /);
  await pressButton('Back');
  await visitView('Schedule', getButton(page, 'Clear all'));
  await visitSheet('Place', /^Origin: /);
  await visitSheet('Date', /^Start date: /);
}

async function visitQuotation({ page, visitView, visitSheet }: Tour) {
  await page.goto('/quotation');
  await fillQuoteForm(page);
  await page.getByRole('radio', { name: /HC reefer/ }).click();
  await getField(page, 'Temperature').fill('5');
  await (await openPortal(page)).close();
  await visitView('Quotation', getScreen(page).getByText(/^Opened in portal/));
  await visitSheet('Delete draft', /^Delete /);
}

async function visitNews({ page, visitView, visitSheet, pressButton }: Tour) {
  await page.goto('/news');
  await visitView('News', getButton(page, /high winds/));
  await visitSheet('Categories');
  await pressButton(/high winds/);
  await visitView('Article', getButton(page, 'Share'));
}

async function visitServices({ page, visitView, pressButton }: Tour) {
  await page.goto('/services');
  await visitView('Services', getButton(page, /round trip/));
  await pressButton(/round trip/);
  await visitView('Route detail', page.getByRole('img', { name: /^Map of / }));
}

async function visitTariffs({ page, visitView, visitSheet, pressButton }: Tour) {
  await page.goto('/tariffs');
  await visitView('Tariffs', getButton(page, /^Rate of Exchange/));
  for (const title of ['Trade Surcharges', 'Local Charges', 'Detention & Demurrage']) {
    await openChargeList(page, title, 'Netherlands');
    await visitView(title, getScreen(page).getByText(/EUR|USD/));
    await pressButton('Back');
  }
  await pressButton(/^Rate of Exchange/);
  await pickPlace(page, 'Port', 'NLRTM');
  await visitView('Rate of Exchange', getRateHeading(page));
  await visitSheet('Currency', /^From: /);
}

async function visitOffices({ page, visitView, visitSheet, pressButton }: Tour) {
  await page.goto('/offices');
  await visitView('Offices', getButton(page, /Antwerp Office/));
  await pressButton(/Antwerp Office/);
  await visitView('Office detail', getButton(page, 'Call'));
  await visitSheet('Map');
}

async function visitSettings({ page, visitView, visitSheet }: Tour) {
  await page.goto('/settings');
  await visitView('Settings', getButton(page, /^Date format: /));
  await visitSheet('Delete all local data');
}

/** Opens every screen and every kind of sheet with demo data. It needs the portal fixture. */
export async function visitEveryView(page: Page, checkView: ViewCheck) {
  const tour = createTour(page, checkView);
  await visitDashboard(tour);
  await visitTrace(tour);
  await visitSchedule(tour);
  await visitQuotation(tour);
  await visitNews(tour);
  await visitServices(tour);
  await visitTariffs(tour);
  await visitOffices(tour);
  await visitSettings(tour);
}
