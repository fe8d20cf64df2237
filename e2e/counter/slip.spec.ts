import type { Buffer } from 'node:buffer';

import type { AppDriver } from '../support/AppDriver';
import { LONGEST_BACKUP } from '../support/longest';
import { expect, test } from '../support/test';
import { SPECIAL_CHARACTER_TEXT } from '../support/testData';

/** Returns the tab that the printer stand-in opens. */
async function printSlip(app: AppDriver) {
  await app.tapButton('Print slip');
  const popupPromise = app.page.waitForEvent('popup');
  await app.tapButton('Print');
  const slip = await popupPromise;
  await slip.getByText('Customer signature').waitFor();
  return slip;
}

function countPdfPages(pdf: Buffer) {
  // Chromium writes one uncompressed `/Type /Page` object per page.
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('the slip shows the ticket and the job', async ({ app }) => {
  await app.openApp();
  await app.openRepair('R-0042');
  const slip = await printSlip(app);

  await expect(slip.getByRole('banner')).toHaveText(/Repair intake slip\s*TicketR-0042/);
  await expect(slip.getByRole('definition')).toHaveText([
    'Dana Example',
    '(415) 555-0132',
    'Pixel 9 Pro GR83Y',
    'SN-88A',
    "Won't charge unless the cable is bent",
    '4 Jan 2027',
    '$85.00',
  ]);
});

test("the slip shows the shop's name, phone and terms", async ({ app }) => {
  await app.openApp();
  await app.openSection('Settings');
  await app.tapButton('Shop details');
  await app.fillForm({
    'Shop name': 'Corner Repairs',
    'Shop phone': '415 555 0100',
    Terms: 'Collect within 90 days.',
  });
  await app.saveForm();
  await app.openRepair('R-0042');
  const slip = await printSlip(app);

  await expect(slip.getByRole('heading', { level: 1 })).toHaveText('Corner Repairs');
  await expect(slip.getByText('415 555 0100')).toBeVisible();
  await expect(slip.getByText('Collect within 90 days.')).toBeVisible();
});

test('job notes and history notes never appear on the slip', async ({ app }) => {
  await app.openApp('?data=empty');
  await app.openSection('Repairs');
  await app.addRepair({ Notes: 'Confidential job note' });
  await app.moveStage('Advance stage', 'Confidential history note');
  const slip = await printSlip(app);

  expect(await slip.content()).not.toContain('Confidential');
});

test('special characters in a name and a fault appear literally', async ({ app }) => {
  await app.openApp('?data=empty');
  await app.openSection('Repairs');
  await app.addRepair({
    'Customer name': SPECIAL_CHARACTER_TEXT,
    'Reported fault': SPECIAL_CHARACTER_TEXT,
  });
  const slip = await printSlip(app);

  await expect(slip.getByText(SPECIAL_CHARACTER_TEXT, { exact: true })).toHaveCount(2);
  await expect(slip.locator('script')).toHaveCount(0);
});

test('the slip with the longest values is one page on A4 and on Letter', async ({ app }) => {
  await app.restoreBackup(LONGEST_BACKUP);
  await app.openRepair('R-999999999');
  const slip = await printSlip(app);

  for (const format of ['A4', 'Letter']) {
    const pdf = await slip.pdf({ format, path: test.info().outputPath(`${format}.pdf`) });
    expect(countPdfPages(pdf), `page count on ${format}`).toBe(1);
  }
});

test.describe('in the dark theme', () => {
  test.use({ colorScheme: 'dark' });

  test('the slip is black on white', async ({ app }) => {
    await app.openApp();
    await app.openRepair('R-0042');
    const slip = await printSlip(app);

    await expect(slip.locator('body')).toHaveCSS('color', 'rgb(0, 0, 0)');
    await expect(slip.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  });
});
