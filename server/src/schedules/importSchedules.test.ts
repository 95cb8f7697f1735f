import fc from 'fast-check';
import {
  createOvsCall,
  createOvsService,
  insertScheduleLocations,
} from '../../../test/support/ovsSchedules';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { InvalidPayloadError } from '../imports/importer';
import { importSchedules } from './importSchedules';

const PLANNED = '2027-03-10T08:00:00+08:00';
const LATER = '2027-03-12T08:00:00+08:00';
const PLANNED_CALL = createOvsCall('1', 'CNNGB', { DEPA_PLN: PLANNED });

let database;

beforeAll(async () => {
  database = await createTestDatabase();
  await insertScheduleLocations(database);
});
beforeEach(() => database.query('delete from vessel_calls'));
afterAll(() => database.drop());

function importPayload(payload) {
  return importSchedules(database.db, JSON.stringify(payload), { receivedAt: new Date() });
}

function importCalls(calls, vesselOverrides = {}) {
  return importPayload([createOvsService(calls, vesselOverrides)]);
}

function listStoredCalls() {
  return database.query('select * from vessel_calls order by reference, vessel_id');
}

test('a repeated import changes nothing', async () => {
  await importCalls([PLANNED_CALL]);

  const { counts } = await importCalls([PLANNED_CALL]);

  expect(counts).toEqual({ stored: 0, unchanged: 1, skipped: 0 });
});

test('an update keeps the calls and times that it does not name', async () => {
  await importCalls([PLANNED_CALL, createOvsCall('2', 'USLAX', { ARRI_PLN: LATER })]);

  await importCalls([createOvsCall('1', 'CNNGB', { DEPA_EST: LATER })]);

  expect(await listStoredCalls()).toMatchObject([
    { planned_departure: new Date(PLANNED), estimated_departure: new Date(LATER) },
    { port_code: 'USLAX' },
  ]);
});

test.each([
  ['a repeated plan keeps', PLANNED, new Date(LATER)],
  ['a changed plan withdraws', '2027-03-17T08:00:00+08:00', null],
])('%s the stored estimate', async (_name, plannedTime, expectedEstimate) => {
  await importCalls([createOvsCall('1', 'CNNGB', { DEPA_PLN: PLANNED, DEPA_EST: LATER })]);

  await importCalls([createOvsCall('1', 'CNNGB', { DEPA_PLN: plannedTime })]);

  expect(await listStoredCalls()).toMatchObject([{ estimated_departure: expectedEstimate }]);
});

test.each([
  [{ statusCode: 'OMIT' }, true],
  [{ statusCodes: ['ROTC', 'blnk'] }, true],
  [{ statusCode: 'OMIT', statusCodes: [] }, true],
  [{ statusCode: 'OMIT', statusCodes: ['ADHO'] }, false],
])('an update of only %j sets is_cancelled to %s', async (status, isCancelled) => {
  await importCalls([PLANNED_CALL]);

  await importCalls([{ transportCallReference: '1', ...status }]);

  expect(await listStoredCalls()).toMatchObject([{ is_cancelled: isCancelled }]);
});

test('a call sent again without its status is reinstated', async () => {
  await importCalls([{ ...PLANNED_CALL, statusCode: 'OMIT' }]);

  await importCalls([PLANNED_CALL]);

  expect(await listStoredCalls()).toMatchObject([{ is_cancelled: false }]);
});

test('a real vessel takes over the call of a dummy vessel', async () => {
  await importCalls([PLANNED_CALL], { vesselName: 'TBN1', isDummyVessel: true });

  await importCalls([PLANNED_CALL]);

  expect(await listStoredCalls()).toMatchObject([{ vessel_name: 'Pacific Skua' }]);
});

test('two vessels of one payload can use the same reference', async () => {
  await importCalls([PLANNED_CALL]);

  await importPayload([
    createOvsService([PLANNED_CALL], { vesselIMONumber: '9000002' }),
    createOvsService([PLANNED_CALL]),
  ]);

  expect(await listStoredCalls()).toMatchObject([
    { vessel_id: '9000001' },
    { vessel_id: '9000002' },
  ]);
});

test('a call named twice in one payload is merged', async () => {
  await importCalls([PLANNED_CALL, createOvsCall('1', 'CNNGB', { DEPA_ACT: LATER })]);

  expect(await listStoredCalls()).toMatchObject([
    { planned_departure: new Date(PLANNED), actual_departure: new Date(LATER) },
  ]);
});

test('concurrent updates of one call are both kept', async () => {
  const arrivalUpdate = createOvsCall('1', 'CNNGB', { ARRI_ACT: PLANNED });

  await Promise.all([importCalls([PLANNED_CALL]), importCalls([arrivalUpdate])]);

  expect(await listStoredCalls()).toMatchObject([
    { planned_departure: new Date(PLANNED), actual_arrival: new Date(PLANNED) },
  ]);
});

test.each([
  [createOvsCall('2', 'XXABC', { ARRI_PLN: LATER }), 'XXABC is not a known location'],
  [createOvsCall('2', null, { ARRI_PLN: LATER }), 'it has no UNLocationCode'],
  [createOvsCall('2', 'USLAX'), 'it has no arrival or departure time'],
  [createOvsCall('2', 'USLAX', { ARRI_PLN: '2027-03-12T08:00:00' }), 'with a UTC offset'],
  [createOvsCall('2', 'USLAX', { ARRI_PLN: '2127-03-12T08:00:00Z' }), 'from 2000 to 2099'],
  [createOvsCall('2', 'USLAX', { ARRI_PLN: PLANNED, ARRI_ETA: LATER }), 'eventClassifierCode'],
  [createOvsCall('2', 'USLAX', { ARRI_PLN: PLANNED, SAIL_PLN: LATER }), 'eventTypeCode'],
  [createOvsCall(null, 'USLAX', { ARRI_PLN: LATER }), 'transportCallReference: Required'],
])('skips and reports unusable call %#', async (call, reason) => {
  const report = await importCalls([PLANNED_CALL, call]);

  expect(report).toEqual({
    counts: { stored: 1, unchanged: 0, skipped: 1 },
    warnings: [expect.stringMatching(`transportCalls.1: .*${reason}`)],
  });
});

test('reads a single service in lower case', async () => {
  const service = JSON.parse(JSON.stringify(createOvsService([PLANNED_CALL])).toLowerCase());

  await importPayload(service);

  expect(await listStoredCalls()).toMatchObject([
    { port_code: 'CNNGB', planned_departure: new Date(PLANNED) },
  ]);
});

test('a payload that is not OVS is refused whole', async () => {
  const payload = [createOvsService([PLANNED_CALL]), { eventType: 'EQUIPMENT' }];

  await expect(importPayload(payload)).rejects.toThrow('1.carrierServiceCode: Required');

  expect(await listStoredCalls()).toEqual([]);
});

test('any value in any field gives a report or a refusal', async () => {
  const text = JSON.stringify([createOvsService([{ ...PLANNED_CALL, statusCodes: [] }])]);
  const keys = fc.constantFrom(...text.match(/\w+(?=":)/g));
  const values = fc.oneof(fc.jsonValue(), fc.constantFrom('\0', '\ud800', 'x'.repeat(20_000)));
  const property = fc.asyncProperty(keys, values, async (changedKey, newValue) => {
    const payload = JSON.parse(text, (key, value) => (key === changedKey ? newValue : value));
    await importPayload(payload).catch((error) =>
      expect(error).toBeInstanceOf(InvalidPayloadError),
    );
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});
