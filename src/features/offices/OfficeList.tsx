import { filterOffices, rankOffices } from '@fairlead/domain/offices/officeSearch';
import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FilterField } from '../../components/FilterField';
import { ListPage } from '../../components/Page';
import { LastUpdated, QueryFallback, StaleDataNotice } from '../../components/QueryStates';
import { Text } from '../../components/Text';
import { formatCount } from '../../utils/numberFormat';
import { OfficeCard } from './OfficeCard';
import { SortOrderNotice } from './SortOrderNotice';
import { useDevicePosition, type DevicePosition } from './useDevicePosition';
import { useOffices } from './useOffices';

interface OfficeListProps {
  onOpenOffice: (officeId: string) => void;
}

function describeSortOrder({ status }: DevicePosition): string {
  if (status === 'locating') return 'finding your location…';
  return status === 'located' ? 'nearest first' : 'A to Z';
}

export function OfficeList({ onOpenOffice }: OfficeListProps): ReactElement {
  const query = useOffices();
  const devicePosition = useDevicePosition();
  const [searchText, setSearchText] = useState('');
  const rankedOffices = useMemo(
    () => rankOffices(filterOffices(query.data ?? [], searchText), devicePosition.position),
    [query.data, searchText, devicePosition.position],
  );
  if (!query.data) return <QueryFallback query={query} />;

  const emptyMessage =
    query.data.length === 0
      ? 'No offices are listed yet. Check again later.'
      : 'No office matches. Try the country or a nearby city.';
  return (
    <ListPage
      data={rankedOffices}
      keyExtractor={({ office }) => office.id}
      renderItem={({ item }) => (
        <OfficeCard {...item} onPress={() => onOpenOffice(item.office.id)} />
      )}
      onRefresh={query.refresh}
      header={
        <>
          <FilterField
            label="Search by country or city"
            value={searchText}
            onChange={setSearchText}
          />
          <StaleDataNotice query={query} />
          {rankedOffices.length > 0 && (
            <>
              <SortOrderNotice {...devicePosition} />
              <Text role="status" variant="detail" weight="semibold" color="muted">
                {formatCount(rankedOffices.length, 'office')} · {describeSortOrder(devicePosition)}
              </Text>
            </>
          )}
        </>
      }
      ListEmptyComponent={<EmptyState icon="business-outline" message={emptyMessage} />}
      footer={<LastUpdated query={query} />}
    />
  );
}
