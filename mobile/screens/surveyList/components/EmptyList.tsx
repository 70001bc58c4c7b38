import type { Role } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { ActionButton } from '../../../components/ui/ActionButton';
import { useMember, useSyncStatus } from '../../../hooks/useServices';
import { useSyncSummary } from '../../../hooks/useSyncSummary';

const ROLE_MESSAGES: Record<Role, string> = {
  surveyor: 'Tap New survey when you are at the barge. It works without a connection.',
  broker: 'Surveys appear here as soon as a surveyor submits them.',
  client: 'Surveys appear here as soon as the broker forwards them to you.',
  admin: 'Open Admin to add a client and a barge, and to invite your team.',
};

interface EmptyListProps {
  hasFilters: boolean;
  onClearFilters: () => void;
}

export function EmptyList({ hasFilters, onClearFilters }: EmptyListProps): ReactElement | null {
  const { role } = useMember();
  const summary = useSyncSummary();
  const failure = useSyncStatus((status) => status.failure);
  if (!summary) return null;

  if (hasFilters) {
    return (
      <EmptyState
        icon="filter-outline"
        title="No surveys match"
        message="Try other words or fewer filters."
      >
        <ActionButton label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  if (summary.lastSyncedAt === null) {
    const message = failure
      ? 'They download as soon as the connection returns.'
      : 'This takes a moment the first time.';
    return (
      <EmptyState icon="cloud-download-outline" title="Getting your surveys" message={message} />
    );
  }
  return (
    <EmptyState
      icon="clipboard-list-outline"
      title="No surveys yet"
      message={ROLE_MESSAGES[role]}
    />
  );
}
