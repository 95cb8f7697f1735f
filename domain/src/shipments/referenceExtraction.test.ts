import fc from 'fast-check';
import { computeCheckDigit } from './reference';
import { extractReferences } from './referenceExtraction';

function extractNumbers(text) {
  return extractReferences(text).map(({ reference }) => reference);
}

test.each([
  'MSCU 100034-1',
  'mscu100034/1',
  'MSCU1000341/40HC/SEAL9',
  'MSCU\u00a0100034\u00a01',
  'MSCU 100 034 (1)',
  'MSCU100034–1\u200b',
  'MSCU\t100034\t1',
  'MSCU100034140HC',
  'https://example.com/trace/CONTAINER/MSCU1000341?shipmentId=3f2a1b4c-1234-4abc-8def-123456789012',
  'CNTR-MSCU1000341',
  'arrival_notice_MSCU1000341.pdf',
  'Please collect (MSCU1000341) today.',
])('extracts the container number from %j', (text) => {
  expect(extractReferences(text)).toEqual([{ reference: 'MSCU1000341', refType: 'CONTAINER' }]);
});

test('detects the type of each reference', () => {
  expect(extractReferences('48120937, DEMOSHA2611480; CSQU3054383')).toEqual([
    { reference: '48120937', refType: 'BOOKING' },
    { reference: 'DEMOSHA2611480', refType: 'BL' },
    { reference: 'CSQU3054383', refType: 'CONTAINER' },
  ]);
});

test.each([
  ['B/L no.: 900000001', '900000001', 'BL'],
  ['MBL DEMO-SHA-2611480', 'DEMOSHA2611480', 'BL'],
  ['Booking ref AB1234', 'AB1234', 'BOOKING'],
  ['B/L: MAEU 123456789', 'MAEU123456789', 'BL'],
  ['OBL# 900000001', '900000001', 'BL'],
  ['The booking number is EB1234', 'EB1234', 'BOOKING'],
  ['https://example.com/trace/BL/900000001', '900000001', 'BL'],
  ['BKG-48120937', '48120937', 'BOOKING'],
])('takes the type from the label in %j', (text, reference, refType) => {
  expect(extractReferences(text)).toEqual([{ reference, refType }]);
});

test('applies a label to each number of its list', () => {
  expect(extractNumbers('Bookings: AB1234, AC1235 and AD1236')).toEqual([
    'AB1234',
    'AC1235',
    'AD1236',
  ]);
});

test('does not apply a label to a later word of another format', () => {
  expect(extractNumbers('Booking 48120937, 2x40HC / 10MAR2027')).toEqual(['48120937']);
});

test('ends a labelled list at the next label', () => {
  expect(extractNumbers('BKG-48120937 / BL-900000001')).toEqual(['48120937', '900000001']);
});

test('skips the seal and PO columns of a table', () => {
  const table = 'Container\tSeal no.\tPO\tBooking\r\nMSCU1000341\tEU12345678\t4500123456\t48120937';
  expect(extractNumbers(table)).toEqual(['MSCU1000341', '48120937']);
});

test('keeps a container number with a wrong check digit', () => {
  expect(extractNumbers('ABCU1234561')).toEqual(['ABCU1234561']);
});

test('does not read the start of a longer B/L number as a container', () => {
  expect(extractNumbers('MAEU123456789')).toEqual(['MAEU123456789']);
});

test.each(['PONU1234567', 'HSDU123456789'])('keeps %s, whose prefix resembles a label', (text) => {
  expect(extractNumbers(text)).toEqual([text]);
});

test('does not apply the last header of a table to its first cell', () => {
  expect(extractNumbers('Booking\tPO\n48120937\t7731')).toEqual(['48120937']);
});

test('lists a repeated reference once', () => {
  expect(extractNumbers('MSCU1000341 48120937 mscu 100034-1')).toEqual(['MSCU1000341', '48120937']);
});

test.each([
  'Dear colleagues, transshipment documentation attached',
  'Tel. 040 36149900, mobile +49 171 23456789',
  'T: 040 36149900, Mob: 07911123456, Tel no. (010) 45678901, WhatsApp 8613800138000',
  'P.O. 4500123458, VAT ID: DE123456789, IMO9811000, HTS 8471300100',
  'PO 4500123456, invoice no. 20270042, seal ML12345678, VAT DE123456789',
  'imports12345678@example.com https://example.com/ticket/12345678',
  'ETA 2027-03-10 or 10MAR2027, 2x40HC, 125000KGS',
])('finds nothing in %j', (text) => {
  expect(extractNumbers(text)).toEqual([]);
});

test('extracts every reference of a list, whatever the separator', () => {
  const containerNumber = fc
    .stringMatching(/^[A-Z]{3}U\d{6}$/)
    .map((prefix) => `${prefix}${computeCheckDigit(prefix)}`);
  const reference = fc.oneof(containerNumber, fc.stringMatching(/^(\d{8,10}|DEMO[A-Z]{3}\d{7})$/));
  const separator = fc.constantFrom(' ', ',', ', ', ';', '\n', '\r\n', '\t', '\u00a0', ' / ');
  fc.assert(
    fc.property(fc.uniqueArray(reference), separator, (references, separatorText) => {
      expect(extractNumbers(references.join(separatorText).toLowerCase())).toEqual(references);
    }),
    { seed: 6346 },
  );
});
