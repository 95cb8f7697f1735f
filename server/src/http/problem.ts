import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isConnectionError } from '../db/connectionErrors';

/** Thrown by a handler to answer with `application/problem+json`. */
export class HttpProblem extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(detail);
  }
}

export function createDatabaseUnavailableProblem(): HttpProblem {
  return new HttpProblem(503, 'The database is unavailable.', 1);
}

function toProblem(error: unknown): HttpProblem {
  if (error instanceof HttpProblem) return error;
  // Express and its body parsers mark the client's mistakes with a 4xx status.
  const { status, message, limit } = error as Error & { status?: number; limit?: number };
  if (status === 413) return new HttpProblem(413, `The request body exceeds ${limit} bytes.`);
  if (status && status < 500) return new HttpProblem(status, message);
  if (isConnectionError(error)) return createDatabaseUnavailableProblem();
  return new HttpProblem(500, 'The server failed to process the request.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, message, retryAfterSeconds } = toProblem(error);
    if (status === 500) logger.error({ err: error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, detail: message });
  };
}
