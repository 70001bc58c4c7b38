import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SyncState } from '../../core/database/outboxTypes';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export const SYNC_STYLES = {
  synced: { label: 'Synced', icon: 'cloud-check-outline', color: 'muted' },
  pending: { label: 'Pending', icon: 'cloud-upload-outline', color: 'warning' },
  error: { label: 'Error', icon: 'cloud-alert', color: 'danger' },
} as const;

interface SyncBadgeProps {
  syncState: SyncState;
}

export function SyncBadge({ syncState }: SyncBadgeProps): ReactElement {
  const { label, icon, color } = SYNC_STYLES[syncState];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} color={color} size={16} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
}
