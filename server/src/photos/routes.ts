import { createObjectSchema, idSchema, LIMITS, parseInput } from '@bargemark/domain';
import { raw, Router } from 'express';

import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { parsePathId } from '../http/parsePathId';

import { findPhotoFile } from './queries';
import { uploadPhoto } from './uploadPhoto';

const JPEG_MEDIA_TYPE = 'image/jpeg';

const uploadQuerySchema = createObjectSchema({
  surveyId: idSchema.required(),
  photoId: idSchema.required(),
});

export function createPhotoRoutes({ pool }: Dependencies): Router {
  const router = Router();
  const readJpegBody = raw({ type: JPEG_MEDIA_TYPE, limit: LIMITS.photoBytes });

  router.post('/photos', readJpegBody, async (request, response) => {
    const ids = parseInput(uploadQuerySchema, request.query);
    const content = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    const remoteKey = await uploadPhoto(pool, response.locals.member, { ...ids, content });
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
