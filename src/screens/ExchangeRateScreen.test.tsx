import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';
import { confirmPickerDate } from '../../test/support/datePicker';
import { setUpDeviceTimeZone } from '../../test/support/deviceTimeZone';
import { createFakeServices, FakeApiFailure } from '../../test/support/fakeServices';
import { renderApp } from '../../test/support/renderApp';
import { updateRateSelection } from '../features/rates/ratesSlice';

const TOKYO = {
  code: 'JPTYO',
  name: 'Tokyo',
  country: 'JP',
  countryName: 'Japan',
  kind: 'PORT',
  lat: 35.6,
  lng: 139.8,
  timeZone: 'Asia/Tokyo',
};
const RATE_TEXT = '1 USD = 151.83 JPY';

async function renderExchangeRate() {
  const getRate = jest.fn(({ port, dir, date, from, to }) => ({
    port,
    direction: dir,
    from,
    to,
    rate: from === 'USD' ? 151.83 : 0.0066,
    validFrom: date,
    validTo: date,
    source: 'CARRIER',
  }));
  const services = createFakeServices({
    '/rates': getRate,
    '/rates/currencies': () => ({ currencies: [], usualPair: { from: 'USD', to: 'JPY' } }),
  });
  const app = await renderApp('/tariffs/exchange-rate', services);
  await act(async () => void app.store.dispatch(updateRateSelection({ port: TOKYO })));
  await screen.findByText(RATE_TEXT);

  return {
    ...app,
    getRate,
    async pickVesselDate(date: Date) {
      await app.user.press(screen.getByLabelText(/^Vessel date: /));
      await confirmPickerDate(date);
    },
    async restartApp() {
      await app.store.saveChanges();
      screen.unmount();
      await renderApp('/tariffs/exchange-rate', services);
    },
  };
}

test('a date 10 days ahead shows the 7-day message and sends no request', async () => {
  const { getRate, pickVesselDate } = await renderExchangeRate();
  getRate.mockClear();

  await pickVesselDate(moment().add(10, 'days').toDate());

  expect(
    screen.getByText('Rates are published 7 days before departure/arrival.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(RATE_TEXT)).toBeNull();
  expect(getRate).not.toHaveBeenCalled();
});

describe.each([
  { timeZone: 'Pacific/Auckland', hour: 0 },
  { timeZone: 'America/Los_Angeles', hour: 23 },
])('with the device in $timeZone', ({ timeZone, hour }) => {
  setUpDeviceTimeZone(timeZone);

  test('the picked calendar date is sent unchanged', async () => {
    const { getRate, pickVesselDate } = await renderExchangeRate();

    await pickVesselDate(new Date(2024, 2, 15, hour, 30));

    expect(getRate).toHaveBeenLastCalledWith(expect.objectContaining({ date: '2024-03-15' }));
  });
});

test('the typed amount is converted again after a swap', async () => {
  const { user } = await renderExchangeRate();
  fireEvent.changeText(screen.getByLabelText('Amount in USD'), '1.250,00');
  expect(screen.getByText('JPY 189,788')).toBeOnTheScreen();

  await user.press(screen.getByLabelText('Swap currencies'));

  expect(await screen.findByText('USD 8.25')).toBeOnTheScreen();
});

test('offline, the last port and its stored rate are shown', async () => {
  const { services, restartApp } = await renderExchangeRate();
  delete services.api.handlers['/rates'];
  delete services.api.handlers['/rates/currencies'];

  await restartApp();

  expect(await screen.findByText(/^You are offline. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText(RATE_TEXT)).toBeOnTheScreen();
});

test('a withdrawn rate is not shown from the stored copy', async () => {
  const { getRate, restartApp } = await renderExchangeRate();
  getRate.mockRejectedValue(new FakeApiFailure({ kind: 'notFound' }));

  await restartApp();

  expect(await screen.findByText(/^No rate is published/)).toBeOnTheScreen();
  expect(screen.queryByText(RATE_TEXT)).toBeNull();
});
