import { CHICAGO, NINGBO } from '../../../test/support/routingFixtures';
import { addHistoryEntry, scheduleModule, selectScheduleHistory } from './scheduleSlice';

/** Searches from each of `startDates` in turn, and returns the start dates in the history. */
function recordSearches(startDates) {
  const actions = startDates.map((startDate, index) =>
    addHistoryEntry({
      origin: NINGBO,
      destination: CHICAGO,
      dateMode: 'DEPART',
      startDate,
      weeks: 2,
      searchedAt: new Date(index).toISOString(),
    }),
  );
  const schedule = actions.reduce(scheduleModule.slice.reducer, undefined);
  return selectScheduleHistory({ schedule }).map(({ startDate }) => startDate);
}

test('the history keeps the newest 20 searches', () => {
  const startDates = Array.from({ length: 21 }, (_, index) => `2027-03-${10 + index}`);

  expect(recordSearches(startDates)).toEqual(startDates.slice(1).reverse());
});

test('a repeated search moves to the top', () => {
  expect(recordSearches(['2027-03-10', '2027-03-11', '2027-03-10'])).toEqual([
    '2027-03-10',
    '2027-03-11',
  ]);
});
