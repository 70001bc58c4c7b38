import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SyncState } from '../../core/database/outboxTypes';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { SyncSummary } from '../../services/sync/syncSummary';
import { SYNC_STYLES } from '../survey/SyncBadge';
import { IconAction } from '../ui/IconAction';

function getOverallSyncState({ refusedEntries, conflicts, itemCount }: SyncSummary): SyncState {
  if (refusedEntries.length + conflicts.length > 0) return 'error';
  return itemCount > 0 ? 'pending' : 'synced';
}

/** A header action that shows the state of the whole outbox and opens the Sync screen. */
export function SyncButton(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  if (!summary) return null;

  const { icon, color, label } = SYNC_STYLES[getOverallSyncState(summary)];
  return (
    <IconAction
      icon={icon}
      color={color}
      label={`Sync: ${label}`}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
