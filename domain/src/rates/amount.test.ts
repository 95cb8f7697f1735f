import fc from 'fast-check';
import { convertAmount, parseAmount } from './amount';

test.each([
  ['1250', 1250],
  [' 1250.5 ', 1250.5],
  ['1250,50', 1250.5],
  ['1,250.50', 1250.5],
  ['1.250,50', 1250.5],
  ['1\u202f250,50', 1250.5],
  ["1'250.50", 1250.5],
  ['1 250', 1250],
  ['1,250,000', 1_250_000],
  ['12,50,000', 1_250_000],
  ['0,125', 0.125],
  ['1234.567', 1234.567],
  ['12.', 12],
  [',5', 0.5],
  ['$1250', 1250],
  ['1250 usd', 1250],
  ['１２５０', 1250],
])('parses %j as %d', (text, expected) => {
  expect(parseAmount(text, 'USD')).toEqual({ amount: expected });
});

test.each([
  ['1,250', 'The comma in 1,250 could mark thousands or decimals. Type 1250 or 1.25.'],
  ['12.345', 'The point in 12.345 could mark thousands or decimals. Type 12345 or 12.3450.'],
])('names both values of the ambiguous %j', (text, expected) => {
  expect(parseAmount(text, 'USD')).toEqual({ error: expected });
});

test.each(['18,000', '18.000'])('parses %j as thousands in a currency without decimals', (text) => {
  expect(parseAmount(text, 'JPY')).toEqual({ amount: 18_000 });
});

test.each(['abc', '.', '-5', '1e3', '1,2,3', '12 50', '1.250.50', 'EUR 100'])(
  'rejects %j',
  (text) => {
    expect(parseAmount(text, 'USD')).toEqual({ error: 'Enter an amount such as 1250.50.' });
  },
);

test('rejects an amount above the limit', () => {
  expect(parseAmount('100000000.01', 'USD')).toEqual({
    error: 'Enter an amount up to 100 million.',
  });
});

test('parses any amount that a locale formats with two decimals', () => {
  const localeArbitrary = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pl-PL');
  fc.assert(
    fc.property(fc.nat(), localeArbitrary, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });

      expect(parseAmount(text, 'USD')).toEqual({ amount: cents / 100 });
    }),
    { seed: 4 },
  );
});

test.each([
  [1.15, 0.7, 'EUR', 0.81],
  [10.5, 151.83, 'JPY', 1594],
  [100, 0.307155, 'KWD', 30.716],
])('converts %d at %d to %s %d', (amount, rate, currency, expected) => {
  expect(convertAmount(amount, { from: 'USD', to: currency, rate })).toBe(expected);
});

test('converts the amount as it is displayed in the source currency', () => {
  expect(convertAmount(1.2345, { from: 'USD', to: 'KRW', rate: 1400 })).toBe(1722);
});
