import { isIPv6 } from 'node:net';
import type { Request, RequestHandler } from 'express';
import { IPv6 } from 'ipaddr.js';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { HttpProblem } from './problem';

export const MAX_JSON_BODY_BYTES = 16 * 1024;
const MAX_URL_LENGTH = 2048;
const IPV4_MAPPED_PREFIX = '::ffff:';

/** Express reads X-Forwarded-For only as far as TRUSTED_PROXY_COUNT allows. */
export function getClientAddress(request: Request): string {
  const { ip = '' } = request;
  if (!isIPv6(ip) || ip.startsWith(IPV4_MAPPED_PREFIX)) return ip;
  // One IPv6 subscriber can send from any address of a whole /64 network.
  return IPv6.parse(ip).parts.slice(0, 4).join(':');
}

export const limitUrlLength: RequestHandler = (request, _response, next) => {
  if (request.originalUrl.length > MAX_URL_LENGTH) {
    throw new HttpProblem(414, `The URL exceeds ${MAX_URL_LENGTH} characters.`);
  }
  next();
};

export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (request, _response, next) => {
    await limiter.consume(getClientAddress(request)).catch(({ msBeforeNext }: RateLimiterRes) => {
      const detail = `This address exceeded ${requestsPerMinute} requests a minute.`;
      throw new HttpProblem(429, detail, Math.ceil(msBeforeNext / 1000));
    });
    next();
  };
}
