import { countDaysBetween, getLocalDate, HOUR_MS } from '../common/calendar';
import type { LocalDate } from '../common/primitives';

const PUBLICATION_LEAD_DAYS = 7;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

export const RATE_TOO_EARLY_MESSAGE = 'Rates are published 7 days before departure/arrival.';

export function isTooEarlyForRate(vesselDate: LocalDate, portToday: LocalDate): boolean {
  return countDaysBetween(portToday, vesselDate) > PUBLICATION_LEAD_DAYS;
}

/**
 * The app has no time zone database. It refuses the dates that are too early in every zone, and
 * leaves the one or two that depend on the port's date to the server.
 */
export function isTooEarlyAtEveryPort(vesselDate: LocalDate, nowMs: number): boolean {
  const latestToday = getLocalDate(new Date(nowMs + MAX_UTC_OFFSET_MS).toISOString());
  return isTooEarlyForRate(vesselDate, latestToday);
}
