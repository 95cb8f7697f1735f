import { z } from 'zod';
import { defineEndpoint } from '../common/endpoint';
import { createTolerantListSchema, localDateSchema, offsetTimeSchema } from '../common/primitives';
import { newsArticleSchema } from './article';

const SINCE_MESSAGE = 'Expected a date as YYYY-MM-DD or an ISO 8601 time, from 1900 to 2199';

function isDateOrTime(text: string): boolean {
  const [date, time] = text.split('T');
  const hasValidTime = time === undefined || offsetTimeSchema.safeParse(text).success;
  return localDateSchema.safeParse(date).success && hasValidTime && !Number.isNaN(Date.parse(text));
}

const sinceSchema = z
  .string()
  // The "+" of a UTC offset arrives as a space when the caller has not percent-encoded it.
  .transform((text) => text.replace(' ', '+'))
  .refine(isDateOrTime, SINCE_MESSAGE)
  .describe('A time with a UTC offset, or a date, which starts at midnight UTC');

export const newsEndpoint = defineEndpoint({
  method: 'get',
  path: '/news',
  summary: 'List the articles published since a date or time, newest first',
  input: z.object({ since: sinceSchema.optional() }),
  output: createTolerantListSchema(newsArticleSchema, 'category'),
});

export const articleEndpoint = defineEndpoint({
  method: 'get',
  path: '/news/article',
  summary: 'Read one published article',
  input: z.object({ id: z.coerce.number().int().positive().safe() }),
  output: newsArticleSchema,
});
