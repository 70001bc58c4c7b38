import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SyncBadge } from '../../../components/survey/SyncBadge';
import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import type { WaitingEntry } from '../../../services/sync/syncOverview';
import { describeWait, getWaitingLabel } from '../syncTexts';

interface WaitingCardProps {
  entry: WaitingEntry;
}

export function WaitingCard({ entry }: WaitingCardProps): ReactElement {
  return (
    <ContentCard contentClassName="flex-row items-center gap-3 px-4 py-3">
      <View accessible className="flex-1">
        <AppText variant="strong">{getWaitingLabel(entry)}</AppText>
        {entry.recordName !== null && <AppText variant="detail">{entry.recordName}</AppText>}
        <AppText variant="detail" color="muted">
          {describeWait(entry)}
        </AppText>
      </View>
      <SyncBadge syncState="pending" />
    </ContentCard>
  );
}
