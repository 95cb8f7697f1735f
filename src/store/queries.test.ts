import { z } from 'zod';
import { createFakeServices } from '../../test/support/fakeServices';
import { waitUntil } from '../../test/support/waitUntil';
import { createStore } from './createStore';
import { runQuery } from './queries';

jest.mock('../utils/toast');

let services;
let store;

/** Starts a request, and returns the function that answers it. */
function startRequest() {
  let resolveRequest;
  const send = () => new Promise((resolve) => (resolveRequest = resolve));
  const completion = store.dispatch(
    runQuery({ key: 'news', send, storedFormat: { schema: z.string() } }),
  );
  return (result) => {
    resolveRequest(result);
    return completion;
  };
}

const fetchData = (data) => startRequest()({ ok: true, data });
const getEntry = () => store.getState().queries.news;

beforeEach(async () => {
  services = createFakeServices();
  store = await createStore([], services);
});

test('the stored copy shows before the request is answered', async () => {
  await fetchData('stored');
  store = await createStore([], services);

  startRequest();

  await waitUntil(() => expect(getEntry().data).toBe('stored'));
});

test.each(['offline', 'notFound', 'server'])(
  'a refresh that fails as %s keeps the data',
  async (kind) => {
    await fetchData('stored');

    await startRequest()({ ok: false, error: { kind } });

    expect(getEntry()).toMatchObject({ data: 'stored', error: { kind } });
  },
);

test('an answer that arrives after a newer one is ignored', async () => {
  const answerOlderRequest = startRequest();
  await fetchData('newer');

  await answerOlderRequest({ ok: true, data: 'older' });

  expect(getEntry().data).toBe('newer');
  expect(services.responseCache.texts.get('news')).toContain('newer');
});

test('an answer that arrives after all local data was deleted is not stored', async () => {
  const answerRequest = startRequest();
  await store.deleteAllLocalData();
  startRequest();

  await answerRequest({ ok: true, data: 'private' });

  expect(getEntry().data).toBeUndefined();
  expect(services.responseCache.texts.size).toBe(0);
});

test('a damaged cache file is replaced by the next answer', async () => {
  services.responseCache.texts.set('news', '{"version":1,"value":{"da');

  await fetchData('fresh');

  expect(JSON.parse(services.responseCache.texts.get('news')).value.data).toBe('fresh');
});

test('an answer still shows when storage is full', async () => {
  services.responseCache.write.mockRejectedValue(new Error('ENOSPC'));

  await fetchData('fresh');

  expect(getEntry().data).toBe('fresh');
});
