import type { AppDriver } from '../support/AppDriver';
import { activateControl, typeIntoField } from '../support/keyboard';
import { expect, test } from '../support/test';

async function openSectionWithKeyboard(app: AppDriver, section: string) {
  await activateControl(app.getButton('Open menu'));
  await activateControl(app.getByRole('navigation').getByRole('button', { name: section }));
}

test.use({ reducedMotion: 'no-preference' });

test.beforeEach(async ({ app }) => {
  await app.openApp();
});

test('a warranty can be added with the keyboard', async ({ app }) => {
  await activateControl(app.getButton('Add warranty'));
  await typeIntoField(app.getField('Product name'), 'Jigsaw');
  await typeIntoField(app.getField('Category'), 'Tool');
  await typeIntoField(app.getField('Purchase date'), '12122026');
  await typeIntoField(app.getField('Warranty period'), '6');
  await activateControl(app.getByRole('radio', 'Months'), 'Space');
  await activateControl(app.getByRole('switch', 'Reminder'), 'Space');
  await activateControl(app.getButton('Save'));

  await expect(app.getByRole('heading', 'Jigsaw')).toBeVisible();
  await expect(app.getByRole('main')).toContainText(/Tool.*12 Jun 2027.*Off for this warranty/);
});

test('warranties can be filtered and opened with the keyboard', async ({ app }) => {
  await activateControl(app.getByRole('radio', /^Expired/), 'Space');
  await activateControl(app.getButton('Category'));
  await activateControl(app.getByRole('radio', 'Car part'), 'Space');
  await expect(app.dialog).toHaveCount(0);
  await activateControl(app.warrantyCards);

  await expect(app.getByRole('heading', 'Car battery')).toBeVisible();
});

test('a warranty can be deleted with the keyboard', async ({ app }) => {
  await activateControl(app.getButton(/^Cordless drill/));
  await activateControl(app.getButton('Delete'));
  await activateControl(app.dialog.getByRole('button', { name: 'Delete' }));

  await expect(app.getByRole('radio', 'All, 8')).toBeVisible();
});

test('a repair can be logged and advanced with the keyboard', async ({ app }) => {
  await openSectionWithKeyboard(app, 'Repairs');
  await activateControl(app.getButton('Add repair'));
  await typeIntoField(app.getField('Customer name'), 'Lee');
  await typeIntoField(app.getField('Customer phone'), '4155550101');
  await typeIntoField(app.getField('Item description'), 'Toaster');
  await activateControl(app.getButton('Save'));
  await activateControl(app.getButton('Advance stage'));
  await typeIntoField(app.getField('Note'), 'Fuse blown');
  await activateControl(app.getButton('Move to Inspection'));

  await expect(app.historyEntries).toHaveText([/Inspection.*Fuse blown/, /Received/]);
});

test('a search result can be opened with the keyboard', async ({ app }) => {
  await activateControl(app.getButton('Search'));
  await typeIntoField(app.searchBox, 'espresso');
  await activateControl(app.repairCards);

  await expect(app.getByRole('heading', 'R-0043')).toBeVisible();
});

test('the theme can be changed with the keyboard', async ({ app }) => {
  await openSectionWithKeyboard(app, 'Settings');
  await activateControl(app.getByRole('radio', 'Dark'), 'Space');

  await expect(app.getByRole('radio', 'Dark')).toBeChecked();
});

test('data can be exported with the keyboard', async ({ app, page }) => {
  await openSectionWithKeyboard(app, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await activateControl(app.getButton('Export data'));

  expect((await downloadPromise).suggestedFilename()).toMatch(/^covermend-.*\.json$/);
});
