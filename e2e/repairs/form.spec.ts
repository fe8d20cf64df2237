import { setDiskFull } from '../support/storage';
import { expect, test } from '../support/test';
import { REQUIRED_REPAIR_FIELDS } from '../support/testData';

test.beforeEach(async ({ app }) => {
  await app.openApp('?data=empty');
  await app.openSection('Repairs');
});

test('a cost of 12,50 is read as 12.5', async ({ app }) => {
  await app.addRepair({ 'Estimated cost': '12,50' });

  await expect(app.getByText('$12.50')).toBeVisible();
});

test('an impossible phone number blocks the save and keeps the input', async ({ app }) => {
  await app.tapButton('Add repair');
  await app.fillForm({ ...REQUIRED_REPAIR_FIELDS, 'Customer phone': '12' });
  await app.tapButton('Save');

  await expect(app.getByText('Enter a valid phone number')).toBeVisible();
  await expect(app.getField('Customer phone')).toHaveValue('12');
});

test('a cancelled form uses no ticket number', async ({ app }) => {
  await app.tapButton('Add repair');
  await app.fillForm(REQUIRED_REPAIR_FIELDS);
  await app.tapButton('Cancel');
  await app.closeDialog('Discard');

  await app.addRepair();
  await expect(app.getByRole('heading', 'R-0001')).toBeVisible();
});

test('a failed save uses no ticket number', async ({ app, page }) => {
  await app.tapButton('Add repair');
  await app.fillForm(REQUIRED_REPAIR_FIELDS);
  await setDiskFull(page, true);
  await app.tapButton('Save');
  await expect(app.getByText("Couldn't save. Try again")).toBeVisible();

  await setDiskFull(page, false);
  await app.saveForm();
  await expect(app.getByRole('heading', 'R-0001')).toBeVisible();
});

test.describe('in Australia', () => {
  test.use({ locale: 'en-AU' });

  test.beforeEach(async ({ app }) => {
    await app.addRepair({ 'Customer phone': '0412 345 678' });
  });

  test('a local number is shown as typed and stored as E.164', async ({ app }) => {
    await expect(app.getByText('0412 345 678')).toBeVisible();

    await app.openSection('Settings');
    const { repairJobs } = await app.exportBackup();
    expect(repairJobs).toMatchObject([{ customerPhone: '+61412345678' }]);
  });

  test('the number survives an edit with Country set to the US', async ({ app }) => {
    await app.openSection('Settings');
    await app.selectOption('Country', /^United States,/, 'United States');
    await app.openRepair('R-0001');
    await app.tapButton('Edit');
    await expect(app.getField('Customer phone')).toHaveValue('+61 412 345 678');
    await app.fillForm({ 'Item description': 'Floor lamp' });
    await app.saveForm();

    await app.openSection('Settings');
    const { repairJobs } = await app.exportBackup();
    expect(repairJobs).toMatchObject([
      { itemDescription: 'Floor lamp', customerPhone: '+61412345678' },
    ]);
  });
});
