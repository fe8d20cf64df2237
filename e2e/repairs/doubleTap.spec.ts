import { expect, test } from '../support/test';
import { REQUIRED_REPAIR_FIELDS } from '../support/testData';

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
