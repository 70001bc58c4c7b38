import type { ReactElement } from 'react';

import { QueryState } from '../../components/feedback/QueryState';
import { ListContent } from '../../components/layout/ListContent';
import { Screen } from '../../components/layout/Screen';
import { SyncButton } from '../../components/layout/SyncButton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useMembership } from '../../hooks/useServices';

import { EmptyNotifications } from './components/EmptyNotifications';
import { NotificationCard } from './components/NotificationCard';
import { UnreadBar } from './components/UnreadBar';
import { useNotificationList } from './hooks/useNotificationList';

export function NotificationsScreen(): ReactElement {
  const { organization } = useMembership();
  const { query, loadNextPage } = useNotificationList();
  const refreshProps = usePullToRefresh();
  return (
    <Screen title="Notifications" subtitle={organization?.name} headerAction={<SyncButton />}>
      <ListContent
        {...refreshProps}
        data={query.data}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        onEndReached={loadNextPage}
        ListHeaderComponent={query.data?.length ? <UnreadBar /> : null}
        ListEmptyComponent={query.data ? <EmptyNotifications /> : <QueryState query={query} />}
      />
    </Screen>
  );
}
