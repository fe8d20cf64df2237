import { expect, test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openRepair('R-0042');
});

test('a note shows on the card and leaves the time in stage unchanged', async ({ app }) => {
  await app.tapButton('Add note');
  await app.tapButton('Ready for pickup');
  await app.closeDialog('Save note');
  await app.tapButton('Back');

  await expect(app.repairCards.filter({ hasText: 'R-0042' })).toHaveText(
    /Repairing.*Ready for pickup.*1 day in stage/,
  );
});

test("a card drops the previous stage's note after a move", async ({ app }) => {
  await app.moveStage('Step back');
  await app.tapButton('Back');

  const card = app.repairCards.filter({ hasText: 'R-0042' });
  await expect(card).toContainText('Inspection');
  await expect(card).not.toContainText('New port fitted');
});

test('an empty note is rejected', async ({ app }) => {
  await app.tapButton('Add note');
  await app.tapButton('Save note');

  await expect(app.dialog).toContainText('Write a note, or tap one below.');
});
