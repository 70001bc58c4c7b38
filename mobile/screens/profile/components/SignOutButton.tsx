import type { ReactElement } from 'react';

import { useConfirmation } from '../../../components/feedback/Confirmation';
import { ActionButton } from '../../../components/ui/ActionButton';
import { useAction } from '../../../hooks/useAction';
import { useAppServices } from '../../../hooks/useServices';
import { useSyncSummary } from '../../../hooks/useSyncSummary';
import { formatCount } from '../../../utils/formatText';

export function SignOutButton(): ReactElement {
  const { session } = useAppServices();
  const itemCount = useSyncSummary()?.itemCount ?? 0;
  const requestConfirmation = useConfirmation();

  const signOut = useAction(async () => {
    const message =
      itemCount > 0
        ? `${formatCount(itemCount, 'change')} will stay on this phone, and upload when you sign in here again.`
        : 'You need a connection to sign in again.';
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) {
      await session.signOut();
    }
  });

  return <ActionButton label="Sign out" icon="logout" tone="danger" onPress={signOut.start} />;
}
