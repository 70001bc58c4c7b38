import type { Actor, Notification, NotificationEvent } from '@bargemark/domain';
import sql, { join, type Sql } from 'sql-template-tag';

import { queryOptionalRow, queryRows, type Database } from '../database/pool';
import { isChangedIn, type SequenceRange } from '../database/sequenceRange';
import type { Change } from '../database/transactions';
import { NotFoundError } from '../errors';
import { isSurveyVisible } from '../surveys/visibility';

const NOTIFICATION_COLUMNS = sql`
  id, member_id AS "memberId", survey_id AS "surveyId", event, is_read AS read, created_at AS at`;

/** After a change of role or client, a member's older notifications can name hidden surveys. */
function isNotificationVisible(actor: Actor): Sql {
  return sql`
    member_id = ${actor.id}
    AND EXISTS (SELECT FROM surveys WHERE surveys.id = survey_id AND ${isSurveyVisible(actor)})`;
}

export function listNotifications(
  database: Database,
  actor: Actor,
  range: SequenceRange,
): Promise<Notification[]> {
  return queryRows(
    database,
    sql`
      SELECT ${NOTIFICATION_COLUMNS} FROM notifications
      WHERE ${isNotificationVisible(actor)} AND ${isChangedIn(range)} ORDER BY change_sequence`,
  );
}

export async function insertNotifications(
  change: Change,
  memberIds: string[],
  surveyId: string,
  event: NotificationEvent,
): Promise<void> {
  const rows = memberIds.map((id) => sql`(${id}, ${surveyId}, ${event}, ${change.sequence})`);
  await change.transaction.query(sql`
    INSERT INTO notifications (member_id, survey_id, event, change_sequence) VALUES ${join(rows)}`);
}

export async function markNotification(
  change: Change,
  actor: Actor,
  id: string,
  isRead: boolean,
): Promise<Notification> {
  const notification = await queryOptionalRow<Notification>(
    change.transaction,
    sql`
      UPDATE notifications SET is_read = ${isRead}, change_sequence = ${change.sequence}
      WHERE id = ${id} AND ${isNotificationVisible(actor)}
      RETURNING ${NOTIFICATION_COLUMNS}`,
  );
  if (!notification) throw new NotFoundError('notification', id);
  return notification;
}
