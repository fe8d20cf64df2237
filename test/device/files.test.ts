import { readBackup } from '@/domain/backup/read';
import { deviceFiles } from '@/services/device/files';
import { devicePrinter } from '@/services/device/printer';

import { clearCache, createCacheFile, listCachedFileNames } from '../native/cache';
import { selectDocumentOnce } from '../native/mocks/documentPicker';
import { getLastSharedFile, shareAsync } from '../native/mocks/sharing';
import { createWarranty } from '../support/records';

async function chooseFile(content: string | Uint8Array) {
  selectDocumentOnce(content);
  const file = await deviceFiles.choose();
  if (!file) throw new Error('deviceFiles.choose() returned null');
  return file;
}

function createBackupJson(warranties = [createWarranty()]) {
  return JSON.stringify({
    schemaVersion: 1,
    settings: {},
    warranties,
    repairJobs: [],
    stageEvents: [],
  });
}

beforeEach(clearCache);

describe('shareJson', () => {
  it('shares a file with the given name and text', async () => {
    await deviceFiles.shareJson('backup.json', '{"name":"Étagère 🔧"}');

    expect(getLastSharedFile().name).toBe('backup.json');
    expect(await getLastSharedFile().text()).toBe('{"name":"Étagère 🔧"}');
  });

  it('declares the JSON type for both platforms', async () => {
    await deviceFiles.shareJson('backup.json', '{}');

    expect(shareAsync.mock.lastCall?.[1]).toMatchObject({
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('overwrites an earlier export with the same name', async () => {
    await deviceFiles.shareJson('backup.json', '"first"');
    await deviceFiles.shareJson('backup.json', '"second"');

    expect(await getLastSharedFile().text()).toBe('"second"');
  });

  it('keeps only the latest export in the cache', async () => {
    await deviceFiles.shareJson('monday.json', '{}');
    await deviceFiles.shareJson('tuesday.json', '{}');

    expect(listCachedFileNames()).toEqual(['tuesday.json']);
  });

  it('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

    await expect(deviceFiles.shareJson('backup.json', '{}')).rejects.toThrow('Failed to share');
  });
});

describe('choose', () => {
  it('returns null when the user cancels', async () => {
    expect(await deviceFiles.choose()).toBeNull();
  });

  it('returns the byte size when the picker reports null', async () => {
    const file = await chooseFile('é');

    expect(file.size).toBe(2);
  });

  it('keeps only the latest picked copy in the cache', async () => {
    await chooseFile('first');
    await chooseFile('second');

    expect(listCachedFileNames()).toHaveLength(1);
  });
});

// These run on Expo's TextDecoder polyfill, which replaces the engine's decoder on a phone.
describe('reading a chosen backup', () => {
  it('accepts a byte-order mark', async () => {
    const file = await chooseFile(`\ufeff${createBackupJson()}`);

    expect((await readBackup(file)).warranties).toHaveLength(1);
  });

  it('preserves multibyte characters in a file that is decoded in several chunks', async () => {
    const notes = '🔧鍋é'.repeat(300);
    const warranties = Array.from({ length: 200 }, () => createWarranty({ notes }));

    const backup = await readBackup(await chooseFile(createBackupJson(warranties)));

    expect(new Set(backup.warranties.map((warranty) => warranty.notes))).toEqual(new Set([notes]));
  });

  it('rejects bytes that are not UTF-8', async () => {
    const file = await chooseFile(new Uint8Array([0xff, 0xfe, 0x7b, 0x00]));

    await expect(readBackup(file)).rejects.toThrow('not UTF-8 text');
  });
});

describe('clearCopies', () => {
  it('removes exports, picked copies and slips', async () => {
    await deviceFiles.shareJson('backup.json', '{}');
    await chooseFile('{}');
    await devicePrinter.sharePdf('R-0001.pdf', '<p>Slip</p>');
    createCacheFile('Print', 'PDF of an interrupted share');

    await deviceFiles.clearCopies();

    expect(listCachedFileNames()).toEqual([]);
  });

  it('keeps the cached files of other libraries', async () => {
    const fontFile = createCacheFile('fonts', 'font data');

    await deviceFiles.clearCopies();

    expect(fontFile.exists).toBe(true);
  });
});
