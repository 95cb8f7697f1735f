import { z } from 'zod';
import { offsetTimeSchema } from '../common/primitives';

export const newsCategorySchema = z.enum([
  'GENERAL',
  'LINER',
  'PORT_INLAND',
  'RATES',
  'SURCHARGES_RULES',
  'REGULATIONS',
]);
export type NewsCategory = z.infer<typeof newsCategorySchema>;

export const NEWS_CATEGORIES = newsCategorySchema.options;

export const newsArticleSchema = z.object({
  id: z.number().int(),
  category: newsCategorySchema,
  title: z.string(),
  body: z.string().describe('Plain text; a blank line separates paragraphs'),
  publishedAt: offsetTimeSchema,
});
export type NewsArticle = z.infer<typeof newsArticleSchema>;
