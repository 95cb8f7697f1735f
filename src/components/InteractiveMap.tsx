import type { Coordinates } from '@fairlead/domain/common/coordinates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useServices } from '../store/hooks';
import { RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { getBoundingRegion } from './mapRegion';

const PATH_WIDTH = 3;

export interface InteractiveMapProps {
  /** The accessible name. */
  label: string;
  markers: (Coordinates & { title: string })[];
  path?: Coordinates[];
}

function toLatLng({ lat, lng }: Coordinates): { latitude: number; longitude: number } {
  return { latitude: lat, longitude: lng };
}

/** A Google map. It renders nothing without a Maps key, since Android's map view would crash. */
export function InteractiveMap({
  label,
  markers,
  path = [],
}: InteractiveMapProps): ReactElement | null {
  const theme = useTheme();
  const { hasMapsKey } = useServices().config;
  const points = [...markers, ...path];
  if (!hasMapsKey || points.length === 0) return null;

  return (
    <View style={styles.frame}>
      <MapView
        // The native view reads its colour scheme once, when it is created.
        key={theme.scheme}
        aria-label={label}
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle={theme.scheme}
        initialRegion={getBoundingRegion(points)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {path.length > 1 && (
          // A geodesic segment takes the short way round, so the path can cross longitude 180.
          <Polyline
            geodesic
            coordinates={path.map(toLatLng)}
            strokeColor={theme.progress}
            strokeWidth={PATH_WIDTH}
          />
        )}
        {markers.map((marker, index) => (
          <Marker
            key={index}
            coordinate={toLatLng(marker)}
            title={marker.title}
            pinColor={theme.progress}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: RADIUS.card },
});
