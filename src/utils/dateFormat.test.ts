import { createDateFormatter, DATE_FORMATS, preventDateLineBreaks } from './dateFormat';

const { formatDateTime, formatShortDate } = createDateFormatter('D MMM YYYY');

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }));

test.each([
  ['D MMM YYYY', '10 Mar 2027'],
  ['MMM D, YYYY', 'Mar 10, 2027'],
  ['DD/MM/YYYY', '10/03/2027'],
  ['MM/DD/YYYY', '03/10/2027'],
  ['YYYY-MM-DD', '2027-03-10'],
])('%s shows %s', (dateFormat, expected) => {
  expect(createDateFormatter(dateFormat).formatDate('2027-03-10')).toBe(expected);
});

test.each(['+13:00', '-08:00'])('a time at %s shows as the clock there reads', (offset) => {
  expect(formatDateTime(`2027-03-10T00:30:00${offset}`)).toBe('10 Mar 2027, 00:30');
});

test.each([
  ['2026-12-27', '27 Dec'],
  ['2026-01-27', '27 Jan 2026'],
])('the short form of %s is %s', (date, expected) => {
  expect(formatShortDate(date)).toBe(expected);
});

test.each(DATE_FORMATS)('a date and time in %s cannot break across lines', (dateFormat) => {
  const formatter = createDateFormatter(dateFormat);
  const time = '2027-01-05T06:40:00+01:00';
  const text = `From ${formatter.formatShortDateTime(time)} to ${formatter.formatDateTime(time)}`;

  expect(preventDateLineBreaks(text).split(' ')).toHaveLength(4);
});

test('text without a date keeps its spaces', () => {
  expect(preventDateLineBreaks('12 Marine Drive, 2 of 3')).toBe('12 Marine Drive, 2 of 3');
});
