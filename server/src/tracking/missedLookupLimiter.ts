import { HOUR_MS } from '@fairlead/domain/common/calendar';
import { LRUCache } from 'lru-cache';
import { HttpProblem } from '../http/problem';

const MAX_TRACKED_CLIENTS = 100_000;

/**
 * A token bucket for each client. It refills continuously, so an office that runs out waits
 * seconds for its next lookup and not for the end of the hour.
 */
export class MissedLookupLimiter {
  /** The time at which each client's bucket is full again. */
  private readonly refillTimes = new LRUCache<string, number>({ max: MAX_TRACKED_CLIENTS });
  private readonly refillIntervalMs: number;

  constructor(private readonly missesPerHour: number) {
    this.refillIntervalMs = HOUR_MS / missesPerHour;
  }

  /** Answers 429 unless `client` has a token left. */
  assertAllowed(client: string, nowMs: number): void {
    const refillTimeMs = this.refillTimes.get(client) ?? nowMs;
    const waitMs = Math.round(refillTimeMs - nowMs + this.refillIntervalMs - HOUR_MS);
    if (waitMs <= 0) return;
    const detail = `This address exceeded ${this.missesPerHour} lookups an hour that found nothing.`;
    throw new HttpProblem(429, detail, Math.ceil(waitMs / 1000));
  }

  /**
   * Call it for hits too. It checks again, so that requests in flight when the limit is reached
   * are refused whatever they found. A batch can overdraw the bucket, which lengthens the wait.
   */
  recordLookup(client: string, missCount: number, nowMs: number): void {
    this.assertAllowed(client, nowMs);
    if (missCount === 0) return;
    const refillTimeMs = Math.max(this.refillTimes.get(client) ?? nowMs, nowMs);
    this.refillTimes.set(client, refillTimeMs + missCount * this.refillIntervalMs);
  }
}
