import { withTransaction } from '@bargemark/server/src/database/transactions';
import type { Dependencies } from '@bargemark/server/src/dependencies';

const OF_MEMBERS = 'member_id IN (SELECT id FROM members WHERE org_id = $1)';
const OF_SURVEYS = 'survey_id IN (SELECT id FROM surveys WHERE org_id = $1)';

/** Each table with the condition for one organization's rows; referenced tables come first. */
const TABLE_CONDITIONS = Object.entries({
  sessions: OF_MEMBERS,
  surveys: 'org_id = $1',
  outbox_items: OF_SURVEYS,
  photo_files: OF_SURVEYS,
  verification_tokens: OF_SURVEYS,
  notifications: OF_SURVEYS,
});

/** The rows of each table, as JSON text. */
type FirmBackup = Record<string, string>;

export async function readFirmBackup({ pool }: Dependencies, orgId: string) {
  const backup: FirmBackup = {};
  for (const [table, condition] of TABLE_CONDITIONS) {
    const sql = `SELECT json_agg(${table})::text AS json FROM ${table} WHERE ${condition}`;
    backup[table] = (await pool.query(sql, [orgId])).rows[0].json;
  }
  return backup;
}

export function restoreFirmBackup({ pool }: Dependencies, orgId: string, backup: FirmBackup) {
  return withTransaction(pool, async (transaction) => {
    await transaction.query('UPDATE organizations SET sync_epoch = DEFAULT WHERE id = $1', [orgId]);
    for (const [table, condition] of TABLE_CONDITIONS.toReversed()) {
      await transaction.query(`DELETE FROM ${table} WHERE ${condition}`, [orgId]);
    }
    for (const [table] of TABLE_CONDITIONS) {
      await transaction.query(
        `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`,
        [backup[table]],
      );
    }
  });
}
