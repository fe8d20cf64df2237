import type { AppDriver } from './AppDriver';
import { LONGEST_BACKUP } from './longest';
import { restartWithRoot, setDiskFull } from './storage';
import { getPurchaseDate, INVALID_IMEI } from './testData';

/** Drives the app through a series of scenes and awaits `onScene` at each. */
export type SceneSequence = (
  app: AppDriver,
  onScene: (sceneName: string) => Promise<void>,
) => Promise<void>;

/** Together these sequences cover every screen, sheet, dialog and state. */
export const SCENE_SEQUENCES: Record<string, SceneSequence> = {
  warranties: async (app, onScene) => {
    await app.openApp();
    await onScene('list');
    await app.tapButton(/^Sort by/);
    await onScene('sort');
    await app.getByRole('radio', /^Expiry date/).click();
    await app.tapButton('Category');
    await onScene('category');
    await app.getByRole('radio', 'Phone').click();
    await app.getByRole('radio', /^Expired/).click();
    await onScene('no filter results');
    await app.tapButton('Clear filters');
    await app.openWarranty('Pixel 9 Pro');
    await onScene('detail');
    await app.tapButton('Share claim details');
    await onScene('claim details');
    await app.closeDialog('Copy');
    await onScene('snackbar');
    await app.tapButton('Delete');
    await onScene('delete');
    await app.closeDialog('Cancel');
    await app.tapButton('Duplicate');
    await app.fillForm({ 'Purchase date': getPurchaseDate(10), 'IMEI 1': INVALID_IMEI });
    await app.tapButton('Save');
    await onScene('form with an error');
    await app.tapButton('Cancel');
    await onScene('discard');
    await app.closeDialog('Discard');
    await app.openSection('Alerts');
    await onScene('alerts');
    await app.openWarranty('WH-1000XM5');
    await onScene('expired detail');
  },

  repairs: async (app, onScene) => {
    await app.openApp();
    await app.openSection('Repairs');
    await onScene('list');
    await app.repairCards.filter({ hasText: 'R-0042' }).click();
    await onScene('detail');
    for (const buttonName of [
      'Advance stage',
      'Step back',
      'Message',
      'Print slip',
      'Delete',
      'Add note',
    ]) {
      await app.tapButton(buttonName);
      await onScene(buttonName);
      await app.page.keyboard.press('Escape');
      await app.dialog.waitFor({ state: 'detached' });
    }
    await app.tapButton('Add note');
    await app.tapButton('Waiting for part');
    await app.page.keyboard.press('Escape');
    await onScene('discard note');
    await app.closeDialog('Discard');
    await app.historyEntries.last().scrollIntoViewIfNeeded();
    await onScene('history');
    await app.tapButton('2 earlier jobs');
    await onScene('earlier jobs');
    await app.repairCards.first().click();
    await onScene('closed job');
    await app.openSection('Repairs');
    await app.tapButton('Add repair');
    await app.fillForm({ 'Customer name': 'Dan' });
    await onScene('returning customer');
    await app.tapButton(/^Dana Example/);
    await app.fillForm({ 'Serial or IMEI': 'sn 88a' });
    await onScene('known device');
    await app.tapButton('Linked warranty');
    await onScene('warranty picker');
    await app.closeDialog('Cancel');
    await app.fillForm({ 'Item description': 'Phone' });
    await setDiskFull(app.page, true);
    await app.tapButton('Save');
    await onScene('failed save');
  },

  shell: async (app, onScene) => {
    await app.openApp('?permission=denied');
    if (await app.getButton('Open menu').isVisible()) await app.tapButton('Open menu');
    await onScene('drawer');
    await app.page.getByTestId('drawer-search').click();
    await onScene('search');
    await app.searchBox.fill('88a');
    await app.repairCards.waitFor();
    await onScene('results');
    await app.searchBox.fill('zzz');
    await app.getByText('Nothing matches').waitFor();
    await onScene('no results');
    await app.openSection('Settings');
    const backup = await app.exportBackup();
    await app.importFile({
      ...backup,
      warranties: [{ ...backup.warranties[0], periodValue: '90 days' }],
    });
    await app.getButton('Close').waitFor();
    await onScene('import refused');
    await app.closeDialog('Close');
    await app.importFile(JSON.stringify(backup).replaceAll(backup.repairJobs[0]!.id, 'another'));
    await app.getButton('Replace').waitFor();
    await onScene('import conflict');
    await app.tapButton('Replace');
    await app.getButton('Done').waitFor();
    await onScene('import summary');
    await app.closeDialog('Done');
    await app.getByRole('heading', 'Appearance').scrollIntoViewIfNeeded();
    await onScene('settings');
    for (const buttonName of ['Country', 'Delete all data']) {
      await app.tapButton(buttonName);
      await onScene(buttonName);
      await app.closeDialog('Cancel');
    }
    await app.tapButton('Shop details');
    await onScene('shop details');
  },

  empty: async (app, onScene) => {
    await app.openApp('?data=empty');
    await onScene('warranties');
    await app.tapButton('Add warranty');
    await onScene('new warranty');
    await app.tapButton('Cancel');
    await app.openSection('Alerts');
    await onScene('alerts');
    await app.openSection('Repairs');
    await onScene('repairs');
    await app.tapButton('Add repair');
    await app.tapButton('Save');
    await onScene('repair form with errors');
  },

  recovery: async (app, onScene) => {
    await app.openApp();
    await app.openWarranty('Pixel 9 Pro');
    await app.repairCards.click();
    await app.tapButton(/^Linked warranty/);
    await app.deleteRecord();
    await app.tapButton('Back');
    await onScene('missing record');
    await restartWithRoot(app.page, { schemaVersion: 2 });
    await app.tapButton('Try again');
    await app.exportFile('Export what can be read');
    await onScene('recovery');
    await app.tapButton('Start over');
    await onScene('start over');
  },

  longest: async (app, onScene) => {
    await app.restoreBackup(LONGEST_BACKUP);
    await onScene('warranties');
    await app.warrantyCards.click();
    await onScene('warranty');
    await app.tapButton('Start repair');
    await app.getButton('Linked warranty').scrollIntoViewIfNeeded();
    await onScene('repair form');
    await app.tapButton('Cancel');
    await app.openSection('Repairs');
    await onScene('repairs');
    await app.repairCards.click();
    await onScene('repair');
    await app.getButton('Add note').scrollIntoViewIfNeeded();
    await onScene('repair history');
    await app.tapButton('Advance stage');
    await onScene('stage sheet');
    await app.closeDialog('Cancel');
    await app.openSection('Settings');
    await app.getButton('Shop details').scrollIntoViewIfNeeded();
    await onScene('settings');
  },

  large: async (app, onScene) => {
    await app.openApp('?data=large');
    await onScene('warranties');
    await app.openSection('Repairs');
    await onScene('repairs');
  },
};
