import { STATUS_TABLE, type Survey, type SurveyFields } from '@bargemark/domain';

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
  /** False for a reviewer's copy, whose fields are not the member's work and are not compared. */
  isOwnSurvey: boolean;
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
  const isOwnSurvey = !STATUS_TABLE.some(
    ({ kind, role }) => kind === copy.commandKind && role !== 'surveyor',
  );
  const currentFields = survey && (await attachReferences(survey));
  return {
    copy,
    surveyName: formatSurveyName({
      ...copyFields,
      bargeName: copyFields.barge?.name ?? survey?.bargeName ?? null,
    }),
    survey,
    isOwnSurvey,
    differences: isOwnSurvey ? listFieldDifferences(copyFields, currentFields) : [],
  };
}

export async function findConflictDetails(
  reader: SqlReader,
  conflictId: string,
): Promise<ConflictDetails | null> {
  const copy = await findConflictCopy(reader, conflictId);
  return copy && getConflictDetails(reader, copy);
}
