import { expect, test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openSection('Settings');
  await app.tapButton('Shop details');
});

test("messages end with the shop's name and phone", async ({ app }) => {
  await app.fillForm({ 'Shop name': 'Corner Repairs', 'Shop phone': '415 555 0100' });
  await app.saveForm();
  await app.openRepair('R-0042');
  await app.tapButton('Message');

  await expect(app.getField('Message')).toHaveValue(/\nCorner Repairs, 415 555 0100$/);
});

test('shop details are included in the export', async ({ app }) => {
  await app.fillForm({
    'Shop name': 'Corner Repairs',
    'Shop phone': '415 555 0100',
    Terms: 'Cash only.',
  });
  await app.saveForm();

  const { settings } = await app.exportBackup();
  expect(settings).toMatchObject({
    shopName: 'Corner Repairs',
    shopPhone: '415 555 0100',
    shopTerms: 'Cash only.',
  });
});

test('the next ticket number can be raised', async ({ app }) => {
  await app.fillForm({ 'Next ticket number': '500' });
  await app.saveForm();
  await app.openSection('Repairs');
  await app.addRepair();

  await expect(app.getByRole('heading', 'R-0500')).toBeVisible();
});

test('the next ticket number cannot be lowered', async ({ app }) => {
  await app.fillForm({ 'Next ticket number': '44' });
  await app.tapButton('Save');

  await expect(app.getByText('Enter 45 or higher. Ticket numbers are never reused.')).toBeVisible();
});
