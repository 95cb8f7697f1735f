import type { ReactElement } from 'react';
import { OfficeList } from '../features/offices/OfficeList';
import { Screen } from './navigation/Screen';
import { useOpenScreen } from './navigation/useOpenScreen';

export default function OfficesScreen(): ReactElement {
  const openScreen = useOpenScreen();
  return (
    <Screen title="Offices">
      <OfficeList onOpenOffice={(officeId) => openScreen('OfficeDetail', { officeId })} />
    </Screen>
  );
}
