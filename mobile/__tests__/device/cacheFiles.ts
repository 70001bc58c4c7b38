import { File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system that jest-expo provides for expo-file-system. */
export function writeCacheFile(content) {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.write(content);
  return file;
}
