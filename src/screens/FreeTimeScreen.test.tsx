import { fireEvent, screen } from '@testing-library/react-native';
import { confirmPickerDate } from '../../test/support/datePicker';
import { createFakeServices } from '../../test/support/fakeServices';
import { renderApp } from '../../test/support/renderApp';
import {
  createEventTime,
  createShipment,
  createTraceHandlers,
} from '../../test/support/shipmentFixtures';
import { createImportContainer, createTerms } from '../../test/support/tariffFixtures';

const COUNTDOWN_PATTERN = /days left|past free time|Last free day is/;

async function renderFreeTime(milestones, terms = createTerms()) {
  const container = createImportContainer(milestones);
  const shipment = createShipment({ containers: [container] });
  const services = createFakeServices({
    ...createTraceHandlers([shipment]),
    '/tariffs/free-time': () => terms,
  });
  const app = await renderApp(`/trace/free-time/${shipment.id}/${container.number}`, services);
  await screen.findByText("40' HC · Rotterdam");
  return app;
}

test('a forecast is labelled and has no countdown', async () => {
  await renderFreeTime({ availableAt: createEventTime(5), isForecast: true });

  expect(screen.getByText(/forecast from the ETA/)).toBeOnTheScreen();
  expect(screen.queryByText(COUNTDOWN_PATTERN)).toBeNull();
});

test('a stopped clock shows its arithmetic and no countdown', async () => {
  await renderFreeTime({ availableAt: createEventTime(-12), gateOutAt: createEventTime(-2) });

  expect(screen.getByText('4 × EUR 45.00')).toBeOnTheScreen();
  expect(screen.queryByText(COUNTDOWN_PATTERN)).toBeNull();
});

test('without a fitting tariff there is no figure', async () => {
  await renderFreeTime({ availableAt: createEventTime(-12) }, createTerms({ tariffs: [] }));

  expect(screen.getByText(/^There is no free time estimate/)).toBeOnTheScreen();
  expect(screen.queryByText(/EUR/)).toBeNull();
});

test("invalid contract free days show an error and restore the tariff's", async () => {
  await renderFreeTime({ availableAt: createEventTime(-1) });
  fireEvent.changeText(screen.getByLabelText('Demurrage free days'), '12');
  expect(screen.getByText('10 days left')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Demurrage free days'), '120');

  expect(screen.getByText('Enter a whole number of days, from 0 to 99.')).toBeOnTheScreen();
  expect(screen.getByText('5 days left')).toBeOnTheScreen();
});

test('a pick-up date in the past is priced as today', async () => {
  const { user } = await renderFreeTime({ availableAt: createEventTime(-8) });

  await user.press(screen.getByLabelText(/^I pick up on: /));
  await confirmPickerDate(new Date(2020, 0, 1));

  expect(screen.getAllByText('2 × EUR 45.00')).toHaveLength(2);
});

test('a gate-out with no reported discharge says that the start is an estimate', async () => {
  await renderFreeTime({
    availableAt: createEventTime(-12),
    isForecast: true,
    gateOutAt: createEventTime(-2),
  });

  expect(screen.getByText(/^No discharge was reported/)).toBeOnTheScreen();
});

test('the what-if total names a clock that has no tariff', async () => {
  await renderFreeTime({ availableAt: createEventTime(-1) });

  expect(screen.getByText(/^Detention is not included/)).toBeOnTheScreen();
});

test('after pick-up, the screen still says that detention has no tariff', async () => {
  await renderFreeTime({ availableAt: createEventTime(-30), gateOutAt: createEventTime(-28) });

  expect(screen.getByText(/^Detention is not included/)).toBeOnTheScreen();
});
