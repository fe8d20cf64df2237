/** Mock of expo-document-picker. The user cancels unless `selectDocumentOnce` was called. */
import type { DocumentPickerOptions } from 'expo-document-picker';

import { createCacheFile } from '../cache';

interface PickerResult {
  canceled: boolean;
  assets: { uri: string; mimeType: string; size: number | null }[] | null;
}

const CANCELED: PickerResult = { canceled: true, assets: null };

export const getDocumentAsync = jest.fn(async (_options: DocumentPickerOptions) => CANCELED);

/** Selects a mail attachment with `content`. It has a generic MIME type and no reported size. */
export function selectDocumentOnce(content: string | Uint8Array) {
  const mimeType = 'application/octet-stream';
  getDocumentAsync.mockImplementationOnce(async ({ type = '*/*', copyToCacheDirectory = true }) => {
    if (type !== '*/*' && !type.includes(mimeType)) return CANCELED;
    const uri = copyToCacheDirectory
      ? createCacheFile('DocumentPicker', content).uri
      : 'content://mail/attachment';
    return { canceled: false, assets: [{ uri, mimeType, size: null }] };
  });
}
