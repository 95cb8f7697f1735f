import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createFakeServices } from '../../../test/support/fakeServices';
import { webViewCommands } from '../../../test/support/fakeWebView';
import { ServicesContext } from '../../store/hooks';
import { PortalBrowser } from './PortalBrowser';

const PORTAL_URL = 'https://portal.example.com/quote';
const SIGN_IN_URL = 'https://login.example.com/authorize';
const FOREIGN_URL = 'https://portal.example.com.example.org/';

async function renderBrowser() {
  const services = createFakeServices();
  services.config.portalSignInOrigins = ['https://login.example.com'];
  const callbacks = { onOpened: jest.fn(), onClose: jest.fn() };
  render(
    <ServicesContext value={services}>
      <PortalBrowser url={PORTAL_URL} {...callbacks} />
    </ServicesContext>,
  );
  await advanceTime(0);
  return { ...callbacks, openUrl: services.externalApps.openUrl };
}

const getWebView = () => screen.getByTestId('WebView', { includeHiddenElements: true });
const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const pressSystemBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

function emitEvent(propName, nativeEvent = {}) {
  act(() => getWebView().props[propName]({ nativeEvent, preventDefault: jest.fn() }));
}

function loadPage(url, canGoBack = false) {
  emitEvent('onLoadStart', { url, canGoBack });
  emitEvent('onLoad', { url, canGoBack });
  act(() => getWebView().props.onNavigationStateChange({ url, canGoBack }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('the WebView is incognito, with no injected script, bridge or header', async () => {
  await renderBrowser();
  const { props } = getWebView();

  expect(props.incognito).toBe(true);
  expect(props.source).toEqual({ uri: PORTAL_URL });
  expect(Object.keys(props).filter((name) => /inject|onMessage/i.test(name))).toEqual([]);
});

test('progress shows until the page has loaded', async () => {
  await renderBrowser();

  emitEvent('onLoadProgress', { progress: 0.4 });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

  loadPage(PORTAL_URL);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('the header shows the host of the current page', async () => {
  await renderBrowser();

  loadPage(SIGN_IN_URL);

  expect(screen.getByText('login.example.com')).toBeOnTheScreen();
});

describe('onOpened', () => {
  test('is called once, however many pages load', async () => {
    const { onOpened } = await renderBrowser();

    for (const url of [SIGN_IN_URL, PORTAL_URL]) {
      loadPage(url);
      await advanceTime(1000);
    }

    expect(onOpened).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a network error on Android', ['onLoad', 'onError']],
    ['a network error on iOS', ['onError']],
    ['a server error', ['onHttpError', 'onLoadStart', 'onLoad']],
  ])('is not called after %s', async (_, propNames) => {
    const { onOpened } = await renderBrowser();

    propNames.forEach((propName) => emitEvent(propName, { url: PORTAL_URL, statusCode: 503 }));
    await advanceTime(1000);

    expect(onOpened).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('Retry', () => {
  test('appears after 10 s without a page', async () => {
    await renderBrowser();

    await advanceTime(9999);
    expect(screen.queryByText('Retry')).toBeNull();

    await advanceTime(1);
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  test('disappears when a slow page finishes loading', async () => {
    await renderBrowser();
    await advanceTime(10_000);

    loadPage(PORTAL_URL);

    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('does not cover the page that reports a wrong password', async () => {
    await renderBrowser();

    emitEvent('onHttpError', { url: SIGN_IN_URL, statusCode: 401 });

    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('remounts the WebView when the first page failed', async () => {
    await renderBrowser();
    const failedWebView = getWebView();
    emitEvent('onError');

    pressButton('Retry');

    expect(getWebView() === failedWebView).toBe(false);
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('reloads, keeping the session, when a later page failed', async () => {
    await renderBrowser();
    loadPage(PORTAL_URL);
    await advanceTime(1000);
    emitEvent('onError');

    pressButton('Retry');

    expect(webViewCommands.reload).toHaveBeenCalledTimes(1);
  });
});

describe('navigation', () => {
  test.each([
    [{ url: SIGN_IN_URL }, true, []],
    [{ url: FOREIGN_URL }, false, [FOREIGN_URL]],
    [{ url: FOREIGN_URL, isTopFrame: false }, true, []],
    [{ url: 'intent://scan' }, false, []],
  ])('request %j loads inside: %s', async (request, expectedResult, expectedExternalUrls) => {
    const { openUrl } = await renderBrowser();

    expect(getWebView().props.onShouldStartLoadWithRequest(request)).toBe(expectedResult);
    expect(openUrl.mock.calls.flat()).toEqual(expectedExternalUrls);
  });

  test('a foreign page that loads without the check moves to the system browser', async () => {
    const { openUrl } = await renderBrowser();
    loadPage(PORTAL_URL);

    loadPage(FOREIGN_URL, true);

    expect(webViewCommands.goBack).toHaveBeenCalledTimes(1);
    expect(openUrl.mock.calls).toEqual([[FOREIGN_URL]]);
  });

  test.each([
    [SIGN_IN_URL, SIGN_IN_URL, []],
    [FOREIGN_URL, PORTAL_URL, [FOREIGN_URL]],
  ])('a new window for %s leaves the source %s', async (targetUrl, uri, expectedExternalUrls) => {
    const { openUrl } = await renderBrowser();

    emitEvent('onOpenWindow', { targetUrl });

    expect(getWebView().props.source.uri).toBe(uri);
    expect(openUrl.mock.calls.flat()).toEqual(expectedExternalUrls);
  });

  test.each([true, false])(
    'system back with canGoBack %s goes back or closes',
    async (canGoBack) => {
      const { onClose } = await renderBrowser();
      loadPage(PORTAL_URL, canGoBack);

      pressSystemBack();

      expect(webViewCommands.goBack).toHaveBeenCalledTimes(canGoBack ? 1 : 0);
      expect(onClose).toHaveBeenCalledTimes(canGoBack ? 0 : 1);
    },
  );
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])('%s remounts', async (name) => {
  await renderBrowser();
  const crashedWebView = getWebView();

  emitEvent(name);

  expect(getWebView() === crashedWebView).toBe(false);
});
