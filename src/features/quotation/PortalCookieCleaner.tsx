import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useAppSelector } from '../../store/hooks';
import { selectDeviceId } from '../preferences/preferencesSlice';

/**
 * Removes the portal's cookies after "Delete all local data", which assigns a new deviceId.
 * Android keeps an incognito WebView's cookies until the next one mounts; iOS never stores them.
 */
export function PortalCookieCleaner(): ReactElement | null {
  const deviceId = useAppSelector(selectDeviceId);
  const [cleanedDeviceId, setCleanedDeviceId] = useState(deviceId);
  if (deviceId === cleanedDeviceId) return null;

  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        key={deviceId}
        incognito
        source={{ html: '<html></html>' }}
        onLoadEnd={() => setCleanedDeviceId(deviceId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
