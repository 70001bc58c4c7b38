import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { ActionBar } from '../../components/layout/ActionBar';
import { ListContent } from '../../components/layout/ListContent';
import { PullProgress } from '../../components/layout/PullProgress';
import { Screen } from '../../components/layout/Screen';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useMemberContext, useSyncStatus } from '../../hooks/useServices';
import { getSyncOverview, type SyncOverview } from '../../services/sync/syncOverview';

import { ProblemList } from './components/ProblemList';
import { SyncStatusCard } from './components/SyncStatusCard';
import { WaitingCard } from './components/WaitingCard';

interface OverviewHeaderProps {
  overview: SyncOverview;
}

function OverviewHeader({ overview }: OverviewHeaderProps): ReactElement {
  const { waitingEntries, refusedEntries, conflicts } = overview;
  return (
    <View className="gap-3">
      <SyncStatusCard />
      <PullProgress />
      <ProblemList overview={overview} />
      {waitingEntries.length > 0 && (
        <AppText variant="section" accessibilityRole="header">
          Waiting to upload
        </AppText>
      )}
      {waitingEntries.length + refusedEntries.length + conflicts.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title="Everything is uploaded"
          message="Changes that you make offline wait here, and upload by themselves."
        />
      )}
    </View>
  );
}

export function SyncScreen(): ReactElement {
  const { sync } = useMemberContext();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const query = useDatabaseQuery(['syncOverview'], getSyncOverview);
  return (
    <Screen title="Sync" subtitle="This phone and the server">
      <ListContent
        data={query.data?.waitingEntries}
        renderItem={({ item }) => <WaitingCard entry={item} />}
        ListHeaderComponent={
          query.data ? <OverviewHeader overview={query.data} /> : <QueryState query={query} />
        }
      />
      <ActionBar>
        <ActionButton
          mode="contained"
          icon="sync"
          label="Sync now"
          isPending={isSyncing}
          onPress={() => void sync.syncAllItems()}
        />
      </ActionBar>
    </Screen>
  );
}
