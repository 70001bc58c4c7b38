import type {
  PhotoDirectory,
  PhotoPicker,
  PhotoPickerResult,
  PhotoStorage,
} from '@bargemark/mobile/core/device/photos';
import { fromByteArray } from 'base64-js';

import { buildJpeg } from './buildJpeg';

export interface FakePhotoStorage extends PhotoStorage {
  /** The key is `<memberId>/<sha256>`. */
  files: Map<string, Uint8Array>;
}

function createFakeDirectory(files: Map<string, Uint8Array>, memberId: string): PhotoDirectory {
  const getPath = (sha256: string): string => `${memberId}/${sha256}`;
  return {
    writePhoto: (sha256, bytes) => {
      files.set(getPath(sha256), bytes);
      return Promise.resolve();
    },
    readPhoto: (sha256) => Promise.resolve(files.get(getPath(sha256)) ?? null),
    deletePhoto: (sha256) => {
      files.delete(getPath(sha256));
      return Promise.resolve();
    },
    getPhotoUri: (sha256) => `file:///photos/${getPath(sha256)}.jpg`,
    readResizedPhoto: (sha256) => {
      const bytes = files.get(getPath(sha256));
      return bytes
        ? Promise.resolve(fromByteArray(bytes))
        : Promise.reject(new Error(`No photo file has sha256 ${sha256}`));
    },
  };
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    openDirectory: (memberId) => createFakeDirectory(files, memberId),
    deleteDirectory: (memberId) => {
      for (const filePath of files.keys()) {
        if (filePath.startsWith(`${memberId}/`)) files.delete(filePath);
      }
      return Promise.resolve();
    },
  };
}

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets the result of the next camera or gallery call. The default is one new photo. */
  setNextResult: (result: PhotoPickerResult) => void;
  /** Sets the result of the next `recoverPendingPhotos` call. */
  setPendingPhotos: (images: Uint8Array[]) => void;
}

// Default photos start far above the indexes that a test passes to buildJpeg.
const FIRST_DEFAULT_PHOTO_INDEX = 1_000_000;

export function createFakePhotoPicker(): FakePhotoPicker {
  let nextResult: PhotoPickerResult | null = null;
  let pendingPhotos: Uint8Array[] = [];
  let photoIndex = FIRST_DEFAULT_PHOTO_INDEX;

  function consumeResult(): Promise<PhotoPickerResult> {
    const result = nextResult ?? { status: 'picked', images: [buildJpeg(photoIndex++)] };
    nextResult = null;
    return Promise.resolve(result);
  }

  return {
    setNextResult: (result) => {
      nextResult = result;
    },
    setPendingPhotos: (images) => {
      pendingPhotos = [...images];
    },
    takePhoto: consumeResult,
    pickPhotos: consumeResult,
    recoverPendingPhotos: () => Promise.resolve(pendingPhotos.splice(0)),
  };
}
