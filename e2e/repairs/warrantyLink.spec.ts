import { expect, test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp();
});

test('Start repair prefills the item, the serial number and the link', async ({ app }) => {
  await app.openWarranty('ThinkPad X1 Carbon');
  await app.tapButton('Start repair');

  await expect(app.getField('Item description')).toHaveValue('ThinkPad X1 Carbon 21KC');
  await expect(app.getField('Serial or IMEI')).toHaveValue('PF-4X92KD');
  await expect(app.getButton('Linked warranty')).toContainText('ThinkPad X1 Carbon');
});

test('a job started from a warranty is listed on that warranty', async ({ app }) => {
  await app.openWarranty('ThinkPad X1 Carbon');
  await app.tapButton('Start repair');
  await app.fillForm({ 'Customer name': 'Lee Sample', 'Customer phone': '415 555 0101' });
  await app.saveForm();
  await app.tapButton('Linked warranty, ThinkPad X1 Carbon, Covered when received');

  await expect(app.getByRole('heading', 'ThinkPad X1 Carbon')).toBeVisible();
  await expect(app.repairCards).toHaveText([/R-0045/]);
});

test('the picker links an expired warranty, and the job reads as not covered', async ({ app }) => {
  await app.openRepair('R-0044');
  await app.tapButton('Edit');
  await app.selectOption('Linked warranty', /^Car battery/, 'varta');
  await app.saveForm();

  await expect(
    app.getButton('Linked warranty, Car battery, Not covered when received'),
  ).toBeVisible();
});

test('deleting a linked warranty warns with the job count and clears the link', async ({ app }) => {
  await app.openWarranty('Pixel 9 Pro');
  await app.tapButton('Delete');
  await expect(app.dialog).toContainText('1 repair job will stay, but lose the link');
  await app.closeDialog('Delete');

  await app.openSection('Settings');
  const { repairJobs } = await app.exportBackup();
  expect(repairJobs).toContainEqual(
    expect.objectContaining({ ticketNo: 'R-0042', warrantyId: null }),
  );
});
