import type { ShipmentReference } from '@fairlead/domain/shipments/reference';
import type { ReactElement } from 'react';
import { TraceForm } from '../features/trace/TraceForm';
import { TraceHistory } from '../features/trace/TraceHistory';
import { Screen } from './navigation/Screen';
import { useOpenScreen } from './navigation/useOpenScreen';

export default function TraceScreen(): ReactElement {
  const openScreen = useOpenScreen();
  const openTrace = (lookup: ShipmentReference): void => openScreen('TraceDetail', lookup);
  return (
    <Screen title="Trace">
      <TraceHistory
        header={<TraceForm onTrace={openTrace} onWatched={() => openScreen('Dashboard')} />}
        onTrace={openTrace}
      />
    </Screen>
  );
}
