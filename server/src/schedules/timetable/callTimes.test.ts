import { resolveCallTimes } from './callTimes';

test.each([
  ['estimated overrides planned', { plannedArrival: 1, estimatedArrival: 2 }, { arrivalMs: 2 }],
  ['actual overrides estimated', { estimatedDeparture: 5, actualDeparture: 4 }, { departureMs: 4 }],
  [
    'a planned departure moves to a later estimated arrival',
    { estimatedArrival: 7, plannedDeparture: 5 },
    { arrivalMs: 7, departureMs: 7 },
  ],
  [
    'a planned arrival moves to an earlier actual departure',
    { plannedArrival: 7, actualDeparture: 5 },
    { arrivalMs: 5, departureMs: 5 },
  ],
])('%s', (_name, timesMs, expected) => {
  const entries = Object.entries(timesMs).map(([field, timeMs]) => [field, new Date(timeMs)]);

  expect(resolveCallTimes(Object.fromEntries(entries))).toEqual(expected);
});
