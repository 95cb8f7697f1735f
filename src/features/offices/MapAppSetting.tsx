import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { createOptions } from '../../components/option';
import { SelectField } from '../../components/SelectField';
import type { MapApp } from '../preferences/preferencesSlice';
import { usePreferences } from '../preferences/usePreferences';
import { MAP_APP_LABELS } from './mapApps';

const MAP_APP_OPTIONS = createOptions<MapApp>({ ...MAP_APP_LABELS, ASK: 'Ask next time' });

export function MapAppSetting(): ReactElement {
  const { mapApp, updatePreferences } = usePreferences();
  return (
    <Card>
      <SelectField
        label="Preferred map app"
        icon="map-outline"
        options={MAP_APP_OPTIONS}
        value={mapApp}
        onChange={(value) => updatePreferences({ mapApp: value })}
      />
    </Card>
  );
}
