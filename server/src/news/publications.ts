import type { Headline } from '@fairlead/domain/push/pushMessage';
import { and, eq, gt, isNull, lte, max, not, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../db/database';
import { isPublished } from './queries';
import { newsArticles, newsPublications } from './tables';

const PAGE_SIZE = 100;

/** The publications after some cursor, up to and including `lastNumber`. */
export interface PublicationPage {
  lastNumber: number;
  publications: { number: number; headline: Headline }[];
}

export async function getLatestPublicationNumber(db: Queryable): Promise<number> {
  const [row] = await db.select({ number: max(newsPublications.number) }).from(newsPublications);
  return row?.number ?? 0;
}

/** Infinity when no article is scheduled. */
async function getDelayUntilNextArticleMs(db: Queryable): Promise<number> {
  const delayMs = sql`extract(epoch from min(${newsArticles.publishedAt}) - clock_timestamp()) * 1000`;
  const [row] = await db
    .select({ delayMs: delayMs.mapWith(Number) })
    .from(newsArticles)
    .where(not(isPublished));
  return Math.max(0, Math.ceil(row?.delayMs ?? Infinity));
}

/**
 * Numbers the articles that have become visible. A sequence would not do: its values can commit
 * out of order, and a device would then move its cursor past an article that it never received.
 */
export function numberVisibleArticles(
  db: Database,
): Promise<{ latestNumber: number; nextArticleDelayMs: number }> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('news_publications'))`);
    const previousNumber = await getLatestPublicationNumber(transaction);
    const rank = sql`row_number() over (order by ${newsArticles.publishedAt}, ${newsArticles.id})`;
    const unnumberedArticles = transaction
      .select({ number: sql`${previousNumber} + ${rank}`.as('number'), articleId: newsArticles.id })
      .from(newsArticles)
      .leftJoin(newsPublications, eq(newsPublications.articleId, newsArticles.id))
      .where(and(isPublished, isNull(newsPublications.number)));
    await transaction.insert(newsPublications).select(unnumberedArticles);
    return {
      latestNumber: await getLatestPublicationNumber(transaction),
      nextArticleDelayMs: await getDelayUntilNextArticleMs(transaction),
    };
  });
}

/** Leaves out articles that have been withdrawn since they were numbered. */
export async function readPublicationPage(
  db: Queryable,
  cursor: number,
  latestNumber: number,
): Promise<PublicationPage> {
  const lastNumber = Math.min(cursor + PAGE_SIZE, latestNumber);
  if (cursor >= lastNumber) return { lastNumber, publications: [] };
  const { id, category, title } = newsArticles;
  const { number, articleId } = newsPublications;
  const publications = await db
    .select({ number, headline: { id, category, title } })
    .from(newsPublications)
    .innerJoin(newsArticles, eq(id, articleId))
    .where(and(gt(number, cursor), lte(number, lastNumber), isPublished))
    .orderBy(number);
  return { lastNumber, publications };
}
