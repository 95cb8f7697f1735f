import {
  createActual,
  createEstimate,
  createPlan,
  deriveContainer,
  getDayTime,
  NEWER,
} from '../../../test/support/trackingEvents';

function getEta(...arrivals: ReturnType<typeof createActual>[]) {
  return deriveContainer([createActual('LOAD', 'CNSHA', 1), ...arrivals]).eta;
}

test('an actual beats a newer estimate', () => {
  expect(
    getEta(createActual('ARRI', 'DEHAM', 30), createEstimate('ARRI', 'DEHAM', 32, NEWER)),
  ).toBe(getDayTime(30));
});

test('an estimate beats a newer plan', () => {
  expect(getEta(createEstimate('ARRI', 'DEHAM', 30), createPlan('ARRI', 'DEHAM', 32, NEWER))).toBe(
    getDayTime(30),
  );
});

test('a newer estimate beats an older one that was imported later', () => {
  const older = createEstimate('ARRI', 'DEHAM', 32, { lastImportId: 2 });

  expect(getEta(createEstimate('ARRI', 'DEHAM', 30, NEWER), older)).toBe(getDayTime(30));
});

test('estimates of equal age go to the later import', () => {
  const laterImport = createEstimate('ARRI', 'DEHAM', 30, { lastImportId: 2 });

  expect(getEta(laterImport, createEstimate('ARRI', 'DEHAM', 32))).toBe(getDayTime(30));
});

test('a corrected actual replaces the first one', () => {
  const events = [createActual('GTIN', 'CNSHA', 1.5), createActual('GTIN', 'CNSHA', 1, NEWER)];

  expect(deriveContainer(events).events).toMatchObject([{ time: getDayTime(1) }]);
});

test('a second pass through the same gate days later is a separate event', () => {
  const events = [createActual('GTIN', 'CNSHA', 1), createActual('GTIN', 'CNSHA', 5)];

  expect(deriveContainer(events).events).toHaveLength(2);
});
