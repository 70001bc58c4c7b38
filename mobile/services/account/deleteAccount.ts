import { fetchMemberships, postAccountDeletion } from '../../api/account';
import { deleteMemberDatabase } from '../../core/database/database';
import type { Device } from '../../core/device/device';
import { isTransientError } from '../../core/http/errors';
import type { MemberContext } from '../memberContext';
import type { SessionManager } from '../session/sessionManager';

/** Holds the account's member ids while the outcome of its deletion request is unknown. */
const PENDING_DELETION_KEY = 'pendingAccountDeletion';

async function deleteLocalData(
  session: SessionManager,
  device: Device,
  memberIds: string[],
): Promise<void> {
  // Signing out closes the database, but keeps pending changes and their photos.
  await session.signOut();
  for (const memberId of memberIds) {
    await deleteMemberDatabase(device.sqlite, memberId);
    await device.photoStorage.deleteDirectory(memberId);
  }
  await device.flagStorage.removeItem(PENDING_DELETION_KEY);
}

/** Syncs, deletes the account, then deletes all that this phone holds for its memberships. */
export async function deleteAccount(
  session: SessionManager,
  { device, http, sync }: MemberContext,
  password: string,
): Promise<void> {
  await sync.syncAllItems();
  const memberIds = (await fetchMemberships(http)).map(({ memberId }) => memberId);

  await device.flagStorage.setItem(PENDING_DELETION_KEY, JSON.stringify(memberIds));
  try {
    await postAccountDeletion(http, { password });
  } catch (error) {
    if (isTransientError(error)) void sync.syncDueItems();
    else await device.flagStorage.removeItem(PENDING_DELETION_KEY);
    throw error;
  }
  await deleteLocalData(session, device, memberIds);
}

/**
 * Resolves a deletion request that got no response: a revoked session shows that the server
 * deleted the account, and a successful sync that it did not.
 */
export function watchPendingDeletion(session: SessionManager, device: Device): void {
  const { flagStorage, crashReporter } = device;

  async function handleRevocation(memberId: string): Promise<void> {
    const json = await flagStorage.getItem(PENDING_DELETION_KEY);
    const memberIds = JSON.parse(json ?? '[]') as string[];
    if (memberIds.includes(memberId)) await deleteLocalData(session, device, memberIds);
  }

  session.store.subscribe((state, previousState) => {
    if (state.status === 'signedIn') {
      state.context.sync.statusStore.subscribe(({ isSyncing, failure }) => {
        if (isSyncing || failure) return;
        flagStorage.removeItem(PENDING_DELETION_KEY).catch(crashReporter.reportError);
      });
    }
    if (state.status === 'signedOut' && state.wasRevoked && previousState.status === 'signedIn') {
      handleRevocation(previousState.context.memberId).catch(crashReporter.reportError);
    }
  });
}
