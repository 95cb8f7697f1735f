import type { ReactElement } from 'react';
import { ScheduleSearchPage } from '../features/schedule/ScheduleSearchPage';
import { Screen } from './navigation/Screen';
import { useOpenScreen } from './navigation/useOpenScreen';

export default function ScheduleScreen(): ReactElement {
  const openScreen = useOpenScreen();
  return (
    <Screen title="Schedule">
      <ScheduleSearchPage onSearch={(params) => openScreen('ScheduleResults', params)} />
    </Screen>
  );
}
