import { mixed } from 'yup';

import { findRowProblems, ROW_FIELDS } from '../tableImport/rowProblems';
import type { DisplacementRow } from '../types/organization';
import type { RowField, RowProblem } from '../types/tableImport';

type UnvalidatedRow = Partial<Record<RowField, unknown>> | null;

function describeProblem(problem: RowProblem): string {
  if (problem.code === 'too_few_rows')
    return `rows must have at least ${problem.minRowCount} items`;
  if (problem.code === 'too_many_rows')
    return `rows must have at most ${problem.maxRowCount} items`;

  const subject = `rows[${problem.rowNumber - 1}].${problem.field} ${problem.value}`;
  return problem.code === 'out_of_range'
    ? `${subject} is outside the range 0 to ${problem.maxValue}`
    : `${subject} must exceed the previous row's ${problem.previousValue}`;
}

function findTypeError(rows: UnvalidatedRow[]): string | null {
  if (!Array.isArray(rows)) return 'rows must be of type array';
  for (const [index, row] of rows.entries()) {
    const field = ROW_FIELDS.find((rowField) => typeof row?.[rowField] !== 'number');
    if (field) return `rows[${index}].${field} must be of type number`;
  }
  return null;
}

// One test covers the array, so the server applies the same checks as the import and the editor.
export const tableRowsSchema = mixed<DisplacementRow[]>()
  .required()
  .transform((rows: DisplacementRow[]) =>
    findTypeError(rows) ? rows : rows.map(({ draftM, tonnes }) => ({ draftM, tonnes })),
  )
  .test('tableRows', (rows, context) => {
    const typeError = findTypeError(rows);
    if (typeError) return context.createError({ message: typeError });
    const [problem] = findRowProblems(rows);
    return problem ? context.createError({ message: describeProblem(problem) }) : true;
  });
