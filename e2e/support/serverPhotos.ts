import type { Survey } from '@bargemark/domain';
import { buildPhoto } from '@bargemark/domain/__tests__/builders';
import { createHash, randomUUID } from 'node:crypto';

import { fetchServerSurveys, type Firm } from './firm';
import { createAxios } from './http';

/** Returns the record under which a survey lists `image`. */
export function buildPhotoRecord(image: Uint8Array) {
  return buildPhoto({ id: randomUUID(), sha256: createHash('sha256').update(image).digest('hex') });
}

/** Uploads `images` as the files of the first photos of `survey`. */
export async function uploadServerPhotos(firm: Firm, survey: Survey, images: Uint8Array[]) {
  for (const [index, image] of images.entries()) {
    await createAxios(firm.surveyor).post('/photos', Buffer.from(image), {
      params: { surveyId: survey.id, photoId: survey.photos[index]!.id },
      headers: { 'Content-Type': 'image/jpeg' },
    });
  }
}

/** Returns the files that the server holds for `surveyId`, in the survey's order. */
export async function fetchServerPhotos(firm: Firm, surveyId: string) {
  const survey = (await fetchServerSurveys(firm)).find(({ id }) => id === surveyId);
  const responses = await Promise.all(
    survey!.photos
      .filter(({ remoteKey }) => remoteKey !== null)
      .map(({ id }) => firm.adminApi.get(`/photos/${id}`, { responseType: 'arraybuffer' })),
  );
  return responses.map(({ data }) => new Uint8Array(data));
}
