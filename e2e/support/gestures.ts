import type { Page } from '@playwright/test';

type Spot = [x: number, y: number];

const STEPS = 8;

export async function drag(page: Page, from: Spot, to: Spot) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: STEPS });
  await page.mouse.up();
}

/** Two fingers part from 40 to 300 apart. */
export async function spread(page: Page, [x, y]: Spot) {
  const cdp = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    const touchPoints = [-1, 1].map((side) => ({ x: x + side * (20 + (130 * step) / STEPS), y }));
    await cdp.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
