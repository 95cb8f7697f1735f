import { z } from 'zod';
import { defineEndpoint } from '../common/endpoint';
import { officeSchema } from './office';

export const officesEndpoint = defineEndpoint({
  method: 'get',
  path: '/offices',
  summary: 'List every office. The app searches and sorts them, so it never sends a position.',
  input: z.object({}),
  output: z.array(officeSchema),
});
