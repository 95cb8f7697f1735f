import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';
import { createLocationsRouter } from './router';

let database;
let server;
beforeAll(async () => {
  database = await createTestDatabase();
  await database.query(`insert into locations (code, name, country, kind) values
    ('BEANR', 'Antwerpen', 'BE', 'PORT'), ('ITGOA', 'Genova', 'IT', 'PORT'),
    ('NOOSL', 'Oslo', 'NO', 'PORT'), ('DEHAM', 'Hamburg', 'DE', 'PORT'),
    ('SEGOT', 'Göteborg', 'SE', 'PORT'), ('PLGDN', 'Gdansk', 'PL', 'PORT'),
    ('NLRTM', 'Rotterdam', 'NL', 'PORT'), ('CHBSL', 'Basel', 'CH', 'INLAND')`);
  server = await startTestServer(database.url, [createLocationsRouter]);
});
afterAll(async () => {
  await server.close();
  await database.drop();
});

async function searchFor(query) {
  return (await server.getJson(`/locations?q=${encodeURIComponent(query)}`)).body;
}

function waitForMatches(query, expectedMatches) {
  return waitUntil(async () => expect(await searchFor(query)).toMatchObject(expectedMatches));
}

test('answers with the fields of a location', async () => {
  expect(await searchFor('antwerp')).toEqual([
    {
      code: 'BEANR',
      name: 'Antwerpen',
      country: 'BE',
      countryName: 'Belgium',
      kind: 'PORT',
      lat: null,
      lng: null,
      timeZone: null,
      subdivision: null,
      isServed: false,
    },
  ]);
});

test('a console edit replaces the previous name', async () => {
  await database.query(`update locations set name = 'Voltri' where code = 'ITGOA'`);

  await waitForMatches('voltri', [{ code: 'ITGOA' }]);
  expect(await searchFor('genova')).toEqual([]);
});

test('a deleted location is no longer found', async () => {
  await database.query(`delete from locations where code = 'NOOSL'`);

  await waitForMatches('oslo', []);
});

test('a port on a route is served', async () => {
  await database.query(`insert into routes values ('E1', 'Elbe', 'Europe');
    insert into route_ports (route_code, location_code, day_offset) values ('E1', 'DEHAM', 0)`);

  await waitForMatches('hamburg', [{ isServed: true }]);
});

test('both ends of an inland link are served', async () => {
  await database.query(`insert into inland_links (from_code, to_code, mode, duration_hours)
    values ('NLRTM', 'CHBSL', 'BARGE', 96)`);

  await waitForMatches('rotterdam', [{ isServed: true }]);
  await waitForMatches('basel', [{ isServed: true }]);
});

test('a vessel call serves its port, also when it is cancelled', async () => {
  await database.query(`insert into vessel_calls
    (reference, vessel_id, service_code, port_code, is_cancelled, planned_arrival) values
    ('1', 'V', 'E1', 'SEGOT', false, '2027-01-01'), ('2', 'V', 'E1', 'PLGDN', true, '2027-01-03')`);

  await waitForMatches('goteborg', [{ isServed: true }]);
  expect(await searchFor('gdansk')).toMatchObject([{ isServed: true }]);
});

test.each([`q=${'a'.repeat(81)}`, 'q=a&q=b', 'q=a&kind=AIRPORT'])('refuses %s', async (query) => {
  expect((await server.getJson(`/locations?${query}`)).status).toBe(400);
});
