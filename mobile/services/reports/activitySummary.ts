import { toDecimal, UNTOTALLED_STATUSES, type ActivityReportRow } from '@bargemark/domain';

import type { ActivityResult } from './activityResults';

const MAX_CHART_ROW_COUNT = 12;

type TonnesField = Extract<keyof ActivityReportRow, `${string}Tonnes`>;

/** Returns the sums of `rows`, which are the same for every grouping. */
export function calculateTotalRow(rows: ActivityReportRow[]): ActivityReportRow {
  // Only the status grouping reports these tonnes, each in its own row.
  const countedRows = rows.filter(
    ({ groupKey }) => !UNTOTALLED_STATUSES.some((status) => status === groupKey),
  );
  const sumTonnes = (field: TonnesField): number =>
    countedRows.reduce((sum, row) => sum.plus(row[field]), toDecimal(0)).toNumber();

  return {
    groupKey: null,
    groupLabel: 'Total',
    surveyCount: rows.reduce((sum, { surveyCount }) => sum + surveyCount, 0),
    totalTonnes: sumTonnes('totalTonnes'),
    loadingTonnes: sumTonnes('loadingTonnes'),
    dischargeTonnes: sumTonnes('dischargeTonnes'),
    approvedTonnes: sumTonnes('approvedTonnes'),
  };
}

/** Returns as many rows as a chart can show: the latest months, or the largest groups. */
export function selectChartRows({
  groupBy,
  rows,
}: Pick<ActivityResult, 'groupBy' | 'rows'>): ActivityReportRow[] {
  if (groupBy === 'status' || groupBy === 'month') return rows.slice(-MAX_CHART_ROW_COUNT);
  return [...rows]
    .sort((left, right) => right.totalTonnes - left.totalTonnes)
    .slice(0, MAX_CHART_ROW_COUNT);
}
