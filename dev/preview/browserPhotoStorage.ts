import type { PhotoDirectory, PhotoStorage } from '@bargemark/mobile/core/device/photos';
import { fromByteArray, toByteArray } from 'base64-js';

import { createBrowserStorage } from './browserSystem';

// localStorage is small, but it is the only browser storage that getPhotoUri can read synchronously.
function openDirectory(memberId: string): PhotoDirectory {
  const prefix = `photos/${memberId}`;
  const storage = createBrowserStorage(prefix);
  return {
    writePhoto: (sha256, bytes) => storage.setItem(sha256, fromByteArray(bytes)),
    readPhoto: async (sha256) => {
      const base64 = await storage.getItem(sha256);
      return base64 === null ? null : toByteArray(base64);
    },
    deletePhoto: storage.removeItem,
    getPhotoUri: (sha256) =>
      `data:image/jpeg;base64,${localStorage.getItem(`${prefix}/${sha256}`) ?? ''}`,
    // The preview's photos are already small.
    readResizedPhoto: async (sha256) => {
      const base64 = await storage.getItem(sha256);
      if (base64 === null) throw new Error(`No photo file has sha256 ${sha256}`);
      return base64;
    },
  };
}

export const browserPhotoStorage: PhotoStorage = {
  openDirectory,
  deleteDirectory: (memberId) => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(`photos/${memberId}/`)) localStorage.removeItem(key);
    }
    return Promise.resolve();
  },
};
