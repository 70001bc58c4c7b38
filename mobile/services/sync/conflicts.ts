import { DomainError, type Survey } from '@bargemark/domain';

import {
  deleteConflictCopy,
  findConflictCopy,
  type ConflictCopy,
} from '../../core/database/conflictCopies';
import type { Transaction } from '../../core/database/database';
import type { MemberContext } from '../memberContext';
import { recoverFields, recoverFieldsAsNewDraft } from '../surveys/recoverFields';
import { assertDisplayedRevision } from '../surveys/surveyRevision';

import { writeAndSync } from './queueChange';

/** Deletes the copy `conflictId` and returns it, so a second tap cannot apply it twice. */
async function takeConflictCopy(
  transaction: Transaction,
  conflictId: string,
): Promise<ConflictCopy> {
  const copy = await findConflictCopy(transaction, conflictId);
  if (!copy) throw new DomainError('not_found', `conflict copy ${conflictId} was not found`);
  await deleteConflictCopy(transaction, conflictId);
  return copy;
}

/** Saves the copy's fields over `displayedSurvey`, the state that the user compared them with. */
export async function applyConflictCopy(
  context: MemberContext,
  conflictId: string,
  displayedSurvey: Survey,
): Promise<void> {
  await writeAndSync(context, async (transaction) => {
    await assertDisplayedRevision(transaction, displayedSurvey);
    const copy = await takeConflictCopy(transaction, conflictId);
    await recoverFields(transaction, context, copy.surveyId, copy.fields);
  });
}

/** Resolves to the id of a new draft with the copy's fields. */
export function keepConflictCopyAsDraft(
  context: MemberContext,
  conflictId: string,
): Promise<string> {
  return writeAndSync(context, async (transaction) => {
    const copy = await takeConflictCopy(transaction, conflictId);
    return recoverFieldsAsNewDraft(transaction, context, copy.fields);
  });
}

export async function discardConflictCopy(
  context: MemberContext,
  conflictId: string,
): Promise<void> {
  await context.database.write((transaction) => deleteConflictCopy(transaction, conflictId));
}
