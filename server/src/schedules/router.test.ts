import { insertRow } from '../../../test/support/insertRow';
import {
  createOvsCall,
  createOvsService,
  insertScheduleLocations,
} from '../../../test/support/ovsSchedules';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { startTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';
import { importSchedules } from './importSchedules';
import { createScheduleRouter } from './router';

/** A direct sailing on Wednesday 10 March, and a faster routing through Busan two days later. */
const SCHEDULES = [
  createOvsService([
    createOvsCall('skua-1', 'CNNGB', { DEPA_PLN: '2027-03-09T16:00:00Z' }),
    createOvsCall('skua-2', 'KRPUS', { ARRI_PLN: '2027-03-11T00:00:00Z' }, { statusCode: 'OMIT' }),
    createOvsCall(
      'skua-3',
      'USLAX',
      { ARRI_PLN: '2027-03-28T06:00:00Z' },
      { carrierImportVoyageNumber: '204E' },
    ),
  ]),
  createOvsService(
    [
      createOvsCall('tern-1', 'CNNGB', { DEPA_PLN: '2027-03-12T04:00:00Z' }),
      createOvsCall('tern-2', 'KRPUS', { ARRI_PLN: '2027-03-14T00:00:00Z' }),
    ],
    { vesselIMONumber: '9000002', vesselName: 'Coral Tern' },
  ),
  createOvsService(
    [
      createOvsCall('fulmar-1', 'KRPUS', { DEPA_PLN: '2027-03-15T00:00:00Z' }),
      createOvsCall('fulmar-2', 'USLAX', { ARRI_PLN: '2027-03-25T15:00:00Z' }),
    ],
    { vesselIMONumber: '9000003', vesselName: 'Arctic Fulmar' },
  ),
];

let database;
let server;

beforeAll(async () => {
  database = await createTestDatabase();
  await insertScheduleLocations(database);
  await importSchedules(database.db, JSON.stringify(SCHEDULES), { receivedAt: new Date() });
  await database.query(`
    insert into port_rules (port_code, documentation_cut_off_hours, gate_in_cut_off_hours)
    values ('CNNGB', 72, 36);
    insert into inland_links (from_code, to_code, mode, duration_hours, weekdays)
    values ('CNWUH', 'CNNGB', 'BARGE', 96, '{2,4,5}'), ('USLAX', 'USCHI', 'RAIL', 120, '{2,5}')`);
  server = await startTestServer(database.url, [createScheduleRouter]);
});

afterAll(async () => {
  await server.close();
  await database.drop();
});

async function getSchedule(overrides = {}) {
  const search = { from: 'CNNGB', to: 'USLAX', mode: 'DEPART', start: '2027-03-08', weeks: 1 };
  const { body } = await server.getJson(
    `/schedule?${new URLSearchParams({ ...search, ...overrides })}`,
  );
  return body;
}

test('sorts by transit days, transshipments and days from the start date', async () => {
  expect(await getSchedule()).toMatchObject([
    { transitDays: 14, transshipments: 1, score: 14 + 2 + 4 * 0.5 },
    { transitDays: 19, transshipments: 0, score: 19 + 2 * 0.5 },
  ]);
});

test('arrival mode scores the local arrival date', async () => {
  expect(await getSchedule({ mode: 'ARRIVE', start: '2027-03-26' })).toMatchObject([
    { arrival: '2027-03-27T23:00:00-07:00', score: 19 + 1 * 0.5 },
  ]);
});

test('a vessel leg runs across voyage numbers, in local times', async () => {
  const [, directSailing] = await getSchedule();

  expect(directSailing.legs).toEqual([
    {
      from: 'CNNGB',
      fromName: 'Ningbo',
      to: 'USLAX',
      toName: 'Los Angeles',
      mode: 'VESSEL',
      vessel: 'Pacific Skua',
      voyage: '203E',
      serviceCode: 'TP1',
      serviceName: 'Pacific Express',
      depart: '2027-03-10T00:00:00+08:00',
      arrive: '2027-03-27T23:00:00-07:00',
    },
  ]);
});

test('answers the cut-offs that are set for the port of loading', async () => {
  const [, directSailing] = await getSchedule();

  expect(directSailing.cutOffs).toEqual({
    documentation: '2027-03-07T00:00:00+08:00',
    gateIn: '2027-03-08T12:00:00+08:00',
  });
});

test.each([
  ['2027-03-03', 0],
  ['2027-03-10', 2],
])('a week from %s is bounded by midnight at the origin', async (start, routingCount) => {
  expect(await getSchedule({ start })).toHaveLength(routingCount);
});

test('an omitted call takes no cargo', async () => {
  expect(await getSchedule({ to: 'KRPUS' })).toMatchObject([{ legs: [{ vessel: 'Coral Tern' }] }]);
});

test('inland legs are the latest that meets the cut-off and the earliest onward', async () => {
  const [{ legs }] = await getSchedule({ from: 'CNWUH', to: 'USCHI', start: '2027-02-26' });

  expect(legs).toMatchObject([
    { mode: 'BARGE', depart: '2027-03-04T08:00:00+08:00' },
    { vessel: 'Pacific Skua' },
    { mode: 'RAIL', depart: '2027-03-30T08:00:00-07:00', arrive: '2027-04-04T10:00:00-05:00' },
  ]);
});

test.each([
  [{ to: 'FRLIO' }, 422, 'We do not serve Lyon (FRLIO).'],
  [{ from: 'XXABC' }, 404, 'no place with the code XXABC'],
  [{ to: ' cnngb' }, 400, 'to: Origin and destination must differ.'],
  [{ weeks: 7 }, 400, 'weeks: Choose a period of 1 to 6 weeks.'],
  [{ start: '2027-02-30' }, 400, 'start: Expected a date'],
  [{ mode: 'SAIL' }, 400, 'mode: '],
])('refuses %j with status %i', async (overrides, status, detail) => {
  expect(await getSchedule(overrides)).toMatchObject({
    status,
    detail: expect.stringContaining(detail),
  });
});

test('a changed connection time applies without a restart', async () => {
  await insertRow(database, 'port_rules', { port_code: 'KRPUS', connection_hours: 25 });
  await waitUntil(async () => expect(await getSchedule()).toMatchObject([{ transshipments: 0 }]));

  await database.query(`delete from port_rules where port_code = 'KRPUS'`);
  await waitUntil(async () => expect(await getSchedule()).toHaveLength(2));
});

test('a port of a route without published calls has no sailings', async () => {
  await database.query(`insert into routes values ('TA1', 'Atlantic', 'Transatlantic');
    insert into route_ports (route_code, location_code, day_offset) values ('TA1', 'USNYC', 0)`);

  expect(await getSchedule({ to: 'USNYC' })).toEqual([]);
});

test('a feed of more calls than one page applies without a restart', async () => {
  const calls = Array.from({ length: 2400 }, (_, index) => {
    const time = new Date(Date.UTC(2028, 0, 2, 0, index * 10)).toISOString();
    return createOvsCall(`${index}`, index % 2 ? 'KRPUS' : 'CNNGB', {
      ARRI_PLN: time,
      DEPA_PLN: time,
    });
  });

  await server.postFeed('schedules', createOvsService(calls, { vesselIMONumber: '9000004' }));

  const search = { to: 'KRPUS', start: '2028-01-01', weeks: 3 };
  await waitUntil(async () => expect(await getSchedule(search)).toHaveLength(1200));
});

test.each([
  [{ weekdays: [] }, 'weekdays_must_be_1_monday_to_7_sunday'],
  [{ weekdays: [0] }, 'weekdays_must_be_1_monday_to_7_sunday'],
  [{ weekdays: [null] }, 'weekdays_must_be_1_monday_to_7_sunday'],
  [{ duration_hours: 0 }, 'duration_must_be_1_to_1000_hours'],
  [{ to_code: 'USCHI' }, 'from_and_to_must_differ'],
])('the database refuses an inland link with %j', async (overrides, constraintName) => {
  const link = { from_code: 'USCHI', to_code: 'USLAX', mode: 'RAIL', duration_hours: 120 };

  await expect(insertRow(database, 'inland_links', { ...link, ...overrides })).rejects.toThrow(
    constraintName,
  );
});
