import { createHmac, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import express, { Router, type Request, type Response } from 'express';
import { LRUCache } from 'lru-cache';
import pLimit, { type Limit } from 'p-limit';
import type { ServerContext } from '../context';
import { HttpProblem } from '../http/problem';
import { getClientAddress } from '../http/requestLimits';
import { InvalidPayloadError, MAX_IMPORT_BYTES } from './importer';
import { FEED_IMPORTERS } from './importers';
import { decodePayload } from './payload';

const SIGNATURE_HEADER = 'Notification-Signature';
/** Further payloads wait unread, so a sender's parallel requests cannot exhaust the memory. */
const MAX_CONCURRENT_PAYLOADS_PER_CLIENT = 2;
const MAX_TRACKED_CLIENTS = 1000;

const readRawBody = promisify(
  express.raw({ type: () => true, limit: MAX_IMPORT_BYTES, inflate: false }),
);

function parseSignature(header = ''): Buffer {
  const hexDigest = /^sha256=([0-9a-f]{64})$/i.exec(header)?.[1];
  if (!hexDigest) {
    throw new HttpProblem(401, `${SIGNATURE_HEADER} must be "sha256=" and 64 hexadecimal digits.`);
  }
  return Buffer.from(hexDigest, 'hex');
}

/** Refuses an unsigned request before its body is read into memory. */
async function readSignedPayload(
  request: Request,
  response: Response,
  secret: Buffer,
): Promise<string> {
  const signature = parseSignature(request.get(SIGNATURE_HEADER));
  await readRawBody(request, response);
  const body = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
  // The request would otherwise keep up to 32 MB in memory for the whole import.
  request.body = undefined;
  if (!timingSafeEqual(signature, createHmac('sha256', secret).update(body).digest())) {
    throw new HttpProblem(401, `${SIGNATURE_HEADER} does not match the request body.`);
  }
  return decodePayload(body, 'utf-8', 'The request body is not valid UTF-8.');
}

export function createFeedRouter({ db, settings }: ServerContext): Router {
  const router = Router();
  const secret = settings.FEED_SECRET;
  if (!secret) {
    return router.use(() => {
      throw new HttpProblem(403, 'Feeds are closed because FEED_SECRET is not set.');
    });
  }
  const queuesByClient = new LRUCache<string, Limit>({
    max: MAX_TRACKED_CLIENTS,
    memoMethod: () => pLimit(MAX_CONCURRENT_PAYLOADS_PER_CLIENT),
  });
  for (const [kind, importPayload] of Object.entries(FEED_IMPORTERS)) {
    router.post(`/${kind}`, async (request, response) => {
      const receivedAt = new Date();
      const enqueue = queuesByClient.memo(getClientAddress(request));
      try {
        const report = await enqueue(async () =>
          importPayload(db, await readSignedPayload(request, response, secret), { receivedAt }),
        );
        response.json(report);
      } catch (error) {
        throw error instanceof InvalidPayloadError ? new HttpProblem(400, error.message) : error;
      }
    });
  }
  return router;
}
