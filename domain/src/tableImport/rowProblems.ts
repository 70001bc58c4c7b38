import { LIMITS } from '../limits';
import type { DisplacementRow } from '../types/organization';
import type { RowField, RowProblem } from '../types/tableImport';

const MIN_TABLE_ROW_COUNT = 2;
export const ROW_FIELDS: readonly RowField[] = ['draftM', 'tonnes'];

const MAX_VALUES: Record<RowField, number> = { draftM: LIMITS.lengthM, tonnes: LIMITS.tonnes };

function isInRange(value: number, field: RowField): boolean {
  return value >= 0 && value <= MAX_VALUES[field];
}

function findRangeProblem(row: DisplacementRow, rowNumber: number): RowProblem | null {
  const field = ROW_FIELDS.find((rowField) => !isInRange(row[rowField], rowField));
  if (!field) return null;
  return { code: 'out_of_range', rowNumber, field, value: row[field], maxValue: MAX_VALUES[field] };
}

function findOrderProblem(
  row: DisplacementRow,
  rowNumber: number,
  previous: { row: DisplacementRow; rowNumber: number },
): RowProblem | null {
  const field = ROW_FIELDS.find((rowField) => row[rowField] <= previous.row[rowField]);
  if (!field) return null;

  const draftCode = row.draftM === previous.row.draftM ? 'duplicate_draft' : 'falling_draft';
  return {
    code: field === 'draftM' ? draftCode : 'falling_displacement',
    rowNumber,
    field,
    value: row[field],
    previousRowNumber: previous.rowNumber,
    previousValue: previous.row[field],
  };
}

/**
 * Returns what prevents saving `rows` as a table, at most one problem for each row. `rowNumbers`
 * has the number to report for each row; by default rows are counted from 1.
 */
export function findRowProblems(rows: DisplacementRow[], rowNumbers: number[] = []): RowProblem[] {
  if (rows.length < MIN_TABLE_ROW_COUNT) {
    return [{ code: 'too_few_rows', minRowCount: MIN_TABLE_ROW_COUNT }];
  }
  if (rows.length > LIMITS.tableRowCount) {
    return [{ code: 'too_many_rows', maxRowCount: LIMITS.tableRowCount }];
  }

  const problems: RowProblem[] = [];
  let previous = null;
  for (const [index, row] of rows.entries()) {
    const rowNumber = rowNumbers[index] ?? index + 1;
    const rangeProblem = findRangeProblem(row, rowNumber);
    const problem = rangeProblem ?? (previous && findOrderProblem(row, rowNumber, previous));
    if (problem) problems.push(problem);
    if (!rangeProblem) previous = { row, rowNumber };
  }
  return problems;
}
