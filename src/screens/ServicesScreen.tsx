import type { ReactElement } from 'react';
import { RouteList } from '../features/routes/RouteList';
import { Screen } from './navigation/Screen';
import { useOpenScreen } from './navigation/useOpenScreen';

export default function ServicesScreen(): ReactElement {
  const openScreen = useOpenScreen();
  return (
    <Screen title="Services">
      <RouteList onOpenRoute={({ id }) => openScreen('RouteDetail', { routeId: id })} />
    </Screen>
  );
}
