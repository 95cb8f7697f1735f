import type { Office } from '@fairlead/domain/offices/office';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { usePreferences } from '../preferences/usePreferences';
import type { ChosenMapApp } from './mapApps';
import { MapAppSheet } from './MapAppSheet';
import { useOfficeActions } from './useOfficeActions';

interface OfficeButtonsProps {
  office: Office;
  reference?: string;
}

export function OfficeButtons({ office, reference }: OfficeButtonsProps): ReactElement {
  const { callOffice, composeEmail, openMap } = useOfficeActions(office);
  const { mapApp, updatePreferences } = usePreferences();
  const [isChoosingMapApp, setIsChoosingMapApp] = useState(false);

  function handleMapAppSelect(chosenMapApp: ChosenMapApp): void {
    setIsChoosingMapApp(false);
    updatePreferences({ mapApp: chosenMapApp });
    void openMap(chosenMapApp);
  }

  return (
    <Column gap="sm">
      <Button icon="call-outline" label="Call" onPress={callOffice} />
      <Row wrap>
        <Button
          fill
          variant="tinted"
          icon="mail-outline"
          label="E-mail"
          onPress={() => composeEmail(reference)}
        />
        <Button
          fill
          variant="tinted"
          icon="map-outline"
          label="Map"
          onPress={() => (mapApp === 'ASK' ? setIsChoosingMapApp(true) : openMap(mapApp))}
        />
      </Row>
      <MapAppSheet
        isOpen={isChoosingMapApp}
        onSelect={handleMapAppSelect}
        onClose={() => setIsChoosingMapApp(false)}
      />
    </Column>
  );
}
