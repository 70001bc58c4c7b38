import { fromByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoDirectory, PhotoStorage } from '../photos';

import { encodeJpeg } from './encodeJpeg';
import { deleteIfPresent } from './files';

function getDirectory(memberId: string): Directory {
  // The system clears the cache directory, but never the document directory.
  return new Directory(Paths.document, 'photos', memberId);
}

function openDirectory(memberId: string): PhotoDirectory {
  const directory = getDirectory(memberId);
  const getFile = (sha256: string): File => new File(directory, `${sha256}.jpg`);

  return {
    writePhoto: async (sha256, bytes) => {
      directory.create({ intermediates: true, idempotent: true });
      // `write` is not atomic, and a file named by its hash must never be partial.
      const temporaryFile = new File(Paths.cache, `${randomUUID()}.jpg`);
      temporaryFile.write(bytes);
      await temporaryFile.move(getFile(sha256), { overwrite: true });
    },
    readPhoto: async (sha256) => {
      const file = getFile(sha256);
      return file.exists ? file.bytes() : null;
    },
    deletePhoto: (sha256) => Promise.resolve(getFile(sha256)).then(deleteIfPresent),
    getPhotoUri: (sha256) => getFile(sha256).uri,
    readResizedPhoto: async (sha256, maxSizePx) =>
      fromByteArray(await encodeJpeg(getFile(sha256).uri, maxSizePx)),
  };
}

export const photoStorage: PhotoStorage = {
  openDirectory,
  deleteDirectory: (memberId) => Promise.resolve(getDirectory(memberId)).then(deleteIfPresent),
};
