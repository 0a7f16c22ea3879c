import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sizes } from '../../apps/mobile/lib/theme/tokens';
import { expect, test } from './fixtures';
import { reach, TOURS } from './tours';

async function violations(page: Page, runOnly?: string[]) {
  // Legacy mode runs in the page itself; the default opens a second page for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const found = await axe.options({ runOnly, resultTypes: ['violations'] }).analyze();
  return found.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Runs in the page. Finds controls too small for a thumb, and whatever runs off the side. */
function misfits(target: number) {
  const roles = ['button', 'checkbox', 'radio', 'switch', 'slider', 'link'];
  const controls = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
  const inStrip = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
  const elements = document.querySelectorAll(
    `:is(${controls}, [dir]):not([aria-hidden=true], [aria-hidden=true] *)`,
  );
  const faults = [...elements].flatMap((element) => {
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (!element.checkVisibility({ visibilityProperty: true })) return [];
    // A mark has its true size. The page beneath takes the touches, with a margin around each mark.
    const isMark = element.matches('[aria-label="The page"] *');
    if (element.matches(controls) && !isMark && Math.round(Math.min(width, height)) < target)
      return `${name} is ${width}×${height}`;
    return (left < -1 || right > innerWidth + 1) && !inStrip(element) ? `${name} overflows` : [];
  });
  const { scrollWidth, clientWidth } = document.documentElement;
  return scrollWidth > clientWidth ? [...faults, 'the page scrolls sideways'] : faults;
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [tour, stops] of Object.entries(TOURS)) {
  test(`${tour}: each state is accessible in light and dark, and fits a small phone`, async ({
    page,
  }) => {
    test.slow();
    for (const [state, stop] of Object.entries(stops)) {
      await test.step(state, async () => {
        await page.emulateMedia({ colorScheme: 'light' });
        await reach(page, stop);
        await expect.poll(() => page.evaluate(misfits, sizes.target)).toEqual([]);
        await expect.poll(() => violations(page)).toEqual([]);
        await page.emulateMedia({ colorScheme: 'dark' });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await expect.poll(() => violations(page, ['color-contrast'])).toEqual([]);
      });
    }
  });
}
