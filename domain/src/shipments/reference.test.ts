import fc from 'fast-check';
import { detectReferenceType, isValidReference, normalizeReference } from './reference';

test.each(['mscu 100034-1', 'MSCU100034/1', ' MSCU\u00a0100034 (1)', 'MSCU100034–1\u200b'])(
  'normalizes %j',
  (text) => {
    expect(normalizeReference(text)).toBe('MSCU1000341');
  },
);

test.each([
  ['ABCU1234561', 'CONTAINER'],
  ['12345678', 'BOOKING'],
  ['1234567890', 'BOOKING'],
  ['1234567', 'BL'],
  ['12345678901', 'BL'],
  ['DEMOSHA2611480', 'BL'],
])('detects %s as %s', (reference, expectedType) => {
  expect(detectReferenceType(reference)).toBe(expectedType);
});

test.each([
  ['ABCU1234560', 'CONTAINER', true],
  ['CSQU3054383', 'CONTAINER', true],
  ['ABCU1234561', 'CONTAINER', false],
  ['ABCU1234561', 'BL', true],
  ['A'.repeat(5), 'BL', false],
  ['A'.repeat(6), 'BL', true],
  ['A'.repeat(20), 'BL', true],
  ['A'.repeat(21), 'BL', false],
  ['ABCD00000009', 'BOOKING', true],
])('validity of %s as %s is %s', (reference, refType, expected) => {
  expect(isValidReference(reference, refType)).toBe(expected);
});

test('exactly one check digit is valid for any container prefix', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z]{4}\d{6}$/), (prefix) => {
      const validDigits = [...'0123456789'].filter((digit) =>
        isValidReference(prefix + digit, 'CONTAINER'),
      );
      expect(validDigits).toHaveLength(1);
    }),
    { seed: 6346 },
  );
});
