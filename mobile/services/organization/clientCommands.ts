import { clientFieldsSchema, parseInput, type ClientFields } from '@bargemark/domain';

import type { MemberContext } from '../memberContext';
import { writeAndSync } from '../sync/queueChange';

import { createRecordKeys } from './createRecordKeys';
import { queueAdminChange } from './queueAdminChange';
import { assertDeletable, listPendingRecordIds, requireRecord } from './recordQueries';

/** Updates the client `clientId`, or creates one if it is null. Resolves to the client's id. */
export function saveClient(
  context: MemberContext,
  clientId: string | null,
  fields: ClientFields,
): Promise<string> {
  return writeAndSync(context, async (transaction) => {
    const payload = parseInput(clientFieldsSchema, fields);
    const client = clientId
      ? await requireRecord(transaction, 'client', clientId)
      : createRecordKeys(context);
    await queueAdminChange(
      transaction,
      context,
      { entity: 'client', recordId: client.id, kind: 'client.save', payload },
      { ...client, ...payload },
    );
    return client.id;
  });
}

export function deleteClient(context: MemberContext, clientId: string): Promise<void> {
  return writeAndSync(context, async (transaction) => {
    await assertDeletable(transaction, 'client', clientId);
    // The client may be unused only because of a queued change to one of its approvers.
    const referencedIds = await listPendingRecordIds(transaction);
    await queueAdminChange(
      transaction,
      context,
      { entity: 'client', recordId: clientId, kind: 'client.delete', payload: null, referencedIds },
      null,
    );
  });
}
