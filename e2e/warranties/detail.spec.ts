import { recordSharedTexts } from '../support/externalApps';
import { expect, test } from '../support/test';

const EXPECTED_CLAIM_TEXT = [
  'Product: Pixel 9 Pro',
  'Manufacturer: Google',
  'Model number: GR83Y',
  'IMEI 1: 490154203237518',
  'Serial number: SN-88A',
  'Purchased: 17 Jan 2026',
  'Warranty period: 1 year',
  'Covered through: 17 Jan 2027',
].join('\n');

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openWarranty('Pixel 9 Pro');
});

test('Copy IMEI 1 copies the digits without their grouping', async ({ app }) => {
  await app.tapButton('Copy IMEI 1');

  await expect(app.getByText('IMEI 1 copied')).toBeVisible();
  expect(await app.readClipboard()).toBe('490154203237518');
});

test('Copy serial number copies the serial number', async ({ app }) => {
  await app.tapButton('Copy serial number');

  await expect(app.getByText('Serial number copied')).toBeVisible();
  expect(await app.readClipboard()).toBe('SN-88A');
});

test('claim details go to the share sheet, without the notes', async ({ app, page }) => {
  const getSharedTexts = await recordSharedTexts(page);
  await app.tapButton('Share claim details');
  await app.tapButton('Share');

  await expect.poll(getSharedTexts).toEqual([EXPECTED_CLAIM_TEXT]);
});

test('claim details can be copied', async ({ app }) => {
  await app.tapButton('Share claim details');
  await app.closeDialog('Copy');

  expect(await app.readClipboard()).toBe(EXPECTED_CLAIM_TEXT);
});

test('Duplicate prefills the product, but no identifiers', async ({ app }) => {
  await app.tapButton('Duplicate');

  await expect(app.getByRole('heading', 'New warranty')).toBeVisible();
  await expect(app.getField('Product name')).toHaveValue('Pixel 9 Pro');
  await expect(app.getField('Model number')).toHaveValue('GR83Y');
  await expect(app.getField('Category')).toHaveValue('Phone');
  await expect(app.getField('IMEI 1')).toHaveValue('');
  await expect(app.getField('Serial number')).toHaveValue('');
});

test('a duplicate saves as a new record with the same period', async ({ app }) => {
  await app.tapButton('Back');
  await app.openWarranty('Cordless drill');
  await app.tapButton('Duplicate');
  await app.fillForm({ 'Purchase date': '2027-01-02' });
  await app.saveForm();
  await expect(app.getByText('6 months')).toBeVisible();

  await app.openSection('Warranties');
  await expect(app.warrantyCards.filter({ hasText: 'Cordless drill' })).toHaveCount(2);
});
