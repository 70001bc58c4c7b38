import { createObjectSchema, idSchema, LIMITS, parseInput } from '@bargemark/domain';
import { raw, type Request } from 'express';
import { hash } from 'node:crypto';

export const JPEG_MEDIA_TYPE = 'image/jpeg';

const uploadQuerySchema = createObjectSchema({
  surveyId: idSchema.required(),
  photoId: idSchema.required(),
});

export interface PhotoUpload {
  surveyId: string;
  photoId: string;
  content: Buffer;
  sha256: string;
}

export const readJpegBody = raw({ type: JPEG_MEDIA_TYPE, limit: LIMITS.photoBytes });

/** Call it after `readJpegBody`. A body of another media type counts as empty. */
export function parsePhotoUpload(request: Request): PhotoUpload {
  const ids = parseInput(uploadQuerySchema, request.query);
  const content = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
  return { ...ids, content, sha256: hash('sha256', content) };
}
