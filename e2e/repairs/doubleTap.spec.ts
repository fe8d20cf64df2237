import type { Locator } from '@playwright/test';

import { expect, test } from '../support/test';
import { REQUIRED_REPAIR_FIELDS, TODAY } from '../support/testData';

// With motion the second tap hits the closing sheet. Without it, the tap can hit the screen below.
for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`with reduced motion set to ${reducedMotion}`, () => {
    test.use({ reducedMotion });

    test.beforeEach(async ({ app }) => {
      await app.openApp('?data=empty');
      await app.openSection('Repairs');
    });

    test('a double tap on Save creates one job', async ({ app }) => {
      await app.tapButton('Add repair');
      await app.fillForm(REQUIRED_REPAIR_FIELDS);
      await app.getButton('Save').dblclick();
      await expect(app.getByRole('heading', 'R-0001')).toBeVisible();

      await app.openSection('Settings');
      const { repairJobs, settings } = await app.exportBackup();
      expect(repairJobs).toHaveLength(1);
      expect(settings.nextTicketSeq).toBe(2);
    });

    test("a double tap on the sheet's button moves one stage", async ({ app }) => {
      await app.addRepair();
      await app.tapButton('Advance stage');
      await app.getButton('Move to Inspection').dblclick();

      await expect(app.dialog).toHaveCount(0);
      await expect(app.historyEntries).toHaveText([/Inspection/, /Received/]);
    });
  });
}

test.describe('the second tap of a double tap', () => {
  /** Taps `button` twice with the clock paused. The second tap follows the mount of `revealed`. */
  async function tapTwice(button: Locator, revealed: Locator) {
    const page = button.page();
    await button.hover();
    await page.clock.pauseAt(`${TODAY}T15:30:00Z`);
    await page.mouse.down();
    await page.mouse.up();
    await revealed.waitFor({ state: 'attached' });
    await page.clock.runFor(200);
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.resume();
  }

  test('does not confirm the stage sheet that the first tap opened', async ({ app }) => {
    await app.openApp();
    await app.openRepair('R-0044');

    await tapTwice(app.getButton('Advance stage'), app.getButton('Move to Inspection'));
    await app.closeDialog('Cancel');

    await expect(app.historyEntries).toHaveText([/Received/]);
  });

  test('does not submit the form that the first tap opened', async ({ app }) => {
    await app.openApp();

    await tapTwice(app.getButton('Add warranty'), app.getButton('Save'));
    await app.getButton('Save').hover();

    await expect(app.getByRole('alert')).toHaveCount(0);
  });
});
