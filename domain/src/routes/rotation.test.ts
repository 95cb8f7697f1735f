import { findTransit, getDistinctPorts } from './rotation';

/** "A0 B3" is port A on day 0 and port B on day 3. */
function parseRotation(text) {
  return text.split(' ').map((call) => ({ locode: call[0], dayOffset: Number(call.slice(1)) }));
}

const LOOP = parseRotation('A0 B5 C30 D33 B60 A70');

test.each([
  ['counts the days to a later call', 'A', 'C', 30],
  ['ends at the closing call of a loop', 'C', 'A', 40],
  ['wraps around a loop', 'D', 'C', 67],
  ['loads at the later of two calls', 'B', 'A', 10],
  ['discharges at the earlier of two calls', 'A', 'B', 5],
])('findTransit %s', (_name, fromCode, toCode, expectedDays) => {
  expect(findTransit(LOOP, fromCode, toCode).days).toBe(expectedDays);
});

test('an open rotation has no transit against its direction', () => {
  expect(findTransit(parseRotation('A0 B5 C30 D33'), 'C', 'B')).toBeUndefined();
});

test('there is no transit from a port to itself', () => {
  expect(findTransit(LOOP, 'A', 'A')).toBeUndefined();
});

test('getDistinctPorts keeps the first call at each port', () => {
  expect(getDistinctPorts(LOOP)).toEqual(parseRotation('A0 B5 C30 D33'));
});
