import type { ActivityReportRow } from '@bargemark/domain';

import { calculateTotalRow, selectChartRows } from '../../services/reports/activitySummary';

function buildRow(groupKey: string, loadingTonnes: number): ActivityReportRow {
  return {
    groupKey,
    groupLabel: groupKey,
    surveyCount: 1,
    totalTonnes: loadingTonnes,
    loadingTonnes,
    dischargeTonnes: 0,
    approvedTonnes: 0,
  };
}

test('adds tonnes in decimal arithmetic', () => {
  const rows = [buildRow('2027-01', 0.1), buildRow('2027-02', 0.2)];

  expect(calculateTotalRow(rows).loadingTonnes).toBe(0.3);
});

test('counts draft and rejected surveys in the total, without their tonnes', () => {
  const rows = [buildRow('draft', 700), buildRow('submitted', 1000), buildRow('rejected', 900)];

  expect(calculateTotalRow(rows)).toMatchObject({ surveyCount: 3, totalTonnes: 1000 });
});

test('charts the 12 largest clients, the largest first', () => {
  const rows = Array.from({ length: 14 }, (_, index) => buildRow(`client ${index}`, index));

  const chartRows = selectChartRows({ groupBy: 'client', rows });

  expect(chartRows).toEqual(rows.slice(2).reverse());
});

test('charts the 12 latest months in their order', () => {
  const rows = Array.from({ length: 14 }, (_, index) => buildRow(`month ${index}`, 100 - index));

  const chartRows = selectChartRows({ groupBy: 'month', rows });

  expect(chartRows).toEqual(rows.slice(2));
});
