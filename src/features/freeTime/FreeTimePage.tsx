import { getImportDates, type Clock } from '@fairlead/domain/freeTime/clocks';
import { describeIsoType } from '@fairlead/domain/shipments/isoType';
import type { Container, Shipment } from '@fairlead/domain/shipments/shipment';
import { CLOCK_LABELS } from '@fairlead/domain/tariffs/tariff';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ScrollPage } from '../../components/Page';
import { LastUpdated, QueryFallback, StaleDataNotice } from '../../components/QueryStates';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useCalendarExport } from '../../store/useCalendarExport';
import type { QueryResult } from '../../store/useQuery';
import { formatContainerNumber, joinDetails } from '../shipments/shipmentText';
import { ClockCard } from './ClockCard';
import { ContractCard } from './ContractCard';
import { getTerminalCode } from './freeTimeApi';
import { MissingClockNote } from './MissingClockNote';
import { useFreeTime } from './useFreeTime';
import { WhatIfCard } from './WhatIfCard';

const NO_ESTIMATE_MESSAGE =
  'There is no free time estimate for this container. Ask your local office for its last free day.';

const ESTIMATED_START_MESSAGE = 'No discharge was reported, so the days count from the ETA.';

interface FreeTimePageProps {
  shipmentId: string;
  shipmentQuery: QueryResult<Shipment>;
  container: Container;
}

export function FreeTimePage({
  shipmentId,
  shipmentQuery,
  container,
}: FreeTimePageProps): ReactElement {
  const exportEvents = useCalendarExport();
  const { termsQuery, context, clocks } = useFreeTime(shipmentId, container);
  const dates = getImportDates(container);
  const containerName = formatContainerNumber(container.number);
  const terminalName = container.importMilestones?.terminal.name;
  const reportedQuery = termsQuery.error && !shipmentQuery.error ? termsQuery : shipmentQuery;

  function addToCalendar({ kind, lastFreeDay, status }: Clock): Promise<void> {
    const forecastNote = status === 'FORECAST' ? ' (forecast)' : '';
    return exportEvents(`last-free-day-${container.number}`, [
      {
        id: `${shipmentId}/${container.number}/${kind}`,
        title: `Last free day${forecastNote}: ${containerName}`,
        start: lastFreeDay,
        location: terminalName,
        description: `${CLOCK_LABELS[kind]} charges start after this day.`,
      },
    ]);
  }

  if (getTerminalCode(container) && !context) return <QueryFallback query={termsQuery} />;

  return (
    <ScrollPage onRefresh={() => Promise.all([shipmentQuery.refresh(), termsQuery.refresh()])}>
      <StaleDataNotice query={reportedQuery} />
      <Column>
        <Text variant="heading">{containerName}</Text>
        <Text variant="detail" color="muted">
          {joinDetails(describeIsoType(container.isoType), terminalName)}
        </Text>
      </Column>
      {context && dates && clocks[0] ? (
        <>
          {dates.isForecast && clocks[0].status !== 'FORECAST' && (
            <Notice tone="warning" icon="alert-circle-outline" message={ESTIMATED_START_MESSAGE} />
          )}
          {[...clocks].reverse().map((clock) => (
            <ClockCard
              key={clock.kind}
              clock={clock}
              onAddToCalendar={() => addToCalendar(clock)}
            />
          ))}
          {clocks.some(({ status }) => status !== 'STOPPED') ? (
            <>
              <SectionTitle title="What if" />
              <WhatIfCard container={container} dates={dates} context={context} />
            </>
          ) : (
            <MissingClockNote clocks={clocks} />
          )}
          <SectionTitle title="Free days in your contract" />
          <ContractCard shipmentId={shipmentId} isCombined={clocks[0].kind === 'COMBINED'} />
          <Text variant="caption" color="muted">
            Estimated from the published tariff, in local dates at {terminalName}. Taxes and the
            terminal’s own storage are not included.
          </Text>
        </>
      ) : (
        <EmptyState icon="alarm-outline" message={NO_ESTIMATE_MESSAGE} />
      )}
      <LastUpdated query={reportedQuery} />
    </ScrollPage>
  );
}
