import { MAP_WIDTH } from './mapStyle';
import { createProjection } from './projection';

test('a Pacific route is centred on the Pacific, with Asia on the left', () => {
  const project = createProjection([
    { lat: 31, lng: 120 },
    { lat: 34, lng: -120 },
  ]);

  expect(project([180, 40])[0]).toBeCloseTo(MAP_WIDTH / 2);
  expect(project([120, 31])[0]).toBeLessThan(project([-120, 34])[0]);
});
