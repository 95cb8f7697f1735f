import { ROUTE_IMAGE_ASPECT_RATIO } from '@fairlead/domain/routes/routeEndpoints';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { ColorScheme } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { useRouteImage } from './useRouteImage';

interface RouteImageProps {
  label: string;
  imageUrls: Record<ColorScheme, string>;
}

export function RouteImage({ label, imageUrls }: RouteImageProps): ReactElement {
  const styles = useStyles();
  const { uri, isLoading, retry } = useRouteImage(imageUrls);
  return (
    <View style={styles.frame}>
      {isLoading && <Spinner />}
      {uri !== undefined && (
        // The image cache holds the only copy, so that "Delete all local data" removes it.
        <Image
          source={{ uri }}
          cachePolicy="none"
          accessible
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isLoading && uri === undefined && (
        <>
          <Icon name="map-outline" size={32} color="muted" />
          <Text color="muted" style={styles.message}>
            The map could not be loaded.
          </Text>
          <Button variant="link" icon="refresh" label="Load map" onPress={retry} />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  frame: {
    aspectRatio: ROUTE_IMAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: theme.field,
  },
  message: { textAlign: 'center' },
}));
