import {
  deleteAllLocalData,
  getButton,
  getScreen,
  openArea,
  readClipboard,
  selectOption,
} from './actions/common';
import { expect, test } from './fixtures';

/** Its code sorts first, so its image is the first that the app stores. */
const ROUTE_CODE = 'A1';

test.beforeAll(async ({ database, server }) => {
  await database.query(`
    insert into routes values ('${ROUTE_CODE}', 'Monsoon Shuttle', 'Test trade', null);
    insert into route_ports (route_code, location_code, day_offset)
    select '${ROUTE_CODE}', * from unnest('{CNSHA,SGSIN,NLRTM,CNSHA}'::text[], '{0,6,28,63}'::int[])`);
  await expect.poll(async () => (await server.getJson('/routes')).body[0].id).toBe(ROUTE_CODE);
});
test.afterAll(({ database }) => database.query('delete from routes where code = $1', [ROUTE_CODE]));

function getRouteCard(page) {
  return getScreen(page).getByRole('button', { name: /Monsoon Shuttle/ });
}

function getRouteMap(page) {
  return page.getByRole('img', { name: 'Map of Monsoon Shuttle' });
}

function countStoredImages(page) {
  return page.evaluate(async () => {
    const toPromise = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const databases = await indexedDB.databases();
    if (!databases.some(({ name }) => name === 'fairlead-images')) return 0;
    const database = await toPromise(indexedDB.open('fairlead-images'));
    return toPromise(database.transaction('images').objectStore('images').count());
  });
}

test('filters routes by trade area and port', async ({ page }) => {
  await page.goto('/services');
  await selectOption(page, 'Trade area', /^Test trade/);
  const searchField = page.getByRole('textbox', { name: 'Search port or service' });

  await searchField.fill('rotter');
  await expect(page.getByRole('heading', { name: '1 service', exact: true })).toBeVisible();
  await expect(getRouteCard(page)).toContainText('63 days round trip');

  await searchField.fill('los angeles');
  await expect(getScreen(page).getByText(/^No service matches/)).toBeVisible();
});

test('shows the transit days between two ports and opens their schedule', async ({ page }) => {
  await page.goto(`/services/${ROUTE_CODE}`);

  await selectOption(page, 'From', /^Rotterdam/);
  await selectOption(page, 'To', /^Singapore/);
  await expect(getScreen(page).getByRole('status')).toHaveText('41 days');

  await getButton(page, 'See sailings').click();
  await expect(page.getByRole('heading', { name: 'Rotterdam to Singapore' })).toBeVisible();
});

test('shares the rotation with a link to it', async ({ page, baseURL }) => {
  await page.goto(`/services/${ROUTE_CODE}`);

  await getButton(page, 'Share').click();

  await expect.poll(() => readClipboard(page)).toContain('Day 28: Rotterdam (NLRTM)');
  expect(await readClipboard(page)).toContain(`${baseURL}/services/${ROUTE_CODE}`);
});

test('offline after a restart, a route that was never opened shows with its map', async ({
  page,
  context,
}) => {
  await page.goto('/services');
  await expect.poll(() => countStoredImages(page)).toBeGreaterThan(0);

  // The app's own files come from the service worker, which the PWA tests cover.
  await context.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await getRouteCard(page).click();

  await expect(getRouteMap(page)).toHaveJSProperty('naturalWidth', 1080);
  await expect(getScreen(page).getByText(/Last updated/)).toBeVisible();
});

test('a map that failed to load can be loaded again', async ({ page }) => {
  await page.route('**/api/routes/images/*', (route) => route.fulfill({ body: '<p>Sign in</p>' }), {
    times: 1,
  });
  await page.goto(`/services/${ROUTE_CODE}`);

  await getButton(page, 'Load map').click();

  await expect(getRouteMap(page)).toHaveJSProperty('naturalWidth', 1080);
});

test('deleting all local data removes the stored maps', async ({ page }) => {
  await page.goto('/');
  await openArea(page, 'Services');
  await expect.poll(() => countStoredImages(page)).toBeGreaterThan(0);

  await deleteAllLocalData(page);

  expect(await countStoredImages(page)).toBe(0);
});
