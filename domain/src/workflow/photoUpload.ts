import { DomainError } from '../errors';
import type { Photo, Survey } from '../types/survey';

import type { Actor } from './permissions';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

interface PhotoFile {
  photoId: string;
  content: Uint8Array;
  /** The hash of `content`. */
  sha256: string;
}

/** Returns the listed photo that the file belongs to, or throws why `actor` may not upload it. */
export function requireUploadTarget(
  actor: Actor,
  survey: Survey,
  { photoId, content, sha256 }: PhotoFile,
): Photo {
  if (survey.surveyorId !== actor.id) {
    throw new DomainError('forbidden', `member ${actor.id} is not the survey's author`);
  }
  const photo = survey.photos.find(({ id }) => id === photoId);
  if (!photo) throw new DomainError('not_found', `photo ${photoId} was not found`);
  if (!JPEG_SIGNATURE.every((byte, index) => content[index] === byte)) {
    throw new DomainError('invalid_photo', 'body is not an image/jpeg file');
  }
  if (sha256 !== photo.sha256) {
    throw new DomainError('invalid_photo', `body has sha256 ${sha256}, not ${photo.sha256}`);
  }
  return photo;
}

/** An upload is not a command, so the result has the version of `survey`. */
export function markPhotoUploaded(survey: Survey, photoId: string): Survey {
  const photos = survey.photos.map((photo) =>
    photo.id === photoId ? { ...photo, remoteKey: photoId } : photo,
  );
  return { ...survey, photos };
}
