import type { AppDriver, BackupFile } from '../support/AppDriver';
import { setDiskFull } from '../support/storage';
import { expect, test } from '../support/test';
import { TODAY } from '../support/testData';

/** Blanks the fields that a round trip does not have to preserve. */
function normalizeBackup(backup: BackupFile): BackupFile {
  return {
    ...backup,
    exportedAt: '',
    warranties: backup.warranties.map((warranty) => ({ ...warranty, notificationIds: [] })),
  };
}

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.openSection('Settings');
});

test('export, Delete all and import restore identical records and settings', async ({ app }) => {
  await app.getByRole('radio', 'Dark').click();
  await expect(app.getByRole('radio', 'Dark')).toBeChecked();
  const { text } = await app.exportFile();

  await app.deleteAllData();
  expect(await app.exportBackup()).toMatchObject({
    settings: { theme: 'system' },
    warranties: [],
    repairJobs: [],
    stageEvents: [],
  });

  await app.importFile(text);
  await expect(app.dialog).toContainText('Added 9 warranties and 7 repair jobs.');
  await app.closeDialog('Done');
  expect(normalizeBackup(await app.exportBackup())).toEqual(normalizeBackup(JSON.parse(text)));
});

test('Delete all stays disabled until DELETE is typed', async ({ app }) => {
  await app.tapButton('Delete all data');
  await app.getField('Type DELETE to confirm').fill('DELET');
  await expect(app.getButton('Delete all')).toBeDisabled();

  await app.getField('Type DELETE to confirm').fill('DELETE');
  await expect(app.getButton('Delete all')).toBeEnabled();
});

test('a full disk fails a save but still exports', async ({ app, page }) => {
  await setDiskFull(page, true);
  await app.getByRole('radio', 'Dark').click();
  await expect(app.getByText("Couldn't save. Try again")).toBeVisible();

  const { name, text } = await app.exportFile();
  const { warranties, repairJobs } = JSON.parse(text);
  expect(name).toBe(`covermend-${TODAY}.json`);
  expect(warranties).toHaveLength(9);
  expect(repairJobs).toHaveLength(7);
});

test('a rejected import names the record and the field', async ({ app }) => {
  const backup = await app.exportBackup();
  await app.importFile({
    ...backup,
    warranties: [{ ...backup.warranties[0], periodValue: '90 days' }],
  });

  await expect(app.dialog).toContainText(/This file can't be imported.*Pixel 9 Pro.*periodValue/);
});

test.describe('importing one changed and one new warranty', () => {
  test.beforeEach(async ({ app }) => {
    const backup = await app.exportBackup();
    const pixel = backup.warranties.find(({ productName }) => productName === 'Pixel 9 Pro');
    await app.importFile({
      ...backup,
      warranties: [
        { ...pixel, productName: 'Pixel changed' },
        { ...pixel, id: 'new-id', productName: 'Pixel new' },
      ],
      repairJobs: [],
      stageEvents: [],
    });
    await expect(app.dialog).toContainText('This phone already has 1 warranty from this file.');
  });

  async function exportPixelNames(app: AppDriver) {
    const { warranties } = await app.exportBackup();
    return warranties
      .map(({ productName }) => productName)
      .filter((name) => name.startsWith('Pixel'));
  }

  test('Replace takes both from the file', async ({ app }) => {
    await app.tapButton('Replace');
    await app.closeDialog('Done');

    expect(await exportPixelNames(app)).toEqual(['Pixel changed', 'Pixel new']);
  });

  test('Keep mine adds only the new one', async ({ app }) => {
    await app.tapButton('Keep mine');
    await app.closeDialog('Done');

    expect(await exportPixelNames(app)).toEqual(['Pixel 9 Pro', 'Pixel new']);
  });

  test('Cancel changes nothing', async ({ app }) => {
    await app.closeDialog('Cancel');

    expect(await exportPixelNames(app)).toEqual(['Pixel 9 Pro']);
  });
});
