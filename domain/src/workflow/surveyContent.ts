import { calculateCargo, type CargoResult } from '../calculation/calculateCargo';
import { DomainError, type ReferenceField } from '../errors';
import { LIMITS } from '../limits';
import type { Photo, PhotoFields, Survey, SurveyFields, SurveyReferences } from '../types/survey';

import { pickSurveyFields } from './surveyFields';

export function assertPhotoCount(photoCount: number): void {
  if (photoCount <= LIMITS.photoCount) return;
  throw new DomainError(
    'photo_limit_exceeded',
    `photos has ${photoCount} items; the limit is ${LIMITS.photoCount}`,
  );
}

/**
 * Throws `invalid_reference` if an id in `fields` has no record in `references`. Only servers call
 * it: the phone stores a save with a deleted reference, so that its readings are not lost.
 */
export function assertSurveyReferences(fields: SurveyFields, references: SurveyReferences): void {
  const records: [ReferenceField, object | null][] = [
    ['clientId', references.client],
    ['bargeId', references.barge],
    ['linkedSurveyId', references.linkedSurvey],
  ];
  for (const [referenceField, record] of records) {
    const id = fields[referenceField];
    if (id !== null && record === null) {
      throw new DomainError('invalid_reference', `${referenceField} ${id} is unknown`, {
        referenceField,
      });
    }
  }
}

/** Returns `survey` with the figures of `result` and the current names of its `references`. */
export function storeCargoResult(
  survey: Survey,
  result: CargoResult,
  references: SurveyReferences,
): Survey {
  return {
    ...survey,
    clientName: references.client?.name ?? null,
    bargeName: references.barge?.name ?? null,
    meanDraft: result.meanDraft,
    tankDeductTonnes: result.calculation?.tankDeductTonnes ?? 0,
    cargoTonnes: result.cargoTonnes,
    calculation: result.error ? null : result.calculation,
  };
}

function attachRemoteKey(photo: PhotoFields, storedPhotos: Photo[]): Photo {
  const storedPhoto = storedPhotos.find(
    ({ id, sha256 }) => id === photo.id && sha256 === photo.sha256,
  );
  return { ...photo, remoteKey: storedPhoto?.remoteKey ?? null };
}

/** Returns `survey` with its editable fields replaced by `payload`, recalculated. */
export function replaceSurveyFields(
  survey: Survey,
  payload: SurveyFields,
  references: SurveyReferences,
): Survey {
  assertPhotoCount(payload.photos.length);

  const fields = pickSurveyFields(payload);
  const hasSamePosition = fields.lat === survey.lat && fields.lng === survey.lng;
  const editedSurvey = {
    ...survey,
    ...fields,
    placeName: hasSamePosition ? survey.placeName : null,
    photos: fields.photos.map((photo) => attachRemoteKey(photo, survey.photos)),
  };
  return storeCargoResult(editedSurvey, calculateCargo(fields, references), references);
}
