import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { parsePathId } from '../http/parsePathId';

import { findPhotoFile } from './queries';
import { uploadPhoto } from './uploadPhoto';
import { JPEG_MEDIA_TYPE, parsePhotoUpload, readJpegBody } from './uploadRequest';

export function createPhotoRoutes({ pool }: Dependencies): Router {
  const router = Router();

  router.post('/photos', readJpegBody, async (request, response) => {
    const remoteKey = await uploadPhoto(pool, response.locals.member, parsePhotoUpload(request));
    response.json({ remoteKey });
  });

  router.get('/photos/:id', async (request, response) => {
    const id = parsePathId(request);
    const file = await findPhotoFile(pool, response.locals.member, id);
    if (!file) throw new NotFoundError('photo', id);
    response.type(JPEG_MEDIA_TYPE).send(file.content);
  });

  return router;
}
