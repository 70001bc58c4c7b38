import type { Notification } from '@bargemark/domain';

import type { MemberContext } from '../memberContext';
import { createEnvelope, queueChange, writeAndSync } from '../sync/queueChange';

import { listUnreadNotifications } from './notificationQueries';

const READ_CHANGE = { entity: 'notification', kind: 'notification.read', payload: null } as const;

/** Marks the unread notifications that satisfy `isSelected`: all of them by default. */
export function markNotificationsRead(
  context: MemberContext,
  isSelected: (notification: Notification) => boolean = () => true,
): Promise<void> {
  return writeAndSync(context, async (transaction) => {
    for (const notification of (await listUnreadNotifications(transaction)).filter(isSelected)) {
      const change = { ...createEnvelope(context), ...READ_CHANGE, recordId: notification.id };
      await queueChange(transaction, change, { ...notification, read: true });
    }
  });
}
