import type { Route } from '@fairlead/domain/routes/routeEndpoints';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FilterField } from '../../components/FilterField';
import { ListPage } from '../../components/Page';
import { LastUpdated, QueryFallback, StaleDataNotice } from '../../components/QueryStates';
import { SectionTitle } from '../../components/SectionTitle';
import { SelectField } from '../../components/SelectField';
import { formatCount } from '../../utils/numberFormat';
import { RouteCard } from './RouteCard';
import { useRouteFilter } from './useRouteFilter';
import { useRoutes } from './useRoutes';

export function RouteList({ onOpenRoute }: { onOpenRoute: (route: Route) => void }): ReactElement {
  const query = useRoutes();
  const filter = useRouteFilter(query.data ?? []);
  if (!query.data) return <QueryFallback query={query} />;
  const hasRoutes = query.data.length > 0;
  const matchCount = filter.matchingRoutes.length;

  return (
    <ListPage
      data={filter.matchingRoutes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RouteCard route={item} searchText={filter.searchText} onPress={() => onOpenRoute(item)} />
      )}
      onRefresh={query.refresh}
      header={
        <>
          <StaleDataNotice query={query} />
          {hasRoutes && (
            <>
              <FilterField
                label="Search port or service"
                value={filter.searchText}
                onChange={filter.setSearchText}
              />
              <SelectField
                label="Trade area"
                icon="globe-outline"
                options={filter.tradeAreaOptions}
                value={filter.tradeArea}
                onChange={filter.setTradeArea}
              />
            </>
          )}
          {matchCount > 0 && <SectionTitle title={formatCount(matchCount, 'service')} />}
        </>
      }
      ListEmptyComponent={
        hasRoutes ? (
          <EmptyState
            icon="search-outline"
            message="No service matches. Try another port or trade area."
          >
            <Button variant="tinted" label="Show all services" onPress={filter.clearFilters} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="boat-outline"
            message="No services are published yet. Check again later."
          />
        )
      }
      footer={<LastUpdated query={query} />}
    />
  );
}
