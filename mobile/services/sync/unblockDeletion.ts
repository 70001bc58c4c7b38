import type { Transaction } from '../../core/database/database';
import { deleteOutboxItems, insertOutboxItem, listRecordChanges } from '../../core/database/outbox';

/** If the deletion of `surveyId` waits behind a refused save, leaves only the deletion queued. */
export async function unblockDeletion(transaction: Transaction, surveyId: string): Promise<void> {
  const changes = await listRecordChanges(transaction, 'survey', surveyId);
  const [firstChange, ...laterChanges] = changes;
  const lastChange = laterChanges.at(-1);
  if (!firstChange?.lastError || lastChange?.kind !== 'survey.delete') return;

  await deleteOutboxItems(transaction, changes);
  await insertOutboxItem(transaction, { ...lastChange, version: firstChange.version });
}
