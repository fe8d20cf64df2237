import { deviceFiles } from '@/services/device/files';
import { devicePrinter } from '@/services/device/printer';

import { clearCache, listCachedFileNames } from '../native/cache';
import { printAsync, printToFileAsync } from '../native/mocks/print';
import { getLastSharedFile, shareAsync } from '../native/mocks/sharing';
import { describeOnPlatform } from '../native/platform';

const HTML = '<p>Slip</p>';

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(clearCache);

describe('print', () => {
  it('opens the print dialog with the HTML', async () => {
    await devicePrinter.print(HTML);

    expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: HTML }));
  });

  it('rejects when the print job fails', async () => {
    printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

    await expect(devicePrinter.print(HTML)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

describe('sharePdf', () => {
  it('shares the rendered PDF under the given name', async () => {
    await devicePrinter.sharePdf('R-0001.pdf', HTML);

    expect(getLastSharedFile().name).toBe('R-0001.pdf');
    expect(await getLastSharedFile().text()).toBe(HTML);
    expect(shareAsync.mock.lastCall?.[1]).toMatchObject({ mimeType: 'application/pdf' });
  });

  it('leaves one file in the cache after the same slip is shared twice', async () => {
    await devicePrinter.sharePdf('R-0001.pdf', HTML);
    await devicePrinter.sharePdf('R-0001.pdf', HTML);

    expect(listCachedFileNames()).toEqual(['R-0001.pdf']);
  });

  it('keeps an export that another app may still be reading', async () => {
    await deviceFiles.shareJson('backup.json', '{}');

    await devicePrinter.sharePdf('R-0001.pdf', HTML);

    expect(listCachedFileNames()).toContain('backup.json');
  });
});

describeOnPlatform('ios', 'printing on iOS', () => {
  it('resolves when the user cancels the print dialog', async () => {
    printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(devicePrinter.print(HTML)).resolves.toBeUndefined();
  });

  it('passes the page margins as options', async () => {
    await devicePrinter.print(HTML);
    await devicePrinter.sharePdf('R-0001.pdf', HTML);

    const expected = expect.objectContaining({
      margins: { top: 34, right: 34, bottom: 34, left: 34 },
    });
    expect(printAsync).toHaveBeenCalledWith(expected);
    expect(printToFileAsync).toHaveBeenCalledWith(expected);
  });
});

describeOnPlatform('android', 'printing on Android', () => {
  it('renders at 100% text zoom regardless of the system font scale', async () => {
    await devicePrinter.print(HTML);
    await devicePrinter.sharePdf('R-0001.pdf', HTML);

    const expected = expect.objectContaining({ textZoom: 100 });
    expect(printAsync).toHaveBeenCalledWith(expected);
    expect(printToFileAsync).toHaveBeenCalledWith(expected);
  });
});
