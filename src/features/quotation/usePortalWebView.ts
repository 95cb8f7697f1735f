import { getUrlTarget } from '@fairlead/domain/quotations/portalUrls';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { WebView, WebViewNavigation, WebViewProps } from 'react-native-webview';
import { REQUEST_TIMEOUT_MS } from '../../services/apiClient';
import { useServices } from '../../store/hooks';

/** Android reports a failed load as `onLoad` followed immediately by `onError`. */
const LOAD_CONFIRMATION_DELAY_MS = 250;

export interface PortalWebViewOptions {
  url: string;
  /** Called once, when a page of the portal or of its sign-in has loaded. */
  onOpened: () => void;
  /** Must remount the WebView. */
  onRestart: () => void;
}

interface PortalWebView {
  webViewProps: WebViewProps;
  pageUrl: string;
  /** From 0 to 1. Undefined when nothing is loading. */
  progress?: number;
  failure?: 'error' | 'timeout';
  canGoBack: boolean;
  goBack: () => void;
  retryLoad: () => void;
}

/** Other 4xx responses, such as a refused password, carry a page that the user needs to see. */
function isFailureStatus(statusCode: number): boolean {
  return statusCode === 404 || statusCode >= 500;
}

export function usePortalWebView(
  webViewRef: RefObject<WebView | null>,
  { url, onOpened, onRestart }: PortalWebViewOptions,
): PortalWebView {
  const { config, externalApps } = useServices();
  const [source, setSource] = useState<{ uri: string; method?: 'GET' }>({ uri: url });
  const [page, setPage] = useState({ url, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [stage, setStage] = useState<'opening' | 'loaded' | 'opened'>('opening');
  const [failure, setFailure] = useState<PortalWebView['failure']>();
  const isLoading = failure !== 'error' && (stage === 'opening' || progress < 1);
  if (failure === 'timeout' && !isLoading) setFailure(undefined);

  useEffect(() => {
    if (!isLoading || failure) return;
    const timer = setTimeout(() => setFailure('timeout'), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, failure]);

  const confirmLoad = useEffectEvent(() => {
    setStage('opened');
    onOpened();
  });
  useEffect(() => {
    if (stage !== 'loaded' || failure === 'error') return;
    const timer = setTimeout(() => confirmLoad(), LOAD_CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [stage, failure]);

  const trustedUrls = [url, ...config.portalSignInOrigins];
  const isInternalUrl = (pageUrl: string): boolean =>
    getUrlTarget(pageUrl, trustedUrls) === 'internal';

  function openIfExternal(targetUrl: string): void {
    if (getUrlTarget(targetUrl, trustedUrls) === 'external') void externalApps.openUrl(targetUrl);
  }

  /** Android loads without asking for a POST, and when JavaScript takes over 250 ms to answer. */
  function handleLoadStart({ url: pageUrl, canGoBack }: WebViewNavigation): void {
    if (isInternalUrl(pageUrl)) return;
    webViewRef.current?.stopLoading();
    if (canGoBack) webViewRef.current?.goBack();
    else setFailure('error');
    openIfExternal(pageUrl);
  }

  const webViewProps: WebViewProps = {
    source,
    // The library matches this list by prefix and sends misses to the system unchecked.
    originWhitelist: ['*'],
    onShouldStartLoadWithRequest({ url: targetUrl, isTopFrame }) {
      // Frames, such as a CAPTCHA, are the page's own content. Android never sets isTopFrame.
      if (isTopFrame === false) return true;
      openIfExternal(targetUrl);
      return isInternalUrl(targetUrl);
    },
    onOpenWindow({ nativeEvent: { targetUrl } }) {
      openIfExternal(targetUrl);
      if (!isInternalUrl(targetUrl)) return;
      // An equal `source` is ignored, so `method` alternates to let one link open twice.
      setSource(({ method }) => ({ uri: targetUrl, ...(!method && { method: 'GET' }) }));
    },
    onNavigationStateChange(navigation) {
      if (isInternalUrl(navigation.url)) setPage(navigation);
    },
    onLoadStart: ({ nativeEvent }) => handleLoadStart(nativeEvent),
    onLoadProgress: ({ nativeEvent }) => setProgress(nativeEvent.progress),
    onLoad({ nativeEvent }) {
      setProgress(1);
      if (stage === 'opening' && isInternalUrl(nativeEvent.url)) setStage('loaded');
    },
    onError(event) {
      // Suppresses the library's own error view.
      event.preventDefault();
      setFailure('error');
    },
    onHttpError({ nativeEvent }) {
      if (isFailureStatus(nativeEvent.statusCode)) setFailure('error');
    },
    onRenderProcessGone: onRestart,
    onContentProcessDidTerminate: onRestart,
  };

  return {
    webViewProps,
    pageUrl: page.url,
    progress: isLoading ? progress : undefined,
    failure,
    canGoBack: page.canGoBack,
    goBack() {
      setFailure(undefined);
      webViewRef.current?.goBack();
    },
    // A remount ends the incognito session, so it is used only before the user can have signed in.
    retryLoad() {
      if (stage !== 'opened') return onRestart();
      setFailure(undefined);
      webViewRef.current?.reload();
    },
  };
}
