import { NEWS_CATEGORIES } from '@fairlead/domain/news/article';
import { bigint, pgEnum, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const newsCategory = pgEnum('news_category', NEWS_CATEGORIES);

export const newsArticles = pgTable('news_articles', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  category: newsCategory().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  publishedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** No foreign key: a row outlives its article, so that a device's cursor is never reused. */
export const newsPublications = pgTable('news_publications', {
  number: bigint({ mode: 'number' }).primaryKey(),
  articleId: bigint({ mode: 'number' }).notNull().unique('news_publications_article_id_unique'),
});
