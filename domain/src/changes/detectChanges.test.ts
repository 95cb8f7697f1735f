import fc from 'fast-check';
import {
  createContainer,
  createEvent,
  createShipment,
} from '../../../test/support/shipmentFixtures';
import { detectChanges } from './detectChanges';

/** The changes detected at each version after the first. */
function detectSequence(...versions) {
  let baseline;
  const changesByVersion = versions.map((version) => {
    const result = detectChanges(createShipment(version), baseline);
    baseline = result.baseline;
    return result.changes;
  });
  return changesByVersion.slice(1);
}

/** One container per argument, each given as a list of event overrides. */
function createVersion(...timelines) {
  return {
    containers: timelines.map((events) => createContainer({ events: events.map(createEvent) })),
  };
}

const DEPARTURE = { time: '2027-02-01T10:00:00+08:00' };
const ARRIVAL = {
  code: 'ARRI',
  description: 'Arrived',
  locode: 'NLRTM',
  time: '2027-03-01T08:00:00+01:00',
};
const DISCHARGE = {
  code: 'DISC',
  description: 'Discharged',
  locode: 'NLRTM',
  time: '2027-03-01T15:00:00+01:00',
};
const PLANNED_DEPARTURE = { vessel: 'Coral Tern', isActual: false };

test('the first answer is only a baseline', () => {
  expect(detectChanges(createShipment(), undefined).changes).toEqual([]);
});

describe('ETA', () => {
  test('a move carries the previous and the first seen ETA', () => {
    const [firstSeenEta, previousEta, eta] = [10, 12, 15].map((day) => `2027-03-${day}T09:00:00Z`);

    const [, changes] = detectSequence({ eta: firstSeenEta }, { eta: previousEta }, { eta });

    expect(changes).toEqual([
      { kind: 'ETA_MOVED', location: 'Rotterdam', firstSeenEta, previousEta, eta },
    ]);
  });

  test('moves of under an hour are reported once they add up to one', () => {
    const versions = ['09:00', '09:40', '10:20'].map((time) => ({ eta: `2027-03-10T${time}:00Z` }));

    expect(detectSequence(...versions)).toMatchObject([[], [{ previousEta: versions[0].eta }]]);
  });

  test('an ETA for a new location is not a move', () => {
    const atHub = { eta: '2027-03-01T09:00:00Z', etaLocation: { name: 'Singapore' } };

    expect(detectSequence(atHub, { eta: '2027-03-25T09:00:00Z' })).toEqual([[]]);
  });

  test('a move is detected across an answer with only the ETA of a hub', () => {
    const [firstSeenEta, eta] = ['2027-03-25T09:00:00Z', '2027-04-01T09:00:00Z'];
    const atHub = { eta: '2027-03-01T09:00:00Z', etaLocation: { name: 'Singapore' } };

    expect(detectSequence({ eta: firstSeenEta }, atHub, { eta })).toMatchObject([
      [],
      [{ firstSeenEta, eta }],
    ]);
  });

  test('a move is detected across an answer without an ETA', () => {
    const versions = ['2027-03-10T09:00:00Z', undefined, '2027-03-14T09:00:00Z'].map((eta) => ({
      eta,
    }));

    expect(detectSequence(...versions)).toMatchObject([[], [{ kind: 'ETA_MOVED' }]]);
  });

  test('the actual arrival is not a move', () => {
    const arrived = { eta: '2027-03-10T15:00:00Z', legsDone: 1 };

    expect(detectSequence({ eta: '2027-03-10T09:00:00Z' }, arrived)).toEqual([[]]);
  });
});

describe('vessel', () => {
  const ROLLED_DEPARTURE = { ...PLANNED_DEPARTURE, vessel: 'Pacific Auk' };
  const EXPECTED_ROLL = {
    kind: 'VESSEL_ROLLED',
    location: 'Shanghai',
    vessel: 'Pacific Auk',
    previousVessel: 'Coral Tern',
  };

  test('another vessel from the same port is a roll', () => {
    const versions = [createVersion([PLANNED_DEPARTURE]), createVersion([ROLLED_DEPARTURE])];

    expect(detectSequence(...versions)).toEqual([[EXPECTED_ROLL]]);
  });

  test('one rolled container of two is a roll', () => {
    const before = createVersion([PLANNED_DEPARTURE], [PLANNED_DEPARTURE]);
    const after = createVersion([PLANNED_DEPARTURE], [ROLLED_DEPARTURE]);

    expect(detectSequence(before, after)).toEqual([[EXPECTED_ROLL]]);
  });

  test('the connecting vessel at a hub is not a roll', () => {
    const after = createVersion([{ ...ROLLED_DEPARTURE, locode: 'SGSIN' }, PLANNED_DEPARTURE]);

    expect(detectSequence(createVersion([PLANNED_DEPARTURE]), after)).toEqual([[]]);
  });

  test('the same name in another case is not a roll', () => {
    const after = createVersion([{ ...PLANNED_DEPARTURE, vessel: 'CORAL TERN' }]);

    expect(detectSequence(createVersion([PLANNED_DEPARTURE]), after)).toEqual([[]]);
  });
});

describe('milestones', () => {
  test('of several new events, the latest is reported', () => {
    const versions = [createVersion([DEPARTURE]), createVersion([DISCHARGE, ARRIVAL, DEPARTURE])];

    expect(detectSequence(...versions)).toMatchObject([[{ description: 'Discharged' }]]);
  });

  test('a corrected time is not a new milestone', () => {
    const corrected = { ...DEPARTURE, time: '2027-02-01T13:00:00+08:00' };

    expect(detectSequence(createVersion([DEPARTURE]), createVersion([corrected]))).toEqual([[]]);
  });

  test('an event that is fed after a later one is not reported', () => {
    const versions = [createVersion([DISCHARGE]), createVersion([DISCHARGE, DEPARTURE])];

    expect(detectSequence(...versions)).toEqual([[]]);
  });

  test('only the first and the last container to reach a milestone are reported', () => {
    const changes = detectSequence(
      createVersion([], [], []),
      createVersion([DISCHARGE], [], []),
      createVersion([DISCHARGE], [DISCHARGE], []),
      createVersion([DISCHARGE], [DISCHARGE], [DISCHARGE]),
    );

    expect(changes).toMatchObject([[{ reachedCount: 1 }], [], [{ reachedCount: 3 }]]);
  });
});

test('a repeated answer never yields a change', () => {
  const eventArbitrary = fc.record({
    code: fc.constantFrom('LOAD', 'DEPA', 'DISC'),
    locode: fc.constantFrom('CNSHA', 'SGSIN', undefined),
    vessel: fc.constantFrom('Coral Tern', 'Pacific Auk', undefined),
    isActual: fc.boolean(),
  });
  const versionArbitrary = fc
    .tuple(fc.array(fc.array(eventArbitrary)), fc.nat())
    .map(([timelines, etaMs]) => ({
      ...createVersion(...timelines),
      eta: new Date(etaMs).toISOString(),
    }));
  fc.assert(
    fc.property(versionArbitrary, versionArbitrary, (first, second) => {
      expect(detectSequence(first, second, second)[1]).toEqual([]);
    }),
    { seed: 1 },
  );
});
