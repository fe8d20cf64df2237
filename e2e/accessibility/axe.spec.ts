import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { waitForAnimations } from '../support/animations';
import { SCENE_SEQUENCES } from '../support/scenes';
import { expect, test } from '../support/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function findViolations(page: Page) {
  // The default mode opens an extra tab per scan to support iframes, which the app does not have.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [sequenceName, runSequence] of Object.entries(SCENE_SEQUENCES)) {
      test(`the ${sequenceName} scenes have no WCAG 2.1 A or AA violation`, async ({
        app,
        page,
      }) => {
        await runSequence(app, async (sceneName) => {
          await waitForAnimations(page);
          expect.soft(await findViolations(page), sceneName).toEqual([]);
        });
      });
    }
  });
}
