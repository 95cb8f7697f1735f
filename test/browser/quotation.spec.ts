import { TEST_LOGIN } from '../../dev/portal/pages';
import { deleteAllLocalData, getButton, openArea, pickDate } from './actions/common';
import { fillQuoteForm, getField, openPortal } from './actions/quotation';
import { expect } from './fixtures';
import { test } from './portalFixture';

const HAND_OFF_TIME = /^Opened in portal .+,\s\d\d:\d\d$/;
const NOT_HANDED_OFF = 'Not opened in portal yet';

test('acceptance check 6: a reefer quote needs a temperature, then opens the portal', async ({
  page,
}) => {
  await page.goto('/quotation');
  await fillQuoteForm(page);
  await page.getByRole('radio', { name: "40' HC reefer" }).click();

  await getButton(page, 'Get binding quote').click();
  await expect(page.getByText('Temperature required.')).toBeVisible();
  await expect(page.getByText('No drafts yet.')).toBeVisible();

  await getField(page, 'Temperature').fill('5');
  const portalTab = await openPortal(page);

  expect(Object.fromEntries(new URL(portalTab.url()).searchParams)).toMatchObject({
    origin: 'ESVLC',
    destination: 'CATOR',
    containerType: '40RH',
    temperatureC: '5',
  });
  expect(await portalTab.evaluate(() => window.opener)).toBeNull();
  await expect(page.getByText(HAND_OFF_TIME)).toBeVisible();
});

test('the portal shows the commodity as text after sign-in', async ({ page }) => {
  const commodity = 'Nuts & <b>bolts</b> #4, 100% Ø';
  await page.goto('/quotation');
  await fillQuoteForm(page, commodity);
  const portalTab = await openPortal(page);

  await portalTab.getByLabel('E-mail').fill(TEST_LOGIN.email);
  await portalTab.getByLabel('Password').fill(TEST_LOGIN.password);
  await getButton(portalTab, 'Sign in').click();

  await expect(portalTab.getByRole('cell', { name: commodity })).toBeVisible();
});

test('a double tap makes one draft and opens one tab', async ({ page, context }) => {
  await page.clock.setFixedTime(new Date());
  await page.goto('/quotation');
  await fillQuoteForm(page);

  const pendingTab = context.waitForEvent('page');
  await getButton(page, 'Get binding quote').dblclick();
  await (await pendingTab).getByRole('heading').waitFor();

  await expect(page.getByText('Valencia to Toronto')).toHaveCount(1);
  expect(context.pages()).toHaveLength(2);
});

test('a draft saved offline is handed off after a restart', async ({ page, context }) => {
  await page.goto('/quotation');
  await fillQuoteForm(page);
  await context.setOffline(true);

  await getButton(page, 'Get binding quote').click();
  await expect(page.getByText('You are offline.')).toBeVisible();
  await expect(page.getByText(NOT_HANDED_OFF)).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await getButton(page, /^Valencia to Toronto/).click();
  await openPortal(page);

  await expect(page.getByText(HAND_OFF_TIME)).toBeVisible();
  await expect(page.getByText('Valencia to Toronto')).toHaveCount(1);
});

test('a blocked tab sets no hand-off time until it has opened', async ({ page }) => {
  await page.goto('/quotation');
  await fillQuoteForm(page);
  await page.evaluate(() => {
    const originalOpen = window.open;
    window.open = () => {
      window.open = originalOpen;
      return null;
    };
  });

  await getButton(page, 'Get binding quote').click();
  await expect(page.getByText('your browser blocked the new tab')).toBeVisible();
  await expect(page.getByText(NOT_HANDED_OFF)).toBeAttached();

  await openPortal(page, 'Open portal');
  await expect(page.getByText(HAND_OFF_TIME)).toBeVisible();
});

test('deleting all local data removes the drafts and empties the form', async ({ page }) => {
  await page.goto('/quotation');
  await fillQuoteForm(page);
  await (await openPortal(page)).close();

  await deleteAllLocalData(page);
  await openArea(page, 'Quotation');

  await expect(page.getByText('No drafts yet.')).toBeVisible();
  await expect(getField(page, 'Commodity')).toBeEmpty();
});

// In each case the UTC date differs from the device's, and the 90 days span a clock change.
for (const [timezoneId, now] of [
  ['Pacific/Auckland', '2027-01-08T00:10+13:00'],
  ['America/Los_Angeles', '2027-01-08T23:50-08:00'],
]) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });
    test.beforeEach(({ page }) => page.clock.setFixedTime(new Date(now)));

    test('today and today + 90 days are handed off as picked', async ({ page }) => {
      await page.goto('/quotation');
      await fillQuoteForm(page);

      for (const readyDate of ['2027-01-08', '2027-04-08']) {
        await pickDate(page, 'Cargo ready', readyDate);
        const portalTab = await openPortal(page);
        expect(new URL(portalTab.url()).searchParams.get('readyDate')).toBe(readyDate);
        await portalTab.close();
      }
    });

    test('yesterday and today + 91 days are refused', async ({ page }) => {
      await page.goto('/quotation?readyDate=2027-01-07');
      await expect(page.getByText('Choose today or a later date.')).toBeVisible();

      await page.goto('/quotation?readyDate=2027-04-09');
      await expect(page.getByText('Choose a date within 90 days.')).toBeVisible();
    });
  });
}
