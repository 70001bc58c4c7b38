import { File, type Directory } from 'expo-file-system';

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Reads a file that a native module left in the cache, and deletes it. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
