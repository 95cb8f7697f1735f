import { readFile } from 'node:fs/promises';
import { addDays } from '@fairlead/domain/common/calendar';
import { getZonedDate } from '../../server/src/time/zonedTime';
import {
  createBookingNumber,
  createContainerNumber,
  createEventBuilder,
} from '../support/dcsaEvents';
import { getButton, getScreen, pickDate, waitForStoredCopy } from './actions/common';
import { expect, test } from './fixtures';

function getRotterdamDate(dayOffset: number) {
  return addDays(getZonedDate(Date.now(), 'Europe/Amsterdam'), dayOffset);
}

// The demo demurrage for a 40' HC in Rotterdam: 5 free days, 5 days at EUR 75, then EUR 113.
test.beforeEach(async ({ page, server }) => {
  const booking = createBookingNumber();
  const events = createEventBuilder({ booking, container: createContainerNumber() });
  const getTime = (dayOffset: number) => `${getRotterdamDate(dayOffset)}T10:00:00Z`;
  await server.postFeed('events', [
    events.load('CNSHA', getTime(-40)),
    events.depart('CNSHA', getTime(-39)),
    events.arrive('NLRTM', getTime(-7)),
    events.discharge('NLRTM', getTime(-6)),
    events.gateOut('NLRTM', getTime(2), { classifier: 'PLN' }),
  ]);
  await page.goto(`/trace/BOOKING/${booking}`);
  await getButton(page, /^Free time: 2 days past free time. Estimated EUR\s150.00 so far/).click();
});

test('a later pick-up is priced tier by tier', async ({ page }) => {
  await pickDate(page, 'I pick up on', getRotterdamDate(5));

  await expect(getScreen(page).getByText('5 × EUR 75.00')).toBeVisible();
  await expect(getScreen(page).getByText('2 × EUR 113.00')).toBeVisible();
  await expect(getScreen(page).getByRole('status')).toContainText('EUR 601.00');
});

test('contract free days still apply after a restart without the server', async ({ page }) => {
  await page.getByLabel('Demurrage free days').fill('10');
  await expect(getScreen(page).getByText('3 days left')).toBeVisible();

  await waitForStoredCopy(page, 'freeTime/');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();

  await expect(getScreen(page).getByText('3 days left')).toBeVisible();
  await expect(getScreen(page).getByText(/Last updated/)).toBeVisible();
});

test('the last free day is exported as an all-day calendar event', async ({ page }) => {
  await page.getByLabel('Demurrage free days').fill('10');
  const pendingDownload = page.waitForEvent('download');

  await getButton(page, 'Add last free day to calendar').click();

  const calendarText = await readFile(await (await pendingDownload).path(), 'utf-8');
  expect(calendarText).toContain(`DTSTART;VALUE=DATE:${getRotterdamDate(3).replaceAll('-', '')}`);
});
