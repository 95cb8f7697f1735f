import { insertRow } from '../../../test/support/insertRow';
import {
  createOvsCall,
  createOvsService,
  insertScheduleLocations,
} from '../../../test/support/ovsSchedules';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { importSchedules } from './importSchedules';
import { createScheduleRouter } from './router';

/** 1 March 2027 is a Monday. Los Angeles moves from UTC-8 to UTC-7 on 14 March. */
const DEFAULT_SEARCH = {
  from: 'CNNGB',
  to: 'USLAX',
  mode: 'DEPART',
  start: '2027-03-01',
  weeks: 1,
};

let database;

beforeAll(async () => {
  database = await createTestDatabase();
  await insertScheduleLocations(database);
});
beforeEach(() => database.query('truncate vessel_calls, inland_links, port_rules'));
afterAll(() => database.drop());

/** The vessel arrives and departs at `time`, which is in 2027. */
function createCall(portCode, time, overrides = {}) {
  const times = { ARRI_PLN: `2027-${time}`, DEPA_PLN: `2027-${time}` };
  return createOvsCall(`${portCode} ${time}`, portCode, times, overrides);
}

function importVessel(vesselName, calls, carrierServiceCode = 'TP1') {
  const vesselCalls = calls.map((call) => ({ ...call, carrierImportVoyageNumber: vesselName }));
  const service = createOvsService(vesselCalls, { vesselName, vesselIMONumber: null });
  const payload = JSON.stringify({ ...service, carrierServiceCode });
  return importSchedules(database.db, payload, { receivedAt: new Date() });
}

/** A new server has loaded every earlier write, so an empty result cannot be a stale one. */
async function searchRoutings(overrides = {}) {
  const server = await startTestServer(database.url, [createScheduleRouter]);
  const params = new URLSearchParams({ ...DEFAULT_SEARCH, ...overrides });
  const { body } = await server.getJson(`/schedule?${params}`);
  await server.close();
  return body;
}

async function searchVessels(overrides = {}) {
  const routings = await searchRoutings(overrides);
  return routings.map(({ legs }) => legs.map(({ vessel }) => vessel).join('+'));
}

describe('a routing through Busan from 7 to 22 March', () => {
  beforeEach(async () => {
    await importVessel('Tern', [
      createCall('CNNGB', '03-07T04:00Z'),
      createCall('KRPUS', '03-09T00:00Z'),
    ]);
    await importVessel('Auk', [
      createCall('KRPUS', '03-10T00:00Z'),
      createCall('USLAX', '03-22T20:00Z'),
    ]);
  });

  test('is dominated by a sailing that departs after the period', async () => {
    await importVessel('Skua', [
      createCall('CNNGB', '03-08T04:00Z'),
      createCall('USLAX', '03-22T20:00Z'),
    ]);

    expect(await searchVessels()).toEqual([]);
  });

  test('is dominated in arrival mode by a sailing that arrives before the period', async () => {
    await importVessel('Skua', [
      createCall('CNNGB', '03-07T04:00Z'),
      createCall('USLAX', '03-21T20:00Z'),
    ]);

    expect(await searchVessels({ mode: 'ARRIVE', start: '2027-03-22' })).toEqual([]);
  });

  test('is not dominated by a sailing that arrives a minute later', async () => {
    await importVessel('Skua', [
      createCall('CNNGB', '03-08T04:00Z'),
      createCall('USLAX', '03-22T20:01Z'),
    ]);

    expect(await searchVessels()).toEqual(['Tern+Auk']);
  });

  test('is not replaced by a connection that is a minute too short', async () => {
    await importVessel('Skua', [
      createCall('KRPUS', '03-09T23:59Z'),
      createCall('USLAX', '03-20T00:00Z'),
    ]);

    expect(await searchVessels()).toEqual(['Tern+Auk']);
  });

  test('scores 16 days, one transshipment and 6 days from the start', async () => {
    expect(await searchRoutings()).toMatchObject([{ transitDays: 16, score: 16 + 2 + 3 }]);
  });
});

test.each(['DEPART', 'ARRIVE'])(
  'in %s mode, cargo loads at the last call at its origin',
  async (mode) => {
    await importVessel('Skua', [
      createCall('CNNGB', '03-02T04:00Z'),
      createCall('KRPUS', '03-04T00:00Z'),
      createCall('CNNGB', '03-06T04:00Z'),
      createCall('USLAX', '03-20T00:00Z'),
    ]);

    expect(await searchRoutings({ mode, weeks: 3 })).toMatchObject([
      { departure: '2027-03-06T12:00:00+08:00' },
    ]);
  },
);

test('cargo does not stay aboard when the vessel moves to another service', async () => {
  await importVessel('Skua', [createCall('CNNGB', '03-02T04:00Z')]);
  await importVessel('Skua', [createCall('USLAX', '03-20T00:00Z')], 'TA1');

  expect(await searchVessels()).toEqual([]);
});

describe.each([
  { statusCode: 'OMIT' },
  { statusCode: 'BLNK' },
  { statusCodes: ['OMIT'] },
  { statusCodes: ['SLID', 'BLNK'] },
])('the only call at the destination, with %j', (status) => {
  beforeEach(() =>
    importVessel('Skua', [
      createCall('CNNGB', '03-02T04:00Z'),
      createCall('USLAX', '03-20T00:00Z', status),
    ]),
  );

  test('gives no sailings', async () => {
    expect(await searchRoutings()).toEqual([]);
  });

  test('takes cargo once the status is withdrawn', async () => {
    await importVessel('Skua', [createCall('USLAX', '03-20T00:00Z')]);

    expect(await searchVessels()).toEqual(['Skua']);
  });
});

test.each([
  ['03-07T23:59-08:00', []],
  ['03-08T00:00-08:00', ['Skua']],
  ['03-14T23:59-07:00', ['Skua']],
  ['03-15T00:00-07:00', []],
])('a call at %s, in a week that loses an hour, gives %j', async (time, expectedVessels) => {
  await importVessel('Skua', [
    createCall('CNNGB', '02-20T00:00Z'),
    createCall('USLAX', time),
    createCall('USNYC', '03-30T00:00Z'),
  ]);
  const start = '2027-03-08';

  expect(await searchVessels({ start, mode: 'ARRIVE' })).toEqual(expectedVessels);
  expect(await searchVessels({ start, from: 'USLAX', to: 'USNYC' })).toEqual(expectedVessels);
});

test.each([
  ['03-08T08:00+08:00', '2027-03-04T08:00:00+08:00'],
  ['03-08T07:59+08:00', '2027-03-01T08:00:00+08:00'],
])('the cut-off of a departure at %s is met by the barge of %s', async (time, departure) => {
  await insertRow(database, 'port_rules', { port_code: 'CNNGB', gate_in_cut_off_hours: 48 });
  await database.query(`insert into inland_links (from_code, to_code, mode, duration_hours, weekdays)
    values ('CNWUH', 'CNNGB', 'BARGE', 48, '{1,4}')`);
  await importVessel('Skua', [createCall('CNNGB', time), createCall('USLAX', '03-25T00:00Z')]);

  expect(await searchRoutings({ from: 'CNWUH' })).toMatchObject([{ departure }]);
});

test.each([
  ['03-13T07:00-08:00', '2027-03-14T08:00:00-07:00'],
  ['03-13T07:01-08:00', '2027-03-21T08:00:00-07:00'],
])('an arrival at %s connects with the Sunday train of %s', async (time, depart) => {
  await database.query(`insert into inland_links (from_code, to_code, mode, duration_hours, weekdays)
    values ('USLAX', 'USCHI', 'RAIL', 120, '{7}')`);
  await importVessel('Skua', [createCall('CNNGB', '03-01T04:00Z'), createCall('USLAX', time)]);

  expect(await searchRoutings({ to: 'USCHI' })).toMatchObject([{ legs: [{}, { depart }] }]);
});
