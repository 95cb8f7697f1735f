import { render, renderHook, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createFakeServices } from '../../../test/support/fakeServices';
import { createStore } from '../../store/createStore';
import { ServicesContext } from '../../store/hooks';
import { PlaceField } from './PlaceField';
import { addRecentPick, placesModule, selectRecentPlaces } from './placesSlice';
import { usePlaceByCode } from './usePlaceByCode';

const HAMBURG = {
  code: 'DEHAM',
  name: 'Hamburg',
  country: 'DE',
  countryName: 'Germany',
  kind: 'PORT',
  lat: null,
  lng: null,
  timeZone: 'Europe/Berlin',
};
const MUNICH = { ...HAMBURG, code: 'DEMUC', name: 'Munich', kind: 'INLAND' };
const ONLINE = { '/locations': () => [{ ...HAMBURG, isServed: true }] };
const OFFLINE = {};

async function setUpStore(apiHandlers, recentPlaces = []) {
  const services = createFakeServices(apiHandlers);
  const store = await createStore([placesModule], services);
  recentPlaces.forEach((location, index) =>
    store.dispatch(addRecentPick({ location, pickedAt: new Date(index).toISOString() })),
  );
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </Provider>
  );
  return { store, wrapper };
}

async function openPicker(wrapper, props) {
  render(<PlaceField label="Port" value={undefined} {...props} />, { wrapper });
  await userEvent.press(screen.getByRole('button', { name: /^Port: / }));
}

test('passes the picked location to onChange', async () => {
  const onChange = jest.fn();
  await openPicker((await setUpStore(ONLINE)).wrapper, { onChange });

  await userEvent.press(await screen.findByRole('button', { name: /Hamburg/ }));

  expect(onChange).toHaveBeenCalledWith(HAMBURG);
});

test('offline, a ports-only picker offers only the recent ports', async () => {
  await openPicker((await setUpStore(OFFLINE, [HAMBURG, MUNICH])).wrapper, { portsOnly: true });

  expect(await screen.findByText('You are offline.')).toBeOnTheScreen();
  expect(screen.getByText('Hamburg')).toBeOnTheScreen();
  expect(screen.queryByText('Munich')).toBeNull();
});

test('keeps the eight most recent distinct picks', async () => {
  const picks = [...'ABCDEFGHAI'].map((code) => ({ ...HAMBURG, code }));

  const { store } = await setUpStore(OFFLINE, picks);

  expect(selectRecentPlaces(store.getState()).map(({ code }) => code)).toEqual([...'IAHGFEDC']);
});

test.each([
  ['resolves a lower-case code', 'deham', ONLINE, { data: HAMBURG }],
  ['resolves a recent pick offline', 'DEMUC', OFFLINE, { data: MUNICH, error: undefined }],
  ['reports an unknown code', 'DEHAX', ONLINE, { data: undefined, error: { kind: 'notFound' } }],
  ['reports a malformed code', '../x', ONLINE, { error: { kind: 'notFound' } }],
  ['reports being offline', 'DEHAM', OFFLINE, { error: { kind: 'offline' } }],
])('usePlaceByCode %s', async (_name, code, apiHandlers, expectedResult) => {
  const { wrapper } = await setUpStore(apiHandlers, [MUNICH]);

  const { result } = renderHook(() => usePlaceByCode(code), { wrapper });

  await waitFor(() =>
    expect(result.current).toMatchObject({ ...expectedResult, isFetching: false }),
  );
});
