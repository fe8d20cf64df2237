import { expect, test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openSection('Repairs');
});

test.describe('a returning customer', () => {
  test('is logged with three letters, the item and two taps', async ({ app, page }) => {
    await app.tapButton('Add repair');
    await expect(app.getField('Customer name')).toBeFocused();

    await page.keyboard.type('dan');
    await app.tapButton(/^Dana Example/);
    await page.keyboard.type('Toaster');
    await app.tapButton('Save');

    await expect(app.getByRole('heading', 'Toaster')).toBeVisible();
    await expect(app.getByText('Dana Example')).toBeVisible();
    await expect(app.getByText('(415) 555-0132')).toBeVisible();
  });

  test('stays a separate suggestion from someone with the same phone', async ({ app }) => {
    await app.addRepair({ 'Customer name': 'Sam Example', 'Customer phone': '415 555 0132' });
    await app.tapButton('Back');
    await app.tapButton('Add repair');
    await app.fillForm({ 'Customer phone': '0132' });

    await expect(app.getButton(/555-0132/)).toHaveText([/Sam Example/, /Dana Example/]);
  });

  test('has earlier jobs that open from the detail', async ({ app }) => {
    await app.repairCards.filter({ hasText: 'R-0042' }).click();
    await app.tapButton('2 earlier jobs');
    await expect(app.repairCards).toHaveText([/R-0039/, /R-0038/]);

    await app.repairCards.first().click();
    await expect(app.getByRole('heading', 'R-0039')).toBeVisible();
  });
});

test.describe('a known device', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButton('Add repair');
  });

  test('is matched by a grouped IMEI and linked in one tap', async ({ app }) => {
    await app.fillForm({ 'Serial or IMEI': '49 015420 323751 8' });
    await app.tapButton('Link Pixel 9 Pro, Covered when received');

    await expect(app.getButton('Linked warranty')).toContainText('Pixel 9 Pro');
  });

  test('shows its cover on the received date', async ({ app }) => {
    await app.fillForm({ 'Serial or IMEI': '5012377' });
    await expect(app.getButton('Link WH-1000XM5, Not covered when received')).toBeVisible();

    await app.fillForm({ 'Received date': '2027-01-02' });
    await expect(app.getButton('Link WH-1000XM5, Covered when received')).toBeVisible();
  });

  test('names the ticket, date and fault of its earlier job', async ({ app }) => {
    await app.fillForm({ 'Serial or IMEI': 'sn 88a' });

    await expect(app.getButton(/In before as R-0042/)).toContainText(
      "4 Jan 2027 · Won't charge unless the cable is bent",
    );
  });
});
