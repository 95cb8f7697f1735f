import { addDays } from '@fairlead/domain/common/calendar';
import { MAX_PERIOD_WEEKS, type ScheduleSearch } from '@fairlead/domain/schedules/scheduleSearch';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollPage } from '../../components/Page';
import { QueryFallback } from '../../components/QueryStates';
import { getApiErrorMessage } from '../../services/apiErrorMessage';
import { RoutingList, type RoutingListProps } from './RoutingList';
import { toSearchParams, type SearchParams } from './searchParams';

interface ScheduleResultsProps extends Omit<RoutingListProps, 'search'> {
  search: ScheduleSearch | undefined;
  onChangePeriod: (params: SearchParams) => void;
  onOpenForm: () => void;
}

function getNextPeriod(search: ScheduleSearch): { label: string; search: ScheduleSearch } {
  if (search.weeks < MAX_PERIOD_WEEKS) {
    return {
      label: `Search ${MAX_PERIOD_WEEKS} weeks`,
      search: { ...search, weeks: MAX_PERIOD_WEEKS },
    };
  }
  const start = addDays(search.start, search.weeks * 7);
  return { label: `Search the next ${search.weeks} weeks`, search: { ...search, start } };
}

function ResultsFallback({
  search,
  query,
  onChangePeriod,
  onOpenForm,
}: ScheduleResultsProps): ReactElement {
  const formButton = <Button variant="tinted" label="Change search" onPress={onOpenForm} />;
  if (!search) {
    return (
      <EmptyState icon="link-outline" message="This link does not hold a valid search.">
        {formButton}
      </EmptyState>
    );
  }
  if (query.error?.kind === 'rejected' || query.error?.kind === 'notFound') {
    return (
      <EmptyState icon="location-outline" message={getApiErrorMessage(query.error)}>
        {formButton}
      </EmptyState>
    );
  }
  if (!query.data || query.error) return <QueryFallback query={query} />;

  const nextPeriod = getNextPeriod(search);
  return (
    <EmptyState icon="boat-outline" message="No sailings in this period. Try a longer period.">
      <Button
        label={nextPeriod.label}
        onPress={() => onChangePeriod(toSearchParams(nextPeriod.search))}
      />
      {formButton}
    </EmptyState>
  );
}

export function ScheduleResults(props: ScheduleResultsProps): ReactElement {
  const { search, query, onQuote } = props;
  if (search && query.data?.length) {
    return <RoutingList search={search} query={query} onQuote={onQuote} />;
  }
  return (
    <ScrollPage>
      <ResultsFallback {...props} />
    </ScrollPage>
  );
}
