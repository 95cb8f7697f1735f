import { createCalendarFile } from './calendarFile';

function createLines(event) {
  const events = [{ id: 'a', title: 'ETA', start: '2027-03-10', ...event }];
  return createCalendarFile(events, new Date('2027-01-08T12:00:00Z')).split('\r\n');
}

test('a date becomes an all-day event on that date', () => {
  expect(createLines({ start: '2027-03-10' })).toContain('DTSTART;VALUE=DATE:20270310');
});

test('a time with an offset becomes the same instant in UTC', () => {
  expect(createLines({ start: '2027-03-10T02:00:00+08:00' })).toContainEqual(
    expect.stringMatching(/^DTSTART.*:20270309T180000Z$/),
  );
});

test('separators and line breaks in a title stay text', () => {
  expect(createLines({ title: 'A, B; C\nEND:VEVENT' })).toContain(
    'SUMMARY:A\\, B\\; C\\nEND:VEVENT',
  );
});
