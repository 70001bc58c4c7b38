import { organizationChangesSchema, parseInput, type OrganizationFields } from '@bargemark/domain';

import { listRecordChanges } from '../../core/database/outbox';
import type { MemberContext } from '../memberContext';
import { writeAndSync } from '../sync/queueChange';

import { queueAdminChange } from './queueAdminChange';
import { requireRecord } from './recordQueries';

/** Sends only `changes`, so a field that another admin changed meanwhile keeps their value. */
export function saveOrganization(
  context: MemberContext,
  changes: Partial<OrganizationFields>,
): Promise<void> {
  const { orgId } = context.membershipStore.getState().member;
  return writeAndSync(context, async (transaction) => {
    const organization = await requireRecord(transaction, 'organization', orgId);
    // This item may replace the queued ones, so it carries their fields too.
    const queuedItems = await listRecordChanges(transaction, 'organization', orgId);
    const queuedChanges = queuedItems.reduce(
      (fields, item) => ({ ...fields, ...item.payload }),
      {},
    );
    const payload = parseInput(organizationChangesSchema, { ...queuedChanges, ...changes });
    await queueAdminChange(
      transaction,
      context,
      { entity: 'organization', recordId: orgId, kind: 'organization.save', payload },
      { ...organization, ...payload },
    );
  });
}
