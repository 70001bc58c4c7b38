import type { Survey, SurveyFields, SurveyReferences } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { buildSyncStateSql } from '../../core/database/outbox';
import type { SyncState } from '../../core/database/outboxTypes';
import { findRecord } from '../../core/database/records';
import type { SqlValue } from '../../core/device/storage';

export interface LocalSurvey extends Survey {
  syncState: SyncState;
}

export type ReferenceIds = Pick<SurveyFields, 'clientId' | 'bargeId' | 'linkedSurveyId'>;

/** Returns the newest `limit` surveys that match the SQL `condition`; -1 means no limit. */
export async function selectSurveys(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
  limit = -1,
): Promise<LocalSurvey[]> {
  const rows = await reader.selectRows<{ record: string; syncState: SyncState }>(
    `SELECT record, ${buildSyncStateSql('survey.id')} AS syncState FROM survey
     WHERE ${condition} ORDER BY survey_date DESC, updated_at DESC LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(({ record, syncState }) => ({ ...(JSON.parse(record) as Survey), syncState }));
}

export async function findSurvey(reader: SqlReader, surveyId: string): Promise<LocalSurvey | null> {
  const [survey] = await selectSurveys(reader, 'id = ?', [surveyId]);
  return survey ?? null;
}

/** Returns the loaded surveys, rejected ones excluded, that link to `lightSurveyId`. */
export function listDependentSurveys(
  reader: SqlReader,
  lightSurveyId: string,
): Promise<LocalSurvey[]> {
  return selectSurveys(
    reader,
    `linked_survey_id = ? AND load_condition = 'loaded' AND status <> 'rejected'`,
    [lightSurveyId],
  );
}

export async function getSurveyReferences(
  reader: SqlReader,
  surveyId: string,
  { clientId, bargeId, linkedSurveyId }: ReferenceIds,
): Promise<SurveyReferences> {
  const dependentSurveys = linkedSurveyId ? await listDependentSurveys(reader, linkedSurveyId) : [];
  return {
    client: await findRecord(reader, 'client', clientId),
    barge: await findRecord(reader, 'barge', bargeId),
    linkedSurvey: await findRecord(reader, 'survey', linkedSurveyId),
    siblingSurveyNumbers: dependentSurveys
      .filter(({ id }) => id !== surveyId)
      .map(({ surveyNumber }) => surveyNumber),
  };
}
