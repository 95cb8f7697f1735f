import { createHmac, timingSafeEqual } from 'node:crypto';
import express, { Router, type RequestHandler } from 'express';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { HttpProblem } from '../http/problem';
import { InvalidPayloadError, MAX_IMPORT_BYTES, type Importer } from './importer';
import { FEED_IMPORTERS } from './importers';
import { decodePayload } from './payload';

const SIGNATURE_HEADER = 'Notification-Signature';

function parseSignature(header = ''): Buffer {
  const hexDigest = /^sha256=([0-9a-f]{64})$/i.exec(header)?.[1];
  if (!hexDigest) {
    throw new HttpProblem(401, `${SIGNATURE_HEADER} must be "sha256=" and 64 hexadecimal digits.`);
  }
  return Buffer.from(hexDigest, 'hex');
}

/** Refuses an unsigned request before its body is read into memory. */
const requireSignatureHeader: RequestHandler = (request, _response, next) => {
  parseSignature(request.get(SIGNATURE_HEADER));
  next();
};

function createFeedHandler(db: Database, secret: Buffer, importPayload: Importer): RequestHandler {
  return async (request, response) => {
    const body = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    const expectedSignature = createHmac('sha256', secret).update(body).digest();
    if (!timingSafeEqual(parseSignature(request.get(SIGNATURE_HEADER)), expectedSignature)) {
      throw new HttpProblem(401, `${SIGNATURE_HEADER} does not match the request body.`);
    }
    try {
      const text = decodePayload(body, 'utf-8', 'The request body is not valid UTF-8.');
      response.json(await importPayload(db, text, { receivedAt: new Date() }));
    } catch (error) {
      throw error instanceof InvalidPayloadError ? new HttpProblem(400, error.message) : error;
    }
  };
}

export function createFeedRouter({ db, settings }: ServerContext): Router {
  const router = Router();
  const secret = settings.FEED_SECRET;
  if (!secret) {
    return router.use(() => {
      throw new HttpProblem(403, 'Feeds are closed because FEED_SECRET is not set.');
    });
  }
  const readRawBody = express.raw({ type: () => true, limit: MAX_IMPORT_BYTES, inflate: false });
  for (const [kind, importer] of Object.entries(FEED_IMPORTERS)) {
    const handleFeed = createFeedHandler(db, secret, importer);
    router.post(`/${kind}`, requireSignatureHeader, readRawBody, handleFeed);
  }
  return router;
}
