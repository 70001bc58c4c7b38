import type { Member } from '@bargemark/domain';
import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { postRefresh } from '../../api/auth';
import { openMemberDatabase, type Database } from '../../core/database/database';
import { deleteUnusedPhotoFiles } from '../../core/database/photoFiles';
import { getPullState } from '../../core/database/pullState';
import { upsertRecords } from '../../core/database/records';
import { updateServerCopy } from '../../core/database/serverCopies';
import type { Device } from '../../core/device/device';
import { createAuthorizedClient } from '../../core/http/authorizedClient';
import { hasErrorCode } from '../../core/http/errors';
import type { HttpClient } from '../../core/http/httpClient';
import type { StoredSession } from '../../core/session/storedSession';
import type { MemberContext, CurrentMembership, SyncContext } from '../memberContext';
import { getMembership } from '../organization/membership';
import { deleteSyncedRecords } from '../sync/reset';
import { createSyncScheduler } from '../sync/syncScheduler';

interface MemberSessionOptions {
  device: Device;
  publicHttp: HttpClient;
  storedSession: StoredSession;
  /** The member from a sign-in response; absent when a stored session is reopened. */
  member?: Member;
  onAccessTokenChange: (accessToken: string) => void;
  /** `isRestored` is true if a database restore, not a revocation, removed the session. */
  onRevoked: (isRestored: boolean) => void;
}

export interface MemberSession {
  context: MemberContext;
  storedSession: StoredSession;
  abortController: AbortController;
}

function createMemberHttp(
  { publicHttp, storedSession, onAccessTokenChange, onRevoked }: MemberSessionOptions,
  database: Database,
  signal: AbortSignal,
): HttpClient {
  async function refreshAccessToken(): Promise<string> {
    const { refreshToken } = storedSession;
    const { cursor } = await database.read(getPullState);
    try {
      const { accessToken } = await postRefresh(publicHttp, { refreshToken, cursor }, signal);
      onAccessTokenChange(accessToken);
      return accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token'))
        onRevoked(error.details?.isRestored ?? false);
      throw error;
    }
  }

  return createAuthorizedClient({
    http: publicHttp,
    initialAccessToken: storedSession.accessToken,
    refreshAccessToken,
    signal,
  });
}

/** Returns a store that follows the member's and the organization's rows until `signal` aborts. */
async function createMembershipStore(
  { database, device, memberId }: SyncContext,
  signal: AbortSignal,
): Promise<StoreApi<CurrentMembership>> {
  const readMembership = (): Promise<CurrentMembership> =>
    database.read((reader) => getMembership(reader, memberId));
  const initialMembership = await readMembership();
  const store = createStore(() => initialMembership);

  const unsubscribe = database.onCommit(() => {
    readMembership().then((membership) => {
      if (!isDeepEqual(membership, store.getState())) store.setState(membership);
    }, device.crashReporter.reportError);
  });
  signal.addEventListener('abort', unsubscribe);
  return store;
}

/** The server copy is set too, so discarding a queued change cannot delete the member's own row. */
function storeOwnMember(database: Database, member: Member): Promise<void> {
  return database.write(async (transaction) => {
    await upsertRecords(transaction, 'member', [member]);
    await updateServerCopy(transaction, 'member', member.id, member);
  });
}

/** Opens the member's own database. It needs no network. */
export async function openMemberSession(options: MemberSessionOptions): Promise<MemberSession> {
  const { device, storedSession, member } = options;
  const { memberId } = storedSession;
  const database = await openMemberDatabase(device.sqlite, memberId);
  const abortController = new AbortController();
  const http = createMemberHttp(options, database, abortController.signal);
  const syncContext = { memberId, device, database, http };

  try {
    if (member) await storeOwnMember(database, member);
    const context: MemberContext = {
      ...syncContext,
      membershipStore: await createMembershipStore(syncContext, abortController.signal),
      sync: createSyncScheduler(syncContext),
      beforeCloseHandlers: new Set(),
    };
    return { context, storedSession, abortController };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Stores unsaved input, then aborts the session's requests and waits for its sync to end. */
export async function stopMemberSession({
  context,
  abortController,
}: MemberSession): Promise<void> {
  await Promise.allSettled([...context.beforeCloseHandlers].map((handler) => handler()));
  abortController.abort();
  await context.sync.stop();
}

/** Deletes everything but pending changes, conflict copies, held surveys and their photos. */
export async function deleteSyncedData(
  { database, device, memberId }: SyncContext,
  isRestored: boolean,
): Promise<void> {
  const unusedHashes = await database.write(async (transaction) => {
    await deleteSyncedRecords(transaction, { memberId, isRestored, keptIds: [] });
    return deleteUnusedPhotoFiles(transaction);
  });
  const photoDirectory = device.photoStorage.openDirectory(memberId);
  for (const sha256 of unusedHashes) await photoDirectory.deletePhoto(sha256);
  await device.shareSheet.deleteSharedFiles();
  await database.vacuum();
}
