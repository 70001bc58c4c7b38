import {
  formatExactNumber,
  formatNumber,
  type BargeFields,
  type DisplacementRow,
  type RowField,
  type RowProblem,
  type SlopeWarning,
} from '@bargemark/domain';

import { formatDimensions, formatMetres } from './formatSurvey';
import { formatCount, joinDetails } from './formatText';

export const ROW_FIELD_LABELS: Record<RowField, string> = {
  draftM: 'Draft',
  tonnes: 'Displacement',
};

export function formatBargeSize({ length, breadth, depth }: BargeFields): string {
  return formatDimensions({ lengthM: length, breadthM: breadth, depthM: depth });
}

export function formatRowValue(value: number, field: RowField): string {
  return field === 'draftM' ? formatMetres(value) : `${formatExactNumber(value, 0)} t`;
}

/** Formats ascending `rows` as `351 rows · 0.50 to 4.00 m`. */
export function formatTableRange(rows: DisplacementRow[]): string {
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  return joinDetails(
    formatCount(rows.length, 'row'),
    firstRow &&
      lastRow &&
      firstRow !== lastRow &&
      `${formatExactNumber(firstRow.draftM, 2)} to ${formatMetres(lastRow.draftM)}`,
  );
}

export function describeSlopeWarning({
  rowIndex,
  addedTonnes,
  expectedTonnes,
}: SlopeWarning): string {
  const subject = rowIndex === 0 ? 'The row after it' : 'It';
  return `${subject} adds ${formatRowValue(addedTonnes, 'tonnes')}, while the rows around it add about ${formatRowValue(expectedTonnes, 'tonnes')} for the same step.`;
}

/** Returns `problem` in the user's words, without the number of its own row. */
export function describeRowProblem(problem: RowProblem): string {
  if (problem.code === 'too_few_rows') {
    return `A table needs at least ${problem.minRowCount} rows, each with a draft and a displacement.`;
  }
  if (problem.code === 'too_many_rows') {
    return `A table can have at most ${formatNumber(problem.maxRowCount, 0)} rows.`;
  }

  const { field } = problem;
  const subject = `The ${ROW_FIELD_LABELS[field].toLowerCase()} ${formatRowValue(problem.value, field)}`;
  switch (problem.code) {
    case 'out_of_range':
      return `${subject} is outside 0 to ${formatRowValue(problem.maxValue, field)}.`;
    case 'duplicate_draft':
      return `${subject} is also in row ${problem.previousRowNumber}.`;
    case 'falling_draft':
    case 'falling_displacement':
      return `${subject} must be more than the ${formatRowValue(problem.previousValue, field)} in row ${problem.previousRowNumber}.`;
  }
}
