import type { Page } from '@playwright/test';

import { waitForAnimations } from '../support/animations';
import { SCENE_SEQUENCES } from '../support/scenes';
import { expect, test } from '../support/test';

const MIN_TOUCH_TARGET = 44;
const CONTROL_SELECTOR =
  'button, a, input, textarea, select, [role=button], [role=radio], [role=tab], [role=switch]';

/** Excludes hidden screens and the closed drawer. */
function getShownElements(page: Page, selector: string) {
  return page
    .locator(selector)
    .and(page.locator(':not([inert], [inert] *)'))
    .filter({ visible: true });
}

/** Lists text and controls that extend sideways past the viewport or one of their ancestors. */
function findHorizontalOverflows(page: Page) {
  return getShownElements(page, `[dir=auto], ${CONTROL_SELECTOR}`).evaluateAll((elements) => {
    const roundingTolerance = 1;
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflowX === 'visible') continue;
          const clip = parent.getBoundingClientRect();
          if (Math.max(clip.left - left, right - clip.right) > roundingTolerance) return true;
        }
        return false;
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

function findSmallControls(page: Page) {
  return getShownElements(page, CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
        ),
    MIN_TOUCH_TARGET,
  );
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [sequenceName, runSequence] of Object.entries(SCENE_SEQUENCES)) {
  test(`the ${sequenceName} scenes fit 320 points and keep 44-point controls`, async ({
    app,
    page,
  }) => {
    await runSequence(app, async (sceneName) => {
      await waitForAnimations(page);
      expect.soft(await findHorizontalOverflows(page), `overflow in ${sceneName}`).toEqual([]);
      expect.soft(await findSmallControls(page), `small controls in ${sceneName}`).toEqual([]);
    });
  });
}
