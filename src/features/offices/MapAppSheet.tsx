import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { createOptions } from '../../components/option';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { MAP_APP_LABELS, type ChosenMapApp } from './mapApps';

const MAP_APP_ICONS: Record<ChosenMapApp, IconName> = {
  SYSTEM: 'map-outline',
  GOOGLE: 'location-outline',
  WAZE: 'car-outline',
};

interface MapAppSheetProps {
  isOpen: boolean;
  onSelect: (mapApp: ChosenMapApp) => void;
  onClose: () => void;
}

export function MapAppSheet({ onSelect, ...sheetProps }: MapAppSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Choose a map app">
      <View>
        {createOptions(MAP_APP_LABELS).map(({ value, label }) => (
          <ListRow
            key={value}
            icon={MAP_APP_ICONS[value]}
            title={label}
            trailing={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
      <Text variant="detail" color="muted">
        Fairlead remembers your choice. You can change it in Settings.
      </Text>
    </Sheet>
  );
}
