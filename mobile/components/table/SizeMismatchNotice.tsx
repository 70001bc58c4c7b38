import type { BargeFields, DisplacementRow } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { fitsBargeSize } from '../../services/tableImport/fitsBargeSize';
import { formatMetres } from '../../utils/formatSurvey';
import { formatBargeSize, formatRowValue } from '../../utils/formatTable';
import { Notice } from '../feedback/Notice';

interface SizeMismatchNoticeProps {
  barge: BargeFields;
  rows: DisplacementRow[];
}

export function SizeMismatchNotice({ barge, rows }: SizeMismatchNoticeProps): ReactElement | null {
  const lastRow = rows.at(-1);
  if (!lastRow || fitsBargeSize(lastRow, barge)) return null;
  return (
    <Notice
      tone="warning"
      title="Check the units and the barge"
      message={`${formatRowValue(lastRow.tonnes, 'tonnes')} at a draft of ${formatMetres(lastRow.draftM)} is unlikely for a barge of ${formatBargeSize(barge)}.`}
    />
  );
}
