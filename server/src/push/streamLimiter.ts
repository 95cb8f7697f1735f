import type { RequestHandler } from 'express';
import { HttpProblem } from '../http/problem';
import { getClientAddress } from '../http/requestLimits';
import type { Settings } from '../settings';

const RETRY_AFTER_SECONDS = 15;

export function createStreamLimiter(settings: Settings): RequestHandler {
  const { MAX_STREAMS, MAX_STREAMS_PER_CLIENT } = settings;
  const countsByAddress = new Map<string, number>();
  let totalCount = 0;

  function adjustCounts(address: string, delta: 1 | -1): void {
    totalCount += delta;
    const count = (countsByAddress.get(address) ?? 0) + delta;
    if (count > 0) countsByAddress.set(address, count);
    else countsByAddress.delete(address);
  }

  return (request, response, next) => {
    // Its close event has already fired, so this response would never be subtracted.
    if (response.closed) return;
    const address = getClientAddress(request);
    if ((countsByAddress.get(address) ?? 0) >= MAX_STREAMS_PER_CLIENT) {
      const detail = `This address has reached the limit of ${MAX_STREAMS_PER_CLIENT} streams.`;
      throw new HttpProblem(429, detail, RETRY_AFTER_SECONDS);
    }
    if (totalCount >= MAX_STREAMS) {
      const detail = `The server has reached its limit of ${MAX_STREAMS} streams.`;
      throw new HttpProblem(503, detail, RETRY_AFTER_SECONDS);
    }
    adjustCounts(address, 1);
    response.once('close', () => adjustCounts(address, -1));
    next();
  };
}
