import { Directory, File, Paths } from 'expo-file-system';

export const OUTBOX = 'outbox';

export function removeFromCache(folder: string): void {
  const directory = new Directory(Paths.cache, folder);
  if (directory.exists) directory.delete();
}

/**
 * Where to put a file for the share sheet. On Android the other app may read it well after the
 * sheet closes, so it stays until the next file of its kind takes its place.
 */
export function outgoingFile(kind: 'backup' | 'slip', name: string): File {
  const folder = `${OUTBOX}/${kind}`;
  removeFromCache(folder);
  const directory = new Directory(Paths.cache, folder);
  directory.create({ intermediates: true });
  return new File(directory, name);
}
