import { randomUUID } from 'node:crypto';
import { insertArticle } from '../../../test/support/newsArticles';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { openTestStream } from '../../../test/support/testStream';
import { waitUntil } from '../../../test/support/waitUntil';
import { createPushRouter } from './router';

let database, firstServer, secondServer;

const startPushServer = () => startTestServer(database.url, [createPushRouter]);

beforeAll(async () => {
  database = await createTestDatabase();
  [firstServer, secondServer] = await Promise.all([startPushServer(), startPushServer()]);
});
afterAll(async () => {
  await Promise.all([firstServer.close(), secondServer.close()]);
  await database.drop();
});

function expectTitles(stream, expectedTitles) {
  return waitUntil(() => expect(stream.getTitles()).toEqual(expectedTitles));
}

function setCategory(deviceId, category, enabled) {
  return firstServer.sendJson('PUT', '/push/subscription', { deviceId, category, enabled });
}

test('an inserted article reaches the devices of both servers', async () => {
  const streams = [await openTestStream(firstServer), await openTestStream(secondServer)];

  await insertArticle(database, 'Port closed');

  for (const stream of streams) await expectTitles(stream, ['Port closed']);
});

test('a category muted through one server is not pushed by the other', async () => {
  const deviceId = randomUUID();
  const stream = await openTestStream(secondServer, { deviceId });
  await setCategory(deviceId, 'RATES', false);

  await insertArticle(database, 'Muted', { category: 'RATES' });
  await insertArticle(database, 'Subscribed', { category: 'LINER' });

  await expectTitles(stream, ['Subscribed']);
});

test('turning a category on does not replay what was published while it was muted', async () => {
  const deviceId = randomUUID();
  await setCategory(deviceId, 'RATES', false);
  const mutedStream = await openTestStream(firstServer, { deviceId });
  const initialCursor = mutedStream.getCursor();
  await insertArticle(database, 'Muted', { category: 'RATES' });
  await waitUntil(() => expect(mutedStream.getCursor()).toBe(initialCursor + 1));

  await setCategory(deviceId, 'RATES', true);
  const stream = await openTestStream(firstServer, { deviceId, cursor: mutedStream.getCursor() });

  expect(stream.getTitles()).toEqual([]);
});

test('after its server stops, a device catches up on another with nothing repeated', async () => {
  const stoppingServer = await startPushServer();
  const droppedStream = await openTestStream(stoppingServer);
  await insertArticle(database, 'Received');
  await expectTitles(droppedStream, ['Received']);
  await stoppingServer.close();
  await insertArticle(database, 'Missed');

  const stream = await openTestStream(secondServer, { cursor: droppedStream.getCursor() });
  await insertArticle(database, 'Live');

  await expectTitles(stream, ['Missed', 'Live']);
});

test('a backlog of several pages arrives complete and in order', async () => {
  const liveStream = await openTestStream(firstServer);
  const cursor = liveStream.getCursor();
  const titles = Array.from({ length: 250 }, (_, index) => `Article ${index}`);
  await database.query(
    `insert into news_articles (category, title, body) select 'LINER', unnest($1::text[]), 'Text'`,
    [titles],
  );
  await expectTitles(liveStream, titles);

  await expectTitles(await openTestStream(secondServer, { cursor }), titles);
});

test('an article with a lower id that commits later is not skipped', async () => {
  const stream = await openTestStream(firstServer);
  const client = await database.db.$client.connect();
  await client.query(
    `begin; insert into news_articles (category, title, body) values ('LINER', 'Slow', 'Text')`,
  );
  await insertArticle(database, 'Fast');
  await expectTitles(stream, ['Fast']);

  await client.query('commit');
  client.release();

  await expectTitles(stream, ['Fast', 'Slow']);
});

test('concurrent inserts get consecutive numbers', async () => {
  const stream = await openTestStream(firstServer);
  const initialCursor = stream.getCursor();
  const titles = Array.from({ length: 30 }, (_, index) => `Article ${index}`).sort();

  await Promise.all(titles.map((title) => insertArticle(database, title)));

  await waitUntil(() => expect(stream.getTitles().sort()).toEqual(titles));
  expect(stream.getCursor()).toBe(initialCursor + titles.length);
});

test('a backdated article is pushed', async () => {
  const stream = await openTestStream(firstServer);

  await insertArticle(database, 'Backdated', { publishedIn: '-1 year' });

  await expectTitles(stream, ['Backdated']);
});

test('a scheduled article is pushed when it is due, and not before', async () => {
  const stream = await openTestStream(secondServer);

  await insertArticle(database, 'Next year', { publishedIn: '1 year' });
  await insertArticle(database, 'Due soon', { publishedIn: '300 milliseconds' });

  await expectTitles(stream, ['Due soon']);
});

test('an edit is not pushed', async () => {
  const stream = await openTestStream(firstServer);
  const id = await insertArticle(database, 'Original');
  await expectTitles(stream, ['Original']);

  await database.query(
    `update news_articles set title = 'Edited', published_at = now() where id = ${id}`,
  );
  await insertArticle(database, 'Next');

  await expectTitles(stream, ['Original', 'Next']);
});

test('the article after a deleted one is pushed', async () => {
  const stream = await openTestStream(firstServer);
  await insertArticle(database, 'Deleted');
  await expectTitles(stream, ['Deleted']);

  await database.query('delete from news_articles');
  await insertArticle(database, 'Next');

  await expectTitles(stream, ['Deleted', 'Next']);
});

test('a device without a cursor receives no earlier article', async () => {
  const existingStream = await openTestStream(firstServer);
  await insertArticle(database, 'Earlier');
  await expectTitles(existingStream, ['Earlier']);

  const stream = await openTestStream(secondServer);
  await insertArticle(database, 'Later');

  await expectTitles(stream, ['Later']);
});

test('the catch-up read omits muted and withdrawn articles', async () => {
  const deviceId = randomUUID();
  await setCategory(deviceId, 'RATES', false);
  const stream = await openTestStream(firstServer);
  const cursor = stream.getCursor();
  const id = await insertArticle(database, 'Subscribed');
  await insertArticle(database, 'Muted', { category: 'RATES' });
  await insertArticle(database, 'Withdrawn');
  await expectTitles(stream, ['Subscribed', 'Muted', 'Withdrawn']);
  await database.query(`delete from news_articles where title = 'Withdrawn'`);

  const { body } = await secondServer.getJson(
    `/push/catch-up?deviceId=${deviceId}&cursor=${cursor}`,
  );

  expect(body).toEqual({
    cursor: cursor + 3,
    articles: [{ id, category: 'GENERAL', title: 'Subscribed' }],
    mutedCategories: ['RATES'],
  });
});

test('a cursor beyond the latest number is reset, so that new articles still arrive', async () => {
  const stream = await openTestStream(firstServer, { cursor: Number.MAX_SAFE_INTEGER });

  await insertArticle(database, 'After the restore');

  await expectTitles(stream, ['After the restore']);
});
