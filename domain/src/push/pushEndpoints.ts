import { z } from 'zod';
import { defineEndpoint } from '../common/endpoint';
import { newsCategorySchema } from '../news/article';
import { deviceIdSchema, pushDeviceSchema, pushMessageSchema } from './pushMessage';

export const setSubscriptionEndpoint = defineEndpoint({
  method: 'put',
  path: '/push/subscription',
  summary: 'Turn one news category on or off for a device',
  input: z.object({ deviceId: deviceIdSchema, category: newsCategorySchema, enabled: z.boolean() }),
  output: z.void(),
});

export const deleteDeviceEndpoint = defineEndpoint({
  method: 'delete',
  path: '/push/device',
  summary: 'Delete the subscriptions of a device',
  input: z.object({ deviceId: deviceIdSchema }),
  output: z.void(),
});

export const catchUpEndpoint = defineEndpoint({
  method: 'get',
  path: '/push/catch-up',
  summary: 'Read the subscribed articles that became visible after a cursor',
  input: pushDeviceSchema,
  output: pushMessageSchema,
});
