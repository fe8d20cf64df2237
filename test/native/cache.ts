import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

/** Creates a file with a random name in the cache subdirectory `directoryName`. */
export function createCacheFile(directoryName: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, directoryName, randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** Returns the names of the files in `directory` and its subdirectories. */
export function listCachedFileNames(directory: Directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFileNames(entry) : entry.name));
}

export function clearCache() {
  Paths.cache.list().forEach((entry) => entry.delete());
}
