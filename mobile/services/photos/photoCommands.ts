import {
  canEditSurvey,
  createEmptySurveyFields,
  DomainError,
  LIMITS,
  type PhotoFields,
  type Survey,
} from '@bargemark/domain';

import type { SqlReader, Transaction } from '../../core/database/database';
import { filterStoredPhotos, insertPhotoFile } from '../../core/database/photoFiles';
import { findRecord } from '../../core/database/records';
import { toCalendarDate } from '../../utils/formatDate';
import type { MemberContext, SyncContext } from '../memberContext';
import { getMembership } from '../organization/membership';
import { queueSurveyCommand } from '../surveys/queueSurveyCommand';
import { writeAndSync } from '../sync/queueChange';
import { createConflictCopy } from '../sync/revertChanges';

export type AddPhotosResult = { status: 'added' } | { status: 'conflict'; conflictId: string };

/** A photo with the index that it had in its survey. */
export interface RemovedPhoto {
  photo: PhotoFields;
  index: number;
}

export async function requireSurvey(reader: SqlReader, surveyId: string): Promise<Survey> {
  const survey = await findRecord(reader, 'survey', surveyId);
  if (!survey) throw new DomainError('not_found', `survey ${surveyId} was not found`);
  return survey;
}

async function queuePhotoList(
  transaction: Transaction,
  context: SyncContext,
  survey: Survey,
  photos: PhotoFields[],
): Promise<void> {
  const payload = { ...survey, photos };
  await queueSurveyCommand(transaction, context, survey.id, { kind: 'survey.save', payload });
}

async function writePhotoFiles(
  { device, memberId }: SyncContext,
  images: Uint8Array[],
): Promise<PhotoFields[]> {
  const directory = device.photoStorage.openDirectory(memberId);
  const takenAt = device.clock.getCurrentTime().toISOString();
  const photos: PhotoFields[] = [];
  for (const image of images) {
    const sha256 = await device.cryptography.calculateSha256(image);
    await directory.writePhoto(sha256, image);
    photos.push({ id: device.cryptography.createId(), takenAt, sha256 });
  }
  return photos;
}

/**
 * Appends `images` to the stored survey. If a sync made it read-only, filled it or deleted it
 * while the picker was open, a conflict copy keeps them instead.
 */
export async function addPhotos(
  context: MemberContext,
  surveyId: string,
  images: Uint8Array[],
): Promise<AddPhotosResult> {
  const newPhotos = await writePhotoFiles(context, images);

  return writeAndSync(context, async (transaction) => {
    for (const { sha256 } of newPhotos) await insertPhotoFile(transaction, sha256);
    const { member } = await getMembership(transaction, context.memberId);
    const survey = await findRecord(transaction, 'survey', surveyId);
    const photos = [...(survey?.photos ?? []), ...newPhotos];

    if (survey && canEditSurvey(member, survey) && photos.length <= LIMITS.photoCount) {
      await queuePhotoList(transaction, context, survey, photos);
      return { status: 'added' };
    }

    const today = toCalendarDate(context.device.clock.getCurrentTime());
    // The copy must fit in a draft. The older photos that it omits remain in the survey.
    const fields = {
      ...(survey ?? createEmptySurveyFields(today)),
      photos: photos.slice(-LIMITS.photoCount),
    };
    const conflictId = await createConflictCopy(transaction, context, {
      surveyId,
      fields,
      command: { kind: 'survey.save', payload: fields },
    });
    return { status: 'conflict', conflictId };
  });
}

/** Removes a photo from its survey. The file stays on the device for `restorePhoto`. */
export function removePhoto(
  context: MemberContext,
  surveyId: string,
  photoId: string,
): Promise<RemovedPhoto> {
  return writeAndSync(context, async (transaction) => {
    const survey = await requireSurvey(transaction, surveyId);
    const photo = survey.photos.find(({ id }) => id === photoId);
    if (!photo) throw new DomainError('not_found', `survey ${surveyId} has no photo ${photoId}`);

    const remainingPhotos = survey.photos.filter(({ id }) => id !== photoId);
    await queuePhotoList(transaction, context, survey, remainingPhotos);
    return { photo, index: survey.photos.indexOf(photo) };
  });
}

/** Reverses `removePhoto`. It needs the file on this device, because the server deletes its own. */
export async function restorePhoto(
  context: MemberContext,
  surveyId: string,
  { photo, index }: RemovedPhoto,
): Promise<void> {
  await writeAndSync(context, async (transaction) => {
    const survey = await requireSurvey(transaction, surveyId);
    if ((await filterStoredPhotos(transaction, [photo])).length === 0) {
      throw new DomainError('invalid_photo', `the file of photo ${photo.id} is not on the device`);
    }

    const photos = [...survey.photos.slice(0, index), photo, ...survey.photos.slice(index)];
    await queuePhotoList(transaction, context, survey, photos);
  });
}
