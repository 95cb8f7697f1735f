import { z } from 'zod';
import { createTolerantListSchema } from '../common/primitives';
import { newsArticleSchema } from '../news/article';

export const deviceIdSchema = z.string().uuid().toLowerCase();

export const pushDeviceSchema = z.object({
  deviceId: deviceIdSchema,
  cursor: z.coerce
    .number()
    .int()
    .nonnegative()
    .safe()
    .optional()
    .describe('From the last message received. Without it, earlier articles are skipped'),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

const headlineSchema = newsArticleSchema.pick({ id: true, category: true, title: true });
export type Headline = z.infer<typeof headlineSchema>;

export const pushMessageSchema = z.object({
  cursor: z.number().int().describe('The last publication number that this message covers'),
  articles: createTolerantListSchema(headlineSchema, 'category'),
  mutedCategories: z.array(z.string()).describe('As the server has them stored for the device'),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
