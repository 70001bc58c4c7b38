import type { Calculation, Drafts, Survey } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { selectSurveys } from '../surveys/surveyQueries';

/** A loaded survey with a stored cargo figure, which implies all six drafts. */
export type ComparableSurvey = Survey & Drafts & { cargoTonnes: number; calculation: Calculation };

export interface SurveyedBarge {
  id: string;
  name: string;
}

function isComparable(survey: Survey): survey is ComparableSurvey {
  return survey.cargoTonnes !== null;
}

/** Returns the comparable surveys of `bargeId`, newest first. */
export async function listComparableSurveys(
  reader: SqlReader,
  bargeId: string | null,
): Promise<ComparableSurvey[]> {
  const condition = `barge_id = ? AND load_condition = 'loaded'`;
  const surveys: Survey[] = await selectSurveys(reader, condition, [bargeId]);
  return surveys.filter(isComparable);
}

/**
 * Returns the barges that have a loaded survey, the latest discharged first. It reads the surveys,
 * because a client approver's phone holds no barges.
 */
export function listSurveyedBarges(reader: SqlReader): Promise<SurveyedBarge[]> {
  return reader.selectRows(`
    SELECT barge_id AS id, (
      SELECT barge_name FROM survey AS latest
      WHERE latest.barge_id = survey.barge_id AND barge_name IS NOT NULL
      ORDER BY survey_date DESC, updated_at DESC
    ) AS name
    FROM survey WHERE load_condition = 'loaded' AND barge_name IS NOT NULL
    GROUP BY barge_id
    ORDER BY max(survey_date) FILTER (WHERE type = 'discharge') DESC, max(survey_date) DESC`);
}
