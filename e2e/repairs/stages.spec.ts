import { setDiskFull } from '../support/storage';
import { expect, test } from '../support/test';

const RECEIVED_TICKET = 'R-0044';
const DELIVERED_TICKET = 'R-0041';

test.beforeEach(async ({ app }) => {
  await app.openApp();
});

test('a job at Received does not offer Step back', async ({ app }) => {
  await app.openRepair(RECEIVED_TICKET);

  await expect(app.getButton('Advance stage')).toBeVisible();
  await expect(app.getButton('Step back')).toHaveCount(0);
});

test('a job at Delivered does not offer Advance stage', async ({ app }) => {
  await app.openRepair(DELIVERED_TICKET);

  await expect(app.getButton('Step back')).toBeVisible();
  await expect(app.getButton('Advance stage')).toHaveCount(0);
});

test('a step back is marked in the history, with its note', async ({ app }) => {
  await app.openRepair(DELIVERED_TICKET);
  await app.moveStage('Step back', 'Drains overnight');

  await expect(app.historyEntries.first()).toHaveText(
    /Stepped back to Repairing.*Drains overnight/,
  );
});

test('a moved job is listed and counted under its new stage tab', async ({ app }) => {
  await app.openRepair(RECEIVED_TICKET);
  await app.moveStage('Advance stage');
  await app.tapButton('Back');
  await app.getByRole('tab', 'Inspection, 2').click();

  await expect(app.repairCards).toHaveCount(2);
  await expect(app.repairCards.filter({ hasText: RECEIVED_TICKET })).toContainText('Inspection');
});

test('a failed write keeps the sheet and its note for a retry', async ({ app, page }) => {
  await app.openRepair(RECEIVED_TICKET);
  await app.tapButton('Advance stage');
  await app.getField('Note').fill('Glass only');
  await setDiskFull(page, true);
  await app.tapButton('Move to Inspection');
  await expect(app.dialog).toContainText("Couldn't save. Try again");
  await expect(app.getField('Note')).toHaveValue('Glass only');

  await setDiskFull(page, false);
  await app.closeDialog('Move to Inspection');
  await expect(app.historyEntries).toHaveText([/Inspection.*Glass only/, /Received/]);
});

test.describe('Escape on a sheet with a typed note', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openRepair(RECEIVED_TICKET);
    await app.tapButton('Advance stage');
    await app.getField('Note').fill('Glass only');
    await page.keyboard.press('Escape');
  });

  test('keeps the note after "Keep editing"', async ({ app }) => {
    await app.tapButton('Keep editing');
    await app.closeDialog('Move to Inspection');

    await expect(app.historyEntries.first()).toContainText('Glass only');
  });

  test('closes the sheet without a move after "Discard"', async ({ app }) => {
    await app.closeDialog('Discard');

    await expect(app.historyEntries).toHaveText([/Received/]);
  });
});
