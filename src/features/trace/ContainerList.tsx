import { normalizeReference } from '@fairlead/domain/shipments/reference';
import type { Container, Shipment } from '@fairlead/domain/shipments/shipment';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FilterField } from '../../components/FilterField';
import { ListRow } from '../../components/ListRow';
import { ListPage } from '../../components/Page';
import { toggleItem } from '../../utils/toggleItem';
import { ContainerCard } from './ContainerCard';
import { EventTimeline } from './EventTimeline';

/** A longer list starts fully collapsed and gets a filter field. */
const MAX_SHORT_LIST_LENGTH = 8;
/** In viewport heights. FlatList's default of 21 would mount nearly all of 200 collapsed rows. */
const RENDER_WINDOW_SIZE = 7;

interface ContainerListProps {
  shipment: Shipment;
  header: ReactNode;
  footer: ReactNode;
  renderContainerDetails: (container: Container) => ReactNode;
  onRefresh: () => Promise<void>;
}

function sortDeliveredLast(containers: Container[]): Container[] {
  return [
    ...containers.filter(({ status }) => status !== 'DELIVERED'),
    ...containers.filter(({ status }) => status === 'DELIVERED'),
  ];
}

function BookingEventsCard({ shipment }: { shipment: Shipment }): ReactElement {
  return (
    <Card>
      <ListRow
        icon="cube-outline"
        title="No container assigned yet"
        subtitle="Containers appear here after pick-up."
      />
      <EventTimeline events={shipment.events} />
    </Card>
  );
}

export function ContainerList({
  shipment,
  header,
  renderContainerDetails,
  ...pageProps
}: ContainerListProps): ReactElement {
  const containers = sortDeliveredLast(shipment.containers);
  const isLongList = containers.length > MAX_SHORT_LIST_LENGTH;
  const [query, setQuery] = useState('');
  const [expandedNumbers, setExpandedNumbers] = useState(
    containers[0] && !isLongList ? [containers[0].number] : [],
  );
  const toggleContainer = useCallback(
    (containerNumber: string) =>
      setExpandedNumbers((numbers) => toggleItem(numbers, containerNumber)),
    [],
  );
  const numberFragment = isLongList ? normalizeReference(query) : '';

  return (
    <ListPage
      {...pageProps}
      data={containers.filter(({ number }) => number.includes(numberFragment))}
      keyExtractor={({ number }) => number}
      windowSize={RENDER_WINDOW_SIZE}
      renderItem={({ item }) => {
        const isExpanded = expandedNumbers.includes(item.number);
        return (
          <ContainerCard container={item} isExpanded={isExpanded} onToggle={toggleContainer}>
            {isExpanded && renderContainerDetails(item)}
          </ContainerCard>
        );
      }}
      header={
        <>
          {header}
          {isLongList && <FilterField label="Find a container" value={query} onChange={setQuery} />}
        </>
      }
      ListEmptyComponent={
        containers.length === 0 ? (
          <BookingEventsCard shipment={shipment} />
        ) : (
          <EmptyState icon="search-outline" message="No container matches. Check the number." />
        )
      }
    />
  );
}
