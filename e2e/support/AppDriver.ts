import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { RepairJob, Settings, StageEvent, Warranty } from '@/domain/model';
import type { Section } from '@/navigation/routes';

import { getPurchaseDate, REQUIRED_REPAIR_FIELDS } from './testData';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;
/** Form values, keyed by field label. */
type Fields = Record<string, string>;

export interface BackupFile {
  schemaVersion: number;
  exportedAt: string;
  settings: Settings;
  warranties: Warranty[];
  repairJobs: RepairJob[];
  stageEvents: StageEvent[];
}

/** From this viewport width the drawer is permanent. */
const WIDE_LAYOUT_WIDTH = 900;

/** The page object for the whole app. It locates controls by role and label. */
export class AppDriver {
  readonly dialog: Locator;
  readonly warrantyCards: Locator;
  readonly repairCards: Locator;
  readonly historyEntries: Locator;
  readonly searchBox: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog');
    this.warrantyCards = this.getByTestId('warranty-card');
    this.repairCards = this.getByTestId('repair-card');
    this.historyEntries = this.getByTestId('history-entry');
    this.searchBox = this.getField('Search warranties and repairs');
  }

  getByRole(role: Role, name?: Name) {
    // A closed drawer is inert and off screen, but Playwright still counts it as visible.
    return this.page
      .getByRole(role, { name, exact: true })
      .and(this.page.locator(':not([inert] *)'));
  }

  getButton(name: Name) {
    return this.getByRole('button', name);
  }

  getByText(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getField(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .filter({ visible: true });
  }

  async openApp(queryString = '') {
    await this.page.goto(`/${queryString}`);
    await this.getByRole('heading', 'Warranties').waitFor();
  }

  async restartApp() {
    await this.page.reload();
    await this.getByRole('heading', 'Warranties').waitFor();
  }

  async tapButton(name: Name) {
    await this.getButton(name).click();
  }

  /** Taps `buttonName` in the open dialog or sheet and waits for it to unmount. */
  async closeDialog(buttonName: Name) {
    await this.dialog.getByRole('button', { name: buttonName, exact: true }).click();
    await expect(this.dialog).toHaveCount(0);
  }

  async selectOption(buttonName: Name, optionName: Name, query?: string) {
    await this.tapButton(buttonName);
    if (query) await this.getField('Find').fill(query);
    await this.dialog.getByRole('radio', { name: optionName }).first().click();
    await expect(this.dialog).toHaveCount(0);
  }

  async openSection(section: Section) {
    if (this.page.viewportSize()!.width < WIDE_LAYOUT_WIDTH) {
      await this.getButton(/^(Back|Open menu)$/).waitFor();
      while (await this.getButton('Back').isVisible()) await this.tapButton('Back');
      await this.tapButton('Open menu');
    }
    await this.page.getByTestId(`drawer-${section.toLowerCase()}`).click();
    await this.page.getByRole('heading', { name: section, level: 1 }).waitFor();
  }

  async fillForm(fields: Fields) {
    for (const [label, value] of Object.entries(fields)) {
      if (label === 'Category') await this.getField(label).selectOption({ label: value });
      else if (label === 'Counted in') await this.getByRole('radio', value).click();
      else await this.getField(label).fill(value);
    }
  }

  async saveForm() {
    await this.tapButton('Save');
    await expect(this.getButton('Save')).toHaveCount(0);
  }

  /** Starts on the warranty list and ends on the new warranty's detail. */
  async addWarranty(productName: string, daysLeft: number, fields: Fields = {}) {
    await this.tapButton('Add warranty');
    await this.fillForm({
      'Product name': productName,
      'Purchase date': getPurchaseDate(daysLeft),
      ...fields,
    });
    await this.saveForm();
  }

  /** Starts on the repair list and ends on the new job's detail. */
  async addRepair(fields: Fields = {}) {
    await this.tapButton('Add repair');
    await this.fillForm({ ...REQUIRED_REPAIR_FIELDS, ...fields });
    await this.saveForm();
  }

  async openWarranty(productName: string) {
    await this.warrantyCards.filter({ hasText: productName }).click();
  }

  async openRepair(ticketNo: string) {
    await this.openSection('Repairs');
    await this.repairCards.filter({ hasText: ticketNo }).click();
  }

  /** Deletes the record whose detail is open. */
  async deleteRecord() {
    await this.tapButton('Delete');
    await this.closeDialog('Delete');
  }

  async deleteAllData() {
    await this.tapButton('Delete all data');
    await this.getField('Type DELETE to confirm').fill('DELETE');
    await this.closeDialog('Delete all');
  }

  async moveStage(buttonName: 'Advance stage' | 'Step back', note = '') {
    await this.tapButton(buttonName);
    await this.getField('Note').fill(note);
    await this.closeDialog(/^Move to/);
  }

  /** An object `content` is serialized as JSON. A string or buffer is uploaded unchanged. */
  async importFile(content: string | Buffer | object, buttonName = 'Import data') {
    const fileChooserPromise = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    const fileChooser = await fileChooserPromise;
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    const buffer = Buffer.from(isRaw ? content : JSON.stringify(content));
    await fileChooser.setFiles({ name: 'backup', mimeType: 'application/octet-stream', buffer });
  }

  /** Opens a fresh install and imports `content` into it. */
  async restoreBackup(content: object | string) {
    await this.openApp('?data=empty');
    await this.importFile(content, 'Restore a backup');
    await this.closeDialog('Done');
  }

  async exportFile(buttonName = 'Export data') {
    const downloadPromise = this.page.waitForEvent('download');
    await this.tapButton(buttonName);
    const download = await downloadPromise;
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async exportBackup(buttonName?: string): Promise<BackupFile> {
    const { text } = await this.exportFile(buttonName);
    return JSON.parse(text);
  }

  getPendingReminders() {
    return this.page.evaluate(() => window.pendingReminders());
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}
