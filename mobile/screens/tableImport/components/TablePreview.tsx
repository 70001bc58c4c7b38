import type { BargeFields, ImportResult } from '@bargemark/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../../components/feedback/Notice';
import { CurveCard } from '../../../components/table/CurveCard';
import { SizeMismatchNotice } from '../../../components/table/SizeMismatchNotice';
import {
  getRowLabel,
  getDecimalCounts,
  HeadingCells,
  RowCells,
  type RowCellsProps,
} from '../../../components/table/TableCells';
import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { RowCard } from '../../../components/ui/RowCard';
import { Section } from '../../../components/ui/Section';
import { formatMetres } from '../../../utils/formatSurvey';
import { describeSlopeWarning } from '../../../utils/formatTable';
import { formatCount, joinDetails } from '../../../utils/formatText';

import { ExpandableList } from './ExpandableList';

const NEIGHBOUR_COUNT_PER_SIDE = 2;

type ValidResult = Extract<ImportResult, { status: 'valid' }>;

interface RowExcerptProps {
  result: ValidResult;
  /** The row to highlight among its neighbours. Without it, the first rows are shown. */
  warningIndex?: number;
}

interface TablePreviewProps {
  barge: BargeFields;
  result: ValidResult;
}

function RowExcerpt({ result: { rows, rowNumbers }, warningIndex }: RowExcerptProps): ReactElement {
  const startIndex = Math.max(0, (warningIndex ?? 0) - NEIGHBOUR_COUNT_PER_SIDE);
  const excerptRows = rows.slice(startIndex, startIndex + 2 * NEIGHBOUR_COUNT_PER_SIDE + 1);
  const decimalCounts = getDecimalCounts(excerptRows);
  return (
    <RowCard>
      <HeadingCells />
      {excerptRows.map((row, offset) => {
        const index = startIndex + offset;
        const cellProps: RowCellsProps = {
          row,
          previousRow: rows[index - 1],
          rowNumber: rowNumbers[index] ?? index + 1,
          ...decimalCounts,
          tone: index === warningIndex ? 'warning' : undefined,
        };
        return (
          <View key={index} accessible accessibilityLabel={getRowLabel(cellProps)}>
            <RowCells {...cellProps} />
          </View>
        );
      })}
    </RowCard>
  );
}

export const TablePreview = memo(function TablePreview({
  barge,
  result,
}: TablePreviewProps): ReactElement {
  const { rows, warnings, skippedRows } = result;
  return (
    <>
      <CurveCard rows={rows} warnings={warnings} />
      <SizeMismatchNotice barge={barge} rows={rows} />
      <ExpandableList
        items={warnings}
        renderItem={(warning) => (
          <>
            <Notice
              tone="warning"
              title={`Check row ${warning.rowNumber} (${formatMetres(warning.draftM)})`}
              message={describeSlopeWarning(warning)}
            />
            <RowExcerpt result={result} warningIndex={warning.rowIndex} />
          </>
        )}
      />
      {warnings.length === 0 && <RowExcerpt result={result} />}
      {skippedRows.length > 0 && (
        <Section title={`${formatCount(skippedRows.length, 'row')} of text skipped`}>
          <ContentCard contentClassName="gap-2 px-4 py-3">
            <ExpandableList
              items={skippedRows}
              renderItem={({ rowNumber, cells }) => (
                <AppText variant="detail" color="muted" numberOfLines={3}>
                  {`Row ${rowNumber}: ${joinDetails(...cells.map(String))}`}
                </AppText>
              )}
            />
          </ContentCard>
        </Section>
      )}
    </>
  );
});
