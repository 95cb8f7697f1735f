import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { renderApp } from '../../test/support/renderApp';
import {
  createContainer,
  createEvent,
  createEventTime,
  createShipment,
} from '../../test/support/shipmentFixtures';
import { createStoreWithWatches } from '../../test/support/watchedShipments';
import * as shipmentHeadingModule from '../features/dashboard/ShipmentHeading';
import { getShipmentQueryKey } from '../features/shipments/shipmentSelectors';

const getButton = (name) => screen.getByRole('button', { name });
const listReferences = () => screen.queryAllByText(/^\d{8}$/).map(({ children }) => children[0]);

async function renderDashboard(shipments) {
  const { services } = await createStoreWithWatches(shipments);
  const app = await renderApp('/dashboard', services);
  await screen.findByText(/Last updated/);
  return app;
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test('the empty state leads to Trace', async () => {
  const { user } = await renderApp('/dashboard');
  expect(screen.getByText('No shipments yet. Trace a container and tap Watch.')).toBeOnTheScreen();

  await user.press(getButton('Trace a shipment'));

  expect(await screen.findByLabelText('Reference')).toBeOnTheScreen();
});

test('stored cards show while the request is still pending', async () => {
  const { services } = await createStoreWithWatches([createShipment()]);
  services.api.handlers['/trace/batch'] = () => new Promise(() => {});

  await renderApp('/dashboard', services);

  expect(await screen.findByText('Shanghai → Rotterdam')).toBeOnTheScreen();
});

test('offline, a damaged stored copy affects only its own card', async () => {
  const [damaged, intact] = [createShipment(), createShipment()];
  const { services } = await createStoreWithWatches([damaged, intact]);
  services.responseCache.texts.set(getShipmentQueryKey(damaged.id), '{"version":');
  delete services.api.handlers['/trace/batch'];

  await renderApp('/dashboard', services);

  await screen.findByText(/^You are offline\. Last updated/);
  expect(getButton(damaged.reference)).toHaveTextContent(/Details are not loaded yet/);
  expect(getButton(intact.reference)).toHaveTextContent(/In transit/);
});

test('one changed shipment renders one card', async () => {
  const renderHeading = jest.spyOn(shipmentHeadingModule, 'ShipmentHeading');
  const shipments = [createShipment(), createShipment(), createShipment()];
  await renderDashboard(shipments);
  shipments[1] = { ...shipments[1], status: 'DISCHARGED' };
  renderHeading.mockClear();

  await pullToRefresh();

  const renderedIds = renderHeading.mock.calls.map(([{ item }]) => item.watch.shipmentId);
  expect(new Set(renderedIds)).toEqual(new Set([shipments[1].id]));
});

test.each([
  ['ETA', 'ETA Rotterdam'],
  ['Vessel', 'Northern Petrel · 612W'],
  ['Last event', /^Vessel departed · Shanghai/],
  ['Progress', '1 of 3 legs · 33%'],
])('turning off %s removes it from every card', async (switchName, fieldText) => {
  const legs = { legsDone: 1, legsTotal: 3 };
  const { user } = await renderDashboard([createShipment(legs), createShipment(legs)]);
  expect(screen.getAllByText(fieldText)).toHaveLength(2);

  await user.press(getButton('Customise'));
  fireEvent(screen.getByLabelText(switchName), 'valueChange', false);

  expect(screen.queryAllByText(fieldText)).toHaveLength(0);
});

test('the card of an arrived shipment has no ETA or vessel', async () => {
  const shipment = createShipment({ status: 'DISCHARGED', legsDone: 1 });

  await renderDashboard([shipment]);

  expect(getButton(shipment.reference)).not.toHaveTextContent(/ETA|Arrived|Northern Petrel/);
});

test.each([
  ['ARRI', 'Arrives by rail', /^Arrival in Toronto was due \d/],
  ['DEPA', 'Vessel departs', /^Departure from Toronto was due \d/],
  ['DISC', 'Discharge', /^Discharge at Toronto was due \d/],
])('an overdue %s event is named on the card', async (code, description, expectedText) => {
  const time = createEventTime(-2);
  const events = [createEvent({ code, description, location: 'Toronto', isActual: false, time })];

  await renderDashboard([createShipment({ containers: [createContainer({ events })] })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a refresh does not reorder the cards until a drag has ended', async () => {
  const shipments = [1, 2].map((day) => createShipment({ eta: createEventTime(day) }));
  const [first, second] = shipments.map(({ reference }) => reference);
  await renderDashboard(shipments);
  fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragBegin', 0);
  shipments[0] = { ...shipments[0], eta: createEventTime(3) };

  await pullToRefresh();
  expect(listReferences()).toEqual([first, second]);

  fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', { from: 0, to: 0 });
  expect(listReferences()).toEqual([second, first]);
});

test('the list view omits the card fields', async () => {
  const shipment = createShipment();
  const { user } = await renderDashboard([shipment]);

  await user.press(getButton('Show as list'));

  expect(listReferences()).toEqual([shipment.reference]);
  expect(screen.queryByText('Last event')).not.toBeOnTheScreen();
});

test('"Need attention" filters the list', async () => {
  const events = [createEvent({ isActual: false, time: createEventTime(-2) })];
  const overdue = createShipment({ containers: [createContainer({ events })] });
  const { user } = await renderDashboard([createShipment(), overdue]);

  await user.press(screen.getByRole('checkbox', { name: '1 Need attention' }));

  expect(listReferences()).toEqual([overdue.reference]);
});

test('the status message covers only the search results', async () => {
  const [match, other] = [createShipment({ vessel: 'Coral Tern' }), createShipment()];
  const { user, services } = await renderDashboard([match, other]);
  await user.paste(screen.getByLabelText('Search shipments'), 'coral');

  await user.press(getButton('Share this list'));
  await user.press(getButton('Status message'));

  const [sharedText] = services.sharing.shareText.mock.lastCall;
  expect(sharedText).toContain(`https://app.example.com/trace/BOOKING/${match.reference}`);
  expect(sharedText).not.toContain(other.reference);
});

test('a card can be moved without dragging', async () => {
  const [sooner, later] = [1, 2].map((day) => createShipment({ eta: createEventTime(day) }));
  const { user } = await renderDashboard([sooner, later]);

  await user.press(getButton(`Reorder ${sooner.reference}`));
  await user.press(getButton('Move down'));

  expect(listReferences()).toEqual([later.reference, sooner.reference]);
});

test('a card opens the watched journey of a reused container', async () => {
  const lookup = { reference: 'CSQU3054383', refType: 'CONTAINER' };
  const { user, services } = await renderDashboard([createShipment(lookup)]);
  services.api.handlers['/trace'] = () => createShipment({ ...lookup, origin: { name: 'Santos' } });

  await user.press(getButton(lookup.reference));

  expect(await screen.findByRole('heading', { name: 'Shanghai → Rotterdam' })).toBeOnTheScreen();
});
