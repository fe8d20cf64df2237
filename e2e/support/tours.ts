import { purchaseEndingIn, type AppDriver } from './AppDriver';
import { LONGEST } from './longest';

type Tour = (app: AppDriver, look: (scene: string) => Promise<void>) => Promise<void>;

/** Between them, these walks stop at every screen, sheet, dialog and state. */
export const TOURS: Record<string, Tour> = {
  async warranties(app, look) {
    await app.open();
    await look('list');
    await app.tap(/^Sort by/);
    await look('sort');
    await app.role('radio', /^Expiry date/).click();
    await app.tap('Category');
    await look('category');
    await app.role('radio', 'Phone').click();
    await app.role('radio', /^Expired/).click();
    await look('no filter results');
    await app.tap('Clear filters');
    await app.openWarranty('Pixel 9 Pro');
    await look('detail');
    await app.tap('Share claim details');
    await look('claim details');
    await app.answer('Copy');
    await look('snackbar');
    await app.tap('Delete');
    await look('delete');
    await app.answer('Cancel');
    await app.tap('Duplicate');
    await app.fill({ 'Purchase date': purchaseEndingIn(10), 'IMEI 1': '490154203237519' });
    await app.tap('Save');
    await look('form with an error');
    await app.tap('Cancel');
    await look('discard');
    await app.answer('Discard');
    await app.goTo('Alerts');
    await look('alerts');
    await app.openWarranty('WH-1000XM5');
    await look('expired detail');
  },

  async repairs(app, look) {
    await app.open();
    await app.goTo('Repairs');
    await look('list');
    await app.repairCards.filter({ hasText: 'R-0042' }).click();
    await look('detail');
    for (const opener of [
      'Advance stage',
      'Step back',
      'Message',
      'Print slip',
      'Delete',
      'Add note',
    ]) {
      await app.tap(opener);
      await look(opener);
      await app.page.keyboard.press('Escape');
      await app.dialog.waitFor({ state: 'detached' });
    }
    await app.testId('history-entry').last().scrollIntoViewIfNeeded();
    await look('history');
    await app.tap('2 earlier jobs');
    await look('earlier jobs');
    await app.repairCards.first().click();
    await look('closed job');
    await app.goTo('Repairs');
    await app.tap('Add repair');
    await app.fill({ 'Customer name': 'Dan' });
    await look('returning customer');
    await app.tap(/^Dana Example/);
    await app.fill({ 'Serial or IMEI': 'sn 88a' });
    await look('known device');
    await app.tap('Linked warranty');
    await look('warranty picker');
    await app.answer('Cancel');
    await app.fill({ 'Item description': 'Phone' });
    await app.setDiskFull(true);
    await app.tap('Save');
    await look('failed save');
  },

  async shell(app, look) {
    await app.open('?permission=denied');
    if (await app.button('Open menu').isVisible()) await app.tap('Open menu');
    await look('drawer');
    await app.page.getByTestId('drawer-search').click();
    await look('search');
    await app.search('88a');
    await app.repairCards.waitFor();
    await look('results');
    await app.search('zzz');
    await app.text('Nothing matches').waitFor();
    await look('no results');
    await app.goTo('Settings');
    const backup = JSON.parse((await app.exportFile()).text);
    await app.importFile({
      ...backup,
      warranties: [{ ...backup.warranties[0], periodValue: '90 days' }],
    });
    await app.button('Close').waitFor();
    await look('import refused');
    await app.answer('Close');
    await app.importFile(JSON.stringify(backup).replaceAll(backup.repairJobs[0].id, 'another'));
    await app.button('Replace').waitFor();
    await look('import conflict');
    await app.tap('Replace');
    await app.button('Done').waitFor();
    await look('import summary');
    await app.answer('Done');
    await app.role('heading', 'Appearance').scrollIntoViewIfNeeded();
    await look('settings');
    for (const opener of ['Country', 'Delete all data']) {
      await app.tap(opener);
      await look(opener);
      await app.answer('Cancel');
    }
    await app.tap('Shop details');
    await look('shop details');
  },

  async empty(app, look) {
    await app.open('?data=empty');
    await look('warranties');
    await app.tap('Add warranty');
    await look('new warranty');
    await app.tap('Cancel');
    await app.goTo('Alerts');
    await look('alerts');
    await app.goTo('Repairs');
    await look('repairs');
    await app.tap('Add repair');
    await app.tap('Save');
    await look('repair form with errors');
  },

  async trouble(app, look) {
    await app.open();
    await app.openWarranty('Pixel 9 Pro');
    await app.repairCards.click();
    await app.tap(/^Linked warranty/);
    await app.tap('Delete');
    await app.answer('Delete');
    await app.tap('Back');
    await look('record is gone');
    await app.restartWithRoot({ schemaVersion: 2 });
    await app.tap('Try again');
    await app.exportFile('Export what can be read');
    await look('recovery');
    await app.tap('Start over');
    await look('start over');
  },

  async longest(app, look) {
    await app.restore(LONGEST);
    await look('warranties');
    await app.warrantyCards.click();
    await look('warranty');
    await app.tap('Start repair');
    await app.button('Linked warranty').scrollIntoViewIfNeeded();
    await look('repair form');
    await app.tap('Cancel');
    await app.goTo('Repairs');
    await look('repairs');
    await app.repairCards.click();
    await look('repair');
    await app.button('Add note').scrollIntoViewIfNeeded();
    await look('repair history');
    await app.tap('Advance stage');
    await look('stage sheet');
    await app.answer('Cancel');
    await app.goTo('Settings');
    await app.button('Shop details').scrollIntoViewIfNeeded();
    await look('settings');
  },

  async large(app, look) {
    await app.open('?data=large');
    await look('warranties');
    await app.goTo('Repairs');
    await look('repairs');
  },
};
