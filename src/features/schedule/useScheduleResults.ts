import type { Routing } from '@fairlead/domain/schedules/routing';
import { scheduleEndpoint } from '@fairlead/domain/schedules/scheduleEndpoints';
import {
  scheduleSearchSchema,
  type ScheduleSearch,
} from '@fairlead/domain/schedules/scheduleSearch';
import { useAppSelector } from '../../store/hooks';
import { createQuery } from '../../store/queries';
import { useQuery, type QueryResult } from '../../store/useQuery';
import { getDeviceToday } from '../../utils/dateFormat';
import { usePlaceByCode } from '../places/usePlaceByCode';
import { selectScheduleHistory } from './scheduleSlice';
import { DEFAULT_PERIOD_WEEKS, type SearchParams } from './searchParams';

interface ScheduleResultsState {
  title: string;
  /** Undefined when the parameters are not a valid search. */
  search: ScheduleSearch | undefined;
  query: QueryResult<Routing[]>;
}

/** The history names the places of the user's own searches, so only a link needs a request. */
function usePlaceName(code: string | undefined): string | undefined {
  const historyPlace = useAppSelector(selectScheduleHistory)
    .flatMap(({ origin, destination }) => [origin, destination])
    .find((place) => place.code === code);
  const fetchedPlace = usePlaceByCode(historyPlace ? undefined : code).data;
  return (historyPlace ?? fetchedPlace)?.name ?? code;
}

export function useScheduleResults(
  params: Partial<SearchParams> | undefined,
): ScheduleResultsState {
  const defaults = { mode: 'DEPART', start: getDeviceToday(), weeks: DEFAULT_PERIOD_WEEKS };
  const search = scheduleSearchSchema.safeParse({ ...defaults, ...params }).data;
  const query = useQuery(search && createQuery(scheduleEndpoint, search));
  const originName = usePlaceName(search?.from);
  const destinationName = usePlaceName(search?.to);
  return { title: search ? `${originName} to ${destinationName}` : 'Schedule', search, query };
}
