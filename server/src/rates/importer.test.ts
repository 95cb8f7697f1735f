import fc from 'fast-check';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { InvalidPayloadError } from '../imports/importer';
import { importRates } from './importer';

const XML = `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube>
    <Cube time='2024-03-08'>
      <Cube currency='USD' rate='1.0930'/>
      <Cube currency='JPY' rate='160.99'/>
    </Cube>
    <Cube time="2024-03-07"><Cube currency="USD" rate="1.0895"/></Cube>
  </Cube>
</gesmes:Envelope>`;

let database;

function listStoredRates() {
  return database.query('select date::text, currency, rate from ecb_rates order by 1, 2');
}

beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.query('delete from ecb_rates'));
afterAll(() => database.drop());

test('stores each rate with its published digits', async () => {
  await importRates(database.db, XML);

  expect(await listStoredRates()).toEqual([
    { date: '2024-03-07', currency: 'USD', rate: '1.0895' },
    { date: '2024-03-08', currency: 'JPY', rate: '160.99' },
    { date: '2024-03-08', currency: 'USD', rate: '1.0930' },
  ]);
});

test('a second import stores only the corrected rates', async () => {
  await importRates(database.db, XML);

  const { counts } = await importRates(database.db, XML.replace('160.99', '161.01'));

  expect(counts).toEqual({ stored: 1, unchanged: 2 });
  expect(await listStoredRates()).toContainEqual(expect.objectContaining({ rate: '161.01' }));
});

test('a repeated rate is stored once', async () => {
  const xml = XML.replace('2024-03-07', '2024-03-08').replace('1.0895', '1.093');

  expect((await importRates(database.db, xml)).counts.stored).toBe(2);
});

test.each([
  ['a truncated download', XML.slice(0, -30), 'not valid XML'],
  ['a CSV file', 'Date,USD\n2024-03-08,1.093', 'not valid XML'],
  ['an HTML page', '<html><body>Not found</body></html>', 'Expected ECB euro reference rates'],
  ['an empty file', '', 'Expected ECB euro reference rates'],
  [
    'a rate outside a day',
    XML.replace('<Cube>', '<Cube><Cube currency="GBP" rate="0.85"/>'),
    'Line 4, time: Required',
  ],
  ['a zero rate', XML.replace('1.0895', '0'), 'rate: Expected a positive decimal'],
  ['an impossible date', XML.replace('2024-03-07', '2024-02-30'), 'time: Expected a date'],
  ['conflicting rates', XML.replace('2024-03-07', '2024-03-08'), 'USD on 2024-03-08 has two rates'],
])('refuses %s and stores nothing', async (_name, text, expectedMessage) => {
  await expect(importRates(database.db, text)).rejects.toThrow(expectedMessage);
  expect(await listStoredRates()).toEqual([]);
});

test('a corrupted file is either imported or refused with InvalidPayloadError', async () => {
  const insertionArbitrary = fc.oneof(
    fc.string(),
    fc.constantFrom('\0', '9'.repeat(400), '<Cube>'.repeat(5000)),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(XML.length),
      fc.nat(8),
      insertionArbitrary,
      async (index, deleteCount, insertion) => {
        const text = XML.slice(0, index) + insertion + XML.slice(index + deleteCount);

        const outcome = await importRates(database.db, text).catch((error) => error);

        expect('counts' in outcome || outcome instanceof InvalidPayloadError).toBe(true);
      },
    ),
    { seed: 7 },
  );
});
