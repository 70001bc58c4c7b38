import type { Member } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/ui/LinkRow';
import { RowCard } from '../../../components/ui/RowCard';
import type { ClosingAction } from '../../../hooks/useClosingAction';
import { useMemberContext } from '../../../hooks/useServices';
import { removeMember, resendInvitation } from '../../../services/organization/memberCommands';

interface MemberActionsProps {
  member: Member;
  /** A resent invitation would go out without the unsaved changes. */
  hasUnsavedInput: boolean;
  onAction: (action: ClosingAction) => void;
}

function describeRemoval(member: Member, isOwnMembership: boolean): string {
  if (isOwnMembership) return 'You will be signed out, and only another admin can restore you.';
  return member.status === 'invited'
    ? `The invitation code for ${member.email} stops working.`
    : `${member.name} is signed out. Their surveys and signatures stay, and you can restore them later.`;
}

export function MemberActions({
  member,
  hasUnsavedInput,
  onAction,
}: MemberActionsProps): ReactElement {
  const context = useMemberContext();
  const isOwnMembership = member.id === context.memberId;

  function handleResend(): void {
    onAction({
      perform: () => resendInvitation(context, member.id),
      successMessage: `${member.email} will get a new code`,
    });
  }

  function handleRemove(): void {
    onAction({
      confirmation: {
        title: `Remove ${isOwnMembership ? 'yourself' : 'this member'}?`,
        message: describeRemoval(member, isOwnMembership),
        confirmLabel: 'Remove',
      },
      perform: () => removeMember(context, member.id),
      successMessage: 'Member removed',
    });
  }

  return (
    <RowCard>
      {member.status === 'invited' && !hasUnsavedInput && (
        <LinkRow
          icon="email-sync-outline"
          title="Resend invitation"
          description="If the e-mail is lost or its code has expired"
          trailingIcon={null}
          onPress={handleResend}
        />
      )}
      <LinkRow
        isDestructive
        icon="account-remove-outline"
        title="Remove member"
        trailingIcon={null}
        onPress={handleRemove}
      />
    </RowCard>
  );
}
