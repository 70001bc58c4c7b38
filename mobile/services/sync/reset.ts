import type { Survey } from '@bargemark/domain';

import type { Transaction } from '../../core/database/database';
import { INITIAL_PULL_STATE, setPullState } from '../../core/database/pullState';
import { findRecord, selectRecords, type Entity } from '../../core/database/records';
import type { SyncContext } from '../memberContext';
import { isSameRevision } from '../surveys/surveyRevision';

import { createConflictCopy } from './revertChanges';

const ENTITIES: Entity[] = ['organization', 'member', 'client', 'barge', 'survey', 'notification'];

/** Deletes all that came from the server, except `keptIds` and records that have outbox items. */
export async function deleteSyncedRecords(
  transaction: Transaction,
  keptIds: string[],
): Promise<void> {
  for (const entity of ENTITIES) {
    await transaction.runStatement(
      `DELETE FROM ${entity}
       WHERE id NOT IN (SELECT record_id FROM outbox_item UNION SELECT value FROM json_each(?))`,
      [JSON.stringify(keptIds)],
    );
  }
  await transaction.runStatement('UPDATE server_copy SET record = NULL');
  await setPullState(transaction, INITIAL_PULL_STATE);
}

/** Copies the member's own surveys aside. One with queued changes is checked by its push. */
export async function holdPreRestoreSurveys(
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  await transaction.runStatement(
    `INSERT OR IGNORE INTO pre_restore_survey
     SELECT id, record FROM survey
     WHERE surveyor_id = ? AND id NOT IN (SELECT record_id FROM server_copy)`,
    [memberId],
  );
}

function isLostByRestore(heldSurvey: Survey, pulledSurvey: Survey | null): boolean {
  if (!pulledSurvey) return true;
  return pulledSurvey.version <= heldSurvey.version && !isSameRevision(pulledSurvey, heldSurvey);
}

/** After a full pull, turns each held survey that the restored server lacks into a conflict copy. */
export async function releasePreRestoreSurveys(
  transaction: Transaction,
  context: SyncContext,
): Promise<void> {
  const heldSurveys = await selectRecords<Survey>(
    transaction,
    'DELETE FROM pre_restore_survey RETURNING record',
  );
  for (const survey of heldSurveys) {
    if (isLostByRestore(survey, await findRecord(transaction, 'survey', survey.id))) {
      await createConflictCopy(transaction, context, { surveyId: survey.id, fields: survey });
    }
  }
}
