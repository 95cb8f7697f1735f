import { insertRow } from '../../../test/support/insertRow';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';
import { createTariffsRouter } from './router';

const DEMURRAGE = {
  kind: 'DND',
  name: 'Demurrage',
  unit: 'DAY',
  amount: 45,
  clock: 'DEMURRAGE',
  free_days: 7,
  day_counting: 'CALENDAR',
};

const DECIMALS_CONSTRAINT = 'amount_must_not_have_more_decimals_than_its_currency';

let database;
let server;

function insertTariff(overrides = {}) {
  return insertRow(database, 'tariffs', {
    kind: 'SURCHARGE',
    country: 'NL',
    name: 'Emissions',
    amount: '62.50',
    currency: 'USD',
    unit: 'TEU',
    valid_from: '2020-01-01',
    ...overrides,
  });
}

function insertTier(tariffId: number, fromDay: number, amount = 80) {
  return insertRow(database, 'tariff_tiers', { tariff_id: tariffId, from_day: fromDay, amount });
}

/** Retries, because the server applies an edit when its notification arrives. */
function expectBody(path: string, expected) {
  return waitUntil(async () => expect((await server.getJson(path)).body).toMatchObject(expected));
}

beforeAll(async () => {
  database = await createTestDatabase();
  await database.query(`insert into locations (code, name, country, kind, time_zone) values
    ('NLRTM', 'Rotterdam', 'NL', 'PORT', 'Europe/Amsterdam'),
    ('NLAMS', 'Amsterdam', 'NL', 'PORT', 'Europe/Amsterdam')`);
  server = await startTestServer(database.url, [createTariffsRouter]);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await database.query('truncate tariffs, working_calendars cascade');
  await expectBody('/tariffs', []);
});

afterAll(async () => {
  await server.close();
  await database.drop();
});

describe('GET /tariffs', () => {
  test('filters by kind and country, in either case', async () => {
    await insertTariff({ kind: 'LOCAL_CHARGE' });
    await insertTariff({ country: 'BE' });
    await insertTariff({ port: 'NLRTM' });

    await expectBody('/tariffs?kind=surcharge&country=nl', [
      { country: 'NL', portName: 'Rotterdam', amount: 62.5, unit: 'TEU', validFrom: '2020-01-01' },
    ]);
  });

  test('a trade filter also returns the charges for all trades', async () => {
    await insertTariff({ trade: 'Africa' });
    await insertTariff({ name: 'Security' });
    await insertTariff({ trade: 'Asia–North Europe' });

    await expectBody('/tariffs?trade=asia-north+europe', [
      { trade: 'Asia–North Europe' },
      { name: 'Security' },
    ]);
  });

  test("omits a tariff once its last day has ended in the tariff's country", async () => {
    await insertTariff({ country: 'JP', valid_to: '2190-03-31' });
    await insertTariff({ country: 'JP', valid_from: '2190-04-01' });
    await expectBody('/tariffs', [{ validTo: '2190-03-31' }, { validFrom: '2190-04-01' }]);

    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2190-04-01T00:00:00+09:00'));

    expect((await server.getJson('/tariffs')).body).toMatchObject([{ validFrom: '2190-04-01' }]);
  });

  test('serves a staff edit with no restart', async () => {
    await insertTariff();
    await expectBody('/tariffs', [{ amount: 62.5 }]);

    await database.query('update tariffs set amount = 70');

    await expectBody('/tariffs', [{ amount: 70 }]);
  });

  test('derives contiguous tiers from their first days', async () => {
    const { id } = await insertTariff(DEMURRAGE);
    await insertTier(id, 22, 120.5);
    await insertTier(id, 15, 80);

    const tiers = [
      { fromDay: 8, toDay: 14, amount: 45 },
      { fromDay: 15, toDay: 21, amount: 80 },
      { fromDay: 22, amount: 120.5 },
    ];
    await expectBody('/tariffs?kind=DND', [{ clock: { freeDays: 7, tiers } }]);
  });

  test.each(['kind=FEE', 'country=Netherlands', 'country=N%00', 'kind=DND&kind=DND'])(
    'answers 400 to %s',
    async (query) => {
      expect((await server.getJson(`/tariffs?${query}`)).status).toBe(400);
    },
  );
});

test('GET /tariffs/countries lists only countries with an unexpired charge of the kind', async () => {
  await insertTariff({ country: 'BE', valid_to: '2020-12-31' });
  await insertTariff({ country: 'FR', kind: 'LOCAL_CHARGE' });
  await insertTariff({ country: 'ES' });
  await insertTariff({ country: 'NL' });

  await expectBody('/tariffs/countries?kind=SURCHARGE', [
    { name: 'Netherlands' },
    { name: 'Spain' },
  ]);
});

describe('GET /tariffs/free-time', () => {
  test('returns the import tariffs of the terminal, expired ones included', async () => {
    await insertTariff({ ...DEMURRAGE, direction: 'EXPORT' });
    await insertTariff({ ...DEMURRAGE, port: 'NLAMS' });
    await insertTariff({ ...DEMURRAGE, trade: 'Africa' });
    await insertTariff({ ...DEMURRAGE, valid_to: '2020-12-31' });
    await insertTariff({ ...DEMURRAGE, port: 'NLRTM' });

    await expectBody('/tariffs/free-time?location=NLRTM', {
      tariffs: [{ validTo: '2020-12-31' }, { port: 'NLRTM' }],
    });
  });

  test("returns the country's calendar, also for a terminal that is not in locations", async () => {
    await insertRow(database, 'working_calendars', { country: 'NL' });
    await insertTariff({ ...DEMURRAGE, day_counting: 'WORKING' });
    await insertRow(database, 'holidays', { country: 'NL', date: '2027-04-27' });

    await expectBody('/tariffs/free-time?location=NLVEN', {
      calendar: { weekendDays: ['SAT', 'SUN'], holidays: ['2027-04-27'] },
    });
  });
});

describe('constraints', () => {
  test.each([
    ['valid_to_must_not_be_before_valid_from', { valid_to: '2019-12-31' }],
    ['year_must_be_1990_to_2199', { valid_to: 'infinity' }],
    ['currency_must_be_three_capital_letters', { currency: 'usd' }],
    ['country_must_be_an_iso_3166_code_in_capitals', { country: 'NLD' }],
    ['country_must_be_an_iso_3166_code_in_capitals', { country: 'UK' }],
    [DECIMALS_CONSTRAINT, { amount: '12.345' }],
    [DECIMALS_CONSTRAINT, { amount: '1.650', currency: 'DKK' }],
    [DECIMALS_CONSTRAINT, { amount: '18.000', currency: 'JPY' }],
    [DECIMALS_CONSTRAINT, { amount: '1800.5', currency: 'JPY' }],
    ['amount_must_be_zero_to_a_billion', { amount: -1 }],
    ['amount_must_be_zero_to_a_billion', { amount: 'NaN' }],
    ['port_must_be_a_known_location', { port: 'NLXXX' }],
    ['port_must_be_in_the_country', { country: 'BE', port: 'NLRTM' }],
    ['clock_free_days_and_day_counting_must_be_set_together', { ...DEMURRAGE, free_days: null }],
    ['clock_needs_kind_dnd_and_unit_day', { ...DEMURRAGE, unit: 'TEU' }],
    ['working_days_need_a_working_calendar', { ...DEMURRAGE, day_counting: 'WORKING' }],
  ])('%s refuses %j', async (constraint, overrides) => {
    await expect(insertTariff(overrides)).rejects.toMatchObject({ constraint });
  });

  test('two rows of one charge cannot share a day', async () => {
    await insertTariff({ valid_to: '2027-03-31' });

    await expect(insertTariff({ name: 'emissions ', valid_from: '2027-03-31' })).rejects.toThrow(
      'validity_must_not_overlap_the_same_charge',
    );
  });

  test('a trade spelled with another dash or case is the same trade', async () => {
    await insertTariff({ trade: 'Asia–North Europe' });

    await expect(insertTariff({ trade: 'Asia - north Europe' })).rejects.toThrow(
      'validity_must_not_overlap_the_same_charge',
    );
  });

  test.each([
    { amount: '12.345', currency: 'KWD' },
    { amount: '18000.00', currency: 'JPY' },
    { amount: '4.125', unit: 'PERCENT' },
  ])('%j is stored unchanged', async (overrides) => {
    expect(await insertTariff(overrides)).toMatchObject(overrides);
  });

  test("a tier cannot have more decimals than its tariff's currency", async () => {
    const { id } = await insertTariff({ ...DEMURRAGE, currency: 'JPY' });

    await expect(insertTier(id, 15, 80.5)).rejects.toThrow(DECIMALS_CONSTRAINT);
  });

  test('a combined clock cannot overlap a separate clock of the same scope', async () => {
    await insertTariff({ ...DEMURRAGE, clock: 'DETENTION' });

    await expect(insertTariff({ ...DEMURRAGE, clock: 'COMBINED' })).rejects.toThrow(
      'validity_must_not_overlap_the_same_clock',
    );
  });

  test('a tier cannot start on the first charged day', async () => {
    const { id } = await insertTariff(DEMURRAGE);

    await expect(insertTier(id, 8)).rejects.toThrow('tier_must_start_after_the_first_charged_day');
  });

  test('free days cannot be extended over a tier', async () => {
    await insertTier((await insertTariff(DEMURRAGE)).id, 15);

    await expect(database.query('update tariffs set free_days = 14')).rejects.toThrow(
      'tier_must_start_after_the_first_charged_day',
    );
  });
});
