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

function assertForAllLayouts(checkBoxes) {
  const port = fc.tuple(fc.integer({ min: 280, max: 350 }), fc.integer({ min: 200, max: 260 }));
  const labels = fc.array(
    fc.record({ text: fc.constant('Port'), width: fc.integer({ min: 20, max: 90 }), port }),
  );
  fc.assert(
    fc.property(labels, (input) => checkBoxes(placeLabels(input, []).map(getBox))),
    { seed: 1 },
  );
}

test('labels never overlap', () => {
  assertForAllLayouts((boxes) => {
    for (const box of boxes) {
      expect(boxes.filter((other) => areOverlapping(box, other))).toEqual([box]);
    }
  });
});

test('labels stay inside the map', () => {
  assertForAllLayouts((boxes) => {
    expect(boxes.filter(({ right, bottom }) => right > MAP_WIDTH || bottom > MAP_HEIGHT)).toEqual(
      [],
    );
  });
});

test('six ports a few points apart all get a label', () => {
  const labels = Array.from({ length: 6 }, (_, index) => ({
    text: 'Bremerhaven',
    width: 60,
    port: [60 + index * 3, 70 - index],
  }));

  expect(placeLabels(labels, [])).toHaveLength(6);
});

test('a label avoids the side on which the path leaves its port', () => {
  const eastboundPath = Array.from({ length: 40 }, (_, index) => [180 + index * 2, 100]);

  const [label] = placeLabels([{ text: 'Busan', width: 30, port: [180, 100] }], eastboundPath);

  expect(getBox(label).right).toBeLessThan(180);
});

test('text has glyphs without system fonts', () => {
  expect(measureLabelWidth('Gdańsk')).toBeGreaterThan(30);
});
