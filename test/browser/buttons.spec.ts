import { DEMO_SHIPMENTS } from '../../dev/demo/shipments';
import { getButton } from './actions/common';
import { watchReference } from './actions/shipments';
import { expect, test } from './fixtures';

test('two buttons that fill a row have equal widths', async ({ page }) => {
  await watchReference(page, DEMO_SHIPMENTS.inDemurrage.booking);

  const unwatchBox = await getButton(page, 'Unwatch').boundingBox();
  const shareBox = await getButton(page, 'Share').boundingBox();

  expect(shareBox.y).toBe(unwatchBox.y);
  expect(shareBox.width).toBeCloseTo(unwatchBox.width, 0);
});
