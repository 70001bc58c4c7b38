import type { Survey } from '@bargemark/domain';

import type { Transaction } from '../../core/database/database';
import {
  deleteHeldSurveys,
  holdOwnSurveys,
  holdUploadingSurveys,
} from '../../core/database/heldSurveys';
import { listRecordChanges } from '../../core/database/outbox';
import { INITIAL_PULL_STATE, setPullState } from '../../core/database/pullState';
import { findRecord, type Entity } from '../../core/database/records';
import { findServerCopy } from '../../core/database/serverCopies';
import type { SyncContext } from '../memberContext';
import { isSameRevision } from '../surveys/surveyRevision';

import { createConflictCopy, moveChangesToConflictCopy } from './revertChanges';

const ENTITIES: Entity[] = ['organization', 'member', 'client', 'barge', 'survey', 'notification'];

interface ResetOptions {
  memberId: string;
  /** True if the server's database was restored from a backup. */
  isRestored: boolean;
  keptIds: string[];
}

/**
 * Deletes all that came from the server, except `keptIds` and records with queued changes. Surveys
 * whose content may exist only on this device are held until the next full pull ends.
 */
export async function deleteSyncedRecords(
  transaction: Transaction,
  { memberId, isRestored, keptIds }: ResetOptions,
): Promise<void> {
  if (isRestored) await holdOwnSurveys(transaction, memberId);
  else await holdUploadingSurveys(transaction);

  const keptIdsJson = JSON.stringify(keptIds);
  for (const entity of ENTITIES) {
    await transaction.runStatement(
      `DELETE FROM ${entity}
       WHERE id NOT IN (SELECT record_id FROM server_copy UNION SELECT value FROM json_each(?))`,
      [keptIdsJson],
    );
  }
  await transaction.runStatement(
    'UPDATE server_copy SET record = NULL WHERE record_id NOT IN (SELECT value FROM json_each(?))',
    [keptIdsJson],
  );
  await transaction.runStatement('DELETE FROM activity_report');
  await setPullState(transaction, INITIAL_PULL_STATE);
}

/** Returns whether `pulledSurvey` is the state `heldSurvey`, or one that followed from it. */
function includesRevision(pulledSurvey: Survey | null, heldSurvey: Survey): boolean {
  if (!pulledSurvey) return false;
  if (pulledSurvey.version <= heldSurvey.version) return isSameRevision(pulledSurvey, heldSurvey);
  return heldSurvey.events.every(({ id }, index) => pulledSurvey.events[index]?.id === id);
}

/** After a full pull, turns each held survey that the server lacks into a conflict copy. */
export async function releaseHeldSurveys(
  transaction: Transaction,
  context: SyncContext,
): Promise<void> {
  for (const survey of await deleteHeldSurveys(transaction)) {
    const [firstChange] = await listRecordChanges(transaction, 'survey', survey.id);
    const pulledSurvey = firstChange
      ? await findServerCopy(transaction, 'survey', survey.id)
      : await findRecord(transaction, 'survey', survey.id);
    if (includesRevision(pulledSurvey, survey)) continue;

    if (firstChange?.version === survey.version) {
      await moveChangesToConflictCopy(transaction, context, survey.id);
    } else {
      await createConflictCopy(transaction, context, { surveyId: survey.id, fields: survey });
    }
  }
}
