import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';
import { getPurchaseDate, INVALID_IMEI, TODAY, VALID_IMEI } from './support/testData';

const LIGHT_PAGE_COLOR = 'rgb(245, 245, 245)';
const DARK_PAGE_COLOR = 'rgb(0, 0, 0)';

async function addWarrantyOfEachStatus(app: AppDriver) {
  const daysLeftByProduct = { Kettle: 100, Drill: 10, Radio: -5 };
  for (const [productName, daysLeft] of Object.entries(daysLeftByProduct)) {
    await app.addWarranty(productName, daysLeft);
    await app.tapButton('Back');
  }
}

test.use({ reducedMotion: 'no-preference' });

test('check 1: a fresh install shows the empty states', async ({ app }) => {
  await app.openApp('?data=empty');
  await expect(app.getByText('No warranties yet')).toBeVisible();

  await app.openSection('Repairs');
  await expect(app.getByText('No repair jobs yet')).toBeVisible();

  await app.openSection('Alerts');
  await expect(app.getByText('All warranties are fine')).toBeVisible();
});

test('check 2: 31 Jan 2024 plus one month previews 29 Feb 2024', async ({ app }) => {
  await app.openApp('?data=empty');
  await app.tapButton('Add warranty');
  await app.fillForm({
    'Purchase date': '2024-01-31',
    'Warranty period': '1',
    'Counted in': 'Months',
  });

  await expect(app.getByTestId('cover-preview')).toContainText('29 Feb 2024');
});

test('check 3: chips show the status, and Alerts lists the two that need attention', async ({
  app,
}) => {
  await app.openApp('?data=empty');
  await addWarrantyOfEachStatus(app);
  await expect(app.warrantyCards.filter({ hasText: 'Kettle' })).toContainText('Active');
  await expect(app.warrantyCards.filter({ hasText: 'Drill' })).toContainText('Expiring soon');
  await expect(app.warrantyCards.filter({ hasText: 'Radio' })).toContainText('Expired');

  await app.openSection('Alerts');
  await expect(app.warrantyCards).toContainText(['Drill', 'Radio']);
  await expect(app.warrantyCards).toHaveCount(2);
});

test('check 4: a 7-day window makes the 10-day item Active and removes it from Alerts', async ({
  app,
}) => {
  await app.openApp('?data=empty');
  await addWarrantyOfEachStatus(app);
  await app.openSection('Settings');
  await app.getField('Expiring-soon window').fill('7');

  await app.openSection('Warranties');
  await expect(app.warrantyCards.filter({ hasText: 'Drill' })).toContainText('Active');
  await app.openSection('Alerts');
  await expect(app.warrantyCards).toHaveText([/Radio/]);
});

test('check 5: an IMEI saves only if it passes the Luhn check', async ({ app }) => {
  await app.openApp('?data=empty');
  await app.addWarranty('Pixel', 100, { Category: 'Phone', 'IMEI 1': VALID_IMEI });
  await expect(app.getByText('49 015420 323751 8')).toBeVisible();

  await app.tapButton('Edit');
  await app.fillForm({ 'IMEI 1': INVALID_IMEI });
  await app.tapButton('Save');
  await expect(app.getByText("This IMEI isn't valid")).toBeVisible();
  await expect(app.getField('IMEI 1')).toHaveAttribute('aria-invalid', 'true');
});

test('check 6: a new repair is R-0001 at Received, with a national phone number', async ({
  app,
}) => {
  await app.openApp('?data=empty');
  await app.openSection('Repairs');
  await app.addRepair({ 'Customer name': 'Dana Example', 'Customer phone': '4155550132' });

  await expect(app.getByRole('heading', 'R-0001')).toBeVisible();
  await expect(app.getByRole('listitem', /^Received, current stage/)).toBeVisible();
  await expect(app.getByText('(415) 555-0132')).toBeVisible();
});

test('check 7: three advances deliver a job, and a step back reopens it', async ({ app }) => {
  await app.openApp('?data=empty');
  await app.openSection('Repairs');
  await app.addRepair();
  await app.moveStage('Advance stage', 'Switch is worn');
  await app.moveStage('Advance stage', 'New switch fitted');
  await app.moveStage('Advance stage', 'Paid in cash');
  await expect(app.getByRole('listitem', /^Delivered, current stage/)).toBeVisible();
  await expect(app.historyEntries).toHaveText([
    /Delivered.*Paid in cash/,
    /Repairing.*New switch fitted/,
    /Inspection.*Switch is worn/,
    /Received/,
  ]);
  await app.openSection('Settings');
  expect((await app.exportBackup()).repairJobs).toMatchObject([
    { stage: 'Delivered', deliveredAt: expect.stringContaining(TODAY) },
  ]);

  await app.openRepair('R-0001');
  await app.moveStage('Step back');
  await expect(app.getByRole('listitem', /^Repairing, current stage/)).toBeVisible();
  await app.openSection('Settings');
  expect((await app.exportBackup()).repairJobs).toMatchObject([
    { stage: 'Repairing', deliveredAt: null },
  ]);
});

test('check 8: search finds a warranty by serial and a repair by customer', async ({ app }) => {
  await app.openApp('?data=empty');
  await app.addWarranty('Kettle', 100, { 'Serial number': 'SN-88A' });
  await app.openSection('Repairs');
  await app.addRepair({ 'Customer name': 'Dana Example' });
  await app.openSection('Search');

  await app.searchBox.fill('88a');
  await expect(app.warrantyCards).toHaveText([/Kettle/]);
  await expect(app.repairCards).toHaveCount(0);

  await app.searchBox.fill('dana');
  await expect(app.repairCards).toHaveText([/Dana Example/]);
  await expect(app.warrantyCards).toHaveCount(0);
});

test('check 9: saving schedules two reminders, and deleting cancels them', async ({ app }) => {
  await app.openApp('?data=empty');
  await app.addWarranty('Kettle', 40);
  await expect
    .poll(() => app.getPendingReminders())
    .toMatchObject([
      { date: new Date('2027-01-17T09:00Z') },
      { date: new Date('2027-02-16T09:00Z') },
    ]);

  await app.deleteRecord();
  await expect.poll(() => app.getPendingReminders()).toEqual([]);
});

test('check 10: with permission denied the warranty saves and Settings shows the hint', async ({
  app,
}) => {
  await app.openApp('?data=empty&permission=denied');
  await app.tapButton('Add warranty');
  await app.fillForm({ 'Product name': 'Kettle', 'Purchase date': getPurchaseDate(40) });
  await app.getByRole('switch', 'Reminder').uncheck();
  await app.getByRole('switch', 'Reminder').check();
  await app.saveForm();
  await expect(app.getByRole('heading', 'Kettle')).toBeVisible();

  await app.openSection('Settings');
  await expect(app.getByText('Notifications are off in system settings')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
  expect(await app.getPendingReminders()).toEqual([]);
});

test('check 11: Dark applies to every screen immediately and persists', async ({ app }) => {
  const screen = app.getByRole('main').locator('..');
  await app.openApp();
  await app.openSection('Settings');
  await expect(screen).toHaveCSS('background-color', LIGHT_PAGE_COLOR);

  await app.getByRole('radio', 'Dark').click();
  await expect(screen).toHaveCSS('background-color', DARK_PAGE_COLOR);
  for (const section of ['Warranties', 'Repairs', 'Alerts', 'Search'] as const) {
    await app.openSection(section);
    await expect(screen).toHaveCSS('background-color', DARK_PAGE_COLOR);
  }

  await app.restartApp();
  await expect(screen).toHaveCSS('background-color', DARK_PAGE_COLOR);
  await app.openSection('Settings');
  await expect(app.getByRole('radio', 'Dark')).toBeChecked();
});

test('check 12: a malformed file is rejected and the record counts stay', async ({ app }) => {
  await app.openApp();
  await app.openSection('Settings');
  await app.importFile('{ "schemaVersion": 1, "warranties": [');
  await expect(app.dialog).toContainText("This file can't be imported");
  await app.closeDialog('Close');

  await app.openSection('Warranties');
  await expect(app.getByRole('radio', 'All, 9')).toBeVisible();
  await app.openSection('Repairs');
  await expect(app.getByRole('tab', 'All, 7')).toBeVisible();
});
