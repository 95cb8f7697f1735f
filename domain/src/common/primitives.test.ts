import { z } from 'zod';
import { createTolerantListSchema, localDateSchema } from './primitives';

const listSchema = createTolerantListSchema(
  z.object({ kind: z.enum(['KNOWN']), name: z.string() }),
  'kind',
);

test('a tolerant list omits items with an unknown enum value', () => {
  const knownItem = { kind: 'KNOWN', name: 'a' };
  expect(listSchema.parse([{ kind: 'NEWER', name: 'b' }, knownItem])).toEqual([knownItem]);
});

test('a tolerant list rejects malformed items', () => {
  expect(listSchema.safeParse([{ kind: 'KNOWN' }]).success).toBe(false);
});

test.each(['2027-02-30', '10/03/2027', '0000-01-01'])('rejects the date %s', (date) => {
  expect(localDateSchema.safeParse(date).success).toBe(false);
});
