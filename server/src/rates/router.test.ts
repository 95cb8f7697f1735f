import { insertRow } from '../../../test/support/insertRow';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { createRatesRouter } from './router';

let database;
let server;

function insertRate(overrides = {}) {
  return insertRow(database, 'exchange_rates', {
    port: 'NZAKL',
    direction: 'IMPORT',
    from_currency: 'USD',
    to_currency: 'EUR',
    rate: '0.8612',
    valid_from: '2024-03-04',
    valid_to: '2024-03-10',
    ...overrides,
  });
}

function getRate(overrides = {}) {
  const parameters = { port: 'NZAKL', dir: 'IMPORT', date: '2024-03-10', from: 'USD', to: 'EUR' };
  return server.getJson(`/rates?${new URLSearchParams({ ...parameters, ...overrides })}`);
}

beforeAll(async () => {
  database = await createTestDatabase();
  await database.query(`insert into locations (code, name, country, kind, time_zone) values
    ('NZAKL', 'Auckland', 'NZ', 'PORT', 'Pacific/Auckland'),
    ('USLAX', 'Los Angeles', 'US', 'PORT', 'America/Los_Angeles')`);
  await database.query(`insert into ecb_rates (date, currency, rate) values
    ('2024-03-07', 'USD', 1.25), ('2024-03-07', 'GBP', 0.85),
    ('2024-03-08', 'USD', 1.179), ('2024-03-08', 'IDR', 16430.52), ('2024-03-08', 'JPY', 129.62)`);
  server = await startTestServer(database.url, [createRatesRouter]);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await database.query('delete from exchange_rates');
});

afterAll(async () => {
  await server.close();
  await database.drop();
});

describe('carrier rates', () => {
  test.each(['2024-03-04', '2024-03-10'])('%s is inside the validity', async (date) => {
    await insertRate();

    expect((await getRate({ date, dir: 'import' })).body).toEqual({
      port: 'NZAKL',
      direction: 'IMPORT',
      from: 'USD',
      to: 'EUR',
      rate: 0.8612,
      validFrom: '2024-03-04',
      validTo: '2024-03-10',
      source: 'CARRIER',
    });
  });

  test.each([
    { date: '2024-03-11' },
    { dir: 'EXPORT' },
    { port: 'USLAX' },
    { from: 'EUR', to: 'USD' },
  ])('a request with %j falls back to the ECB', async (overrides) => {
    await insertRate();

    expect((await getRate(overrides)).body.source).toBe('ECB');
  });
});

describe('the 7-day rule', () => {
  test.each([
    ['NZAKL', '2024-03-02T23:59:59+13:00', 422],
    ['NZAKL', '2024-03-03T00:00:00+13:00', 200],
    ['USLAX', '2024-03-02T23:59:59-08:00', 422],
    ['USLAX', '2024-03-03T00:00:00-08:00', 200],
  ])('10 March at %s, requested at %s, answers %d', async (port, now, expectedStatus) => {
    await insertRate({ port });
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));

    expect((await getRate({ port })).status).toBe(expectedStatus);
  });

  test('the refusal carries the message for customers', async () => {
    const { body } = await getRate({ date: '2199-01-01' });

    expect(body.detail).toBe('Rates are published 7 days before departure/arrival.');
  });
});

describe('ECB rates', () => {
  test.each([
    ['direct', 'EUR', 'IDR', 16430.52],
    ['inverse', 'USD', 'EUR', 0.848176],
    ['small inverse', 'IDR', 'EUR', 0.0000608623],
    ['cross', 'USD', 'JPY', 109.941],
  ])('the %s rate from %s to %s is %d', async (_name, from, to, rate) => {
    expect((await getRate({ from, to })).body).toMatchObject({ rate, validFrom: '2024-03-08' });
  });

  test('a cross rate takes both currencies from one day', async () => {
    expect((await getRate({ to: 'GBP' })).body).toMatchObject({
      rate: 0.68,
      validFrom: '2024-03-07',
    });
  });

  test.each([
    ['before the first rate', '2024-03-06', 404],
    ['11 days after the last rate', '2024-03-19', 200],
    ['12 days after the last rate', '2024-03-20', 404],
  ])('a vessel date %s (%s) answers %d', async (_name, date, expectedStatus) => {
    expect((await getRate({ date })).status).toBe(expectedStatus);
  });
});

test.each([
  [{ date: '2024-02-30' }, 400, 'date'],
  [{ dir: 'sideways' }, 400, 'dir'],
  [{ from: 'US\0' }, 400, 'from'],
  [{ to: 'USD' }, 400, 'different currencies'],
  [{ port: 'XXXXX' }, 404, 'no port'],
])('%j answers %d and names the cause', async (overrides, status, cause) => {
  expect((await getRate(overrides)).body).toMatchObject({
    status,
    detail: expect.stringContaining(cause),
  });
});

test("GET /rates/currencies lists the port's currencies and the ECB's latest", async () => {
  await insertRate({ to_currency: 'NZD' });

  const { body } = await server.getJson('/rates/currencies?port=NZAKL');

  expect(body.currencies.map(({ code }) => code)).toEqual(['EUR', 'IDR', 'JPY', 'NZD', 'USD']);
  expect(body.usualPair).toEqual({ from: 'USD', to: 'NZD' });
});

test.each([
  ['validity_must_not_overlap_the_same_rate', { valid_from: '2024-03-10', valid_to: '2024-03-17' }],
  ['valid_to_must_not_be_before_valid_from', { valid_from: '2024-04-01' }],
  ['currency_must_be_three_capital_letters', { to_currency: 'Euro' }],
  ['currencies_must_differ', { to_currency: 'USD' }],
  ['direction_must_be_export_or_import', { direction: 'IN' }],
  ['rate_must_be_above_zero_and_below_a_billion', { rate: 0 }],
  ['rate_must_be_above_zero_and_below_a_billion', { rate: 'NaN' }],
])('constraint %s refuses %j', async (constraint, overrides) => {
  await insertRate();

  await expect(insertRate(overrides)).rejects.toMatchObject({ constraint });
});
