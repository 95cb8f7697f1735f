import { shipmentSchema } from '@fairlead/domain/shipments/shipment';
import fc from 'fast-check';
import { InvalidPayloadError } from '../../server/src/imports/importer';
import { FILE_IMPORTERS } from '../../server/src/imports/importers';
import { createTraceRouter } from '../../server/src/tracking/router';
import { createContainerNumber, createEventBuilder } from '../support/dcsaEvents';
import { createTestDatabase } from '../support/testDatabase';
import { startTestServer } from '../support/testServer';
import { mutateText, mutateValue } from './mutations';

const BOOKING = '70000001';
const events = createEventBuilder({ booking: BOOKING, container: createContainerNumber(1) });

function createTransportCall(locode, eventDateTime) {
  return {
    transportCallReference: locode,
    carrierExportVoyageNumber: '001W',
    statusCodes: ['PHIN'],
    location: { UNLocationCode: locode },
    timestamps: ['ARRI', 'DEPA'].map((eventTypeCode) => ({
      eventTypeCode,
      eventClassifierCode: 'PLN',
      eventDateTime,
    })),
  };
}

const VALID_PAYLOADS = {
  locations:
    'code,name,country,kind,lat,lng,timeZone\nNLRTM,Rotterdam,NL,PORT,51.9,4.1,Europe/Amsterdam\nSGSIN,Singapore,SG,PORT,1.2,103.8,\n',
  rates:
    '<gesmes:Envelope><Cube><Cube time="2027-01-04"><Cube currency="USD" rate="1.1"/></Cube></Cube></gesmes:Envelope>',
  events: [
    events.confirmBooking('2027-01-01T08:00:00+08:00'),
    events.load('SGSIN', '2027-01-04T08:00:00+08:00'),
    events.arrive('NLRTM', '2027-02-01T08:00:00+01:00', { classifier: 'EST' }),
  ],
  schedules: [
    {
      carrierServiceCode: 'AE1',
      carrierServiceName: 'Asia Europe 1',
      vesselSchedules: [
        {
          vesselIMONumber: '9000001',
          vesselName: 'Test Tern',
          transportCalls: [
            createTransportCall('SGSIN', '2027-01-04T08:00:00+08:00'),
            createTransportCall('NLRTM', '2027-02-01T08:00:00+01:00'),
          ],
        },
      ],
    },
  ],
};

let database;
let server;

function importText(kind, text) {
  return FILE_IMPORTERS[kind](database.db, text, { receivedAt: new Date('2027-01-08T00:00:00Z') });
}

/** Any other error would be a 500 from a feed, or a stack trace from the command. */
async function expectImportOrRefusal(kind, text) {
  const unexpectedError = await importText(kind, text).then(
    () => undefined,
    (error) => (error instanceof InvalidPayloadError ? undefined : (error.cause ?? error)),
  );
  expect(unexpectedError).toBeUndefined();
}

beforeAll(async () => {
  database = await createTestDatabase();
  await importText('locations', VALID_PAYLOADS.locations);
  server = await startTestServer(database.url, [createTraceRouter]);
});
afterAll(async () => {
  await server.close();
  await database.drop();
});

describe.each(Object.keys(FILE_IMPORTERS))('the %s importer', (kind) => {
  const payload = VALID_PAYLOADS[kind];
  const isJson = typeof payload !== 'string';
  const validText = isJson ? JSON.stringify(payload) : payload;
  const malformedTexts = isJson
    ? mutateValue(payload).map((value) => JSON.stringify(value) ?? '')
    : mutateText(payload);

  test('accepts the payload that the mutations start from', async () => {
    expect((await importText(kind, validText)).warnings).toEqual([]);
  });

  test('imports or refuses a malformed payload', () =>
    fc.assert(
      fc.asyncProperty(malformedTexts, (text) => expectImportOrRefusal(kind, text)),
      { seed: 500, numRuns: 300 },
    ));

  test.each([
    ['[', ']'],
    ['{"events":[', ']}'],
    ['<Cube>', '</Cube>'],
  ])('imports or refuses %s nested 50,000 deep', (opening, closing) =>
    expectImportOrRefusal(kind, opening.repeat(50_000) + closing.repeat(50_000)),
  );
});

test('a shipment that received malformed events still matches the contract', async () => {
  for (const payload of fc.sample(mutateValue(VALID_PAYLOADS.events), {
    seed: 501,
    numRuns: 200,
  })) {
    await expectImportOrRefusal('events', JSON.stringify(payload) ?? '');
  }

  const { body } = await server.getJson(`/trace?ref=${BOOKING}`);

  expect(shipmentSchema.parse(body)).toEqual(body);
});
