import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, PORTAL_URL, renderQuotation } from '../../../test/support/renderQuotation';

async function openPortal() {
  const quotation = await renderQuotation();
  fillField('Commodity', 'Tiles');
  await quotation.pressButton('Get binding quote');
  return { ...quotation, webView: await screen.findByTestId('WebView') };
}

test('the draft shows a hand-off time once the portal has loaded', async () => {
  const { webView, getDrafts, pressButton } = await openPortal();

  fireEvent(webView, 'load', { nativeEvent: { url: PORTAL_URL } });
  await waitFor(() => expect(getDrafts()[0].handedOffAt).toBeDefined());
  await pressButton('Close portal');

  expect(screen.getByText(/^Opened in portal .+ \d\d:\d\d$/)).toBeOnTheScreen();
});

test('closing the portal before it has loaded sets no hand-off time', async () => {
  const { pressButton } = await openPortal();

  await pressButton('Close portal');

  expect(screen.queryByTestId('WebView')).toBeNull();
  expect(screen.getByText('Not opened in portal yet')).toBeOnTheScreen();
});

test('deleting all local data mounts an incognito WebView, which clears the cookies', async () => {
  const { store } = await renderQuotation();
  const queryWebView = () => screen.queryByTestId('WebView', { includeHiddenElements: true });
  expect(queryWebView()).toBeNull();

  await act(() => store.deleteAllLocalData());

  expect(queryWebView()).toHaveProp('incognito', true);
});
