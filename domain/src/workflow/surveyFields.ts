import type { SurveyFields } from '../types/survey';

/** Returns the fields of a new loading survey on `surveyDate`, with nothing entered. */
export function createEmptySurveyFields(surveyDate: string): SurveyFields {
  return {
    type: 'loading',
    loadCondition: 'loaded',
    surveyDate,
    clientId: null,
    bargeId: null,
    linkedSurveyId: null,
    fwdP: null,
    fwdS: null,
    midP: null,
    midS: null,
    aftP: null,
    aftS: null,
    lengthM: null,
    breadthM: null,
    depthM: null,
    waterDensity: null,
    lat: null,
    lng: null,
    cargoName: null,
    declaredTonnes: null,
    remarks: null,
    tanks: [],
    photos: [],
  };
}

/** Returns only the editable fields of `survey`: the payload of a `survey.save`. */
export function pickSurveyFields(survey: SurveyFields): SurveyFields {
  return {
    type: survey.type,
    loadCondition: survey.loadCondition,
    surveyDate: survey.surveyDate,
    clientId: survey.clientId,
    bargeId: survey.bargeId,
    linkedSurveyId: survey.linkedSurveyId,
    fwdP: survey.fwdP,
    fwdS: survey.fwdS,
    midP: survey.midP,
    midS: survey.midS,
    aftP: survey.aftP,
    aftS: survey.aftS,
    lengthM: survey.lengthM,
    breadthM: survey.breadthM,
    depthM: survey.depthM,
    waterDensity: survey.waterDensity,
    lat: survey.lat,
    lng: survey.lng,
    cargoName: survey.cargoName,
    declaredTonnes: survey.declaredTonnes,
    remarks: survey.remarks,
    tanks: survey.tanks,
    photos: survey.photos.map(({ id, takenAt, sha256 }) => ({ id, takenAt, sha256 })),
  };
}
