import type { Notification, StatusEvent, Survey } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { selectRecords } from '../../core/database/records';

export interface NotificationDetails extends Notification {
  survey: Survey;
  /** The status change that the notification reports. */
  statusEvent: StatusEvent | null;
}

type NotificationRow = Omit<NotificationDetails, 'statusEvent'>;

/**
 * A survey can reach one status several times, and an event's time comes from a phone's clock. So
 * `rows`, which must be newest first, are paired with the events by order and not by time.
 */
function attachStatusEvents(rows: NotificationRow[]): NotificationDetails[] {
  const pairedEventIds = new Set<string>();
  return rows.map((row) => {
    const statusEvent = row.survey.events
      .filter(({ id, to }) => to === row.event && !pairedEventIds.has(id))
      .at(-1);
    if (statusEvent) pairedEventIds.add(statusEvent.id);
    return { ...row, statusEvent: statusEvent ?? null };
  });
}

/** Returns the newest `limit` notifications. One is left out until the pull delivers its survey. */
export async function listNotifications(
  reader: SqlReader,
  limit: number,
): Promise<NotificationDetails[]> {
  const rows = await selectRecords<NotificationRow>(
    reader,
    `SELECT json_set(notification.record, '$.survey', json(survey.record)) AS record
     FROM notification JOIN survey ON survey.id = notification.record ->> 'surveyId'
     ORDER BY notification.created_at DESC LIMIT ?`,
    [limit],
  );
  return attachStatusEvents(rows);
}

export function listUnreadNotifications(reader: SqlReader): Promise<Notification[]> {
  return selectRecords(reader, 'SELECT record FROM notification WHERE is_read = 0');
}

export async function countUnreadNotifications(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ unreadCount: number }>(
    'SELECT count(*) AS unreadCount FROM notification WHERE is_read = 0',
  );
  return row?.unreadCount ?? 0;
}
