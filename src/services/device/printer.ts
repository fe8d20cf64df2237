import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { SlipPrinter } from '../files';
import { outgoingFile } from './outbox';

const PAGE_OPTIONS: FilePrintOptions = {
  // iOS reads `margins`, in points. Android reads the CSS @page rule.
  margins: { top: 34, right: 34, bottom: 34, left: 34 },
  // Without `textZoom`, Android's WebView applies the system font scale, which can overflow the page.
  textZoom: 100,
};

/** How iOS reports that the person closed the print dialog. */
function isCancelled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const devicePrinter: SlipPrinter = {
  async print(html) {
    try {
      await printAsync({ ...PAGE_OPTIONS, html });
    } catch (error) {
      if (!isCancelled(error)) throw error;
    }
  },

  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({ ...PAGE_OPTIONS, html });
    const named = outgoingFile('slip', name);
    await new File(uri).move(named);
    await shareAsync(named.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: name,
    });
  },
};
