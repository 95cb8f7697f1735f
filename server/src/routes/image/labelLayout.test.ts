import fc from 'fast-check';
import { LABEL_HEIGHT } from './labelCandidates';
import { measureLabelWidth } from './labelFont';
import { placeLabels } from './labelLayout';
import { MAP_HEIGHT, MAP_WIDTH } from './mapStyle';

function getBox({ center: [x, y], width }) {
  return {
    left: x - width / 2,
    right: x + width / 2,
    top: y - LABEL_HEIGHT / 2,
    bottom: y + LABEL_HEIGHT / 2,
  };
}

function areOverlapping(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function getDistanceToBox([x, y], { left, right, top, bottom }) {
  return Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
}

let layouts;

beforeAll(async () => {
  const port = fc.tuple(fc.integer({ min: 280, max: 350 }), fc.integer({ min: 200, max: 260 }));
  const labels = fc.array(
    fc.record({ text: fc.constant('Port'), width: fc.integer({ min: 20, max: 90 }), port }),
  );
  const inputs = fc.sample(labels, { seed: 1, numRuns: 100 });
  layouts = await Promise.all(inputs.map((input) => placeLabels(input, [])));
});

test('labels never overlap', () => {
  for (const labels of layouts) {
    const boxes = labels.map(getBox);
    for (const box of boxes) {
      expect(boxes.filter((other) => areOverlapping(box, other))).toEqual([box]);
    }
  }
});

test('labels stay inside the map', () => {
  for (const labels of layouts) {
    for (const { right, bottom } of labels.map(getBox)) {
      expect(right).toBeLessThanOrEqual(MAP_WIDTH);
      expect(bottom).toBeLessThanOrEqual(MAP_HEIGHT);
    }
  }
});

test('a label without a leader line is nearest to its own port', () => {
  for (const labels of layouts) {
    for (const label of labels.filter(({ leader }) => leader.length === 0)) {
      const distances = labels.map(({ port }) => getDistanceToBox(port, getBox(label)));
      expect(getDistanceToBox(label.port, getBox(label))).toBe(Math.min(...distances));
    }
  }
});

test('six ports a few points apart all get a label', async () => {
  const labels = Array.from({ length: 6 }, (_, index) => ({
    text: 'Bremerhaven',
    width: 60,
    port: [60 + index * 3, 70 - index],
  }));

  expect(await placeLabels(labels, [])).toHaveLength(6);
});

test('a label avoids the side on which the path leaves its port', async () => {
  const eastboundPath = Array.from({ length: 40 }, (_, index) => [180 + index * 2, 100]);

  const [label] = await placeLabels(
    [{ text: 'Busan', width: 30, port: [180, 100] }],
    eastboundPath,
  );

  expect(getBox(label).right).toBeLessThan(180);
});

test('text has glyphs without system fonts', () => {
  expect(measureLabelWidth('Gdańsk')).toBeGreaterThan(30);
});
