import { formatNumber } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { useAction } from '../../../hooks/useAction';
import { useMemberContext } from '../../../hooks/useServices';
import { useUnreadCount } from '../../../hooks/useUnreadCount';
import { markNotificationsRead } from '../../../services/notifications/markNotificationsRead';

export function UnreadBar(): ReactElement {
  const context = useMemberContext();
  const unreadCount = useUnreadCount();
  const markAllRead = useAction(() => markNotificationsRead(context));
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText variant="section" accessibilityLiveRegion="polite">
        {unreadCount > 0 ? `${formatNumber(unreadCount, 0)} unread` : 'All read'}
      </AppText>
      <ActionButton
        mode="text"
        icon="check-all"
        label="Mark all as read"
        isDisabled={unreadCount === 0}
        isPending={markAllRead.isPending}
        onPress={markAllRead.start}
      />
    </View>
  );
}
