import { addDays } from '@fairlead/domain/common/calendar';
import { getZonedDate } from '../../server/src/time/zonedTime';
import { getScreen, pickDate } from './actions/common';
import { getRateHeading, openExchangeRate } from './actions/tariffs';
import { expect, test } from './fixtures';

const TOO_EARLY_MESSAGE = 'Rates are published 7 days before departure/arrival.';

function getDateFromToday(dayCount: number, timeZone: string) {
  return addDays(getZonedDate(Date.now(), timeZone), dayCount);
}

test('acceptance check 7: a vessel date 10 days ahead shows the message and no rate', async ({
  page,
}) => {
  await openExchangeRate(page, 'NLRTM');
  await expect(getRateHeading(page)).toBeVisible();

  await pickDate(page, 'Vessel date', getDateFromToday(10, 'UTC'));

  await expect(page.getByText(TOO_EARLY_MESSAGE)).toBeVisible();
  await expect(getRateHeading(page)).toBeHidden();
});

test('a port without a carrier rate shows the ECB rate as indicative', async ({ page }) => {
  await openExchangeRate(page, 'GRPIR');

  await expect(
    getScreen(page).getByText(/^Indicative ECB rate of \d+\s\w+\s\d{4}, not the invoice rate$/),
  ).toBeVisible();
});

for (const { deviceTimeZone, portCode, portTimeZone } of [
  { deviceTimeZone: 'Pacific/Auckland', portCode: 'USLAX', portTimeZone: 'America/Los_Angeles' },
  { deviceTimeZone: 'America/Los_Angeles', portCode: 'AUSYD', portTimeZone: 'Australia/Sydney' },
]) {
  test.describe(`with the device in ${deviceTimeZone}`, () => {
    test.use({ timezoneId: deviceTimeZone });

    test(`the 7 days count from today's date at ${portCode}`, async ({ page }) => {
      await openExchangeRate(page, portCode);

      await pickDate(page, 'Vessel date', getDateFromToday(8, portTimeZone));
      await expect(page.getByText(TOO_EARLY_MESSAGE)).toBeVisible();

      await pickDate(page, 'Vessel date', getDateFromToday(7, portTimeZone));
      await expect(getRateHeading(page)).toBeVisible();
    });
  });
}
