import { insertRow } from '../../../test/support/insertRow';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { seedLocations } from '../seedNetwork';
import { seedRates } from './rates';
import { seedTariffs } from './tariffs';

let database;

async function seedPrices(date: string) {
  await seedTariffs(database.db, new Date(date));
  await seedRates(database.db, new Date(date));
}

async function countRows(source: string) {
  const [{ count }] = await database.query(`select count(*)::integer from ${source}`);
  return count;
}

beforeAll(async () => {
  database = await createTestDatabase();
  await seedLocations(database.db);
  await seedPrices('2027-01-31');
});
afterAll(() => database.drop());

test('seeding twice on one day adds nothing', async () => {
  const tableNames = ['tariffs', 'tariff_tiers', 'holidays', 'exchange_rates', 'ecb_rates'];
  const expected = await Promise.all(tableNames.map(countRows));

  await seedPrices('2027-01-31');

  expect(await Promise.all(tableNames.map(countRows))).toEqual(expected);
});

test('a later seeding adds announced charges and current rates', async () => {
  await seedPrices('2027-03-03');

  expect(await countRows(`tariffs where valid_from > '2027-03-03'`)).toBeGreaterThan(0);
  expect(
    await countRows(
      `exchange_rates where port = 'NLRTM' and '2027-03-10' between valid_from and valid_to`,
    ),
  ).toBe(2);
});

test("a later seeding keeps a developer's overlapping row", async () => {
  const { id } = await insertRow(database, 'exchange_rates', {
    port: 'NLRTM',
    direction: 'IMPORT',
    from_currency: 'USD',
    to_currency: 'EUR',
    rate: 2,
    valid_from: '2027-06-01',
    valid_to: '2027-06-30',
  });

  await seedPrices('2027-06-15');

  expect(await countRows(`exchange_rates where id = ${id} and rate = 2`)).toBe(1);
});
