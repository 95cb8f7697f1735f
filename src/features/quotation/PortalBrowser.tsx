import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { PortalHeader } from './PortalHeader';
import { usePortalWebView, type PortalWebViewOptions } from './usePortalWebView';

interface PortalSessionHandle {
  handleSystemBack: () => void;
}

interface PortalSessionProps extends PortalWebViewOptions {
  onClose: () => void;
  ref: Ref<PortalSessionHandle>;
}

type PortalBrowserProps = Omit<PortalSessionProps, 'onRestart' | 'ref'>;

function PortalSession({ onClose, ref, ...options }: PortalSessionProps): ReactElement {
  const styles = useStyles();
  const webViewRef = useRef<WebView>(null);
  const { webViewProps, failure, goBack, retryLoad, ...headerProps } = usePortalWebView(
    webViewRef,
    options,
  );
  useImperativeHandle(ref, () => ({ handleSystemBack: headerProps.canGoBack ? goBack : onClose }));

  return (
    <>
      <PortalHeader {...headerProps} onBack={goBack} onClose={onClose} />
      {/* The page keeps loading behind this notice, so a slow booking is never interrupted. */}
      {failure === 'timeout' && (
        <View style={styles.notice}>
          <Notice
            role="alert"
            tone="warning"
            icon="time-outline"
            message="The portal is taking too long to answer."
            action={{ label: 'Retry', onPress: retryLoad }}
          />
        </View>
      )}
      <Column fill>
        <Column fill aria-hidden={failure === 'error'}>
          <WebView
            {...webViewProps}
            ref={webViewRef}
            incognito
            allowsBackForwardNavigationGestures
          />
        </Column>
        {failure === 'error' && (
          <View style={[StyleSheet.absoluteFill, styles.page]}>
            <EmptyState
              icon="cloud-offline-outline"
              message="The portal could not be loaded. Your draft is saved."
            >
              <Button variant="tinted" icon="refresh" label="Retry" onPress={retryLoad} />
            </EmptyState>
          </View>
        )}
      </Column>
    </>
  );
}

/** The in-app browser. It injects no script, has no message bridge and keeps no session. */
export function PortalBrowser(sessionProps: PortalBrowserProps): ReactElement {
  const styles = useStyles();
  const sessionRef = useRef<PortalSessionHandle>(null);
  const [restartCount, setRestartCount] = useState(0);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={() => sessionRef.current?.handleSystemBack()}
    >
      {/* A modal is a separate native window, so it measures its own safe area. */}
      <SafeAreaProvider>
        {/* WKWebView avoids the keyboard by itself; Android's edge-to-edge window does not. */}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={styles.page}
        >
          <SafeAreaView style={styles.page}>
            <PortalSession
              {...sessionProps}
              key={restartCount}
              ref={sessionRef}
              onRestart={() => setRestartCount(restartCount + 1)}
            />
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStylesHook((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  notice: { padding: SPACING.sm },
}));
