import { formatNumber, type ActivityReportRow } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { FigureTable, type FigureRow } from '../../../components/ui/FigureTable';
import { useAction } from '../../../hooks/useAction';
import { useMemberContext } from '../../../hooks/useServices';
import type { ActivityResult } from '../../../services/reports/activityResults';
import { calculateTotalRow } from '../../../services/reports/activitySummary';
import { GROUPING_LABELS, TOTALS_NOTE } from '../../../services/reports/activityTexts';
import { shareActivityWorkbook } from '../../../services/reports/shareActivityWorkbook';

import { BarChart } from './BarChart';
import { TotalCards } from './TotalCards';

const COLUMNS = ['Surveys', 'Total, t', 'Approved, t'];
const COLUMN_WEIGHTS = [1.1, 1.35, 1.6];
// On a phone, the label column would break such a word, or need many lines for such a name.
const LONG_LABEL_PATTERN = /\S{11}|.{25}/;

interface ActivityFiguresProps {
  result: ActivityResult;
}

function toFigureRow(row: ActivityReportRow): FigureRow {
  const figures = [row.surveyCount, row.totalTonnes, row.approvedTonnes];
  return { label: row.groupLabel, values: figures.map((figure) => formatNumber(figure, 0)) };
}

export function ActivityFigures({ result }: ActivityFiguresProps): ReactElement {
  const context = useMemberContext();
  const shareWorkbook = useAction(() => shareActivityWorkbook(context, result));

  if (result.rows.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title="No surveys in this period"
        message="Choose other dates with the calendar button above."
      />
    );
  }

  const totalRow = calculateTotalRow(result.rows);
  return (
    <>
      <TotalCards totalRow={totalRow} />
      <BarChart result={result} />
      <FigureTable
        labelHeading={GROUPING_LABELS[result.groupBy]}
        columns={COLUMNS}
        columnWeights={COLUMN_WEIGHTS}
        hasLongLabels={result.rows.some(({ groupLabel }) => LONG_LABEL_PATTERN.test(groupLabel))}
        rows={[...result.rows.map(toFigureRow), { ...toFigureRow(totalRow), isEmphasized: true }]}
      />
      <ActionButton
        icon="microsoft-excel"
        label="Export to Excel"
        isPending={shareWorkbook.isPending}
        onPress={shareWorkbook.start}
      />
      <AppText variant="detail" color="muted">
        {TOTALS_NOTE} Tonnes are rounded here, and exact in the Excel file.
      </AppText>
    </>
  );
}
