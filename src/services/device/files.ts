import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../files';
import { OUTBOX, outgoingFile, removeFromCache } from './outbox';

/** Where expo-document-picker and expo-print put their files. */
const PICKED = 'DocumentPicker';
const PRINTED = 'Print';

export const deviceFiles: FileExchange = {
  async shareJson(name, text) {
    const file = outgoingFile('backup', name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: name,
    });
  },

  async choose() {
    removeFromCache(PICKED);
    // Any type, since mail and chat apps often pass JSON on as a plain stream of bytes.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    // The picker's own size can be missing. The copy's is always known.
    const copy = new File(assets[0].uri);
    return { size: copy.size, bytes: () => copy.bytes() };
  },

  async clearCopies() {
    [OUTBOX, PICKED, PRINTED].forEach(removeFromCache);
  },
};
