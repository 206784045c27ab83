import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEPS = 12;

/** Real touch: each finger goes down at its first point, and lifts at its second. */
export async function touchDrag(page: Page, ...fingers: [Point, Point][]) {
  const session = await page.context().newCDPSession(page);
  const at = (share: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
  const frames = () =>
    page.evaluate(
      'new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))',
    );
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 0; step <= STEPS; step++) {
    await frames();
    const touchPoints = at(step / STEPS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await frames();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
