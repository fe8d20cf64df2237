import { readStorage, restartWithRoot } from '../support/storage';
import { expect, test } from '../support/test';

const NEWER_VERSION = { schemaVersion: 2 };
const DAMAGED_SETTINGS = { settings: null };

test.beforeEach(async ({ app }) => {
  await app.openApp();
});

for (const { cause, rootFields } of [
  { cause: 'a newer schema version', rootFields: NEWER_VERSION },
  { cause: 'damaged settings', rootFields: DAMAGED_SETTINGS },
]) {
  test(`with ${cause}, the recovery screen leaves stored data untouched`, async ({ app, page }) => {
    const expectedStorage = await restartWithRoot(page, rootFields);
    await expect(app.getByText("Couldn't open your records")).toBeVisible();

    await app.tapButton('Try again');
    await expect(app.getByText("They still won't open")).toBeVisible();
    await app.exportFile('Export what can be read');
    await app.tapButton('Start over');
    await app.closeDialog('Cancel');

    expect(await readStorage(page)).toEqual(expectedStorage);
  });
}

test('the recovery export restores every record after Start over', async ({ app, page }) => {
  await restartWithRoot(page, DAMAGED_SETTINGS);
  const { text } = await app.exportFile('Export what can be read');
  await app.tapButton('Start over');
  await app.getField('Type DELETE to confirm').fill('DELETE');
  await app.closeDialog('Delete all');
  await expect(app.getByText('No warranties yet')).toBeVisible();

  await app.importFile(text, 'Restore a backup');
  await expect(app.dialog).toContainText('Added 9 warranties and 7 repair jobs.');
});
