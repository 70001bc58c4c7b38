import type {
  BargeFields,
  ClientFields,
  DisplacementTable,
  ErrorBody,
  MemberFields,
  OrganizationFields,
  PhotoFields,
  SurveyCommandPayloads,
} from '@bargemark/domain';

import type { Entity } from './records';

/** For each entity, the payload of each kind of change. */
interface ChangePayloads {
  organization: { 'organization.save': Partial<OrganizationFields> };
  member: {
    'member.save': MemberFields;
    'member.remove': null;
    'member.restore': null;
    'member.resendInvitation': null;
  };
  client: { 'client.save': ClientFields; 'client.delete': null };
  barge: { 'barge.save': BargeFields; 'barge.saveTable': DisplacementTable; 'barge.delete': null };
  survey: SurveyCommandPayloads;
  notification: { 'notification.read': null };
}

type EntityChange<E extends Entity> = {
  [Kind in keyof ChangePayloads[E]]: {
    entity: E;
    recordId: string;
    kind: Kind;
    payload: ChangePayloads[E][Kind];
  };
}[keyof ChangePayloads[E]];

export type SurveyChange = EntityChange<'survey'> & { version: number };

export type RecordChange =
  | SurveyChange
  | EntityChange<'organization'>
  | EntityChange<'member'>
  | EntityChange<'client'>
  | EntityChange<'barge'>
  | EntityChange<'notification'>;

/** The upload of one photo file of the survey `recordId`. It changes no version. */
export interface PhotoUpload {
  entity: 'survey';
  recordId: string;
  kind: 'photo.upload';
  payload: PhotoFields;
}

export type OutboxOperation = RecordChange | PhotoUpload;

export interface OutboxEnvelope {
  /** The idempotency key. */
  id: string;
  createdAt: string;
  /** The records whose earlier items must be accepted before this item is sent. */
  referencedIds: string[];
}

/** An outbox item without its payload. */
export interface OutboxEntry
  extends OutboxEnvelope, Pick<OutboxOperation, 'entity' | 'recordId' | 'kind'> {
  attempts: number;
  /** Milliseconds since the epoch; 0 if the item is due at once. */
  nextAttemptAt: number;
  /** The server's refusal. The item is not sent again until the user acts on it. */
  lastError: ErrorBody | null;
}

export type OutboxItem<Operation extends OutboxOperation = OutboxOperation> = OutboxEntry &
  Operation;

export type SyncState = 'synced' | 'pending' | 'error';
