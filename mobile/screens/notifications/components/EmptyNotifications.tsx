import type { Role } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { useMember } from '../../../hooks/useServices';
import { useSyncSummary } from '../../../hooks/useSyncSummary';

const ROLE_MESSAGES: Record<Role, string> = {
  surveyor: 'You are told here when one of your surveys is approved, returned or rejected.',
  broker: 'You are told here when a survey is submitted, and when the client has decided.',
  client: 'You are told here when a survey is ready for your approval.',
  admin: 'Surveyors, brokers and client approvers are told when a survey needs them.',
};

export function EmptyNotifications(): ReactElement {
  const { role } = useMember();
  const isFirstSyncPending = useSyncSummary()?.lastSyncedAt === null;
  return isFirstSyncPending ? (
    <EmptyState
      icon="cloud-download-outline"
      title="Getting your notifications"
      message="They download together with your surveys."
    />
  ) : (
    <EmptyState icon="bell-outline" title="No notifications yet" message={ROLE_MESSAGES[role]} />
  );
}
