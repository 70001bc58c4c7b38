import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import {
  listNotifications,
  type NotificationDetails,
} from '../../../services/notifications/notificationQueries';

const PAGE_SIZE = 20;

interface NotificationList {
  query: UseQueryResult<NotificationDetails[]>;
  loadNextPage: () => void;
}

export function useNotificationList(): NotificationList {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const isFocused = useIsFocused();
  const query = useDatabaseQuery(
    ['notifications', limit],
    (reader) => listNotifications(reader, limit),
    { enabled: isFocused, placeholderData: keepPreviousData },
  );

  function loadNextPage(): void {
    if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { query, loadNextPage };
}
