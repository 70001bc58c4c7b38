import {
  canViewSurvey,
  DomainError,
  markPhotoUploaded,
  requireUploadTarget,
  type Actor,
} from '@bargemark/domain';
import type { Pool } from 'pg';

import { withChange } from '../database/transactions';
import { NotFoundError } from '../errors';
import { findSurvey, updateSurvey } from '../surveys/queries';

import { hasConflictingPhotoFile, insertPhotoFile } from './queries';
import type { PhotoUpload } from './uploadRequest';

/** Stores the file of a listed photo and returns its `remoteKey`. A repeat changes nothing. */
export function uploadPhoto(pool: Pool, actor: Actor, upload: PhotoUpload): Promise<string> {
  const { surveyId, photoId, content } = upload;

  return withChange(pool, actor.orgId, async (change) => {
    const survey = await findSurvey(change, surveyId);
    if (!survey || !canViewSurvey(actor, survey)) throw new NotFoundError('survey', surveyId);
    const photo = requireUploadTarget(actor, survey, upload);
    if (photo.remoteKey !== null) return photo.remoteKey;

    // A download names only the photo id, so a copy in another survey must have the same bytes.
    if (await hasConflictingPhotoFile(change, photo)) {
      throw new DomainError('invalid_photo', `photoId ${photoId} belongs to another file`);
    }
    await insertPhotoFile(change.transaction, surveyId, photo, content);
    await updateSurvey(change, markPhotoUploaded(survey, photoId));
    return photoId;
  });
}
