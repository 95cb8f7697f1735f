import fc from 'fast-check';
import { insertArticle } from '../../../test/support/newsArticles';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { createNewsRouter } from './router';

let database, server;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startTestServer(database.url, [createNewsRouter]);
});
beforeEach(() => database.query('delete from news_articles'));
afterAll(async () => {
  await server.close();
  await database.drop();
});

async function getTitles(path) {
  return (await server.getJson(path)).body.map(({ title }) => title);
}

test('lists articles newest first', async () => {
  await insertArticle(database, 'Newer', { publishedIn: '-1 day' });
  await insertArticle(database, 'Older', { publishedIn: '-2 days' });

  expect(await getTitles('/news')).toEqual(['Newer', 'Older']);
});

test.each([
  ['2020-03-10', ['Article']],
  ['2020-03-11', []],
  ['2020-03-10T12:00:00Z', ['Article']],
  ['2020-03-10T12:00:01Z', []],
  ['2020-03-10T20:00:00%2B08:00', ['Article']],
  ['2020-03-10T20:00:00+08:00', ['Article']],
])('since=%s lists %j for an article of 10 March 2020, 12:00 UTC', async (since, expected) => {
  await insertArticle(database, 'Article');
  await database.query(`update news_articles set published_at = '2020-03-10T12:00Z'`);

  expect(await getTitles(`/news?since=${since}`)).toEqual(expected);
});

test.each(['yesterday', '2020-02-30', '0000-01-01T00:00:00Z', '2020-01-01T00:00:00%2B99:99'])(
  'rejects since=%s and names the parameter',
  async (since) => {
    const { status, body } = await server.getJson(`/news?since=${since}`);

    expect(status).toBe(400);
    expect(body.detail).toMatch(/^since: /);
  },
);

test('a scheduled article is hidden from the list and from a read by id', async () => {
  const id = await insertArticle(database, 'Scheduled', { publishedIn: '1 day' });

  expect(await getTitles('/news')).toEqual([]);
  expect((await server.getJson(`/news/article?id=${id}`)).status).toBe(404);
});

test('reads an article of any age by id', async () => {
  const id = await insertArticle(database, 'Old', { category: 'RATES', publishedIn: '-3 years' });

  const { body } = await server.getJson(`/news/article?id=${id}`);

  expect(body).toMatchObject({ id, category: 'RATES', title: 'Old', body: 'Details follow.' });
});

test('the database rejects a blank title by a constraint that names the cause', async () => {
  await expect(insertArticle(database, ' ')).rejects.toThrow('title_must_not_be_blank');
});

test('malformed parameters never cause a server error', async () => {
  const pathArbitrary = fc.constantFrom('/news?since=', '/news/article?id=');
  const valueArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.double(), fc.bigInt());
  await fc.assert(
    fc.asyncProperty(pathArbitrary, valueArbitrary, async (path, value) => {
      const { status } = await server.getJson(path + encodeURIComponent(String(value)));
      expect(status).toBeLessThan(500);
    }),
    { seed: 1 },
  );
});
