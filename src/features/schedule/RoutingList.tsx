import type { Routing } from '@fairlead/domain/schedules/routing';
import {
  findBestRouting,
  sortRoutings,
  suggestReadyDate,
  type RoutingOrder,
} from '@fairlead/domain/schedules/routingRules';
import type { ScheduleSearch } from '@fairlead/domain/schedules/scheduleSearch';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListPage } from '../../components/Page';
import { StaleDataNotice } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import type { QueryResult } from '../../store/useQuery';
import { useSharing } from '../../store/useSharing';
import { getDeviceToday, useDateFormatter } from '../../utils/dateFormat';
import { useNow } from '../../utils/useNow';
import { ResultsHeader } from './ResultsHeader';
import { RoutingCard } from './RoutingCard';
import { createRoutingSummary } from './routingText';
import { toSearchParams } from './searchParams';

export interface RoutingListProps {
  search: ScheduleSearch;
  query: QueryResult<Routing[]>;
  onQuote: (prefill: { from: string; to: string; readyDate: string }) => void;
}

function getRoutingKey({ legs }: Routing): string {
  return legs.map((leg) => [leg.vessel, leg.depart, leg.to].join()).join();
}

export function RoutingList({ search, query, onQuote }: RoutingListProps): ReactElement {
  const dateFormatter = useDateFormatter();
  const { shareText } = useSharing();
  const nowMs = useNow();
  const [order, setOrder] = useState<RoutingOrder>('SCORE');
  // Kept here because a virtualised list unmounts the cards that scroll away.
  const [expansionByKey, setExpansionByKey] = useState<Record<string, boolean>>({});

  const routings = query.data ?? [];
  const bestRouting = findBestRouting(routings, nowMs);

  function quoteRouting(routing: Routing): void {
    const readyDate = suggestReadyDate(routing, getDeviceToday());
    onQuote({ from: search.from, to: search.to, readyDate });
  }

  function shareRouting(routing: Routing): Promise<void> {
    const linkPath = `/schedule/results?${new URLSearchParams(toSearchParams(search)).toString()}`;
    return shareText(createRoutingSummary(routing, dateFormatter), linkPath);
  }

  function renderRouting(routing: Routing): ReactElement {
    const key = getRoutingKey(routing);
    const isBest = routing === bestRouting;
    const isExpanded = expansionByKey[key] ?? isBest;
    return (
      <RoutingCard
        routing={routing}
        nowMs={nowMs}
        isBest={isBest}
        isExpanded={isExpanded}
        onToggle={() => setExpansionByKey({ ...expansionByKey, [key]: !isExpanded })}
        onQuote={() => quoteRouting(routing)}
        onShare={() => shareRouting(routing)}
      />
    );
  }

  return (
    <ListPage
      data={sortRoutings(routings, order)}
      keyExtractor={getRoutingKey}
      renderItem={({ item }) => renderRouting(item)}
      onRefresh={query.refresh}
      header={
        <>
          <StaleDataNotice query={query} />
          <ResultsHeader
            search={search}
            routingCount={routings.length}
            order={order}
            onChangeOrder={setOrder}
          />
        </>
      }
      footer={
        <Text variant="caption" color="muted" style={styles.footnote}>
          Times are local to each place and can change.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ footnote: { textAlign: 'center' } });
