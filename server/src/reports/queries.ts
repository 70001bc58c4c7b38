import {
  SURVEY_STATUSES,
  UNTOTALLED_STATUSES,
  type ActivityGrouping,
  type ActivityReportQuery,
  type ActivityReportRow,
  type Actor,
} from '@bargemark/domain';
import sql, { join, type Sql } from 'sql-template-tag';

import { queryRows, type Database } from '../database/pool';
import { isSurveyVisible } from '../surveys/visibility';

interface Grouping {
  /** The expression to group surveys by. The other expressions read it as `grouped`. */
  value: Sql;
  key: Sql;
  label: Sql;
  order: Sql;
}

const GROUPINGS: Record<ActivityGrouping, Grouping> = {
  status: {
    value: sql`status`,
    key: sql`grouped`,
    label: sql`initcap(grouped)`,
    order: sql`array_position(ARRAY[${join([...SURVEY_STATUSES])}], grouped)`,
  },
  client: {
    value: sql`client_id`,
    key: sql`grouped`,
    label: sql`coalesce((SELECT name FROM clients WHERE id = grouped), 'No client')`,
    order: sql`"groupLabel", grouped`,
  },
  surveyor: {
    value: sql`surveyor_id`,
    key: sql`grouped`,
    label: sql`(SELECT name FROM members WHERE id = grouped)`,
    order: sql`"groupLabel", grouped`,
  },
  month: {
    value: sql`date_trunc('month', survey_date::timestamp)`,
    key: sql`to_char(grouped, 'YYYY-MM')`,
    label: sql`to_char(grouped, 'Mon YYYY')`,
    order: sql`grouped`,
  },
};

export function aggregateActivity(
  database: Database,
  actor: Actor,
  { groupBy, from = '-infinity', to = 'infinity' }: ActivityReportQuery,
): Promise<ActivityReportRow[]> {
  const { value, key, label, order } = GROUPINGS[groupBy];
  // Light surveys need no condition, because their cargo_tonnes is null.
  const addsTonnes =
    groupBy === 'status' ? sql`true` : sql`status NOT IN (${join([...UNTOTALLED_STATUSES])})`;

  function sumTonnes(condition: Sql): Sql {
    return sql`coalesce(sum(cargo_tonnes) FILTER (WHERE ${condition} AND ${addsTonnes}), 0)`;
  }

  return queryRows(
    database,
    sql`
      SELECT ${key} AS "groupKey", ${label} AS "groupLabel",
        "surveyCount", "loadingTonnes" + "dischargeTonnes" AS "totalTonnes",
        "loadingTonnes", "dischargeTonnes", "approvedTonnes"
      FROM (
        SELECT ${value} AS grouped, count(*) AS "surveyCount",
          ${sumTonnes(sql`type = 'loading'`)} AS "loadingTonnes",
          ${sumTonnes(sql`type = 'discharge'`)} AS "dischargeTonnes",
          ${sumTonnes(sql`status = 'approved'`)} AS "approvedTonnes"
        FROM surveys
        WHERE ${isSurveyVisible(actor)} AND document IS NOT NULL
          AND survey_date BETWEEN ${from} AND ${to}
        GROUP BY grouped
      ) totals
      ORDER BY ${order}`,
  );
}
