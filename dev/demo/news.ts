import type { NewsCategory } from '@fairlead/domain/news/article';
import { eq } from 'drizzle-orm';
import moment from 'moment';
import type { Queryable } from '../../server/src/db/database';
import { newsArticles } from '../../server/src/news/tables';
import { readDataFile } from './dataFiles';

interface DemoArticle {
  category: NewsCategory;
  /** Counted back from the start of the current UTC day. */
  ageHours: number;
  title: string;
  /** `{30}` stands for the date 30 days after publication. */
  paragraphs: string[];
}

function createArticleRow(article: DemoArticle, now: Date): typeof newsArticles.$inferInsert {
  const { category, ageHours, title, paragraphs } = article;
  const publishedAt = moment.utc(now).startOf('day').subtract(ageHours, 'hours').toDate();
  const body = paragraphs
    .join('\n\n')
    .replace(/\{(\d+)\}/g, (_placeholder, dayCount: string) =>
      moment.utc(publishedAt).add(Number(dayCount), 'days').format('D MMMM YYYY'),
    );
  return { category, title, body, publishedAt };
}

/** Adds the demo articles that are missing, and redates the others. Redating sends no push. */
export async function seedNews(db: Queryable, now: Date): Promise<void> {
  const articles = JSON.parse(readDataFile('news.json')) as DemoArticle[];
  for (const row of articles.map((article) => createArticleRow(article, now))) {
    const { rowCount } = await db
      .update(newsArticles)
      .set(row)
      .where(eq(newsArticles.title, row.title));
    if (rowCount === 0) await db.insert(newsArticles).values(row);
  }
}
