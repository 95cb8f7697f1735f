import { once } from 'node:events';
import { createServer } from 'node:http';
import { createPortalListener } from '../../dev/portal/portal';
import { test as baseTest } from './fixtures';

/** The origin of the portal address that the web export is built with. */
const PORTAL_ORIGIN = 'http://portal.localhost';

/** Forwards the portal's origin to a stand-in portal on a free loopback port. */
export const test = baseTest.extend({
  context: async ({ context }, provide) => {
    const portal = createServer(createPortalListener()).listen(0, '127.0.0.1');
    await once(portal, 'listening');
    const standInOrigin = `http://127.0.0.1:${portal.address().port}`;
    // A redirect, because Playwright does not route the portal's own redirect after sign-in.
    await context.route(`${PORTAL_ORIGIN}/**`, (route) => {
      const location = route.request().url().replace(PORTAL_ORIGIN, standInOrigin);
      return route.fulfill({ status: 307, headers: { location } });
    });
    await provide(context);
    portal.close();
    portal.closeAllConnections();
  },
});
