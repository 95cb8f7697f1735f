import { locationSchema, type Location } from '@fairlead/domain/locations/location';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PickerField } from '../../components/PickerField';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import { useIsLargeText } from '../../theme/useFontScale';
import { PLACE_ICONS } from './placeIcons';
import { PlaceSheet } from './PlaceSheet';
import { addRecentPick } from './placesSlice';

interface PlaceFieldProps {
  label: string;
  value: Location | undefined;
  onChange: (value: Location) => void;
  error?: string;
  portsOnly?: boolean;
}

function formatPlaceName({ name, countryName }: Location): string {
  const isCityState = `${countryName} `.startsWith(`${name} `);
  return isCityState ? name : `${name}, ${countryName}`;
}

export function PlaceField({
  label,
  value,
  onChange,
  error,
  portsOnly,
}: PlaceFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);

  function selectPlace(place: Location): void {
    // Parsing drops the fields that only a search result has.
    const location = locationSchema.parse(place);
    setIsOpen(false);
    dispatch(addRecentPick({ location, pickedAt: new Date().toISOString() }));
    onChange(location);
  }

  return (
    <View>
      <PickerField
        label={label}
        error={error}
        icon={value ? PLACE_ICONS[value.kind] : 'location-outline'}
        valueText={value && formatPlaceName(value)}
        placeholder={portsOnly ? 'Choose a port' : 'Port or inland place'}
        trailing={
          value && !isLargeText ? (
            <Text variant="detail" color="muted">
              {value.code}
            </Text>
          ) : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlaceSheet
          title={label}
          kind={portsOnly ? 'PORT' : undefined}
          onSelect={selectPlace}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
