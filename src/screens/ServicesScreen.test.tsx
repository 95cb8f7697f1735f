import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../test/support/fakeServices';
import { renderApp } from '../../test/support/renderApp';

const SHANGHAI = {
  locode: 'CNSHA',
  name: 'Shanghai',
  countryName: 'China',
  coordinates: { lat: 31, lng: 122 },
};
const OAKLAND = {
  locode: 'USOAK',
  name: 'Oakland',
  countryName: 'United States',
  coordinates: { lat: 38, lng: -122 },
};
const SOUTHAMPTON = {
  locode: 'GBSOU',
  name: 'Southampton',
  countryName: 'United Kingdom',
  coordinates: null,
};
const ROUTES = [
  {
    id: 'TP1',
    name: 'Pacific Express',
    tradeArea: 'Transpacific',
    ports: [
      { ...SHANGHAI, dayOffset: 0 },
      { ...OAKLAND, dayOffset: 15 },
      { ...SHANGHAI, dayOffset: 35 },
    ],
    transitDays: 35,
    path: [SHANGHAI.coordinates, OAKLAND.coordinates],
    imageUrls: { light: '/light.png', dark: '/dark.png' },
  },
  {
    id: 'NE1',
    name: 'Solent Link',
    tradeArea: 'Asia–Europe',
    ports: [
      { ...SHANGHAI, dayOffset: 0 },
      { ...SOUTHAMPTON, dayOffset: 30 },
    ],
    transitDays: 30,
    path: [],
    imageUrls: null,
  },
];

function createRouteServices() {
  return createFakeServices({ '/routes': () => ROUTES });
}

test('a port search matches the start of a word only', async () => {
  const { user } = await renderApp('/services', createRouteServices());

  await user.paste(await screen.findByLabelText('Search port or service'), 'ham');

  expect(screen.getByText(/^No service matches/)).toBeOnTheScreen();
});

test('the list stores the images of the current colour scheme', async () => {
  const { services } = await renderApp('/services', createRouteServices());

  await waitFor(() => expect(services.imageCache.loadUri).toHaveBeenCalledWith('/light.png'));
});

test('the list downloads no images on a cellular connection', async () => {
  const services = createRouteServices();
  services.network.isCellular.mockResolvedValue(true);

  await renderApp('/services', services);

  await waitFor(() => expect(services.network.isCellular).toHaveBeenCalled());
  expect(services.imageCache.loadUri).not.toHaveBeenCalled();
});

test('a stored image of the other colour scheme substitutes for a missing one', async () => {
  const services = createRouteServices();
  services.imageCache.loadUri.mockResolvedValue(undefined);
  services.imageCache.findStoredUri.mockImplementation(async (url) => `file://${url}`);

  await renderApp('/services/TP1', services);

  const image = await screen.findByLabelText('Map of Pacific Express');
  expect(image.props.source).toMatchObject([{ uri: 'file:///dark.png' }]);
});

test('a one-way route has no transit time against its direction', async () => {
  const { user } = await renderApp('/services/NE1', createRouteServices());

  await user.press(await screen.findByRole('button', { name: 'From: Shanghai' }));
  await user.press(screen.getByRole('radio', { name: /Southampton/ }));

  expect(screen.getByText('This service does not sail in that direction.')).toBeOnTheScreen();
});

test('a link to an unknown route says so', async () => {
  await renderApp('/services/XX9', createRouteServices());

  expect(await screen.findByText(/^This service was not found/)).toBeOnTheScreen();
});

test('without a Maps key the image is the only map', async () => {
  await renderApp('/services/TP1', createRouteServices());

  expect(await screen.findByLabelText('Map of Pacific Express')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Interactive map/)).toBeNull();
});

test('with a Maps key a Pacific route shows on a Google map centred on the Pacific', async () => {
  const services = createRouteServices();
  services.config.hasMapsKey = true;

  await renderApp('/services/TP1', services);

  const map = await screen.findByLabelText('Interactive map of Pacific Express');
  expect(map.props).toMatchObject({ provider: 'google', initialRegion: { longitude: 180 } });
  expect(map.findByType('Polyline').props.coordinates).toHaveLength(2);
});
