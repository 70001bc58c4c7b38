import type { Member } from '@bargemark/domain';

import { putAccountName, putPreferences } from '../../api/account';
import { upsertRecords } from '../../core/database/records';
import type { MemberContext } from '../memberContext';
import { getMembership } from '../organization/membership';
import { writeAndSync } from '../sync/queueChange';

/** Stores only `changes`: a new role or client must arrive in a pull, together with its reset. */
async function storeMemberChanges(context: MemberContext, changes: Partial<Member>): Promise<void> {
  const member = await writeAndSync(context, async (transaction) => {
    const membership = await getMembership(transaction, context.memberId);
    const changedMember = { ...membership.member, ...changes };
    await upsertRecords(transaction, 'member', [changedMember]);
    return changedMember;
  });
  // The store would follow the commit one read later, and a switch would jump back meanwhile.
  context.membershipStore.setState({ member });
}

export async function changeName(context: MemberContext, newName: string): Promise<void> {
  const { name } = await putAccountName(context.http, { name: newName });
  await storeMemberChanges(context, { name });
}

export async function setEmailNotifications(
  context: MemberContext,
  emailNotifications: boolean,
): Promise<void> {
  await putPreferences(context.http, { emailNotifications });
  await storeMemberChanges(context, { emailNotifications });
}
