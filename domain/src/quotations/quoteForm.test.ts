import fc from 'fast-check';
import { QUOTE_REQUEST, VALENCIA } from '../../../test/support/quoteFixtures';
import { createEmptyFormValues, createQuoteFormSchema, toFormValues } from './quoteForm';
import { toggleTemperatureSign } from './temperature';

const TODAY = '2027-01-08';

function parseForm(overrides) {
  return createQuoteFormSchema(TODAY).safeParse({ ...toFormValues(QUOTE_REQUEST), ...overrides });
}

function getErrors(overrides) {
  return parseForm(overrides).error?.flatten().fieldErrors ?? {};
}

test('a request survives a round trip through the form', () => {
  expect(parseForm({}).data).toEqual(QUOTE_REQUEST);
});

test('one validation reports every missing field', () => {
  expect(getErrors({ ...createEmptyFormValues(TODAY), containerType: '20RF' })).toEqual({
    origin: ['Origin required.'],
    destination: ['Destination required.'],
    temperatureC: ['Temperature required.'],
    commodity: ['Commodity required.'],
  });
});

test('origin and destination must differ', () => {
  expect(getErrors({ destination: VALENCIA })).toEqual({
    destination: ['Origin and destination must differ.'],
  });
});

describe('temperature', () => {
  test.each([
    ['0', 0],
    ['-0', 0],
    ['-0,5', -0.5],
    ['-.5', -0.5],
    ['−18 °C', -18],
    [' +4 ', 4],
    ['- 20', -20],
    ['5,', 5],
    ['-30', -30],
    ['30', 30],
  ])('%j parses as %d', (temperatureC, expected) => {
    expect(parseForm({ temperatureC }).data.temperatureC).toBe(expected);
  });

  test.each([
    ['', /required/],
    ['-', /required/],
    ['30.1', /between/],
    ['-31', /between/],
    ['1e1', /number/],
    ['+-5', /number/],
    ['2-8', /number/],
    ['1,000', /number/],
    ['28 °F', /number/],
  ])('%j is refused', (temperatureC, expected) => {
    expect(getErrors({ temperatureC })).toEqual({
      temperatureC: [expect.stringMatching(expected)],
    });
  });

  test.each(['20DV', '40DV', '40HC'])('is dropped for %s', (containerType) => {
    expect(parseForm({ containerType, temperatureC: '99' }).data).not.toHaveProperty(
      'temperatureC',
    );
  });

  test('the sign toggle negates every valid value', () => {
    const property = fc.property(fc.integer({ min: -300, max: 300 }), (tenths) => {
      const temperatureC = toggleTemperatureSign(String(tenths / 10).replace('.', ','));
      expect(parseForm({ temperatureC }).data.temperatureC).toBe((0 - tenths) / 10);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('quantity', () => {
  test.each(['1', '99', ' 07 '])('%j is accepted', (quantity) => {
    expect(parseForm({ quantity }).data.quantity).toBe(Number(quantity));
  });

  test.each(['', '0', '100', '-1', '1.5', '1e1', '9'.repeat(400)])(
    'case %# is refused',
    (quantity) => {
      expect(getErrors({ quantity })).toEqual({ quantity: ['Quantity must be between 1 and 99.'] });
    },
  );
});

test.each([
  ['2027-01-07', ['Choose today or a later date.']],
  ['2027-01-08', undefined],
  ['2027-04-08', undefined],
  ['2027-04-09', ['Choose a date within 90 days.']],
])('ready date %s has the errors %j', (readyDate, expected) => {
  expect(getErrors({ readyDate }).readyDate).toEqual(expected);
});

test('a commodity over 100 characters is refused, not truncated', () => {
  expect(getErrors({ commodity: 'x'.repeat(101) })).toEqual({
    commodity: ['Use at most 100 characters.'],
  });
});
