import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { seedDemoCarrier } from '../../dev/demo/demoCarrier';
import { FEATURE_ROUTERS } from '../../server/src/featureRouters';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { startTestServer, type TestServer } from '../support/testServer';

/** The production web export, as `npm run test:browser` builds it. */
export const PWA_DIRECTORY = path.resolve(__dirname, '../.output/web');

/** Each worker has its own database with the demo carrier, and the real server in front of it. */
export const test = baseTest.extend<object, { database: TestDatabase; server: TestServer }>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide) => {
      const database = await createTestDatabase();
      await seedDemoCarrier(database.db, new Date());
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ database }, provide) => {
      const server = await startTestServer(database.url, FEATURE_ROUTERS, { PWA_DIRECTORY });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.origin),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
