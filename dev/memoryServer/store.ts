import {
  canViewBarge,
  canViewClient,
  canViewMember,
  canViewSurvey,
  type Notification,
  type Organization,
} from '@bargemark/domain';
import type { Geocoder } from '@bargemark/server/src/geocode/geocoder';
import type { Mail } from '@bargemark/server/src/mail/mailQueue';
import { randomUUID } from 'node:crypto';

import { SyncedMap } from './syncedMap';

export interface MemoryUser {
  id: string;
  email: string;
  name: string;
  passwordHash: string;
  /** The account's members, with the last used one first. */
  memberIds: string[];
}

/** Nothing rolls a write back, so a route makes all of its checks before its first write. */
export class Store {
  readonly syncEpoch = randomUUID();
  readonly changeCounter = { sequence: 0 };

  readonly organizations = new SyncedMap<Organization>(
    'organization',
    this.changeCounter,
    (actor, { id }) => id === actor.orgId,
  );
  readonly members = new SyncedMap('member', this.changeCounter, canViewMember);
  readonly clients = new SyncedMap('client', this.changeCounter, canViewClient);
  readonly barges = new SyncedMap('barge', this.changeCounter, canViewBarge);
  readonly surveys = new SyncedMap('survey', this.changeCounter, canViewSurvey);
  readonly notifications = new SyncedMap<Notification>(
    'notification',
    this.changeCounter,
    (actor, { memberId, surveyId }) =>
      memberId === actor.id && this.surveys.findVisibleRow(actor, surveyId) !== null,
  );

  readonly usersByEmail = new Map<string, MemoryUser>();
  readonly memberIdsBySessionId = new Map<string, string>();
  readonly invitationsByCodeHash = new Map<
    string,
    { id: string; memberId: string; expiresAt: Date }
  >();
  readonly accessVersionsByMemberId = new Map<string, number>();
  /** The key is `memberId itemId`. */
  readonly surveyIdsByItem = new Map<string, string>();
  readonly photoFilesBySha256 = new Map<string, Buffer>();
}

export interface MemoryDependencies {
  store: Store;
  geocoder: Geocoder;
  publicUrl: string;
  sendMail: (mail: Mail) => void;
}

export function deleteEntries<Value>(
  map: Map<string, Value>,
  predicate: (value: Value) => boolean,
): void {
  for (const [key, value] of map) if (predicate(value)) map.delete(key);
}
