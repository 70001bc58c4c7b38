import { DomainError } from '../errors';
import type { Member, MemberFields } from '../types/organization';

export const INVITATION_LIFETIME_DAYS = 7;

/** The attributes of a member that an admin's change sets. */
export type MemberState = MemberFields & Pick<Member, 'id' | 'status'>;

export function createInvitedMember(id: string, orgId: string, fields: MemberFields): Member {
  return {
    ...fields,
    id,
    orgId,
    userId: null,
    name: '',
    status: 'invited',
    pushToken: null,
    emailNotifications: true,
  };
}

/** A removed member who has no account is invited again. */
export function getRestoredStatus({ userId }: Member): Member['status'] {
  return userId === null ? 'invited' : 'active';
}

export function assertAdminRemains(members: MemberState[]): void {
  if (members.some(({ role, status }) => role === 'admin' && status === 'active')) return;
  throw new DomainError('last_admin', 'the organization needs an active admin');
}

/** One address may hold several roles in an organization, but each of them only once. */
export function hasDuplicateMember(
  { email, role, clientId }: MemberFields,
  otherMembers: MemberState[],
): boolean {
  return otherMembers.some(
    (other) =>
      other.status !== 'removed' &&
      other.email === email &&
      other.role === role &&
      other.clientId === clientId,
  );
}

/**
 * Throws unless an organization with `storedMembers` may store `member`. `hasClient` is whether it
 * has the client `member.clientId`.
 */
export function assertMemberChange(
  member: MemberState,
  storedMembers: MemberState[],
  hasClient: boolean,
): void {
  const storedMember = storedMembers.find(({ id }) => id === member.id);
  const otherMembers = storedMembers.filter(({ id }) => id !== member.id);
  if (storedMember?.status === 'active' && storedMember.email !== member.email) {
    throw new DomainError(
      'invalid_request',
      `email of the active member ${member.id} cannot change`,
    );
  }
  if (member.status !== 'removed') {
    if (member.clientId !== null && !hasClient) {
      throw new DomainError('invalid_reference', `clientId ${member.clientId} is unknown`, {
        referenceField: 'clientId',
      });
    }
    if (hasDuplicateMember(member, otherMembers)) {
      throw new DomainError('email_in_use', 'another member has this email, role and clientId');
    }
  }
  assertAdminRemains([member, ...otherMembers]);
}
