import type { ScheduleSearch } from '@fairlead/domain/schedules/scheduleSearch';

export const DEFAULT_PERIOD_WEEKS = 3;

/** A search as screen or link parameters. */
export type SearchParams = Record<keyof ScheduleSearch, string>;

export function toSearchParams(search: ScheduleSearch): SearchParams {
  return { ...search, weeks: String(search.weeks) };
}
