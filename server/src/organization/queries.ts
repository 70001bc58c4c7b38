import type { Organization, OrganizationFields } from '@bargemark/domain';
import sql from 'sql-template-tag';

import { queryRow, type Database } from '../database/pool';
import type { Change } from '../database/transactions';

interface SyncCounters {
  syncEpoch: string;
  /** The sequence value of the organization's latest write. */
  changeSequence: number;
  /** The sequence value of the latest write to the organization's own fields. */
  fieldsSequence: number;
}

const ORGANIZATION_COLUMNS = sql`
  id, name, address, send_back_mode AS "sendBackMode", created_at AS "createdAt"`;

export function insertOrganization(database: Database, name: string): Promise<Organization> {
  return queryRow(
    database,
    sql`INSERT INTO organizations (name) VALUES (${name}) RETURNING ${ORGANIZATION_COLUMNS}`,
  );
}

export async function getOrganizationState(
  database: Database,
  id: string,
): Promise<SyncCounters & { organization: Organization }> {
  const row = await queryRow<Organization & SyncCounters>(
    database,
    sql`
      SELECT ${ORGANIZATION_COLUMNS}, sync_epoch AS "syncEpoch",
        change_sequence AS "changeSequence", fields_sequence AS "fieldsSequence"
      FROM organizations WHERE id = ${id}`,
  );
  const { syncEpoch, changeSequence, fieldsSequence, ...organization } = row;
  return { organization, syncEpoch, changeSequence, fieldsSequence };
}

/** An undefined field keeps its stored value. */
export function updateOrganization(
  change: Change,
  { name, address, sendBackMode }: Partial<OrganizationFields>,
): Promise<Organization> {
  return queryRow(
    change.transaction,
    sql`
      UPDATE organizations SET
        name = ${name ?? sql`name`},
        address = ${address === undefined ? sql`address` : address},
        send_back_mode = ${sendBackMode ?? sql`send_back_mode`},
        fields_sequence = ${change.sequence}
      WHERE id = ${change.orgId}
      RETURNING ${ORGANIZATION_COLUMNS}`,
  );
}
