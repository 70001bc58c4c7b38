import { fetchMemberships, postAccountDeletion } from '../../api/account';
import { deleteMemberDatabase } from '../../core/database/database';
import type { MemberContext } from '../memberContext';
import type { SessionManager } from '../session/sessionManager';

/** Syncs, deletes the account, then deletes all that this phone holds for its memberships. */
export async function deleteAccount(
  session: SessionManager,
  { device, http, sync }: MemberContext,
  password: string,
): Promise<void> {
  await sync.syncAllItems();
  const memberships = await fetchMemberships(http);
  await postAccountDeletion(http, { password });

  // Signing out closes the database, but keeps pending changes and their photos.
  await session.signOut();
  for (const { memberId } of memberships) {
    await deleteMemberDatabase(device.sqlite, memberId);
    await device.photoStorage.deleteDirectory(memberId);
  }
}
