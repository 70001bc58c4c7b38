import { postMembershipSwitch } from '../../api/account';
import type { MemberContext } from '../memberContext';
import type { SessionManager } from '../session/sessionManager';

/** Syncs, then replaces the session with one for `memberId`. Without a response it stays open. */
export async function switchMembership(
  session: SessionManager,
  context: MemberContext,
  memberId: string,
): Promise<void> {
  await context.sync.syncAllItems();
  await session.startSession(await postMembershipSwitch(context.http, { memberId }));
}
