import { DomainError, INVITATION_LIFETIME_DAYS, type Member } from '@bargemark/domain';
import { generateCode, hashCode } from '@bargemark/server/src/auth/secrets';
import { composeInvitation } from '@bargemark/server/src/invitations/sendInvitation';
import { addDays, isFuture } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { deleteEntries, type MemoryDependencies, type Store } from './store';

/** Sends a new code, unless the invitation `id` was sent before. */
export function sendInvitation(
  { store, sendMail }: MemoryDependencies,
  member: Member,
  id: string = randomUUID(),
): void {
  const invitations = [...store.invitationsByCodeHash.values()];
  if (invitations.some((sent) => sent.id === id && sent.memberId === member.id)) return;

  const code = generateCode();
  const expiresAt = addDays(new Date(), INVITATION_LIFETIME_DAYS);
  const { name } = store.organizations.requireVisibleRow(member, member.orgId);
  store.invitationsByCodeHash.set(hashCode(code), { id, memberId: member.id, expiresAt });
  sendMail(composeInvitation(member, name, code));
}

export function requireInvitedMember(store: Store, email: string, code: string): Member {
  const invitation = store.invitationsByCodeHash.get(hashCode(code));
  const member = invitation && store.members.findRow(invitation.memberId);
  if (invitation && isFuture(invitation.expiresAt) && member?.email === email) return member;
  throw new DomainError('invalid_invitation', `invitationCode is not valid for ${email}`);
}

export function withdrawInvitations(store: Store, memberId: string): void {
  deleteEntries(store.invitationsByCodeHash, (invitation) => invitation.memberId === memberId);
}
