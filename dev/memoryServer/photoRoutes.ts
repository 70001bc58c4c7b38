import {
  DomainError,
  markPhotoUploaded,
  requireUploadTarget,
  type Photo,
  type Survey,
} from '@bargemark/domain';
import { NotFoundError } from '@bargemark/server/src/errors';
import { parsePathId } from '@bargemark/server/src/http/parsePathId';
import {
  JPEG_MEDIA_TYPE,
  parsePhotoUpload,
  readJpegBody,
} from '@bargemark/server/src/photos/uploadRequest';
import { Router } from 'express';

import type { Store } from './store';

function findUploadedPhoto(surveys: Survey[], photoId: string): Photo | undefined {
  const photos = surveys.flatMap((survey) => survey.photos);
  return photos.find(({ id, remoteKey }) => id === photoId && remoteKey !== null);
}

export function createPhotoRoutes({ photoFilesBySha256, surveys }: Store): Router {
  const router = Router();

  router.post('/photos', readJpegBody, (request, response) => {
    const { member } = response.locals;
    const upload = parsePhotoUpload(request);
    const survey = surveys.requireVisibleRow(member, upload.surveyId);
    const { id, sha256 } = requireUploadTarget(member, survey, upload);

    const organizationSurveys = surveys.filterRows(({ orgId }) => orgId === member.orgId);
    const uploadedPhoto = findUploadedPhoto(organizationSurveys, id);
    if (uploadedPhoto && uploadedPhoto.sha256 !== sha256) {
      throw new DomainError('invalid_photo', `photoId ${id} belongs to another file`);
    }
    photoFilesBySha256.set(sha256, upload.content);
    surveys.saveRow(markPhotoUploaded(survey, id));
    response.json({ remoteKey: id });
  });

  router.get('/photos/:id', (request, response) => {
    const id = parsePathId(request);
    const photo = findUploadedPhoto(surveys.listVisibleRows(response.locals.member), id);
    if (!photo) throw new NotFoundError('photo', id);
    response.type(JPEG_MEDIA_TYPE).send(photoFilesBySha256.get(photo.sha256));
  });

  return router;
}
