/** Mock of expo-sharing. The files are in the in-memory file system that expo-file-system ships. */
import { File } from 'expo-file-system';
import type { SharingOptions } from 'expo-sharing';

/** Both platforms accept only the `file://` URI of a readable file. */
export const shareAsync = jest.fn(async (uri: string, _options?: SharingOptions) => {
  if (!uri.startsWith('file://') || !new File(uri).exists) {
    throw new Error(`uri is not a readable local file: ${uri}`);
  }
});

export function getLastSharedFile() {
  const { lastCall } = shareAsync.mock;
  if (!lastCall) throw new Error('shareAsync has not been called');
  return new File(lastCall[0]);
}
