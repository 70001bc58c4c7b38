import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickerResult } from '../photos';

import { encodeJpeg } from './encodeJpeg';
import { deleteIfPresent } from './files';
import { getErrorCode } from './getErrorCode';

const MAX_PHOTO_SIZE_PX = 1_600;

async function encodeAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<Uint8Array[]> {
  const images: Uint8Array[] = [];
  // One at a time: ten decoded photos at once exhaust a small phone's memory.
  for (const { uri } of assets) {
    images.push(await encodeJpeg(uri, MAX_PHOTO_SIZE_PX));
    // This is the picker's copy in the cache, never the gallery's original.
    deleteIfPresent(new File(uri));
  }
  return images;
}

// If Android destroys the activity but keeps the process, the picker's promise never settles.
let cancelOpenPicker: (() => void) | undefined;

async function awaitPicker(
  launch: Promise<ImagePicker.ImagePickerResult>,
): Promise<PhotoPickerResult> {
  const result = await new Promise<ImagePicker.ImagePickerResult>((resolve, reject) => {
    cancelOpenPicker = () => resolve({ canceled: true, assets: null });
    launch.then(resolve, reject);
  });
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', images: await encodeAssets(result.assets) };
}

export const photoPicker: PhotoPicker = {
  takePhoto: async () => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    try {
      return await awaitPicker(ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      // Before Android 10, the launch itself also asks for the storage permission.
      if (getErrorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
      throw error;
    }
  },

  // The system's photo picker needs no permission.
  pickPhotos: (maxCount) =>
    awaitPicker(
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
      }),
    ),

  recoverPendingPhotos: async () => {
    cancelOpenPicker?.();
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result && result.assets ? encodeAssets(result.assets) : [];
  },
};
