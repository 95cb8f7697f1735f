import { act, screen } from '@testing-library/react-native';
import { createFakeServices, FakeApiFailure } from '../../test/support/fakeServices';
import { renderApp } from '../../test/support/renderApp';
import { CHICAGO, createRouting, NINGBO } from '../../test/support/routingFixtures';
import { addHistoryEntry } from '../features/schedule/scheduleSlice';

const RESULTS_PATH = '/schedule/results?from=CNNGB&to=USCHI';
const HISTORY_ENTRY = {
  origin: NINGBO,
  destination: CHICAGO,
  dateMode: 'ARRIVE',
  startDate: '2027-02-01',
  weeks: 2,
  searchedAt: '2026-12-20T09:00:00Z',
};

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 5, 12), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function renderSchedule(path, findRoutings = () => [createRouting()]) {
  const handleSearch = jest.fn(findRoutings);
  const services = createFakeServices({
    '/locations': () => [NINGBO, CHICAGO],
    '/schedule': handleSearch,
  });
  return { handleSearch, ...(await renderApp(path, services)) };
}

test('an empty form asks for both places', async () => {
  const { user } = await renderSchedule('/schedule');

  await user.press(screen.getByRole('button', { name: 'Find sailings' }));

  expect(screen.getByText('Choose an origin.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a destination.')).toBeOnTheScreen();
});

test.each([
  ['2026-12-20', '2027-01-05'],
  ['2027-02-01', '2027-02-01'],
])('a history row that starts on %s runs from %s', async (startDate, expectedStart) => {
  const { user, store, handleSearch } = await renderSchedule('/schedule');
  act(() => void store.dispatch(addHistoryEntry({ ...HISTORY_ENTRY, startDate })));

  await user.press(screen.getByText('Ningbo to Chicago'));
  await screen.findByText('23 days');

  expect(handleSearch).toHaveBeenCalledWith({
    from: 'CNNGB',
    to: 'USCHI',
    mode: 'ARRIVE',
    start: expectedStart,
    weeks: 2,
  });
});

test('a search from the history can be changed in the form', async () => {
  const { user, store } = await renderSchedule('/schedule', () => []);
  act(() => void store.dispatch(addHistoryEntry(HISTORY_ENTRY)));
  await user.press(screen.getByText('Ningbo to Chicago'));

  await user.press(await screen.findByRole('button', { name: 'Change search' }));

  expect(await screen.findByRole('button', { name: /^Origin: Ningbo/ })).toBeOnTheScreen();
});

test('the best routing opens with its service, wait and cut-offs', async () => {
  await renderSchedule(RESULTS_PATH);

  expect(await screen.findByText('Pacific Skua 203E')).toBeOnTheScreen();
  expect(screen.getByText('Pacific Express (TP1)')).toBeOnTheScreen();
  expect(screen.getByText('2 days 5 h wait in Los Angeles')).toBeOnTheScreen();
  expect(screen.getByText('8 Jan, 16:00')).toBeOnTheScreen();
});

test('a sailing that has left is marked and cannot be quoted', async () => {
  jest.setSystemTime(new Date(2027, 0, 14));
  const { user } = await renderSchedule(RESULTS_PATH);

  await user.press(await screen.findByText('Departed'));

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Quote' })).toBeNull();
});

test('the calendar gets only the cut-offs that are still ahead', async () => {
  jest.setSystemTime(new Date('2027-01-09T00:00:00Z'));
  const { user, services } = await renderSchedule(RESULTS_PATH);

  await user.press(await screen.findByText('Cut-off passed'));
  await user.press(screen.getByRole('button', { name: 'Add to calendar' }));

  const [{ content }] = services.sharing.shareFile.mock.lastCall;
  expect(content.match(/^(SUMMARY|DTSTART).*/gm).sort()).toEqual([
    expect.stringContaining('20270110T040000Z'),
    'SUMMARY:Gate-in and VGM cut-off: Pacific Skua 203E',
  ]);
});

test('an empty period offers the longest one', async () => {
  const { user } = await renderSchedule(RESULTS_PATH, ({ weeks }) =>
    weeks === 6 ? [createRouting()] : [],
  );
  await screen.findByText('No sailings in this period. Try a longer period.');

  await user.press(screen.getByRole('button', { name: 'Search 6 weeks' }));

  expect(await screen.findByText('Departing 5 Jan to 15 Feb')).toBeOnTheScreen();
});

test('a place that is not served says so', async () => {
  await renderSchedule(RESULTS_PATH, () => {
    throw new FakeApiFailure({ kind: 'rejected', detail: 'We do not serve Chicago.' });
  });

  expect(await screen.findByText('We do not serve Chicago.')).toBeOnTheScreen();
});

test('an invalid link sends no search', async () => {
  const { handleSearch } = await renderSchedule(`${RESULTS_PATH}&weeks=60`);

  expect(await screen.findByText('This link does not hold a valid search.')).toBeOnTheScreen();
  expect(handleSearch).not.toHaveBeenCalled();
});
