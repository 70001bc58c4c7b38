import type { ActivityGrouping, ActivityReport } from '@bargemark/domain';

import { fetchActivityReport } from '../../api/reports';
import type { SqlReader } from '../../core/database/database';
import { selectRecords } from '../../core/database/records';
import type { DateRange } from '../../utils/dateRange';
import type { SyncContext } from '../memberContext';

/** A report with the query that it answers. */
export interface ActivityResult extends ActivityReport {
  groupBy: ActivityGrouping;
  /** Null stands for all dates. */
  range: DateRange | null;
  fetchedAt: string;
}

/** Fetches a report, and stores it as the last result of `groupBy`. */
export async function refreshActivityResult(
  { http, database, device }: SyncContext,
  groupBy: ActivityGrouping,
  range: DateRange | null,
): Promise<ActivityResult> {
  const { rows } = await fetchActivityReport(http, { groupBy, ...range });
  const result = { groupBy, range, rows, fetchedAt: device.clock.getCurrentTime().toISOString() };
  await database.write((transaction) =>
    transaction.runStatement('INSERT OR REPLACE INTO activity_report VALUES (?, ?)', [
      groupBy,
      JSON.stringify(result),
    ]),
  );
  return result;
}

export async function findLastActivityResult(
  reader: SqlReader,
  groupBy: ActivityGrouping,
): Promise<ActivityResult | null> {
  const sql = 'SELECT record FROM activity_report WHERE group_by = ?';
  const [result] = await selectRecords<ActivityResult>(reader, sql, [groupBy]);
  return result ?? null;
}
