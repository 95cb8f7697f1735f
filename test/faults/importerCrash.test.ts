import { seedLocations } from '../../dev/demo/seedNetwork';
import { createFaultEnvironment, type FaultEnvironment } from './faultEnvironment';
import { GATE_IN_EVENT } from './sampleShipment';

const TRANSPORT_CALL = {
  transportCallReference: 'CALL-1',
  location: { UNLocationCode: 'NLRTM' },
  timestamps: [
    { eventTypeCode: 'DEPA', eventClassifierCode: 'PLN', eventDateTime: '2030-01-01T10:00:00Z' },
  ],
};

const IMPORTS = [
  { kind: 'events', tableName: 'shipment_events', content: JSON.stringify([GATE_IN_EVENT]) },
  {
    kind: 'schedules',
    tableName: 'vessel_calls',
    content: JSON.stringify([
      {
        carrierServiceCode: 'TS1',
        vesselSchedules: [{ vesselIMONumber: '4000008', transportCalls: [TRANSPORT_CALL] }],
      },
    ]),
  },
  {
    kind: 'locations',
    tableName: 'locations',
    content: 'code,name,country,kind,lat,lng,timeZone\nNOOSL,Oslo,NO,PORT,59.9,10.7,Europe/Oslo',
  },
  {
    kind: 'rates',
    tableName: 'ecb_rates',
    content: `<Envelope><Cube>
      <Cube time="2026-01-02"><Cube currency="USD" rate="1.17"/></Cube>
    </Cube></Envelope>`,
  },
];

let environment: FaultEnvironment;
beforeEach(async () => {
  environment = await createFaultEnvironment();
  await seedLocations(environment.database.db);
});
afterEach(() => environment.dispose());

async function countRows(tableName: string) {
  return (await environment.database.query(`select from ${tableName}`)).length;
}

async function killImporterMidWrite(kind: string, content: string, tableName: string) {
  const lock = await environment.blockAfterInsert(tableName);
  const importer = await environment.startImporter(kind, content);
  await environment.waitForBlockedSessions(1);
  await importer.kill('SIGKILL');
  await lock.release();
  await environment.waitForWritesToEnd();
}

test.each(IMPORTS)(
  'an import of $kind killed mid-write changes nothing and can be repeated',
  async ({ kind, tableName, content }) => {
    const initialRowCount = await countRows(tableName);

    await killImporterMidWrite(kind, content, tableName);

    expect(await countRows(tableName)).toBe(initialRowCount);
    const repeatedImporter = await environment.startImporter(kind, content);
    expect(await repeatedImporter.waitForExit()).toMatchObject({ exitCode: 0 });
    expect(await countRows(tableName)).toBe(initialRowCount + 1);
  },
);

test('an import that loses its connection mid-write exits non-zero and says what to do', async () => {
  const proxy = await environment.startProxy();
  await environment.blockAfterInsert('shipment_events');
  const content = JSON.stringify([GATE_IN_EVENT]);
  const importer = await environment.startImporter('events', content, proxy.url);
  await environment.waitForBlockedSessions(1);

  proxy.disconnect();

  expect(await importer.waitForExit()).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/the database connection was lost\. Import it again\.\n$/),
  });
});
