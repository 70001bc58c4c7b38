import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/ui/LinkRow';
import { useSyncSummary } from '../../../hooks/useSyncSummary';
import { formatDateTime } from '../../../utils/formatDate';
import { describeLocalChanges } from '../describeLocalChanges';

export function SyncRow(): ReactElement {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const lastSyncText = summary?.lastSyncedAt
    ? `Last sync ${formatDateTime(summary.lastSyncedAt)}`
    : 'Not synced yet';
  return (
    <LinkRow
      icon="cloud-sync-outline"
      title="Sync"
      description={describeLocalChanges(summary) ?? lastSyncText}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
