import type { Member, Organization } from '@bargemark/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '../core/database/database';
import type { Device } from '../core/device/device';
import type { HttpClient } from '../core/http/httpClient';

import type { SyncScheduler } from './sync/syncScheduler';

export interface CurrentMembership {
  member: Member;
  /** Null until the first pull delivers it. */
  organization: Organization | null;
}

/** What sync needs to work for one signed-in member. */
export interface SyncContext {
  memberId: string;
  device: Device;
  database: Database;
  /** Sends the member's access token. */
  http: HttpClient;
}

/** What the use cases need to work for one signed-in member. */
export interface MemberContext extends SyncContext {
  membershipStore: StoreApi<CurrentMembership>;
  sync: SyncScheduler;
  /** Awaited before the session ends, so that an open editor can store its input. */
  beforeCloseHandlers: Set<() => Promise<unknown>>;
}
