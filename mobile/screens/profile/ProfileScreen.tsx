import type { ReactElement } from 'react';

import { useConfirmation } from '../../components/feedback/Confirmation';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SyncButton } from '../../components/layout/SyncButton';
import { ActionButton } from '../../components/ui/ActionButton';
import { RowCard } from '../../components/ui/RowCard';
import { ValueRow } from '../../components/ui/ValueRow';
import { ROLE_LABELS } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { useAppServices, useMembership } from '../../hooks/useServices';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { formatCount } from '../../utils/formatText';

export function ProfileScreen(): ReactElement {
  const { session } = useAppServices();
  const { member, organization } = useMembership();
  const itemCount = useSyncSummary()?.itemCount ?? 0;
  const requestConfirmation = useConfirmation();

  const signOut = useAction(async () => {
    const message =
      itemCount > 0
        ? `${formatCount(itemCount, 'change')} will stay on this phone, and upload when you sign in here again.`
        : 'You need a connection to sign in again.';
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))
      await session.signOut();
  });

  return (
    <Screen title="Profile" subtitle={organization?.name} headerAction={<SyncButton />}>
      <ScrollContent>
        <RowCard>
          <ValueRow label="Name" value={member.name} />
          <ValueRow label="E-mail" value={member.email} />
          <ValueRow label="Role" value={ROLE_LABELS[member.role]} />
        </RowCard>
        <ActionButton label="Sign out" icon="logout" tone="danger" onPress={signOut.start} />
      </ScrollContent>
    </Screen>
  );
}
