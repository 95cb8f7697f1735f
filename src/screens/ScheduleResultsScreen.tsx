import type { ReactElement } from 'react';
import { ScheduleResults } from '../features/schedule/ScheduleResults';
import { useScheduleResults } from '../features/schedule/useScheduleResults';
import { Screen } from './navigation/Screen';
import type { ScreenProps } from './navigation/screenParams';
import { useOpenScreen } from './navigation/useOpenScreen';

export default function ScheduleResultsScreen({
  route,
}: ScreenProps<'ScheduleResults'>): ReactElement {
  const openScreen = useOpenScreen();
  const { title, search, query } = useScheduleResults(route.params);
  return (
    <Screen title={title}>
      <ScheduleResults
        search={search}
        query={query}
        onQuote={(prefill) => openScreen('Quotation', prefill)}
        onChangePeriod={(params) => openScreen('ScheduleResults', params)}
        onOpenForm={() => openScreen('Schedule')}
      />
    </Screen>
  );
}
