import { findRowProblems, findSlopeWarnings, type DisplacementRow } from '@bargemark/domain';

import type { RowTone } from '../../components/table/TableCells';
import { describeRowProblem, describeSlopeWarning } from '../../utils/formatTable';

export interface RowIssues {
  /** `danger` for problems, which prevent saving. Warnings appear only once there are none. */
  tone: RowTone;
  /** By row index, in ascending order. */
  messages: Map<number, string>;
}

export function findRowIssues(rows: DisplacementRow[]): RowIssues {
  const problems = findRowProblems(rows).filter((problem) => 'rowNumber' in problem);
  if (problems.length > 0) {
    return {
      tone: 'danger',
      messages: new Map(
        problems.map((problem) => [problem.rowNumber - 1, describeRowProblem(problem)]),
      ),
    };
  }
  return {
    tone: 'warning',
    messages: new Map(
      findSlopeWarnings(rows).map((warning) => [warning.rowIndex, describeSlopeWarning(warning)]),
    ),
  };
}
