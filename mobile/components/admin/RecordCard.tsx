import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { SyncState } from '../../core/database/outboxTypes';
import { SyncBadge } from '../survey/SyncBadge';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ContentCard } from '../ui/ContentCard';
import { Icon } from '../ui/Icon';

export interface RecordItem {
  id: string;
  title: string;
  detailLines: string[];
  badge: ComponentProps<typeof Badge> | null;
}

interface RecordCardProps {
  item: RecordItem;
  /** Undefined for a synced record. */
  syncState?: SyncState;
  onPress: () => void;
}

export function RecordCard({ item, syncState, onPress }: RecordCardProps): ReactElement {
  return (
    <ContentCard contentClassName="flex-row items-center gap-2 py-3 pl-4 pr-3" onPress={onPress}>
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={3}>
          {item.title}
        </AppText>
        {item.detailLines.map((line) => (
          <AppText key={line} variant="detail" color="muted" numberOfLines={2}>
            {line}
          </AppText>
        ))}
        {(item.badge ?? syncState) && (
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-1.5">
            {item.badge && <Badge {...item.badge} />}
            {syncState && <SyncBadge syncState={syncState} />}
          </View>
        )}
      </View>
      <Icon name="chevron-right" color="muted" />
    </ContentCard>
  );
}
