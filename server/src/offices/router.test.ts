import { officesEndpoint } from '@fairlead/domain/offices/officeEndpoints';
import { seedOffices } from '../../../dev/demo/offices';
import { SAO_PAULO_OFFICE } from '../../../test/support/officeFixtures';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { createOfficesRouter } from './router';
import { offices } from './tables';

let database;
let server;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startTestServer(database.url, [createOfficesRouter]);
});

beforeEach(() => database.query('delete from offices'));

afterAll(async () => {
  await server.close();
  await database.drop();
});

async function insertOffice(overrides = {}) {
  await database.db.insert(offices).values({ ...SAO_PAULO_OFFICE, id: undefined, ...overrides });
}

test('an inserted office is served with a generated id and its country name', async () => {
  await insertOffice();

  const { body } = await server.getJson('/offices');

  expect(body).toEqual([{ ...SAO_PAULO_OFFICE, id: expect.stringMatching(/^\d+$/) }]);
});

test('an edit shows in the next response', async () => {
  await insertOffice();
  await server.getJson('/offices');

  await database.query(`update offices set hours = 'Closed'`);

  expect((await server.getJson('/offices')).body[0].hours).toBe('Closed');
});

test.each([
  [{ name: ' ' }, 'name_must_not_be_blank'],
  [{ country: 'Brazil' }, 'country_must_be_an_iso_3166_code_in_capitals'],
  [{ country: 'UK' }, 'country_must_be_an_iso_3166_code_in_capitals'],
  [{ phone: '020 7946 0100' }, 'phone_must_be_one_number_with_plus_and_country_code'],
  [{ phone: '+44 20 7946 0100 ext. 2' }, 'phone_must_be_one_number_with_plus_and_country_code'],
  [{ email: 'a@example.com; b@example.com' }, 'email_must_be_one_address'],
  [{ lat: 121.5 }, 'lat_must_be_between_minus_90_and_90'],
  [{ lng: NaN }, 'lng_must_be_between_minus_180_and_180'],
])('%p violates %s', async (overrides, constraint) => {
  await expect(insertOffice(overrides)).rejects.toHaveProperty('cause.constraint', constraint);
});

test('seeding the demo offices is idempotent', async () => {
  await seedOffices(database.db);
  const seededOffices = officesEndpoint.output.parse((await server.getJson('/offices')).body);

  await seedOffices(database.db);

  expect(seededOffices.length).toBeGreaterThanOrEqual(30);
  expect((await server.getJson('/offices')).body).toEqual(seededOffices);
});
