import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/support/renderApp';
import { createContainer, createEvent, createShipment } from '../../test/support/shipmentFixtures';
import { createStoreWithWatches, listRequestInputs } from '../../test/support/watchedShipments';

const getButton = (name) => screen.getByRole('button', { name });

async function renderDetail(shipment, watched = []) {
  const { services } = await createStoreWithWatches(watched, [shipment]);
  const app = await renderApp(`/trace/BOOKING/${shipment.reference}`, services);
  await screen.findByRole('button', { name: 'Share' });
  return app;
}

async function renderLabelledDetail(label) {
  const shipment = createShipment({ reference: '48120937' });
  const app = await renderDetail(shipment, [shipment]);
  await app.user.press(getButton('Add label'));
  await app.user.paste(screen.getByLabelText('Label'), label);
  await app.user.press(getButton('Save'));
  await screen.findByText(label);
  return app;
}

test('the first trace of a reference needs a connection', async () => {
  await renderApp('/trace/BOOKING/48120937');

  expect(await screen.findByText('You are offline.')).toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});

test('a link with a wrong check digit sends no request', async () => {
  const { services } = await renderApp('/trace/container/ABCU1234561');

  expect(await screen.findByText('Check the container number.')).toBeOnTheScreen();
  expect(listRequestInputs(services, '/trace')).toEqual([]);
});

test('Refresh shows the changed shipment', async () => {
  const shipment = createShipment();
  const { user, services } = await renderDetail(shipment);
  services.api.handlers['/trace'] = () => ({ ...shipment, status: 'DISCHARGED' });

  await user.press(getButton('Refresh'));

  expect(await screen.findByText('Discharged')).toBeOnTheScreen();
});

test('a live refresh clears the notice of a failed lookup', async () => {
  const { user, services } = await renderDetail(createShipment());
  delete services.api.handlers['/trace'];
  await user.press(getButton('Refresh'));
  await screen.findByText(/^You are offline/);
  const [{ shipmentIds, handleChange }] = services.eventStream.subscribeToShipments.mock.lastCall;

  await act(async () => handleChange(shipmentIds));

  expect(screen.queryByText(/^You are offline/)).not.toBeOnTheScreen();
});

test('the 31st watch is refused with the reason', async () => {
  const watched = Array.from({ length: 30 }, () => createShipment());
  const { user } = await renderDetail(createShipment(), watched);

  await user.press(getButton('Watch'));

  const expectedMessage = 'You can watch up to 30 shipments. Unwatch one to add this.';
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getButton('Watch')).toBeOnTheScreen();
});

test('the shared summary has a link and omits the private label', async () => {
  const { user, services } = await renderLabelledDetail('PO 7731');

  await user.press(getButton('Share'));

  const [sharedText] = services.sharing.shareText.mock.lastCall;
  expect(sharedText).toContain("Booking 48120937\nShanghai → Rotterdam · 1 × 40' HC");
  expect(sharedText).toContain('https://app.example.com/trace/BOOKING/48120937');
  expect(sharedText).not.toContain('PO 7731');
});

test('unwatching asks before it deletes a label', async () => {
  const { user } = await renderLabelledDetail('PO 7731');

  await user.press(getButton('Unwatch'));
  await user.press(getButton('Cancel'));

  expect(screen.getByText('PO 7731')).toBeOnTheScreen();
});

test('a partly delivered shipment shows the delivered count', async () => {
  const containers = [
    createContainer(),
    createContainer({ number: 'MSCU1000341', status: 'DELIVERED' }),
  ];

  await renderDetail(createShipment({ containers }));

  expect(screen.getByText("2 × 40' HC · 1 of 2 delivered")).toBeOnTheScreen();
});

test('a partly delivered shipment opens on its undelivered container', async () => {
  const containers = [
    createContainer({ status: 'DELIVERED' }),
    createContainer({ number: 'MSCU1000341' }),
  ];

  await renderDetail(createShipment({ containers }));

  expect(getButton('MSCU 100034 1')).toBeExpanded();
});

test('a collapsed container shows its timeline when pressed', async () => {
  const events = [createEvent({ description: 'Gate in, full' })];
  const containers = [createContainer(), createContainer({ number: 'MSCU1000341', events })];
  const { user } = await renderDetail(createShipment({ containers }));
  expect(screen.queryByText('Gate in, full')).not.toBeOnTheScreen();

  await user.press(getButton('MSCU 100034 1'));

  expect(screen.getByText('Gate in, full')).toBeOnTheScreen();
});

test('a booking without containers shows its own events', async () => {
  const events = [createEvent({ description: 'Booking confirmed' })];

  await renderDetail(createShipment({ status: 'BOOKED', containers: [], events }));

  expect(screen.getByText('No container assigned yet')).toBeOnTheScreen();
  expect(screen.getByText('Booking confirmed')).toBeOnTheScreen();
});
