import type { Survey, SurveyFields } from '@bargemark/domain';

import { findConflictCopy, type ConflictCopy } from '../../core/database/conflictCopies';
import type { SqlReader } from '../../core/database/database';
import { findRecord } from '../../core/database/records';
import {
  listFieldDifferences,
  type FieldDifference,
  type ReferencedFields,
} from '../../utils/fieldDifferences';
import { formatSurveyName } from '../../utils/formatSurvey';
import { getSurveyReferences } from '../surveys/surveyQueries';

export interface ConflictDetails {
  copy: ConflictCopy;
  surveyName: string;
  /** The survey as it stands now; null if it no longer exists. */
  survey: Survey | null;
  differences: FieldDifference[];
}

export async function getConflictDetails(
  reader: SqlReader,
  copy: ConflictCopy,
): Promise<ConflictDetails> {
  async function attachReferences(fields: SurveyFields): Promise<ReferencedFields> {
    return { ...fields, ...(await getSurveyReferences(reader, copy.surveyId, fields)) };
  }

  const survey = await findRecord(reader, 'survey', copy.surveyId);
  const copyFields = await attachReferences(copy.fields);
  return {
    copy,
    surveyName: formatSurveyName({
      ...copyFields,
      bargeName: copyFields.barge?.name ?? survey?.bargeName ?? null,
    }),
    survey,
    differences: listFieldDifferences(copyFields, survey && (await attachReferences(survey))),
  };
}

export async function findConflictDetails(
  reader: SqlReader,
  conflictId: string,
): Promise<ConflictDetails | null> {
  const copy = await findConflictCopy(reader, conflictId);
  return copy && getConflictDetails(reader, copy);
}
