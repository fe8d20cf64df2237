import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { SlipPrinter } from '../files';
import { outgoingFile } from './outbox';

/** iOS takes its margins from here, in points, and Android from the page's own CSS. */
const margins = { top: 34, right: 34, bottom: 34, left: 34 };

/** How iOS reports that the person closed the print dialog. */
function isCancelled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const devicePrinter: SlipPrinter = {
  async print(html) {
    try {
      await printAsync({ html, margins });
    } catch (error) {
      if (!isCancelled(error)) throw error;
    }
  },

  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({ html, margins });
    const named = outgoingFile('slip', name);
    await new File(uri).move(named);
    await shareAsync(named.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: name,
    });
  },
};
