import moment from 'moment';
import { getButton, getScreen, pickDate, readClipboard, selectOption } from './actions/common';
import { pickPlace } from './actions/places';
import { findSailings, getRoutingCards } from './actions/schedule';
import { expect, test } from './fixtures';

function formatDay(time: string) {
  return moment.parseZone(time).format('D MMM');
}

test.beforeEach(({ page }) => page.goto('/schedule'));

test('acceptance check 8: results are sorted by score and join the history', async ({ page }) => {
  await selectOption(page, 'Period', '2 weeks');
  const routings = await findSailings(page, 'CNNGB', 'USCHI');

  expect(routings.length).toBeGreaterThan(2);
  const bestRoutings = routings.toSorted((a, b) => a.score - b.score).slice(0, 5);
  for (const [
    index,
    { departure, arrival, transitDays, transshipments },
  ] of bestRoutings.entries()) {
    const card = getRoutingCards(page).nth(index);
    await expect(card).toContainText(`${formatDay(departure)} → ${formatDay(arrival)}`);
    await expect(card).toContainText(`${transitDays} days${transshipments || 'No'} transshipment`);
  }

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Ningbo to Chicago Departing from today · 2 weeks')).toBeVisible();
});

test('an inland-to-inland routing has an inland leg at each end', async ({ page }) => {
  await findSailings(page, 'DEMUC', 'USCHI');

  await expect(getRoutingCards(page).filter({ hasNotText: 'Best' }).first()).toContainText(
    /Munich to .+ · Rail.+ to Chicago · Rail/,
  );
});

test('arrival mode lists the routings that arrive in the period', async ({ page }) => {
  const start = moment().add(4, 'weeks').format('YYYY-MM-DD');
  await page.getByRole('radio', { name: 'Arrival' }).click();
  await pickDate(page, 'Start date', start);
  await selectOption(page, 'Period', '1 week');

  const arrivals = (await findSailings(page, 'CNNGB', 'USCHI'))
    .map(({ arrival }) => arrival)
    .sort();
  await selectOption(page, 'Sort by', 'Earliest arrival');

  await expect(getScreen(page).getByRole('status')).toContainText(`Arriving ${formatDay(start)}`);
  await expect(getRoutingCards(page).first()).toContainText(`→ ${formatDay(arrivals[0])}`);
  const end = moment(start).add(1, 'week').format('YYYY-MM-DD');
  expect(arrivals.filter((arrival) => arrival < start || arrival >= end)).toEqual([]);
});

test('the same origin and destination is refused in the form', async ({ page }) => {
  await pickPlace(page, 'Origin', 'CNNGB');
  await pickPlace(page, 'Destination', 'CNNGB');
  await getButton(page, 'Find sailings').click();

  await expect(getScreen(page).getByRole('alert')).toHaveText(
    'Origin and destination must differ.',
  );
});

test('a shared routing carries a link that opens the same search', async ({ page }) => {
  await selectOption(page, 'Period', '4 weeks');
  await findSailings(page, 'CNNGB', 'USCHI');
  const summary = await getScreen(page)
    .getByText(/^Departing \d/)
    .innerText();

  await getButton(page, 'Share').click();
  await page.getByText('Copied to the clipboard.').waitFor();
  const lines = (await readClipboard(page)).split('\n');
  await page.goto(lines.at(-1));

  expect(lines[0]).toBe('Ningbo to Chicago');
  await expect(getScreen(page).getByText(summary)).toBeVisible();
});

test('Quote opens the Quotation form with the route filled in', async ({ page }) => {
  await findSailings(page, 'CNNGB', 'USCHI');

  await getButton(page, 'Quote').click();

  await expect(getButton(page, 'Get binding quote')).toBeVisible();
  await expect(getButton(page, /^Origin: Ningbo/)).toBeVisible();
  await expect(getButton(page, /^Destination: Chicago/)).toBeVisible();
});

test('a search made offline says so, and runs when the connection returns', async ({
  page,
  context,
}) => {
  await findSailings(page, 'CNNGB', 'USCHI');
  await getButton(page, 'Back').click();
  await context.setOffline(true);

  await getButton(page, 'Swap origin and destination').click();
  await getButton(page, 'Find sailings').click();
  await expect(getScreen(page).getByText('You are offline.')).toBeVisible();

  await context.setOffline(false);
  await expect(getRoutingCards(page).first()).toBeVisible();
});
