import { normalizeIsoType } from './isoType';

test.each([
  ['45G1', '45G1'],
  ['L5G1', 'L5G1'],
  ['2210', '22G1'],
  ['4310', '42G1'],
  ['4510', '45G1'],
  ['4532', '45R1'],
  ['2251', '22U1'],
  ['45GP', '45G1'],
  ['22RT', '22R1'],
  ["40' HC", '45G1'],
  ['20GP', '22G1'],
  ['45HC', 'L5G1'],
  ['40RH', '45R1'],
])('%s is %s', (code, expected) => {
  expect(normalizeIsoType(code)).toBe(expected);
});

test.each(['', 'N/A', '8888', 'MSCU1000341'])('"%s" is no size and type code', (code) => {
  expect(normalizeIsoType(code)).toBeUndefined();
});
