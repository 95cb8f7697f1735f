import type { TestDatabase } from './testDatabase';

/** Inserts an article as staff do, and returns its id. `publishedIn` is a PostgreSQL interval. */
export async function insertArticle(
  database: Pick<TestDatabase, 'query'>,
  title: string,
  { category = 'GENERAL', body = 'Details follow.', publishedIn = '0' } = {},
): Promise<number> {
  const [{ id }] = await database.query(
    `insert into news_articles (category, title, body, published_at)
     values ($1, $2, $3, now() + $4::interval) returning id`,
    [category, title, body, publishedIn],
  );
  return Number(id);
}
