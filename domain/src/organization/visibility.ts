import type { Barge, Client, Member } from '../types/organization';
import type { Actor } from '../workflow/permissions';

export function canViewMember(actor: Actor, member: Member): boolean {
  return actor.role === 'admin' ? member.orgId === actor.orgId : member.id === actor.id;
}

export function canViewClient(actor: Actor, client: Client): boolean {
  return actor.role === 'client' ? client.id === actor.clientId : client.orgId === actor.orgId;
}

export function canViewBarge(actor: Actor, barge: Barge): boolean {
  return actor.role !== 'client' && barge.orgId === actor.orgId;
}
