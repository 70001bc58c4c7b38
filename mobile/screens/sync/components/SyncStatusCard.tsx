import type { ReactElement } from 'react';

import { RowCard } from '../../../components/ui/RowCard';
import { ValueRow } from '../../../components/ui/ValueRow';
import { useSyncStatus } from '../../../hooks/useServices';
import { useSyncSummary } from '../../../hooks/useSyncSummary';
import { formatDateTime } from '../../../utils/formatDate';

const FAILURE_LABELS = { offline: 'Offline', error: 'Interrupted, retrying' } as const;

export function SyncStatusCard(): ReactElement {
  const lastSyncedAt = useSyncSummary()?.lastSyncedAt;
  const failure = useSyncStatus((status) => status.failure);
  return (
    <RowCard>
      <ValueRow label="Connection" value={failure ? FAILURE_LABELS[failure] : 'Online'} />
      <ValueRow label="Last sync" value={lastSyncedAt ? formatDateTime(lastSyncedAt) : 'Not yet'} />
    </RowCard>
  );
}
