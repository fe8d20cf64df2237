import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { addDays, addMonths } from '@/domain/dates';

type Name = string | RegExp;
type Fields = Record<string, string>;

/** The date that the browser's clock starts on in every test. */
export const TODAY = '2027-01-07';

export const DANA = {
  'Customer name': 'Dana Example',
  'Customer phone': '415 555 0132',
  'Item description': 'Desk lamp',
};

export const purchaseEndingIn = (days: number) => addMonths(addDays(TODAY, days), -12);

/** Uses the app as a person does, by roles and labels. */
export class AppDriver {
  readonly dialog: Locator;
  readonly warrantyCards: Locator;
  readonly repairCards: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog');
    this.warrantyCards = this.testId('warranty-card');
    this.repairCards = this.testId('repair-card');
  }

  role(role: Parameters<Page['getByRole']>[0], name: Name) {
    // A closed drawer is off the screen, but not hidden in Playwright's sense.
    return this.page
      .getByRole(role, { name, exact: true })
      .and(this.page.locator(':not([inert] *)'));
  }

  button(name: Name) {
    return this.role('button', name);
  }

  text(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  testId(id: string) {
    return this.page.getByTestId(id).filter({ visible: true });
  }

  field(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .filter({ visible: true });
  }

  async open(address = '') {
    await this.page.goto(`/${address}`);
    await this.role('heading', 'Warranties').waitFor();
  }

  async tap(name: Name) {
    await this.button(name).click();
  }

  /** Presses a button that closes the open dialog or sheet. */
  async answer(name: Name) {
    await this.dialog.getByRole('button', { name, exact: true }).click();
    await expect(this.dialog).toHaveCount(0);
  }

  async choose(opener: Name, option: Name, query?: string) {
    await this.tap(opener);
    if (query) await this.field('Find').fill(query);
    await this.dialog.getByRole('radio', { name: option }).first().click();
    await expect(this.dialog).toHaveCount(0);
  }

  async goTo(section: string) {
    if (this.page.viewportSize()!.width < 900) {
      await this.button(/^(Back|Open menu)$/).waitFor();
      while (await this.button('Back').isVisible()) await this.tap('Back');
      await this.tap('Open menu');
    }
    await this.page.getByTestId(`drawer-${section.toLowerCase()}`).click();
    await this.page.getByRole('heading', { name: section, level: 1 }).waitFor();
  }

  async fill(fields: Fields) {
    for (const [label, value] of Object.entries(fields)) {
      if (label === 'Category') await this.field(label).selectOption({ label: value });
      else if (label === 'Counted in') await this.role('radio', value).click();
      else await this.field(label).fill(value);
    }
  }

  async save() {
    await this.tap('Save');
    await expect(this.button('Save')).toHaveCount(0);
  }

  async addWarranty(name: string, endsIn: number, fields: Fields = {}) {
    await this.tap('Add warranty');
    await this.fill({ 'Product name': name, 'Purchase date': purchaseEndingIn(endsIn), ...fields });
    await this.save();
  }

  async addRepair(fields: Fields = {}) {
    await this.tap('Add repair');
    await this.fill({ ...DANA, ...fields });
    await this.save();
  }

  async openWarranty(name: string) {
    await this.warrantyCards.filter({ hasText: name }).click();
  }

  async openRepair(ticketNo: string) {
    await this.goTo('Repairs');
    await this.repairCards.filter({ hasText: ticketNo }).click();
  }

  async move(button: 'Advance stage' | 'Step back', note = '') {
    await this.tap(button);
    await this.field('Note').fill(note);
    await this.answer(/^Move to/);
  }

  async search(query: string) {
    await this.field('Search warranties and repairs').fill(query);
  }

  async importFile(content: string | Buffer | object, opener = 'Import data') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(opener);
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    const buffer = Buffer.from(isRaw ? content : JSON.stringify(content));
    await (
      await chooser
    ).setFiles({ name: 'backup', mimeType: 'application/octet-stream', buffer });
  }

  async restore(content: object | string) {
    await this.open('?data=empty');
    await this.importFile(content, 'Restore a backup');
    await this.answer('Done');
  }

  async exportFile(opener = 'Export data') {
    const downloading = this.page.waitForEvent('download');
    await this.tap(opener);
    const download = await downloading;
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  pendingReminders() {
    return this.page.evaluate(() => window.pendingReminders());
  }

  clipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Makes the browser's storage refuse writes, as a full disk does. */
  async setDiskFull(isFull: boolean) {
    await this.page.evaluate((full) => {
      const store = IDBObjectStore.prototype as IDBObjectStore & {
        realPut?: IDBObjectStore['put'];
      };
      store.realPut ??= store.put;
      store.put = full
        ? () => {
            throw new DOMException('Full', 'QuotaExceededError');
          }
        : store.realPut;
    }, isFull);
  }

  /** Changes the sample set's stored root behind the app's back, and restarts. */
  async restartWithRoot(fields: object) {
    await expect.poll(() => this.pendingReminders()).not.toEqual([]);
    await this.page.evaluate(
      (changed) =>
        new Promise((done) => {
          const opening = indexedDB.open('covermend-sample');
          opening.onsuccess = () => {
            const values = opening.result.transaction('values', 'readwrite').objectStore('values');
            const reading = values.get('covermend');
            reading.onsuccess = () =>
              values.put(
                JSON.stringify({ ...JSON.parse(reading.result), ...changed }),
                'covermend',
              );
            values.transaction.oncomplete = () => done(null);
          };
        }),
      fields,
    );
    await this.page.goto('/');
  }
}
