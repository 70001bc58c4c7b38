import { toByteArray } from 'base64-js';
import { File, Paths } from 'expo-file-system';

import { photoStorage } from '../../core/device/expo/photoStorage';

import { decodeImage, mockImageManipulator, writeImageFile } from './fakeImageManipulator';

const SHA256 = 'a'.repeat(64);
const BYTES = Uint8Array.of(1, 2, 3);

function openEmptyDirectory() {
  return photoStorage.openDirectory(crypto.randomUUID());
}

async function openDirectoryWithPhoto(bytes = BYTES) {
  const directory = openEmptyDirectory();
  await directory.writePhoto(SHA256, bytes);
  return directory;
}

test('reads the bytes that were written', async () => {
  const directory = await openDirectoryWithPhoto();

  const bytes = await directory.readPhoto(SHA256);

  expect(bytes).toEqual(BYTES);
});

test('accepts the same photo twice', async () => {
  const directory = await openDirectoryWithPhoto();

  await directory.writePhoto(SHA256, BYTES);

  expect(await directory.readPhoto(SHA256)).toEqual(BYTES);
});

test('keeps photos in the document directory', () => {
  const uri = photoStorage.openDirectory('member').getPhotoUri(SHA256);

  expect(uri).toBe(`${Paths.document.uri}photos/member/${SHA256}.jpg`);
});

test("hides a member's photo from another member", async () => {
  await openDirectoryWithPhoto();

  const bytes = await openEmptyDirectory().readPhoto(SHA256);

  expect(bytes).toBeNull();
});

test('leaves no partial photo after a failed write', async () => {
  const directory = openEmptyDirectory();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeFirstByte(bytes) {
    this.write(bytes.subarray(0, 1));
    throw new Error('No space left on device');
  });

  await expect(directory.writePhoto(SHA256, BYTES)).rejects.toThrow('No space');

  expect(await directory.readPhoto(SHA256)).toBeNull();
});

test('deletes a photo', async () => {
  const directory = await openDirectoryWithPhoto();

  await directory.deletePhoto(SHA256);

  expect(await directory.readPhoto(SHA256)).toBeNull();
});

test('ignores the deletion of an absent photo', async () => {
  await expect(openEmptyDirectory().deletePhoto(SHA256)).resolves.toBeUndefined();
});

test("deletes a member's directory", async () => {
  const directory = photoStorage.openDirectory('deleted-member');
  await directory.writePhoto(SHA256, BYTES);

  await photoStorage.deleteDirectory('deleted-member');

  expect(await directory.readPhoto(SHA256)).toBeNull();
});

test('reads a downscaled photo as base64', async () => {
  mockImageManipulator();
  const directory = await openDirectoryWithPhoto(writeImageFile().bytesSync());

  const base64 = await directory.readResizedPhoto(SHA256, 400);

  expect(decodeImage(toByteArray(base64))).toEqual({ format: 'jpeg', width: 400, height: 300 });
});
