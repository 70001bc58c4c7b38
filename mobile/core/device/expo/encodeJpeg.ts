import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { consumeTemporaryFile } from './files';

const JPEG_QUALITY = 0.8;

/** Re-encodes the image at `uri` as a JPEG whose longer side is at most `maxSizePx`. */
export async function encodeJpeg(uri: string, maxSizePx: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image has its EXIF rotation applied, so its dimensions are the displayed ones.
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? 'width' : 'height';
  const resized = await context
    .resize({ [longerSide]: Math.min(original[longerSide], maxSizePx) })
    .renderAsync();
  try {
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await consumeTemporaryFile(result.uri);
  } finally {
    // A decoded 12-megapixel photo holds 48 MB until it is released or garbage-collected.
    [context, original, resized].forEach((nativeObject) => nativeObject.release());
  }
}
