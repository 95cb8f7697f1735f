import fc from 'fast-check';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { InvalidPayloadError } from '../imports/importer';
import { importLocations } from './importLocations';

const HEADER = 'code,name,country,kind,lat,lng,timeZone';
const SANTOS_ROW = 'BRSSZ,Santos,BR,PORT,-23.96,-46.3,America/Sao_Paulo';
const OFFICIAL_SHANGHAI =
  ',CN,SHA,Shanghai Hongqiao Apt,Shanghai Hongqiao Apt,SH,---4----,AS,1601,,,';
const OFFICIAL_GENOA = ',IT,GOA,Genova,Genova,GE,12345---,AI,1301,,4425N 00857E,';

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());
beforeEach(() => database.query('delete from locations'));

function importLines(...lines) {
  return importLocations(database.db, lines.join('\n'), { receivedAt: new Date('2027-01-01') });
}

async function readLocation(code) {
  return (await database.query('select * from locations where code = $1', [code]))[0];
}

describe('a UN/LOCODE list', () => {
  test('gives code, name, kind and coordinates', async () => {
    await importLines(
      ',"BR","PNG","Paranaguá","Paranagua","PR","123-----","AI","0401",,"2530S 04831W",',
    );

    expect(await readLocation('BRPNG')).toMatchObject({
      name: 'Paranaguá',
      country: 'BR',
      kind: 'PORT',
      lat: -25.5,
      lng: -48.5167,
    });
  });

  test('reports stray rows, but not country titles or cross-references', async () => {
    const report = await importLines(
      ',IT,,.ITALY,,,,,,,,',
      '=,IT,,Turin = Torino,Turin = Torino,,,,,,,',
      OFFICIAL_GENOA,
      ',GA,Goa,State,,,,,,,,',
    );

    expect(report).toEqual({
      counts: { stored: 1, unchanged: 0, skipped: 1 },
      warnings: ['Skipped, not a UN/LOCODE entry: row 4.'],
    });
  });

  test('makes a cross-reference an alias of its target', async () => {
    await importLines('=,IT,,Genoa = Genova,Genoa = Genova,,,,,,,', OFFICIAL_GENOA);

    expect((await readLocation('ITGOA')).aliases).toBe('Genoa');
  });

  test('keeps the aliases of a staff sheet', async () => {
    await importLines('code,name,country,kind,aliases', 'ITGOA,Genoa,IT,PORT,Voltri / Gênes');

    await importLines('=,IT,,Genoa = Genova,Genoa = Genova,,,,,,,', OFFICIAL_GENOA);

    expect((await readLocation('ITGOA')).aliases).toBe('Voltri / Gênes');
  });

  test('keeps the first row of a bilingual place', async () => {
    await importLines(
      ',FI,TKU,Turku (Åbo),,,1-------,AI,,,,',
      ',FI,TKU,Åbo (Turku),,,1-------,AI,,,,',
    );

    expect((await readLocation('FITKU')).name).toBe('Turku (Åbo)');
  });

  test('ignores coordinates with more than 59 minutes', async () => {
    const { warnings } = await importLines(',AL,SHZ,Shengjin,,,1-------,RL,,,4162N 01934E,');

    expect(await readLocation('ALSHZ')).toMatchObject({ lat: null, lng: null });
    expect(warnings).toEqual(['Invalid coordinates ignored: row 1.']);
  });

  test('changes nothing the second time', async () => {
    await importLines(OFFICIAL_GENOA);

    expect((await importLines(OFFICIAL_GENOA)).counts).toMatchObject({ stored: 0, unchanged: 1 });
  });
});

describe('a time zone', () => {
  test.each([
    [
      'comes from the coordinates',
      ',US,ELP,El Paso,,TX,--3-----,AI,,,3145N 10629W,',
      'America/Denver',
    ],
    ['comes from a country with one zone', ',SG,SIN,Singapore,,,1-------,AI,,,,', 'Asia/Singapore'],
    [
      'comes from a country whose zones agree',
      ',DE,HAM,Hamburg,,,1-------,AI,,,,',
      'Europe/Berlin',
    ],
    ['is empty in a country with several', ',US,SAV,Savannah,,GA,1-------,AI,,,,', null],
    ['is empty for coordinates abroad', ',US,HOU,Houston,,TX,1-------,AI,,,2945N 09521E,', null],
  ])('%s', async (_name, line, expectedZone) => {
    await importLines(line);

    expect(await database.query('select time_zone from locations')).toEqual([
      { time_zone: expectedZone },
    ]);
  });

  test('comes from the other places of the subdivision', async () => {
    const neighbors = Array.from(
      { length: 10 },
      (_, index) => `,US,AA${index},Town,,CA,--3-----,RL,,,340${index}N 11800W,`,
    );

    await importLines(',US,LAX,Los Angeles,,CA,1--45---,AI,,,,', ...neighbors);

    expect((await readLocation('USLAX')).time_zone).toBe('America/Los_Angeles');
  });

  test('from staff takes precedence over the coordinates', async () => {
    await importLines(HEADER, 'USELP,El Paso,US,INLAND,31.75,-106.48,America/Chicago');

    expect((await readLocation('USELP')).time_zone).toBe('America/Chicago');
  });
});

describe('staff values', () => {
  const STAFF_SHANGHAI = `${HEADER}\nCNSHA,Shanghai,CN,PORT,31.36,121.6,`;

  test.each([
    ['before', [STAFF_SHANGHAI, OFFICIAL_SHANGHAI]],
    ['after', [OFFICIAL_SHANGHAI, STAFF_SHANGHAI]],
  ])('imported %s UN/LOCODE take precedence', async (_order, files) => {
    for (const file of files) await importLines(file);

    expect(await readLocation('CNSHA')).toMatchObject({
      name: 'Shanghai',
      kind: 'PORT',
      lat: 31.36,
      time_zone: 'Asia/Shanghai',
      subdivision: 'SH',
      unlocode_name: 'Shanghai Hongqiao Apt',
    });
  });

  test('that equal the official ones survive a change of those', async () => {
    await importLines(OFFICIAL_GENOA);
    await importLines(HEADER, 'ITGOA,Genova,IT,PORT,,,');

    await importLines(',IT,GOA,Genova Apt,,GE,---4----,AI,,,4425N 00857E,');

    expect(await readLocation('ITGOA')).toMatchObject({ name: 'Genova', kind: 'PORT' });
  });

  test('from a console edit survive, while the other columns follow UN/LOCODE', async () => {
    await importLines(OFFICIAL_GENOA);
    await database.query(`update locations set name = 'Genoa'`);

    await importLines(OFFICIAL_GENOA.replace('4425N', '4430N'));

    expect(await readLocation('ITGOA')).toMatchObject({ name: 'Genoa', lat: 44.5 });
  });

  test('include lng when a console edit changes only lat', async () => {
    await importLines(OFFICIAL_GENOA);
    await database.query('update locations set lat = 44.4');

    await importLines(OFFICIAL_GENOA.replace('4425N 00857E', ''));

    expect(await readLocation('ITGOA')).toMatchObject({ lat: 44.4, lng: 8.95 });
  });

  test('leave stored coordinates alone where the cells are empty', async () => {
    await importLines(OFFICIAL_GENOA);

    await importLines(HEADER, 'ITGOA,Genoa,IT,PORT,,,');

    expect(await readLocation('ITGOA')).toMatchObject({ name: 'Genoa', lng: 8.95 });
  });

  test.each(['Europe/Genoa', '+01', 'CET'])('cannot have the time zone %s', async (timeZone) => {
    await importLines(OFFICIAL_GENOA);

    await expect(database.query('update locations set time_zone = $1', [timeZone])).rejects.toThrow(
      /time.zone/,
    );
  });
});

describe('a staff sheet', () => {
  test.each([
    [
      'semicolons and decimal commas',
      'code;name;country;kind;lat;lng',
      'BRSSZ;Santos;BR;PORT;-23,96;−46,3',
    ],
    ['scientific notation', HEADER, 'BRSSZ,Santos,BR,PORT,-2.396E+01,-4.63E+01,'],
    ['title and empty rows', `Our places\r\n\r\n${HEADER}\r`, `,,,,,,\n${SANTOS_ROW}\n`],
    [
      'other case, spacing and order',
      'Name\t Code\tKIND\tCountry\tLongitude\tLatitude\tTime Zone',
      ' Santos\tbr ssz\tPort\tbr\t-46.3\t-23.96\tamerica/sao_paulo',
    ],
  ])('is read with %s', async (_name, header, row) => {
    await importLines(header, row);

    expect(await readLocation('BRSSZ')).toMatchObject({
      name: 'Santos',
      kind: 'PORT',
      lat: -23.96,
      lng: -46.3,
      time_zone: 'America/Sao_Paulo',
    });
  });

  test.each([
    ['NLRTM,Rotterdam,NL,HARBOUR,,,', 'Row 3: kind is "HARBOUR". Expected PORT or INLAND.'],
    ['NLRTM,Rotterdam,NL,PORT,519,4,', 'Row 3: lat is "519"'],
    ['NLRTM,Rotterdam,NL,PORT,51.9,,', 'Row 3: lat and lng must be given together.'],
    ['NLRTM,Rotterdam,NL,PORT,,,Europe/Rotterdam', 'Row 3: timeZone is "Europe/Rotterdam"'],
    ['NLRTM,Rotterdam,NL,PORT,51,9,4,1,', 'Row 3: it has more cells than the header.'],
    ['NLRTM,"Rotterdam,NL,PORT,,,', 'Row 3: Quoted field unterminated.'],
    ['BRSSZ,Santos,BR,INLAND,,,', 'Row 3: BRSSZ is already listed with other values.'],
  ])('is refused as a whole for %s', async (row, expectedMessage) => {
    await expect(importLines(HEADER, SANTOS_ROW, row)).rejects.toThrow(expectedMessage);
    expect(await readLocation('BRSSZ')).toBeUndefined();
  });

  test('is refused without a required column', async () => {
    await expect(importLines('code,name,country', 'BRSSZ,Santos,BR')).rejects.toThrow(
      'The header has no column "kind".',
    );
  });
});

test('a corrupted file is either imported or refused with a cause', async () => {
  const validFiles = fc.constantFrom(`${HEADER}\n${SANTOS_ROW}`, OFFICIAL_GENOA);
  const insertions = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '"', ',', '\n', '1e999', 'x'.repeat(500)),
  );

  await fc.assert(
    fc.asyncProperty(validFiles, fc.nat(100), insertions, async (text, index, insertion) => {
      await importLines(text.slice(0, index) + insertion + text.slice(index)).catch((error) =>
        expect(error).toBeInstanceOf(InvalidPayloadError),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
