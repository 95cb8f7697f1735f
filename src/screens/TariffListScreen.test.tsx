import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/support/fakeServices';
import { renderApp } from '../../test/support/renderApp';
import { createClockTariff, createTariff, UTC_SCHEDULE } from '../../test/support/tariffFixtures';

function renderTariffList(tariffs) {
  const services = createFakeServices({
    '/tariffs/countries': () => [{ code: 'NL', name: 'Netherlands', offsetSchedule: UTC_SCHEDULE }],
    '/tariffs': () => tariffs,
  });
  return renderApp(`/tariffs/charges/${tariffs[0].kind}?country=NL`, services);
}

test('a tariff that has expired since it was fetched is hidden', async () => {
  await renderTariffList([
    createTariff({ amount: 250, validTo: '2020-12-31' }),
    createTariff({ amount: 265, validFrom: '2021-01-01' }),
  ]);

  expect(await screen.findByText('EUR 265.00')).toBeOnTheScreen();
  expect(screen.queryByText('EUR 250.00')).toBeNull();
});

test('a future tariff is marked as announced', async () => {
  await renderTariffList([createTariff({ validFrom: '2190-04-01' })]);

  expect(await screen.findByText('Announced')).toBeOnTheScreen();
  expect(screen.getByText('Valid from 1 Apr 2190')).toBeOnTheScreen();
});

test('a percentage is shown without a currency', async () => {
  await renderTariffList([createTariff({ unit: 'PERCENT', amount: 4.5 })]);

  expect(await screen.findByText('4.5%')).toBeOnTheScreen();
});

test('a general price beside one for a container type is labelled "Other types"', async () => {
  await renderTariffList([createTariff(), createTariff({ containerType: '40RH', amount: 390 })]);

  expect(await screen.findByText('Other types')).toBeOnTheScreen();
});

test('a trade filter keeps the charges that spell the trade differently', async () => {
  const { user } = await renderTariffList([
    createTariff({ name: 'Bunker', trade: 'Asia–North Europe' }),
    createTariff({ name: 'Peak season', trade: 'Asia-north Europe' }),
  ]);

  await user.press(await screen.findByLabelText(/^Trade: /));
  await user.press(screen.getByRole('radio', { name: /Asia/ }));

  expect(screen.getByText('Peak season')).toBeOnTheScreen();
});

test('shared text lists the free days and each tier', async () => {
  const { user, services } = await renderTariffList([
    createClockTariff({}, { containerType: '40HC' }),
  ]);

  await user.press(await screen.findByLabelText('Share'));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /40' HC: 7 free days, days 8–14 at EUR\s45.00, from day 15 at EUR\s80.00/,
    ),
  );
});

test('offline with no stored copy, the screen offers Retry', async () => {
  await renderApp('/tariffs/charges/DND');

  expect(await screen.findByText('You are offline.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
});
