import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '../../core/device/expo/photoPicker';

import { decodeImage, mockImageManipulator, writeImageFile } from './fakeImageManipulator';

jest.mock('expo-image-picker');

const CANCELLED_RESULT = { canceled: true, assets: null };

function buildPickedResult(...files) {
  return { canceled: false, assets: files.map((file) => ({ uri: file.uri })) };
}

beforeEach(() => {
  mockImageManipulator();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('takePhoto', () => {
  test.each([
    ['landscape', { width: 4000, height: 3000 }, { width: 1600, height: 1200 }],
    ['portrait', { width: 3000, height: 4000 }, { width: 1200, height: 1600 }],
    ['small', { width: 800, height: 600 }, { width: 800, height: 600 }],
  ])('re-encodes a %s photo as a JPEG of at most 1,600 px', async (_, size, expectedSize) => {
    ImagePicker.launchCameraAsync.mockResolvedValue(buildPickedResult(writeImageFile(size)));

    const { images } = await photoPicker.takePhoto();

    expect(images.map(decodeImage)).toEqual([{ format: 'jpeg', ...expectedSize }]);
  });

  test("deletes the picker's full-size copy", async () => {
    const file = writeImageFile();
    ImagePicker.launchCameraAsync.mockResolvedValue(buildPickedResult(file));

    await photoPicker.takePhoto();

    expect(file.exists).toBe(false);
  });

  test('reports denied without the camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    const result = await photoPicker.takePhoto();

    expect(result).toEqual({ status: 'denied' });
  });

  test('reports denied without the storage permission of Android 9', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    ImagePicker.launchCameraAsync.mockRejectedValue(error);

    const result = await photoPicker.takePhoto();

    expect(result).toEqual({ status: 'denied' });
  });

  test('rejects when the camera fails for another reason', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

    await expect(photoPicker.takePhoto()).rejects.toThrow('Camera not available');
  });

  test('reports cancelled when the user closes the camera', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);

    const result = await photoPicker.takePhoto();

    expect(result).toEqual({ status: 'cancelled' });
  });
});

describe('pickPhotos', () => {
  test('returns the picked photos in order', async () => {
    const files = [300, 200].map((width) => writeImageFile({ width, height: 100 }));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickedResult(...files));

    const { images } = await photoPicker.pickPhotos(10);

    expect(images.map(decodeImage)).toMatchObject([{ width: 300 }, { width: 200 }]);
  });

  test('limits the selection to maxCount', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    await photoPicker.pickPhotos(3);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  test('reports cancelled when the user closes the gallery', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    const result = await photoPicker.pickPhotos(10);

    expect(result).toEqual({ status: 'cancelled' });
  });
});

describe('recoverPendingPhotos', () => {
  test('returns the photo of a destroyed activity', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickedResult(writeImageFile()));

    const images = await photoPicker.recoverPendingPhotos();

    expect(images.map(decodeImage)).toMatchObject([{ format: 'jpeg' }]);
  });

  test('cancels the camera request that the destroyed activity left open', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
    let request;
    await new Promise((onLaunch) => {
      ImagePicker.launchCameraAsync.mockImplementation(() => new Promise(() => onLaunch()));
      request = photoPicker.takePhoto();
    });

    await photoPicker.recoverPendingPhotos();

    expect(await request).toEqual({ status: 'cancelled' });
  });

  test.each([
    ['absent', null],
    ['cancelled', CANCELLED_RESULT],
    ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }],
  ])('returns no photo when the pending result is %s', async (_, pendingResult) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    const images = await photoPicker.recoverPendingPhotos();

    expect(images).toEqual([]);
  });
});
