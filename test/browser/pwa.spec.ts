import { appendFile, cp } from 'node:fs/promises';
import { FEATURE_ROUTERS } from '../../server/src/featureRouters';
import { startTestServer } from '../support/testServer';
import { getButton, getScreen } from './actions/common';
import {
  getReferenceField,
  getShipmentRow,
  traceReference,
  watchReference,
} from './actions/shipments';
import { expect, PWA_DIRECTORY, test } from './fixtures';

const REFERENCE = 'DEMOSHA2611480';

test.use({ serviceWorkers: 'allow' });

function waitForServiceWorker(page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

test('Chromium finds the app installable', async ({ page, context }) => {
  await page.goto('/');
  await waitForServiceWorker(page);

  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  const { errors, manifest } = await devTools.send('Page.getAppManifest');

  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect({ errors, name: manifest.name }).toEqual({ errors: [], name: 'Fairlead' });
});

test('the app starts offline with its stored Dashboard', async ({ page, context }) => {
  await watchReference(page, REFERENCE);
  await waitForServiceWorker(page);
  await context.setOffline(true);

  await page.goto('/');

  await expect(getShipmentRow(page, REFERENCE)).toContainText('Munich');
  await expect(getScreen(page).getByText(/Last updated/)).toBeVisible();
});

test("the browser's back and forward buttons follow the screens", async ({ page }) => {
  await traceReference(page, REFERENCE);
  await page.getByRole('tab', { name: 'News' }).click();
  await expect(page).toHaveURL('/news');

  await page.goBack();
  await expect(getButton(page, 'Watch')).toBeVisible();
  await page.goBack();
  await expect(getReferenceField(page)).toBeVisible();
  await page.goForward();
  await expect(getButton(page, 'Watch')).toBeVisible();
});

test('a link to no screen opens the Dashboard', async ({ page }) => {
  await page.goto('/no/such/screen');

  await expect(getScreen(page).getByText('No shipments yet.')).toBeVisible();
});

test('an open app offers a newly deployed version', async ({ page, database }, testInfo) => {
  const deployDirectory = testInfo.outputPath('pwa');
  await cp(PWA_DIRECTORY, deployDirectory, {
    recursive: true,
    filter: (filePath) => !filePath.endsWith('sw.js.br'),
  });
  const server = await startTestServer(database.url, FEATURE_ROUTERS, {
    PWA_DIRECTORY: deployDirectory,
  });
  await page.goto(server.origin);
  await waitForServiceWorker(page);

  await appendFile(`${deployDirectory}/sw.js`, '\n// The next version.');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByText('A new version is ready.')).toBeVisible();
  await page.close();
  await server.close();
});

test('the content security policy blocks an inline script', async ({ page }) => {
  await page.goto('/');

  await expect(page.addScriptTag({ content: 'window.wasInjected = true' })).rejects.toThrow(
    /Content Security Policy/,
  );
});
