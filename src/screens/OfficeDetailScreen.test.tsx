import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeServices } from '../../test/support/fakeServices';
import { OFFICES, SAO_PAULO_OFFICE } from '../../test/support/officeFixtures';
import { renderApp } from '../../test/support/renderApp';
import { updatePreferences } from '../features/preferences/preferencesSlice';

const WAZE_URL = 'waze://?ll=-23.56,-46.66&navigate=yes';
const SYSTEM_MAP_CASE = Platform.select({
  ios: ['Apple Maps', 'maps://?ll=-23.56,-46.66&q=S%C3%A3o%20Paulo%20Office'],
  android: ['Default map app', 'geo:0,0?q=-23.56,-46.66(S%C3%A3o%20Paulo%20Office)'],
});

async function renderOffice(query = '') {
  const { services, store, user } = await renderApp(
    `/offices/${SAO_PAULO_OFFICE.id}${query}`,
    createFakeServices({ '/offices': () => OFFICES }),
  );
  await screen.findByLabelText('Call');
  const pressButton = (name) => user.press(screen.getByRole('button', { name }));
  return { ...services.externalApps, sharing: services.sharing, store, pressButton };
}

test.each([
  SYSTEM_MAP_CASE,
  ['Google Maps', 'https://www.google.com/maps/search/?api=1&query=-23.56,-46.66'],
  ['Waze', WAZE_URL],
])('acceptance check 11: Map with preference ASK opens %s', async (appName, expectedUrl) => {
  const { openUrl, pressButton } = await renderOffice();

  await pressButton('Map');
  await pressButton(appName);

  expect(openUrl.mock.calls).toEqual([[expectedUrl]]);
});

test('the chosen map app is remembered', async () => {
  const { openUrl, pressButton } = await renderOffice();
  await pressButton('Map');
  await pressButton('Waze');

  await pressButton('Map');

  expect(openUrl.mock.calls).toEqual([[WAZE_URL], [WAZE_URL]]);
});

test('a map app that is not installed falls back to its website', async () => {
  const { openUrl, store, pressButton } = await renderOffice();
  act(() => void store.dispatch(updatePreferences({ mapApp: 'WAZE' })));
  openUrl.mockResolvedValueOnce(false);

  await pressButton('Map');

  expect(openUrl).toHaveBeenLastCalledWith('https://waze.com/ul?ll=-23.56,-46.66&navigate=yes');
});

test('Call opens the dialler', async () => {
  const { openUrl, copyText, pressButton } = await renderOffice();

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:+442079460100');
  expect(copyText).not.toHaveBeenCalled();
});

test.each([
  ['', 'Customer%20enquiry'],
  ['?reference=48120937', 'Enquiry%20about%20shipment%2048120937'],
  ['?reference=not%20a%20reference', 'Customer%20enquiry'],
])('E-mail with the query %j has the subject %s', async (query, expectedSubject) => {
  const { openUrl, pressButton } = await renderOffice(query);

  await pressButton('E-mail');

  expect(openUrl).toHaveBeenCalledWith(`mailto:br@example.com?subject=${expectedSubject}`);
});

test.each([
  ['Call', SAO_PAULO_OFFICE.phone],
  ['E-mail', SAO_PAULO_OFFICE.email],
])('%s without a handler copies %s and confirms', async (buttonName, expectedText) => {
  const { openUrl, copyText, pressButton } = await renderOffice();
  openUrl.mockResolvedValue(false);

  await pressButton(buttonName);

  expect(await screen.findByText(/was copied\.$/)).toBeOnTheScreen();
  expect(copyText).toHaveBeenCalledWith(expectedText);
});

test('Share sends the contact details and a link to the office', async () => {
  const { sharing, pressButton } = await renderOffice();

  await pressButton('Share');

  expect(sharing.shareText).toHaveBeenCalledWith(
    'São Paulo Office\n1 Harbour Road, São Paulo\nBrazil\n+44 20 7946 0100\nbr@example.com\n' +
      'Mon–Fri 08:00–17:00\n\nhttps://app.example.com/offices/1',
  );
});

test('a link to a removed office says so', async () => {
  await renderApp('/offices/999', createFakeServices({ '/offices': () => OFFICES }));

  expect(await screen.findByText('This office is no longer listed.')).toBeOnTheScreen();
});

test('with a Maps key, a Google map marks the office', async () => {
  const services = createFakeServices({ '/offices': () => OFFICES });
  services.config.hasMapsKey = true;

  await renderApp(`/offices/${SAO_PAULO_OFFICE.id}`, services);

  expect(await screen.findByLabelText('Map of São Paulo Office')).toHaveProp('provider', 'google');
  expect(screen.UNSAFE_getByType('Marker')).toHaveProp('coordinate', {
    latitude: -23.56,
    longitude: -46.66,
  });
});
