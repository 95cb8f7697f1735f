import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/support/renderApp';
import { createShipment } from '../../test/support/shipmentFixtures';
import { createStoreWithWatches, listRequestInputs } from '../../test/support/watchedShipments';
import { traceReference } from '../features/trace/traceApi';

const getButton = (name) => screen.getByRole('button', { name });
const getReferenceField = () => screen.getByLabelText('Reference');

async function renderTrace({ serverShipments = [], watched = [], history = [] } = {}) {
  const { store, services } = await createStoreWithWatches(watched, [
    ...serverShipments,
    ...history,
  ]);
  for (const shipment of history) await store.dispatch(traceReference(shipment));
  await store.saveChanges();
  services.api.send.mockClear();
  return renderApp('/trace', services);
}

test('the type selector follows the format of the reference', async () => {
  const { user } = await renderTrace();

  await user.paste(getReferenceField(), 'csqu 305438-3');

  expect(screen.getByRole('radio', { name: 'Container' })).toBeChecked();
});

test('a chosen type overrides the detected type', async () => {
  const { user, services } = await renderTrace();
  await user.press(screen.getByRole('radio', { name: 'B/L' }));
  await user.paste(getReferenceField(), '900000001');

  await user.press(getButton('Search'));

  await screen.findByText('No shipment found for this number.');
  expect(listRequestInputs(services, '/trace')).toEqual([{ ref: '900000001', type: 'BL' }]);
});

test.each([
  ['ABCU1234561', 'Check the container number.'],
  ['AB12', 'A B/L number has 6 to 20 letters or digits.'],
  [' ', 'Enter a B/L, booking or container number.'],
])('%j shows an error and sends no request', async (text, expectedError) => {
  const { user, services } = await renderTrace();
  await user.paste(getReferenceField(), text);

  await user.press(getButton('Search'));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(listRequestInputs(services, '/trace')).toEqual([]);
});

test('a history row runs its lookup again', async () => {
  const shipment = createShipment();
  const { user, services } = await renderTrace({ history: [shipment] });

  await user.press(screen.getByText(shipment.reference));

  expect(await screen.findByText('Shanghai → Rotterdam')).toBeOnTheScreen();
  expect(listRequestInputs(services, '/trace')).toHaveLength(1);
});

test('a completed swipe deletes the history row', async () => {
  const shipment = createShipment();
  await renderTrace({ history: [shipment] });

  fireEvent(screen.getByText(shipment.reference), 'swipeableOpen');

  expect(screen.queryByText(shipment.reference)).not.toBeOnTheScreen();
});

test('a history row can be deleted without swiping', async () => {
  const [deleted, kept] = [createShipment(), createShipment()];
  const { user } = await renderTrace({ history: [deleted, kept] });

  await user.press(getButton(`Delete ${deleted.reference}`));

  expect(screen.queryByText(deleted.reference)).not.toBeOnTheScreen();
  expect(screen.getByText(kept.reference)).toBeOnTheScreen();
});

test('"Clear all" deletes the history only after confirmation', async () => {
  const shipment = createShipment();
  const { user } = await renderTrace({ history: [shipment] });
  await user.press(getButton('Clear all'));
  expect(screen.getByText(shipment.reference)).toBeOnTheScreen();

  await user.press(getButton('Clear history'));

  expect(screen.getByText(/^No history yet/)).toBeOnTheScreen();
});

describe('a pasted list', () => {
  test('sends only the selected references', async () => {
    const { user, services } = await renderTrace();
    await user.paste(getReferenceField(), 'See 48120937, 48119254 and ABCU1234561');
    await user.press(screen.getByRole('checkbox', { name: '48119254' }));

    await user.press(getButton('Watch 1 shipment'));

    expect(listRequestInputs(services, '/trace/batch')).toEqual([
      { lookups: [{ ref: '48120937', type: 'BOOKING' }] },
    ]);
  });

  test('watches the references that are found and flags the others', async () => {
    const shipment = createShipment();
    const { user } = await renderTrace({ serverShipments: [shipment] });
    await user.paste(getReferenceField(), `${shipment.reference}\n99999999`);

    await user.press(getButton('Watch 2 shipments'));

    expect(await screen.findByText('No shipment found for this number.')).toBeOnTheScreen();
    expect(screen.getByText('Booking · Watched')).toBeOnTheScreen();
    expect(screen.getByText('Added 1 of 2 shipments. Check the rest.')).toBeOnTheScreen();
  });

  test('keeps a reference flagged as not found after a later attempt', async () => {
    const { user } = await renderTrace();
    await user.paste(getReferenceField(), '99999998, 99999999');
    await user.press(screen.getByRole('checkbox', { name: '99999999' }));
    await user.press(getButton('Watch 1 shipment'));

    await user.press(screen.getByRole('checkbox', { name: '99999999' }));
    await user.press(getButton('Watch 1 shipment'));

    expect(screen.getAllByText('No shipment found for this number.')).toHaveLength(2);
  });

  test('is refused when it would exceed the watch limit', async () => {
    const watched = Array.from({ length: 29 }, () => createShipment());
    const { user } = await renderTrace({ watched });
    await user.paste(getReferenceField(), '48120937, 48119254');

    await user.press(getButton('Watch 2 shipments'));

    const expectedError = 'You can watch up to 30 shipments. Choose 1 at most.';
    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });
});
