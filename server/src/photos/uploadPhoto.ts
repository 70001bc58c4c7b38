import { canViewSurvey, DomainError, type Actor } from '@bargemark/domain';
import { hash } from 'node:crypto';
import type { Pool } from 'pg';

import { withChange } from '../database/transactions';
import { NotFoundError } from '../errors';
import { findSurvey, updateSurvey } from '../surveys/queries';

import { hasConflictingPhotoFile, insertPhotoFile } from './queries';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

interface PhotoUpload {
  surveyId: string;
  photoId: string;
  content: Buffer;
}

function isJpeg(content: Buffer): boolean {
  return content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

/** Stores the file of a listed photo and returns its `remoteKey`. A repeat changes nothing. */
export function uploadPhoto(
  pool: Pool,
  actor: Actor,
  { surveyId, photoId, content }: PhotoUpload,
): Promise<string> {
  const sha256 = hash('sha256', content);

  return withChange(pool, actor.orgId, async (change) => {
    const survey = await findSurvey(change, surveyId);
    if (!survey || !canViewSurvey(actor, survey)) throw new NotFoundError('survey', surveyId);
    if (survey.surveyorId !== actor.id) {
      throw new DomainError('forbidden', `member ${actor.id} is not the survey's author`);
    }

    const photo = survey.photos.find(({ id }) => id === photoId);
    if (!photo) throw new NotFoundError('photo', photoId);
    if (!isJpeg(content)) throw new DomainError('invalid_photo', 'body is not an image/jpeg file');
    if (sha256 !== photo.sha256) {
      throw new DomainError('invalid_photo', `body has sha256 ${sha256}, not ${photo.sha256}`);
    }
    if (photo.remoteKey !== null) return photo.remoteKey;

    // A download names only the photo id, so a copy in another survey must have the same bytes.
    if (await hasConflictingPhotoFile(change, photo)) {
      throw new DomainError('invalid_photo', `photoId ${photoId} belongs to another file`);
    }
    await insertPhotoFile(change.transaction, surveyId, photo, content);
    const photos = survey.photos.map((listedPhoto) =>
      listedPhoto === photo ? { ...photo, remoteKey: photoId } : listedPhoto,
    );
    await updateSurvey(change, { ...survey, photos });
    return photoId;
  });
}
