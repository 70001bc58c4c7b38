import {
  createInvitedMember,
  DomainError,
  type Member,
  type MemberFields,
} from '@bargemark/domain';
import { randomUUID } from 'node:crypto';

import { withdrawInvitations } from './invitations';
import type { MemoryUser, Store } from './store';

export function createUser(store: Store, fields: Omit<MemoryUser, 'id' | 'memberIds'>): MemoryUser {
  if (store.usersByEmail.has(fields.email)) {
    throw new DomainError('email_in_use', `email ${fields.email} already has an account`);
  }
  const user = { ...fields, id: randomUUID(), memberIds: [] };
  store.usersByEmail.set(user.email, user);
  return user;
}

/** Returns the id of the new organization. */
export function createOrganization(
  store: Store,
  name: string,
  address: string | null = null,
): string {
  const createdAt = new Date().toISOString();
  const id = randomUUID();
  store.organizations.saveRow({ id, name, address, sendBackMode: 'return', createdAt });
  return id;
}

export function activateMember(store: Store, user: MemoryUser, member: Member): Member {
  withdrawInvitations(store, member.id);
  user.memberIds.push(member.id);
  return store.members.saveRow({ ...member, status: 'active', userId: user.id, name: user.name });
}

/** Adds `user` to the organization `orgId` without an invitation. */
export function enrollUser(
  store: Store,
  user: MemoryUser,
  orgId: string,
  access: Omit<MemberFields, 'email'>,
): Member {
  const member = createInvitedMember(randomUUID(), orgId, { ...access, email: user.email });
  return activateMember(store, user, member);
}
