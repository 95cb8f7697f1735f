import type { DateMode, ScheduleSearch } from '@fairlead/domain/schedules/scheduleSearch';

export const DEFAULT_PERIOD_WEEKS = 3;
export const DATE_MODE_VERBS: Record<DateMode, string> = {
  DEPART: 'Departing',
  ARRIVE: 'Arriving',
};

/** A search as screen or link parameters. */
export type SearchParams = Record<keyof ScheduleSearch, string>;

export function toSearchParams(search: ScheduleSearch): SearchParams {
  return { ...search, weeks: String(search.weeks) };
}
