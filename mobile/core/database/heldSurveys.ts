import type { Survey } from '@bargemark/domain';

import type { Transaction } from './database';
import { selectRecords } from './records';

/** Holds the last server state of each survey of `memberId`. */
export async function holdOwnSurveys(transaction: Transaction, memberId: string): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO held_survey
     SELECT record FROM survey WHERE surveyor_id = ? AND id NOT IN (SELECT record_id FROM server_copy)
     UNION ALL
     SELECT record FROM server_copy WHERE entity = 'survey' AND record ->> 'surveyorId' = ?`,
    [memberId, memberId],
  );
}

/** Holds each survey whose only outbox items are photo uploads. */
export async function holdUploadingSurveys(transaction: Transaction): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO held_survey
     SELECT record FROM survey
     WHERE id IN (SELECT record_id FROM outbox_item EXCEPT SELECT record_id FROM server_copy)`,
  );
}

export async function deleteHeldSurvey(
  transaction: Transaction,
  surveyId: string,
  version: number,
): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM held_survey WHERE record ->> 'id' = ? AND record ->> 'version' = ?`,
    [surveyId, version],
  );
}

/** Deletes every held survey, and returns them. */
export function deleteHeldSurveys(transaction: Transaction): Promise<Survey[]> {
  return selectRecords(transaction, 'DELETE FROM held_survey RETURNING record');
}
