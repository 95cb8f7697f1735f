import { gunzipSync, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

const ARRAY_START = gzipSync('[');
const ARRAY_SEPARATOR = gzipSync(',');
const ARRAY_END = gzipSync(']');

export function compressJson(value: unknown): Buffer {
  return gzipSync(JSON.stringify(value));
}

export function decompressJson(body: Buffer): unknown {
  return JSON.parse(gunzipSync(body).toString());
}

/** The array of `items`, each a result of `compressJson`. It is built per request, so at level 1. */
export function joinCompressedJson(items: Buffer[]): Buffer {
  const separatedItems = items.flatMap((item) => [ARRAY_SEPARATOR, item]).slice(1);
  // zlib reads consecutive gzip members as one text. Browsers and OkHttp need a single member.
  const text = gunzipSync(Buffer.concat([ARRAY_START, ...separatedItems, ARRAY_END]));
  return gzipSync(text, { level: 1 });
}

export function sendCompressedJson(request: Request, response: Response, body: Buffer): void {
  response.type('json').vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(body);
  else response.send(gunzipSync(body));
}
