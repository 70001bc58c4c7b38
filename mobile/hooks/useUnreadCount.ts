import { countUnreadNotifications } from '../services/notifications/notificationQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useUnreadCount(): number {
  return useDatabaseQuery(['unreadCount'], countUnreadNotifications).data ?? 0;
}
