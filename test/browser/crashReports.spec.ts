import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { getButton, getScreen, readDeviceId } from './actions/common';
import { getReferenceField, searchReference } from './actions/shipments';
import { test as baseTest, expect } from './fixtures';

const REFERENCE = 'DEMOSHA2611480';
const POSITION = { latitude: 51.90123, longitude: 4.48765 };

/** `reports` collects the bodies that a local stand-in for Sentry receives. */
const test = baseTest.extend<{ reports: string[] }>({
  reports: async ({ context }, provide) => {
    const reports: string[] = [];
    const receiver = createServer(async (request, response) => {
      reports.push(await readText(request));
      response.end();
    }).listen(0, '127.0.0.1');
    await once(receiver, 'listening');
    await context.route('http://crash-reports.localhost/**', async (route) => {
      const response = await route.fetch({ url: `http://127.0.0.1:${receiver.address().port}` });
      await route.fulfill({ response, headers: { 'Access-Control-Allow-Origin': '*' } });
    });
    await provide(reports);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    receiver.close();
  },
});

test.use({ geolocation: POSITION, permissions: ['geolocation'] });

/** Trace Detail formats numbers, so it crashes here with an error that quotes private data. */
async function crashTraceDetail(page) {
  await page.goto('/offices');
  await getScreen(page).getByText(/ km$/).first().waitFor();
  await page.getByRole('tab', { name: 'Trace' }).click();
  await getReferenceField(page).waitFor();
  await page.evaluate((position) => {
    // eslint-disable-next-line no-extend-native
    Number.prototype.toLocaleString = () => {
      throw new RangeError(`${location.href} at ${position.latitude}`);
    };
  }, POSITION);
  await searchReference(page, REFERENCE);
}

test('a crash report holds the deviceId and no reference or position', async ({
  page,
  reports,
}) => {
  await crashTraceDetail(page);

  await expect.poll(() => reports.join()).toContain('RangeError');
  expect(reports.join()).toContain(`"user":{"id":"${await readDeviceId(page)}"}`);
  expect(reports.join()).toMatch(/"filename":"[^"]+\.js"/);
  expect(reports.join()).not.toContain(REFERENCE);
  expect(reports.join()).not.toContain(String(POSITION.latitude));
});

test('a crashed screen offers a way back', async ({ page, reports }) => {
  await crashTraceDetail(page);
  await expect.poll(() => reports.length).toBeGreaterThan(0);
  await expect(getScreen(page).getByText('This screen could not be shown.')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getReferenceField(page)).toBeVisible();
});
