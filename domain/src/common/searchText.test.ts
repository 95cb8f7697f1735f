import { matchesSearchQuery, normalizeSearchText } from './searchText';

test.each([
  ['  São   Paulo ', 'sao paulo'],
  ['ŁÓDŹ', 'lodz'],
  ['İzmir', 'izmir'],
  ['København', 'kobenhavn'],
  ["Xi'an", 'xian'],
  ['Fos-sur-Mer', 'fos sur mer'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('matches query words across fields in any order', () => {
  expect(matchesSearchQuery('poland gdansk', ['Gdańsk', undefined, 'Poland'])).toBe(true);
});

test('requires every query word', () => {
  expect(matchesSearchQuery('spain gdansk', ['Gdańsk', 'Poland'])).toBe(false);
});
