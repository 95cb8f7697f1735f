import {
  STREAM_PATH,
  streamEventSchema,
  streamInputSchema,
} from '@fairlead/domain/push/streamProtocol';
import { version } from '../../package.json';
import { importReportSchema } from '../imports/importer';
import { JSON_ENDPOINTS } from './endpoints';
import {
  describeContent,
  describeEndpoint,
  describeQueryParameters,
  describeResponses,
} from './operations';

const REQUIRED_STRING = { required: true, schema: { type: 'string' } };

function describeFeed(payloadDescription: string): object {
  return {
    summary: `Import ${payloadDescription}`,
    parameters: [
      {
        ...REQUIRED_STRING,
        name: 'Notification-Signature',
        in: 'header',
        description: '"sha256=" and the hexadecimal HMAC-SHA256 of the body',
      },
    ],
    requestBody: describeContent(payloadDescription, 'application/json'),
    responses: describeResponses({
      200: describeContent('The payload is committed', 'application/json', importReportSchema),
    }),
  };
}

/** The calls that are not one JSON contract in and one out. */
const OTHER_PATHS = {
  [STREAM_PATH]: {
    get: {
      summary: 'Stream news and shipment changes',
      parameters: describeQueryParameters(streamInputSchema),
      responses: describeResponses({
        200: describeContent('The data of each event', 'text/event-stream', streamEventSchema),
      }),
    },
  },
  '/routes/images/{fileName}': {
    get: {
      summary: 'Get the overview image of a route',
      parameters: [{ ...REQUIRED_STRING, name: 'fileName', in: 'path' }],
      responses: describeResponses({ 200: describeContent('The image', 'image/png') }),
    },
  },
  '/feeds/events': { post: describeFeed('DCSA Track & Trace 2.2 events') },
  '/feeds/schedules': { post: describeFeed('DCSA OVS 3.0 service schedules') },
  '/health': {
    get: {
      summary: 'Check that the server reaches its database',
      responses: describeResponses({ 200: { description: 'Ready for requests' } }),
    },
  },
};

export function createOpenApiDocument(): object {
  const paths: Record<string, object> = {};
  for (const endpoint of JSON_ENDPOINTS) {
    paths[endpoint.path] = {
      ...paths[endpoint.path],
      [endpoint.method]: describeEndpoint(endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Fairlead API',
      version,
      description: 'A trace that finds nothing answers 404 with an empty body.',
    },
    servers: [{ url: '/api' }],
    paths: { ...paths, ...OTHER_PATHS },
  };
}
