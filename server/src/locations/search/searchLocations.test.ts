import fc from 'fast-check';
import { LocationIndex } from './locationIndex';
import { searchLocations } from './searchLocations';
import { indexServedLocations } from './servedLocations';

function createRow(code, name, overrides = {}) {
  const emptyColumns = {
    lat: null,
    lng: null,
    timeZone: null,
    subdivision: null,
    aliases: null,
    unlocodeName: null,
  };
  return {
    ...emptyColumns,
    code,
    name,
    country: code.slice(0, 2),
    kind: 'PORT',
    staffColumns: [],
    ...overrides,
  };
}

const SERVED_ROWS = [
  createRow('NLRTM', 'Rotterdam'),
  createRow('HKHKG', 'Hong Kong'),
  createRow('ESVLC', 'Valencia'),
  createRow('DEMUC', 'Munich', { kind: 'INLAND', unlocodeName: 'München' }),
];
const UNSERVED_ROWS = [
  createRow('USRAJ', 'Rotterdam', { kind: 'INLAND' }),
  createRow('DEROT', 'Rot'),
  createRow('VEVLN', 'Valencia'),
  createRow('PLLOD', 'Łódź'),
  createRow('BRSAO', 'São Paulo'),
  createRow('USPDX', 'Portland', { subdivision: 'OR' }),
  createRow('USPWM', 'Portland', { subdivision: 'ME' }),
  createRow('FRLEH', 'Le Havre'),
  createRow('VNSGN', 'Ho Chi Minh City', { aliases: 'Saigon / HCMC;' }),
];

function searchCodes(query, { served = SERVED_ROWS, unserved = UNSERVED_ROWS, kind } = {}) {
  const index = new LocationIndex();
  for (const row of [...served, ...unserved]) index.addRow(row);
  return searchLocations(index, indexServedLocations(served), query, kind).map(({ code }) => code);
}

test.each([
  ['ignores case and accents', 'SAO paulo', ['BRSAO']],
  ['transliterates letters', 'lodz', ['PLLOD']],
  ['ignores spaces', 'hongkong', ['HKHKG']],
  ['matches a later word', 'havre', ['FRLEH']],
  ['matches a single letter', 'l', ['PLLOD', 'FRLEH']],
  ['matches the UN/LOCODE name', 'münchen', ['DEMUC']],
  ['matches an alias', 'hcmc', ['VNSGN']],
  ['takes a code', 'frleh', ['FRLEH']],
  ['takes a code with a space', 'FR LEH', ['FRLEH']],
  ['takes the last three letters of a served code', 'rtm', ['NLRTM']],
  ['narrows by country', 'Valencia, Venezuela', ['VEVLN']],
  ['narrows by state', 'portland me', ['USPWM']],
  ['lists the served places of a country', 'spain', ['ESVLC']],
  ['ignores "port of"', 'port of le havre', ['FRLEH']],
  ['forgives a typo', 'roterdam', ['NLRTM', 'USRAJ']],
  ['forgives a typo before a country', 'roterdam usa', ['USRAJ']],
  ['ranks a served prefix above an unserved exact name', 'rot', ['NLRTM', 'DEROT', 'USRAJ']],
  ['lists the served places for an empty query', ' ', ['NLRTM', 'HKHKG', 'ESVLC', 'DEMUC']],
  ['finds nothing for two typos', 'ruterdam', []],
  ['finds nothing for punctuation', '%_', []],
])('%s', (_name, query, expectedCodes) => {
  expect(searchCodes(query)).toEqual(expectedCodes);
});

test('filters by kind', () => {
  expect(searchCodes('rotterdam', { kind: 'PORT' })).toEqual(['NLRTM']);
});

test('includes the exact code after a full page of served names', () => {
  const served = Array.from({ length: 30 }, (_, index) =>
    createRow(`BRA${index}`, `Santo ${index}`),
  );

  const codes = searchCodes('SANTO', { served, unserved: [createRow('SANTO', 'Elsewhere')] });

  expect(codes.slice(20)).toEqual(['SANTO']);
});

test('finds a name after any single edit', () => {
  const letters = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  const names = fc.string({ unit: letters, minLength: 5, maxLength: 14 });
  const edits = fc.constantFrom(
    (tail) => tail.slice(1),
    (tail) => tail.charAt(1) + tail.charAt(0) + tail.slice(2),
    (tail, letter) => letter + tail,
    (tail, letter) => letter + tail.slice(1),
  );

  fc.assert(
    fc.property(names, fc.nat(14), edits, letters, (name, index, applyEdit, letter) => {
      const query = name.slice(0, index) + applyEdit(name.slice(index), letter);
      const unserved = [...UNSERVED_ROWS, createRow('ZZ999', name)];

      expect(searchCodes(query, { unserved })).toContain('ZZ999');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
