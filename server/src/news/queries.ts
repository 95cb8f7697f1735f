import type { NewsArticle } from '@fairlead/domain/news/article';
import { and, desc, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { newsArticles } from './tables';

/** By the database's clock, so that all servers agree. */
export const isPublished = lte(newsArticles.publishedAt, sql`now()`);

async function selectArticles(db: Queryable, condition?: SQL): Promise<NewsArticle[]> {
  const rows = await db
    .select()
    .from(newsArticles)
    .where(and(isPublished, condition))
    .orderBy(desc(newsArticles.publishedAt), desc(newsArticles.id));
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }));
}

export function listArticles(db: Queryable, since?: string): Promise<NewsArticle[]> {
  return selectArticles(db, since ? gte(newsArticles.publishedAt, new Date(since)) : undefined);
}

export async function findArticle(db: Queryable, id: number): Promise<NewsArticle | undefined> {
  const [article] = await selectArticles(db, eq(newsArticles.id, id));
  return article;
}
