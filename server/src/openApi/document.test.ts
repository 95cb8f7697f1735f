import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { FEATURE_ROUTERS } from '../featureRouters';
import { createOpenApiDocument } from './document';

const { paths } = createOpenApiDocument();

test('every route of every feature router is documented', async () => {
  const routes = [];
  const recordingFactories = FEATURE_ROUTERS.map((createRouter) => async (context) => {
    const router = await createRouter(context);
    routes.push(...router.stack.flatMap(({ route }) => route ?? []));
    return router;
  });
  const database = await createTestDatabase();
  await (await startTestServer(database.url, recordingFactories)).close();
  await database.drop();

  const undocumentedRoutes = routes.filter(
    ({ path, stack }) => !paths[path.replace(/:(\w+)/, '{$1}')]?.[stack[0].method],
  );

  expect(undocumentedRoutes.map(({ path }) => path)).toEqual(['/openapi.json']);
});

test('query parameters come from the contract', () => {
  expect(paths['/trace'].get.parameters).toMatchObject([
    { name: 'ref', in: 'query', required: true, schema: { type: 'string' } },
    { name: 'type', required: false, schema: { enum: ['BL', 'BOOKING', 'CONTAINER'] } },
  ]);
});

test('a call without an answer is documented as 204', () => {
  expect(Object.keys(paths['/push/device'].delete.responses)).toEqual(['204', 'default']);
});
