import { HOUR_MS } from '@fairlead/domain/common/calendar';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { listAllRoutings } from '../../../../test/support/bruteForceRoutings';
import { buildTimetable } from '../timetable/timetable';
import { findRoutings } from './findRoutings';

const RUN_OPTIONS = { seed: 6346, numRuns: 300 };
/** The timetables span the American and European clock changes of March. */
const TIMETABLE_START_MS = Date.parse('2027-03-08T00:00:00Z');
/** Coarse times make exact ties and exactly met connections common. */
const STEP_HOURS = 12;

const PORTS = ['A', 'B', 'C', 'D', 'E', 'F'];
const CODES = [...PORTS, 'X', 'Y'];
const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Pacific/Auckland',
  'Asia/Kolkata',
];
const LOCATIONS = CODES.map((code, index) => ({
  code,
  name: code,
  timeZone: TIME_ZONES[index % TIME_ZONES.length],
}));

function generateHours(minSteps, maxSteps) {
  return fc.integer({ min: minSteps, max: maxSteps }).map((steps) => steps * STEP_HOURS);
}

/** A vessel keeps to two or three adjacent ports, so that distant ports need transshipments. */
function generateCalls(isIrregular) {
  const call = fc.record({
    portOffset: fc.constantFrom(0, 0, 0, 1, 1, 1, 2),
    seaHours: generateHours(isIrregular ? -1 : 1, 3),
    berthHours: generateHours(0, 2),
    missingTime: isIrregular
      ? fc.constantFrom({}, {}, {}, {}, { plannedArrival: null }, { plannedDeparture: null })
      : fc.constant({}),
  });
  const vessel = fc.tuple(generateHours(0, 40), fc.array(call, { minLength: 4, maxLength: 7 }));
  return fc.array(vessel, { minLength: 10, maxLength: 15 }).map((vessels) =>
    vessels.flatMap(([startHours, calls], vesselIndex) => {
      let timeMs = TIMETABLE_START_MS + startHours * HOUR_MS;
      return calls.map(({ portOffset, seaHours, berthHours, missingTime }) => ({
        vesselId: `V${vesselIndex}`,
        vesselName: `V${vesselIndex}`,
        portCode: PORTS[Math.min((vesselIndex % 5) + portOffset, PORTS.length - 1)],
        plannedArrival: new Date((timeMs += seaHours * HOUR_MS)),
        plannedDeparture: new Date((timeMs += berthHours * HOUR_MS)),
        ...missingTime,
      }));
    }),
  );
}

const link = fc
  .record({
    codes: fc.tuple(fc.constantFrom('X', 'X', 'Y', 'Y', 'A'), fc.constantFrom(...PORTS.slice(1))),
    isReversed: fc.boolean(),
    durationHours: generateHours(1, 6),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    departureTime: fc.constantFrom('00:00:00', '12:00:00', '23:30:00'),
  })
  .map(({ codes, isReversed, ...values }) => {
    const [fromCode, toCode] = isReversed ? codes.toReversed() : codes;
    return { fromCode, toCode, mode: 'RAIL', ...values };
  });

const portRule = fc.record({
  portCode: fc.constantFrom(...PORTS),
  connectionHours: generateHours(0, 4),
  gateInCutOffHours: fc.option(generateHours(0, 4)),
});

function generateCases(isIrregular) {
  const rows = fc.record({
    locations: fc.constant(LOCATIONS),
    calls: generateCalls(isIrregular),
    links: fc.array(link, { minLength: 4, maxLength: 12 }),
    portRules: fc.uniqueArray(portRule, { selector: (rule) => rule.portCode, maxLength: 4 }),
  });
  return fc.noBias(
    fc.record({
      rows,
      codes: fc.shuffledSubarray(['A', 'B', 'E', 'F', 'X', 'Y'], { minLength: 2, maxLength: 2 }),
      mode: fc.constantFrom('DEPART', 'ARRIVE'),
      start: fc.integer({ min: 10, max: 28 }).map((day) => `2027-03-${day}`),
      weeks: fc.integer({ min: 1, max: 3 }),
    }),
  );
}

function runSearch({ rows, codes, ...period }) {
  const timetable = buildTimetable(rows);
  const [origin, destination] = codes.map((code) => timetable.stopsByCode.get(code));
  return findRoutings(timetable, { origin, destination, ...period });
}

function filterByPeriod(routings, { codes: [from, to], mode, start, weeks }) {
  const [code, field] = mode === 'DEPART' ? [from, 'departureMs'] : [to, 'arrivalMs'];
  const periodStart = moment.tz(start, LOCATIONS[CODES.indexOf(code)].timeZone);
  const periodEnd = periodStart.clone().add(weeks, 'weeks');
  return routings.filter((routing) => routing[field] >= periodStart && routing[field] < periodEnd);
}

function isDominated(routing, rivals) {
  return rivals.some(
    (rival) =>
      rival.departureMs >= routing.departureMs &&
      rival.arrivalMs <= routing.arrivalMs &&
      rival.transshipments <= routing.transshipments &&
      getKey(rival) !== getKey(routing),
  );
}

function getKey({ departureMs, arrivalMs, transshipments }) {
  return `${transshipments} ${departureMs} ${arrivalMs}`;
}

function getAnswerKey({ departure, arrival, transshipments }) {
  return getKey({
    departureMs: Date.parse(departure),
    arrivalMs: Date.parse(arrival),
    transshipments,
  });
}

test('answers each Pareto-optimal routing, and no other transshipment, as brute force does', () => {
  const answeredCounts = new Set();
  const property = fc.property(generateCases(true), (testCase) => {
    const allRoutings = listAllRoutings(testCase.rows, ...testCase.codes);
    const paretoSet = filterByPeriod(allRoutings, testCase).filter(
      (routing) => !isDominated(routing, allRoutings),
    );
    const expectedKeys = [...new Set(paretoSet.map(getKey))].sort();
    const hasTransshipment = (key) => !key.startsWith('0');

    const routings = runSearch(testCase);

    const keys = routings.map(getAnswerKey).sort();
    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
    expect(keys.filter(hasTransshipment)).toEqual(expectedKeys.filter(hasTransshipment));
    for (const { transshipments } of routings) answeredCounts.add(transshipments);
  });
  fc.assert(property, RUN_OPTIONS);
  expect(answeredCounts).toEqual(new Set([0, 1, 2, 3]));
});

test('answers each direct sailing that passes none of its own ends, as brute force does', () => {
  const property = fc.property(generateCases(false), (testCase) => {
    const { calls } = testCase.rows;
    const passesAnEnd = ({ firstCall, lastCall }) =>
      calls
        .slice(calls.indexOf(firstCall) + 1, calls.indexOf(lastCall))
        .some(({ portCode }) =>
          [...testCase.codes, firstCall.portCode, lastCall.portCode].includes(portCode),
        );
    const directSailings = listAllRoutings(testCase.rows, ...testCase.codes).filter(
      (routing) => routing.transshipments === 0 && !passesAnEnd(routing),
    );

    const routings = runSearch(testCase).filter((routing) => routing.transshipments === 0);

    expect(routings.map(getAnswerKey).sort()).toEqual(
      filterByPeriod(directSailings, testCase).map(getKey).sort(),
    );
  });
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 100 });
});

test('the legs of a routing join up from origin to destination, in time order', () => {
  const property = fc.property(generateCases(true), (testCase) => {
    const [from, to] = testCase.codes;
    for (const { legs } of runSearch(testCase)) {
      const timesMs = legs.flatMap((leg) => [Date.parse(leg.depart), Date.parse(leg.arrive)]);
      expect([...legs.map((leg) => leg.from), to]).toEqual([from, ...legs.map((leg) => leg.to)]);
      expect(timesMs).toEqual(timesMs.toSorted((a, b) => a - b));
    }
  });
  fc.assert(property, RUN_OPTIONS);
});
