import {
  assertAdminRemains,
  assertMemberChange,
  getRestoredStatus,
  type Member,
  type MemberFields,
  type MemberState,
} from '@bargemark/domain';

import { deleteMemberSessions } from '../auth/queries';
import { hasClient } from '../clients/queries';
import { needsDeletion } from '../database/deletion';
import type { Change } from '../database/transactions';
import { NotFoundError } from '../errors';
import { deleteInvitations } from '../invitations/queries';
import { sendInvitation } from '../invitations/sendInvitation';
import type { MailQueue } from '../mail/mailQueue';

import {
  findMember,
  insertMember,
  listCurrentMembers,
  updateMemberFields,
  updateMemberStatus,
} from './queries';

async function assertChangeAllowed(change: Change, member: MemberState): Promise<void> {
  const isClientKnown = member.clientId !== null && (await hasClient(change, member.clientId));
  assertMemberChange(member, await listCurrentMembers(change), isClientKnown);
}

/** Creates or updates a member. Only a new id or a corrected address sends an invitation. */
export async function saveMember(
  change: Change,
  mailQueue: MailQueue,
  id: string,
  fields: MemberFields,
): Promise<Member> {
  const storedMember = await findMember(change, id);
  if (storedMember?.status === 'removed') throw new NotFoundError('member', id);
  await assertChangeAllowed(change, { ...fields, id, status: storedMember?.status ?? 'invited' });

  const member = storedMember
    ? await updateMemberFields(change, storedMember, fields)
    : await insertMember(change, id, fields);
  if (fields.email !== storedMember?.email) {
    await deleteInvitations(change.transaction, id);
    await sendInvitation(change, mailQueue, member);
  }
  return member;
}

export async function deactivateMember(change: Change, id: string): Promise<void> {
  await updateMemberStatus(change, id, 'removed');
  await deleteMemberSessions(change.transaction, id);
  await deleteInvitations(change.transaction, id);
}

export async function removeMember(change: Change, id: string): Promise<void> {
  if (!(await needsDeletion(change, 'member', id))) return;
  await deactivateMember(change, id);
  assertAdminRemains(await listCurrentMembers(change));
}

/** Reactivates a removed member. One who has no account is invited again. */
export async function restoreMember(
  change: Change,
  mailQueue: MailQueue,
  id: string,
): Promise<Member> {
  const member = await findMember(change, id);
  if (!member) throw new NotFoundError('member', id);
  if (member.status !== 'removed') return member;

  const status = getRestoredStatus(member);
  await assertChangeAllowed(change, { ...member, status });
  if (status === 'invited') await sendInvitation(change, mailQueue, member);
  return updateMemberStatus(change, id, status);
}

/** Sends nothing to a member who has joined in the meantime. */
export async function resendInvitation(
  change: Change,
  mailQueue: MailQueue,
  id: string,
  invitationId: string,
): Promise<Member> {
  const member = await findMember(change, id);
  if (!member || member.status === 'removed') throw new NotFoundError('member', id);
  if (member.status === 'invited') await sendInvitation(change, mailQueue, member, invitationId);
  return member;
}
