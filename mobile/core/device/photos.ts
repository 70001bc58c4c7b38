/** One member's JPEG files, each addressed by the SHA-256 of its bytes. */
export interface PhotoDirectory {
  writePhoto: (sha256: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves to null if the file is absent. */
  readPhoto: (sha256: string) => Promise<Uint8Array | null>;
  /** Does nothing if the file is absent. */
  deletePhoto: (sha256: string) => Promise<void>;
  /** Returns an address for display. It changes with each iOS update, so it is never stored. */
  getPhotoUri: (sha256: string) => string;
  /** Resolves to a base64 JPEG whose longer side is at most `maxSizePx`. */
  readResizedPhoto: (sha256: string, maxSizePx: number) => Promise<string>;
}

export interface PhotoStorage {
  openDirectory: (memberId: string) => PhotoDirectory;
  /** Does nothing if the directory is absent. */
  deleteDirectory: (memberId: string) => Promise<void>;
}

/** Each item of `images` is a re-encoded JPEG whose longer side is at most 1,600 px. */
export type PhotoPickerResult =
  { status: 'picked'; images: Uint8Array[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto: () => Promise<PhotoPickerResult>;
  pickPhotos: (maxCount: number) => Promise<PhotoPickerResult>;
  /** Resolves to the images of a picker whose activity Android destroyed, or to none. */
  recoverPendingPhotos: () => Promise<Uint8Array[]>;
}
