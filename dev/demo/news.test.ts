import { NEWS_CATEGORIES } from '@fairlead/domain/news/article';
import { listArticles } from '../../server/src/news/queries';
import { createTestDatabase } from '../../test/support/testDatabase';
import { seedNews } from './news';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
  await seedNews(database.db, new Date('2025-01-10T12:00:00Z'));
});
afterAll(() => database.drop());

test('every category has an article', async () => {
  const articles = await listArticles(database.db);

  expect(new Set(articles.map(({ category }) => category))).toEqual(new Set(NEWS_CATEGORIES));
});

test('seeding a month later redates the articles and adds none', async () => {
  const { length } = await listArticles(database.db);

  await seedNews(database.db, new Date('2025-02-10T12:00:00Z'));

  const articles = await listArticles(database.db);
  expect(articles).toHaveLength(length);
  expect(articles[0].publishedAt).toMatch(/^2025-02-09/);
});
