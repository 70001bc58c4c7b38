import type { MemberContext } from '../memberContext';

/** Returns the keys of a new record in the member's organization. */
export function createRecordKeys({ device, membershipStore }: MemberContext): {
  id: string;
  orgId: string;
} {
  return { id: device.cryptography.createId(), orgId: membershipStore.getState().member.orgId };
}
