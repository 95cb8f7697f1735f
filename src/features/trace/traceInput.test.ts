import { parseTraceInput } from './traceInput';

test.each([
  ['mscu 100034-1', 'MSCU1000341', 'CONTAINER'],
  ['MSCU1000341/40HC/SEAL9', 'MSCU1000341', 'CONTAINER'],
  ['4812 0937', '48120937', 'BOOKING'],
  ['Booking 48120937', '48120937', 'BOOKING'],
  ['B/L 900000001', '900000001', 'BL'],
  ['MAEU 123456789', 'MAEU123456789', 'BL'],
  ['MAEU/123456789', 'MAEU123456789', 'BL'],
  ['DEMOSHA 26114800', 'DEMOSHA26114800', 'BL'],
  ['48120937-01', '4812093701', 'BOOKING'],
  ['demo sha 2611480', 'DEMOSHA2611480', 'BL'],
  ['1. 48120937', '48120937', 'BOOKING'],
  ['ref 48120937', '48120937', 'BOOKING'],
  ['ABC123', 'ABC123', 'BL'],
])('%j is the single reference %s', (text, reference, refType) => {
  expect(parseTraceInput(text)).toEqual({ kind: 'single', lookup: { reference, refType } });
});

test.each([
  ['48120937 48119254', 2],
  ['Could you tell me where 48120937 is now?', 1],
])('%j is a list of %i', (text, expectedCount) => {
  expect(parseTraceInput(text).references).toHaveLength(expectedCount);
});

test('a paste without references is refused', () => {
  expect(parseTraceInput('Good morning,\nplease find the arrival notice attached.').message).toBe(
    'No B/L, booking or container number found in this text.',
  );
});

test('text over the length limit is refused', () => {
  expect(parseTraceInput('x'.repeat(20_001)).message).toBe(
    'Paste up to 20,000 characters at a time.',
  );
});

test('a list over the reference limit is refused', () => {
  const text = Array.from({ length: 101 }, (_, index) => 48_000_000 + index).join('\n');
  expect(parseTraceInput(text).message).toBe('Paste up to 100 references at a time.');
});
