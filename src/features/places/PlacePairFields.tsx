import type { Location } from '@fairlead/domain/locations/location';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { PlaceField } from './PlaceField';

interface PlacePair {
  origin: Location | undefined;
  destination: Location | undefined;
}

interface PlacePairFieldsProps extends PlacePair {
  onChange: (places: PlacePair) => void;
  originError?: string;
  destinationError?: string;
}

export function PlacePairFields({
  origin,
  destination,
  onChange,
  originError,
  destinationError,
}: PlacePairFieldsProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <PlaceField
        label="Origin"
        value={origin}
        error={originError}
        onChange={(place) => onChange({ origin: place, destination })}
      />
      <Touchable
        aria-label="Swap origin and destination"
        disabled={!origin && !destination}
        onPress={() => onChange({ origin: destination, destination: origin })}
        style={styles.swapButton}
      >
        <View style={styles.swapBadge}>
          <Icon name="swap-vertical" size={16} color="accent" />
        </View>
      </Touchable>
      <PlaceField
        label="Destination"
        value={destination}
        error={destinationError}
        onChange={(place) => onChange({ origin, destination: place })}
      />
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  // The button shares the line of the Destination label, so both fields keep their full width.
  swapButton: {
    zIndex: 1,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: -(TYPOGRAPHY.detail.lineHeight + SPACING.sm),
  },
  swapBadge: { padding: 6, borderRadius: RADIUS.full, backgroundColor: theme.tones.accent.tint },
}));
