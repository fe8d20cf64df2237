import { setDiskFull } from '../support/storage';
import { expect, test } from '../support/test';
import { getPurchaseDate, VALID_IMEI } from '../support/testData';

test.describe('a new warranty', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('?data=empty');
    await app.tapButton('Add warranty');
    await app.fillForm({ 'Product name': 'Kettle', 'Purchase date': getPurchaseDate(10) });
  });

  test('keeps its IMEI when the category goes from Phone to Tool to Phone', async ({ app }) => {
    await app.fillForm({ Category: 'Phone', 'IMEI 1': VALID_IMEI });
    await app.fillForm({ Category: 'Tool' });
    await expect(app.getField('IMEI 1')).toHaveCount(0);

    await app.fillForm({ Category: 'Phone' });
    await expect(app.getField('IMEI 1')).toHaveValue(VALID_IMEI);
  });

  test('keeps the leading zeros of its serial number', async ({ app }) => {
    await app.fillForm({ 'Serial number': '000123450001' });
    await app.saveForm();

    await expect(app.getByText('000123450001')).toBeVisible();
  });

  test('survives a restart', async ({ app }) => {
    await app.saveForm();
    await app.restartApp();

    await expect(app.warrantyCards).toHaveAccessibleName(
      'Kettle, Other, Expiring soon, Ends 17 Jan 2027, 10 days left',
    );
  });

  test('is rejected with a period over 10 years, and that field gets focus', async ({ app }) => {
    await app.fillForm({ 'Warranty period': '11' });
    await app.tapButton('Save');

    await expect(app.getByText('Use at most 120 months or 10 years')).toBeInViewport();
    await expect(app.getField('Warranty period')).toBeFocused();
  });

  test('keeps its input after a failed save, and a retry stores one record', async ({
    app,
    page,
  }) => {
    await setDiskFull(page, true);
    await app.tapButton('Save');
    await expect(app.getByText("Couldn't save. Try again")).toBeVisible();
    await expect(app.getField('Product name')).toHaveValue('Kettle');
    await expect(app.getField('Purchase date')).toHaveValue(getPurchaseDate(10));

    await setDiskFull(page, false);
    await app.saveForm();
    await app.restartApp();
    await expect(app.getByRole('radio', 'All, 1')).toBeVisible();
  });

  for (const buttonName of ['Cancel', 'Close']) {
    test(`asks for confirmation on ${buttonName}, and Keep editing keeps the input`, async ({
      app,
    }) => {
      await app.tapButton(buttonName);
      await expect(app.dialog).toContainText('Discard changes?');

      await app.closeDialog('Keep editing');
      await expect(app.getField('Product name')).toHaveValue('Kettle');
    });
  }

  test('asks for confirmation before the permanent drawer navigates away', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await app.tapButton('Settings');
    await expect(app.dialog).toContainText('Discard changes?');

    await app.closeDialog('Discard');
    await expect(app.getByRole('heading', 'Settings')).toBeVisible();
  });

  test('is not stored after Discard', async ({ app }) => {
    await app.tapButton('Cancel');
    await app.closeDialog('Discard');

    await expect(app.getByText('No warranties yet')).toBeVisible();
  });
});

test.describe('an existing warranty', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.openWarranty('Pixel 9 Pro');
    await app.tapButton('Edit');
  });

  test('closes without confirmation when nothing changed', async ({ app }) => {
    await app.tapButton('Cancel');

    await expect(app.getByRole('heading', 'Pixel 9 Pro')).toBeVisible();
  });

  test('warns before a save drops its IMEIs', async ({ app }) => {
    await app.fillForm({ Category: 'Tool' });
    await expect(app.getByText('Saving will remove the IMEI numbers')).toBeInViewport();

    await app.saveForm();
    await expect(app.getByText('SN-88A')).toBeVisible();
    await expect(app.getByText('IMEI 1')).toHaveCount(0);
  });

  test('shows its edit in the list after going back', async ({ app }) => {
    await app.fillForm({ 'Product name': 'Work phone' });
    await app.saveForm();
    await app.tapButton('Back');

    await expect(app.warrantyCards.filter({ hasText: 'Work phone' })).toBeVisible();
    await expect(app.warrantyCards.filter({ hasText: 'Pixel 9 Pro' })).toHaveCount(0);
  });
});
