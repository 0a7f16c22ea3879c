import type { Point } from '@flatleaf/engine/model/plane';
import type { Locator, Page } from '@playwright/test';

/** Real touch input: each finger follows its own path, all of them in step. */
export async function touch(page: Page, ...paths: Point[][]): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  for (const step of paths[0].keys()) {
    await browser.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map((path, id) => ({ x: path[step].x, y: path[step].y, id })),
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await browser.detach();
}

export function sweep(from: Point, x: number, y: number, steps = 5): Point[] {
  return Array.from({ length: steps + 1 }, (_, i) => ({
    x: from.x + (x * i) / steps,
    y: from.y + (y * i) / steps,
  }));
}

/** Points of the screen, from fractions of an element. */
export async function pointsOn(element: Locator, fractions: Point[]): Promise<Point[]> {
  const box = (await element.boundingBox())!;
  return fractions.map(({ x, y }) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
}
