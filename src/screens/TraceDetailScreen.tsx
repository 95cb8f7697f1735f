import type { Shipment } from '@fairlead/domain/shipments/shipment';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { LastUpdated, QueryFallback, StaleDataNotice } from '../components/QueryStates';
import { ChangeLogCard } from '../features/changes/ChangeLogCard';
import { FreeTimeRow } from '../features/freeTime/FreeTimeRow';
import { NearestOfficeCard } from '../features/offices/NearestOfficeCard';
import { SHIPMENT_NOT_FOUND_MESSAGE } from '../features/shipments/shipmentText';
import { ContainerList } from '../features/trace/ContainerList';
import { getReferenceError } from '../features/trace/referenceErrors';
import { ShipmentSummaryCard } from '../features/trace/ShipmentSummaryCard';
import { parseTraceParams } from '../features/trace/traceParams';
import { useTrace, type TraceLookup } from '../features/trace/useTrace';
import type { QueryResult } from '../store/useQuery';
import { Screen } from './navigation/Screen';
import type { ScreenProps } from './navigation/screenParams';
import { useOpenScreen } from './navigation/useOpenScreen';

interface ShipmentDetailsProps {
  shipment: Shipment;
  query: QueryResult;
}

function ShipmentDetails({ shipment, query }: ShipmentDetailsProps): ReactElement {
  const openScreen = useOpenScreen();
  const isFocused = useIsFocused();
  const { id: shipmentId, reference, destination } = shipment;
  return (
    <ContainerList
      shipment={shipment}
      onRefresh={query.refresh}
      header={
        <>
          <StaleDataNotice query={query} notFoundMessage={SHIPMENT_NOT_FOUND_MESSAGE} />
          <ShipmentSummaryCard shipment={shipment} />
          <ChangeLogCard shipmentId={shipmentId} isFocused={isFocused} />
        </>
      }
      renderContainerDetails={(container) => (
        <FreeTimeRow
          shipmentId={shipmentId}
          container={container}
          onPress={() => openScreen('FreeTime', { shipmentId, containerNumber: container.number })}
        />
      )}
      footer={
        <>
          <NearestOfficeCard
            destination={destination}
            onOpenOffice={(officeId) => openScreen('OfficeDetail', { officeId, reference })}
          />
          <LastUpdated query={query} />
        </>
      }
    />
  );
}

function NoResult({ message }: { message: string }): ReactElement {
  const openScreen = useOpenScreen();
  return (
    <EmptyState icon="search-outline" message={message}>
      <Button variant="tinted" label="Try another number" onPress={() => openScreen('Trace')} />
    </EmptyState>
  );
}

function TraceResult({ lookup }: { lookup: TraceLookup }): ReactElement {
  const query = useTrace(lookup);
  const { data: shipment, error, isFetching, refresh } = query;
  const fallback =
    error?.kind === 'notFound' && !isFetching ? (
      <NoResult message={SHIPMENT_NOT_FOUND_MESSAGE} />
    ) : (
      <QueryFallback query={query} />
    );
  return (
    <Screen
      title={(shipment ?? lookup).reference}
      actions={<IconButton icon="refresh" label="Refresh" isBusy={isFetching} onPress={refresh} />}
    >
      {shipment ? (
        <ShipmentDetails key={shipment.id} shipment={shipment} query={query} />
      ) : (
        fallback
      )}
    </Screen>
  );
}

export default function TraceDetailScreen({ route }: ScreenProps<'TraceDetail'>): ReactElement {
  const lookup = parseTraceParams(route.params);
  const referenceError = getReferenceError(lookup);
  if (!referenceError) return <TraceResult lookup={lookup} />;
  return (
    <Screen title="Trace">
      <NoResult message={referenceError} />
    </Screen>
  );
}
