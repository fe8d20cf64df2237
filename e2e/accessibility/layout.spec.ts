import type { Page } from '@playwright/test';

import { waitForAnimations } from '../support/animations';
import { SCENE_SEQUENCES } from '../support/scenes';
import { expect, test } from '../support/test';

const MIN_TOUCH_TARGET = 44;
// react-native-web sets this attribute on every `Text`.
const TEXT_SELECTOR = '[dir=auto]';
const CONTROL_SELECTOR =
  'button, a, input, textarea, select, [role=button], [role=radio], [role=tab], [role=switch]';

/** Excludes hidden screens and the closed drawer. */
function getShownElements(page: Page, selector: string) {
  return page
    .locator(selector)
    .and(page.locator(':not([inert], [inert] *)'))
    .filter({ visible: true });
}

/** Lists the text that leaves any of its containers, and the controls that one of them clips. */
function findHorizontalOverflows(page: Page) {
  return getShownElements(page, `${TEXT_SELECTOR}, ${CONTROL_SELECTOR}`).evaluateAll(
    (elements, textSelector) => {
      const roundingTolerance = 1;
      return elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          for (let parent = element.parentElement; parent; parent = parent.parentElement) {
            const { display, overflowX } = getComputedStyle(parent);
            if (display === 'contents') continue;
            // A control may use negative margins to enlarge its touch target.
            if (overflowX === 'visible' && !element.matches(textSelector)) continue;
            const bounds = parent.getBoundingClientRect();
            if (Math.max(bounds.left - left, right - bounds.right) > roundingTolerance) return true;
          }
          return false;
        })
        .map((element) => element.ariaLabel ?? element.textContent);
    },
    TEXT_SELECTOR,
  );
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
