import {
  calculateCargo,
  type CargoResult,
  type Survey,
  type SurveyReferences,
} from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';

import { findSurvey, getSurveyReferences, type LocalSurvey } from './surveyQueries';

export interface SurveyDetails {
  survey: LocalSurvey;
  references: SurveyReferences;
  /** The signed calculation, or for an unsigned survey the one from the current references. */
  result: CargoResult;
}

function getCargoResult(survey: Survey, references: SurveyReferences): CargoResult {
  if (survey.signatures.length === 0) return calculateCargo(survey, references);
  const { meanDraft, cargoTonnes, calculation } = survey;
  return {
    meanDraft,
    cargoTonnes,
    calculation,
    warnings: calculation?.warnings ?? [],
    error: null,
  };
}

export async function findSurveyDetails(
  reader: SqlReader,
  surveyId: string,
): Promise<SurveyDetails | null> {
  const survey = await findSurvey(reader, surveyId);
  if (!survey) return null;
  const references = await getSurveyReferences(reader, surveyId, survey);
  return { survey, references, result: getCargoResult(survey, references) };
}
