import { findSlopeWarnings, formatExactNumber, type Barge } from '@bargemark/domain';
import { useMemo, type ReactElement } from 'react';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { CurveCard } from '../../../components/table/CurveCard';
import { SizeMismatchNotice } from '../../../components/table/SizeMismatchNotice';
import { ContentCard } from '../../../components/ui/ContentCard';
import { RowCard } from '../../../components/ui/RowCard';
import { ValueRow } from '../../../components/ui/ValueRow';
import { formatCount } from '../../../utils/formatText';

interface TableSummaryProps {
  barge: Barge;
}

export function TableSummary({ barge }: TableSummaryProps): ReactElement {
  const table = barge.displacementTable;
  const warnings = useMemo(() => findSlopeWarnings(table?.rows ?? []), [table]);

  if (!table) {
    return (
      <ContentCard contentClassName="">
        <EmptyState
          icon="chart-line"
          title="No table yet"
          message="Surveys of this barge need its displacement table to calculate the cargo."
        />
      </ContentCard>
    );
  }
  return (
    <>
      <CurveCard rows={table.rows} warnings={warnings} />
      <SizeMismatchNotice barge={barge} rows={table.rows} />
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(warnings.length, 'row')} may hold a typing error. Check under Edit rows.`}
        />
      )}
      <RowCard>
        <ValueRow
          label="Water density"
          value={`${formatExactNumber(table.tableDensity, 3)} t/m³`}
        />
      </RowCard>
    </>
  );
}
