import type { KeyValueStorage } from '@bargemark/mobile/core/device/storage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Makes `getItem` reject with `error`, as a locked keychain does, until it is set to null. */
  setReadError: (error: Error | null) => void;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const items = new Map<string, string>();
  let readError: Error | null = null;
  return {
    items,
    setReadError: (error) => {
      readError = error;
    },
    getItem: (key) =>
      readError ? Promise.reject(readError) : Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      items.delete(key);
      return Promise.resolve();
    },
  };
}
