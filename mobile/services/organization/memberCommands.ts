import {
  assertMemberChange,
  createInvitedMember,
  getRestoredStatus,
  memberFieldsSchema,
  parseInput,
  type Member,
  type MemberFields,
} from '@bargemark/domain';

import type { Transaction } from '../../core/database/database';
import type { RecordChange } from '../../core/database/outboxTypes';
import { findRecord } from '../../core/database/records';
import type { MemberContext } from '../memberContext';
import { writeAndSync } from '../sync/queueChange';

import { createRecordKeys } from './createRecordKeys';
import { listMembers } from './memberQueries';
import { queueAdminChange } from './queueAdminChange';
import { listPendingRecordIds, requireRecord } from './recordQueries';

async function queueMemberChange(
  transaction: Transaction,
  context: MemberContext,
  change: Extract<RecordChange, { entity: 'member' }>,
  member: Member,
): Promise<void> {
  const client = await findRecord(transaction, 'client', member.clientId);
  assertMemberChange(member, await listMembers(transaction), client !== null);

  // Once the admin gives up their own role, the server refuses whatever they queued before.
  const pendingIds = member.id === context.memberId ? await listPendingRecordIds(transaction) : [];
  const clientId = member.status === 'removed' ? null : member.clientId;
  const referencedIds = [clientId, ...pendingIds];
  await queueAdminChange(transaction, context, { ...change, referencedIds }, member);
}

/** Updates the member `memberId`, or invites one if it is null. Resolves to the member's id. */
export function saveMember(
  context: MemberContext,
  memberId: string | null,
  fields: MemberFields,
): Promise<string> {
  return writeAndSync(context, async (transaction) => {
    const payload = parseInput(memberFieldsSchema, fields);
    const { id, orgId } = createRecordKeys(context);
    const member = memberId
      ? await requireRecord(transaction, 'member', memberId)
      : createInvitedMember(id, orgId, payload);
    await queueMemberChange(
      transaction,
      context,
      { entity: 'member', recordId: member.id, kind: 'member.save', payload },
      { ...member, ...payload },
    );
    return member.id;
  });
}

function changeMemberStatus(
  context: MemberContext,
  memberId: string,
  kind: 'member.remove' | 'member.restore' | 'member.resendInvitation',
  getStatus: (member: Member) => Member['status'],
): Promise<void> {
  return writeAndSync(context, async (transaction) => {
    const member = await requireRecord(transaction, 'member', memberId);
    await queueMemberChange(
      transaction,
      context,
      { entity: 'member', recordId: memberId, kind, payload: null },
      { ...member, status: getStatus(member) },
    );
  });
}

export function removeMember(context: MemberContext, memberId: string): Promise<void> {
  return changeMemberStatus(context, memberId, 'member.remove', () => 'removed');
}

/** Reactivates a removed member. One who has no account is invited again. */
export function restoreMember(context: MemberContext, memberId: string): Promise<void> {
  return changeMemberStatus(context, memberId, 'member.restore', getRestoredStatus);
}

export function resendInvitation(context: MemberContext, memberId: string): Promise<void> {
  return changeMemberStatus(context, memberId, 'member.resendInvitation', ({ status }) => status);
}
