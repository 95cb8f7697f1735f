import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';
import { createRoutesRouter } from './router';

let database;
let server;
beforeAll(async () => {
  database = await createTestDatabase();
  await database.query(`insert into locations (code, name, country, kind, lat, lng) values
    ('CNSHA', 'Shanghai', 'CN', 'PORT', 31.36, 121.6), ('KRPUS', 'Busan', 'KR', 'PORT', 35.08, 128.83),
    ('JPTYO', E'Tokyo <Ohi> & \\u0001Aomi', 'JP', 'PORT', 35.6, 139.78),
    ('TWKHH', 'Kaohsiung', 'TW', 'PORT', 22.56, 120.3), ('SGSIN', 'Singapore', 'SG', 'PORT', null, null)`);
  server = await startTestServer(database.url, [createRoutesRouter]);
});
afterAll(async () => {
  await server.close();
  await database.drop();
});

async function findRoute(code) {
  return (await server.getJson('/routes')).body.find(({ id }) => id === code);
}

/** `dayOffsets` is keyed by location code. */
function insertRoute(code, dayOffsets, path?) {
  return database.query(
    `with route as (insert into routes values ($1, 'Shuttle', 'Intra-Asia', $3))
     insert into route_ports (route_code, location_code, day_offset)
     select $1, key, value::integer from json_each_text($2)`,
    [code, JSON.stringify(dayOffsets), JSON.stringify(path)],
  );
}

async function publishRoute(code, dayOffsets, path?) {
  await insertRoute(code, dayOffsets, path);
  await waitUntil(async () => expect(await findRoute(code)).toBeDefined());
  return findRoute(code);
}

async function downloadImage(url) {
  const response = await fetch(server.origin + url);
  return { headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) };
}

test('orders the rotation by day, counted from its first port', async () => {
  expect(await publishRoute('A1', { KRPUS: 4, CNSHA: 1 })).toMatchObject({
    name: 'Shuttle',
    tradeArea: 'Intra-Asia',
    transitDays: 3,
    ports: [
      { locode: 'CNSHA', name: 'Shanghai', dayOffset: 0 },
      { locode: 'KRPUS', name: 'Busan', dayOffset: 3 },
    ],
  });
});

test('keeps the path that staff entered', async () => {
  const path = [
    { lat: 31, lng: 122 },
    { lat: 35, lng: 129 },
  ];

  expect((await publishRoute('A2', { CNSHA: 0, KRPUS: 2 }, path)).path).toEqual(path);
});

test('derives a path where staff entered an empty list', async () => {
  expect((await publishRoute('A3', { CNSHA: 0, JPTYO: 4 }, [])).path.length).toBeGreaterThan(2);
});

test('has no image when fewer than two ports have coordinates', async () => {
  expect((await publishRoute('A4', { CNSHA: 0, SGSIN: 6 })).imageUrls).toBeNull();
});

test('omits a route with one port', async () => {
  await insertRoute('A5', { CNSHA: 0 });
  await publishRoute('A6', { CNSHA: 0, KRPUS: 2 });

  expect(await findRoute('A5')).toBeUndefined();
});

test('serves a cacheable PNG, also for a port name with markup characters', async () => {
  const { imageUrls } = await publishRoute('A7', { CNSHA: 0, JPTYO: 4 });

  const { headers, bytes } = await downloadImage(imageUrls.light);

  expect(headers.get('Content-Type')).toBe('image/png');
  expect(headers.get('Cache-Control')).toContain('immutable');
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
});

test('the dark image differs from the light one', async () => {
  const { imageUrls } = await publishRoute('A8', { CNSHA: 0, KRPUS: 2 });

  const [light, dark] = await Promise.all([imageUrls.light, imageUrls.dark].map(downloadImage));

  expect(dark.bytes.equals(light.bytes)).toBe(false);
});

test('renaming a port replaces the image URLs', async () => {
  const { imageUrls } = await publishRoute('A9', { CNSHA: 0, TWKHH: 2 });

  await database.query(`update locations set name = 'Gaoxiong' where code = 'TWKHH'`);

  await waitUntil(async () => expect((await findRoute('A9')).imageUrls).not.toEqual(imageUrls));
  expect((await fetch(server.origin + imageUrls.light)).status).toBe(404);
});

test.each([
  [[[122, 31]]],
  [[{ lat: 122, lng: 31 }]],
  [[{ lat: '31', lng: 122 }]],
  [[{ lat: [31], lng: 122 }]],
  [{ lat: 31, lng: 122 }],
  [null],
])('the database refuses the path %j', async (path) => {
  await expect(insertRoute('B1', {}, path)).rejects.toThrow('path_must_be_a_list');
});
