import { createEmailUrl, createPhoneUrl } from './contactUrls';

test.each([
  ['+44 (0)20 7946 0100', 'tel:+442079460100'],
  ['+1 (212) 555-0131', 'tel:+12125550131'],
])('%s is dialled as %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});

test('reserved characters in the address and the subject are escaped', () => {
  expect(createEmailUrl('d&d@example.com', 'Nuts & bolts')).toBe(
    'mailto:d%26d@example.com?subject=Nuts%20%26%20bolts',
  );
});
