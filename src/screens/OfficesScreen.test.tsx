import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/support/fakeServices';
import { OFFICES } from '../../test/support/officeFixtures';
import { renderApp } from '../../test/support/renderApp';

const ALPHABETICAL_CITIES = ['Auckland', 'İzmir', 'Rotterdam', 'São Paulo', 'Seattle'];
const ANTWERP = { lat: 51.2194, lng: 4.4025 };

async function renderOffices(permission, getPosition = async () => ANTWERP) {
  const services = createFakeServices({ '/offices': () => OFFICES });
  services.geolocation.getPermission.mockResolvedValue(permission);
  services.geolocation.getPosition.mockImplementation(getPosition);
  const app = await renderApp('/offices', services);
  await screen.findByText('Rotterdam Office');
  return app;
}

function getListedCities() {
  return screen
    .getAllByText(/ Office$/)
    .map(({ props }) => String(props.children).replace(' Office', ''));
}

test('opening the list does not ask for location permission', async () => {
  const { services } = await renderOffices('prompt');

  expect(services.geolocation.requestPermission).not.toHaveBeenCalled();
  expect(getListedCities()).toEqual(ALPHABETICAL_CITIES);
});

test('granting permission sorts nearest first, with distances', async () => {
  const { services, user } = await renderOffices('prompt');
  const { getPermission, requestPermission } = services.geolocation;
  requestPermission.mockImplementation(async () => getPermission.mockResolvedValue('granted'));

  await user.press(screen.getByRole('button', { name: 'Use location' }));

  expect(await screen.findByText('78 km')).toBeOnTheScreen();
  expect(getListedCities()).toEqual(['Rotterdam', 'İzmir', 'Seattle', 'São Paulo', 'Auckland']);
});

test('with permission denied, the list is alphabetical and links to the settings', async () => {
  const { services, user } = await renderOffices('denied');

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(getListedCities()).toEqual(ALPHABETICAL_CITIES);
  expect(services.externalApps.openSystemSettings).toHaveBeenCalled();
});

test('the list is alphabetical while the position is pending', async () => {
  await renderOffices('granted', () => new Promise(() => {}));

  expect(await screen.findByText(/finding your location/)).toBeOnTheScreen();
  expect(getListedCities()).toEqual(ALPHABETICAL_CITIES);
});

test('a search without a match says what to try', async () => {
  const { user } = await renderOffices('denied');

  await user.paste(screen.getByLabelText('Search by country or city'), 'Atlantis');

  expect(screen.getByText(/No office matches/)).toBeOnTheScreen();
});
