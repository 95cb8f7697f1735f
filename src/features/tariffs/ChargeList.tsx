import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListPage } from '../../components/Page';
import { LastUpdated, QueryFallback, StaleDataNotice } from '../../components/QueryStates';
import { ChargeCard } from './ChargeCard';
import { TariffFilterCard } from './TariffFilterCard';
import type { TariffList } from './useTariffList';

function getEmptyMessage({ countries, country }: TariffList): string {
  if (country) return 'No charges match. Try another country, trade or direction.';
  if (countries?.length) return 'Choose a country to see its charges.';
  return 'No charges are published here yet. Ask your local office.';
}

export function ChargeList({ list }: { list: TariffList }): ReactElement {
  const { query, charges, refresh } = list;
  return (
    <ListPage
      data={charges}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ChargeCard charge={item} />}
      onRefresh={refresh}
      header={
        <>
          <StaleDataNotice query={query} />
          <TariffFilterCard list={list} />
        </>
      }
      footer={list.country && <LastUpdated query={query} />}
      ListEmptyComponent={
        query.data ? (
          <EmptyState icon="receipt-outline" message={getEmptyMessage(list)} />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}
