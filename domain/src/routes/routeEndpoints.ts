import { z } from 'zod';
import { coordinatesSchema } from '../common/coordinates';
import { defineEndpoint } from '../common/endpoint';

const routePortSchema = z.object({
  locode: z.string(),
  name: z.string(),
  countryName: z.string(),
  dayOffset: z.number().int().describe('Days since the first port'),
  coordinates: coordinatesSchema.nullable(),
});
export type RoutePort = z.infer<typeof routePortSchema>;

const routeSchema = z.object({
  id: z.string().describe('The service code'),
  name: z.string(),
  tradeArea: z.string(),
  ports: z.array(routePortSchema).describe('In rotation order. A loop ends at its first port.'),
  transitDays: z.number().int().describe('From the first port to the last'),
  path: z.array(coordinatesSchema),
  imageUrls: z
    .object({ light: z.string(), dark: z.string() })
    .nullable()
    .describe('Root-relative URLs of the PNG overview map; null when there is no path'),
});
export type Route = z.infer<typeof routeSchema>;

export const ROUTE_IMAGE_ASPECT_RATIO = 4 / 3;

export const routesEndpoint = defineEndpoint({
  method: 'get',
  path: '/routes',
  summary: 'List every route that the carrier serves',
  input: z.object({}),
  output: z.array(routeSchema),
});
