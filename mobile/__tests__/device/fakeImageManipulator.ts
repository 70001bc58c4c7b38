import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { writeCacheFile } from './cacheFiles';

// An image file in these tests is the JSON of its format and dimensions.

export function writeImageFile(image = {}) {
  return writeCacheFile(JSON.stringify({ format: 'heic', width: 4000, height: 3000, ...image }));
}

export function decodeImage(bytes) {
  return JSON.parse(new TextDecoder().decode(bytes));
}

function createImageRef({ width, height }) {
  return {
    width,
    height,
    saveAsync: async ({ format }) => ({ uri: writeImageFile({ format, width, height }).uri }),
    release: () => {},
  };
}

function createContext(uri) {
  let { width, height } = decodeImage(new File(uri).bytesSync());
  const context = {
    // As documented, an omitted dimension follows from the aspect ratio.
    resize: (size) => {
      [width, height] = [
        size.width ?? (size.height * width) / height,
        size.height ?? (size.width * height) / width,
      ];
      return context;
    },
    renderAsync: async () => createImageRef({ width, height }),
    release: () => {},
  };
  return context;
}

export function mockImageManipulator() {
  ImageManipulator.manipulate = createContext;
}
