import type { Barge } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { selectRecords } from '../../core/database/records';
import { sortByName } from '../../utils/sortByName';

export interface BargeSummary extends Omit<Barge, 'displacementTable'> {
  /** Null if the barge has no table. */
  tableRowCount: number | null;
}

/** Lists the fleet without its tables, which can hold thousands of rows each. */
export async function listBarges(reader: SqlReader): Promise<BargeSummary[]> {
  const sql = `SELECT json_set(particulars, '$.tableRowCount', table_row_count) AS record FROM barge`;
  return sortByName(await selectRecords<BargeSummary>(reader, sql));
}
