import { assertPhotoCount, LIMITS } from '@bargemark/domain';

import type { MemberContext } from '../memberContext';

import { addPhotos, requireSurvey, type AddPhotosResult } from './photoCommands';

const PICKER_TARGET_KEY = 'photoPickerTarget';

/** Where the result of the open picker belongs. Android may kill the app before it arrives. */
interface PickerTarget {
  memberId: string;
  surveyId: string;
}

export type PhotoSource = 'camera' | 'gallery';

export type StorePhotosResult =
  | AddPhotosResult
  /** `images` exist nowhere else, so the caller keeps them for another attempt. */
  | { status: 'unsaved'; images: Uint8Array[] };

export type CaptureResult =
  | StorePhotosResult
  | { status: 'cancelled' | 'denied' }
  /** The gallery returned more images than the survey can hold, and the first ones were added. */
  | { status: 'truncated' };

/** Adds `images` to `surveyId`, and hands them back if that fails. */
export async function storePhotos(
  context: MemberContext,
  surveyId: string,
  images: Uint8Array[],
): Promise<StorePhotosResult> {
  try {
    return await addPhotos(context, surveyId, images);
  } catch (error) {
    context.device.crashReporter.reportError(error);
    return { status: 'unsaved', images };
  }
}

async function pickAndAddPhotos(
  context: MemberContext,
  surveyId: string,
  source: PhotoSource,
): Promise<CaptureResult> {
  const { photos } = await context.database.read((reader) => requireSurvey(reader, surveyId));
  assertPhotoCount(photos.length + 1);

  const { photoPicker } = context.device;
  const remainingCount = LIMITS.photoCount - photos.length;
  const pickerResult = await (source === 'camera'
    ? photoPicker.takePhoto()
    : photoPicker.pickPhotos(remainingCount));
  if (pickerResult.status !== 'picked') return pickerResult;

  // Android's fallback to the document picker does not enforce a selection limit.
  const images = pickerResult.images.slice(0, remainingCount);
  const isTruncated = images.length < pickerResult.images.length;
  const result = await storePhotos(context, surveyId, images);
  return result.status === 'added' && isTruncated ? { status: 'truncated' } : result;
}

/** Opens `source` and adds its images to the survey. Rejects with `photo_limit_exceeded` if full. */
export async function capturePhotos(
  context: MemberContext,
  surveyId: string,
  source: PhotoSource,
): Promise<CaptureResult> {
  const { flagStorage, crashReporter } = context.device;
  const target: PickerTarget = { memberId: context.memberId, surveyId };
  await flagStorage.setItem(PICKER_TARGET_KEY, JSON.stringify(target));

  const capture = pickAndAddPhotos(context, surveyId, source);
  // A session that is revoked while the camera is open ends only after the photo is stored.
  const waitForCapture = (): Promise<CaptureResult> => capture;
  context.beforeCloseHandlers.add(waitForCapture);
  try {
    return await capture;
  } finally {
    context.beforeCloseHandlers.delete(waitForCapture);
    await flagStorage.removeItem(PICKER_TARGET_KEY).catch(crashReporter.reportError);
  }
}

/** Adds the images of a picker that outlived the app. Resolves to null if the member has none. */
export async function recoverCapturedPhotos(
  context: MemberContext,
): Promise<(StorePhotosResult & { surveyId: string }) | null> {
  const { flagStorage, photoPicker } = context.device;
  const targetJson = await flagStorage.getItem(PICKER_TARGET_KEY);
  if (targetJson === null) return null;
  const { memberId, surveyId } = JSON.parse(targetJson) as PickerTarget;
  if (memberId !== context.memberId) return null;

  const images = await photoPicker.recoverPendingPhotos();
  const result = images.length > 0 ? await storePhotos(context, surveyId, images) : null;
  await flagStorage.removeItem(PICKER_TARGET_KEY);
  return result && { ...result, surveyId };
}
