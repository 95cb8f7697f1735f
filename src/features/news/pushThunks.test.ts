import fc from 'fast-check';
import { createFakeServices } from '../../../test/support/fakeServices';
import { createStore } from '../../store/createStore';
import { STORE_MODULES } from '../../storeModules';
import { handlePushMessage } from './handlePushMessage';
import { selectIsCategoryEnabled } from './newsSlice';
import { updateSubscription } from './subscriptionThunks';

jest.mock('../../utils/toast');

let services, store;

beforeEach(async () => {
  services = createFakeServices();
  store = await createStore(STORE_MODULES, services);
});

function createMessage(articleCount) {
  const articles = Array.from({ length: articleCount }, (_, id) => ({
    id,
    category: 'RATES',
    title: `Article ${id}`,
  }));
  return { cursor: articleCount, articles, mutedCategories: [] };
}

test('after any order of toggles, answers and failures, phone and server agree', async () => {
  const booleans = fc.array(fc.boolean());
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), booleans, booleans, async (scheduler, toggles, failures) => {
      let isEnabledOnServer = true;
      let requestCount = 0;
      async function setCategory(_category, enabled) {
        await scheduler.schedule(Promise.resolve('request'));
        if (failures[requestCount++]) throw new Error('Offline');
        isEnabledOnServer = enabled;
        await scheduler.schedule(Promise.resolve('response'));
      }
      const { dispatch, getState } = await createStore(
        STORE_MODULES,
        createFakeServices({}, { pushChannel: { setCategory } }),
      );

      const updates = toggles.map(async (enabled) => {
        await scheduler.schedule(Promise.resolve('toggle'));
        await dispatch(updateSubscription('RATES', enabled));
      });
      await scheduler.waitFor(Promise.all(updates));

      expect(selectIsCategoryEnabled(getState(), 'RATES')).toBe(isEnabledOnServer);
    }),
    { seed: 1 },
  );
});

test('the last of several fast toggles is the one that the server receives last', async () => {
  const setCategory = jest.spyOn(services.pushChannel, 'setCategory');

  await Promise.all(
    [false, true, false, true].map((enabled) =>
      store.dispatch(updateSubscription('RATES', enabled)),
    ),
  );

  expect(setCategory).toHaveBeenLastCalledWith('RATES', true);
});

test('a muted category is sent again to a server that has lost it', async () => {
  await store.dispatch(updateSubscription('RATES', false));
  const setCategory = jest.spyOn(services.pushChannel, 'setCategory');

  await store.dispatch(handlePushMessage(createMessage(0)));

  expect(setCategory.mock.calls).toEqual([['RATES', false]]);
});

test('an article of a muted category is not shown even if the server sends it', async () => {
  await store.dispatch(updateSubscription('RATES', false));

  await store.dispatch(handlePushMessage(createMessage(1)));

  expect(services.notifier.show).not.toHaveBeenCalled();
});

test('a repeated message notifies once', async () => {
  await store.dispatch(handlePushMessage(createMessage(1)));
  await store.dispatch(handlePushMessage(createMessage(1)));

  expect(services.notifier.show).toHaveBeenCalledTimes(1);
});

test('a backlog of more than five articles becomes one notification', async () => {
  await store.dispatch(handlePushMessage(createMessage(6)));

  expect(services.notifier.show.mock.calls).toMatchObject([
    [{ title: '6 new articles', body: 'Latest: Article 5', linkPath: '/news' }],
  ]);
});
