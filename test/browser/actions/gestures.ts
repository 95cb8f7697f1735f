import type { Locator } from '@playwright/test';

const STEP_COUNT = 25;

/** Sends real touch events, one move per frame, starting at the centre of `locator`. */
export async function dragByTouch(locator: Locator, { dx = 0, dy = 0 }) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  const session = await page.context().newCDPSession(page);

  for (let step = 0; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + dx * progress, y: y + height / 2 + dy * progress }],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
