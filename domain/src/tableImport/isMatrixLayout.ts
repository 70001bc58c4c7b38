import type { ImportSettings, TableGrid } from '../types/tableImport';

import { parseCell } from './cells';

// A row of 10 cm in steps of 2 cm.
const MIN_MATRIX_COLUMN_COUNT = 5;

/**
 * Returns whether most rows hold the displacements of several drafts, as with a row for each
 * decimetre and a column for each centimetre. No one column of such a grid is the whole table.
 */
export function isMatrixLayout(grid: TableGrid, settings: ImportSettings): boolean {
  const valueRows = grid
    .map(({ cells }) => cells.slice(settings.draftColumnIndex + 1))
    .filter((cells) => cells.length >= MIN_MATRIX_COLUMN_COUNT)
    .map((cells) => cells.flatMap((cell) => parseCell(cell, settings.decimalSeparator) ?? []))
    .filter((values) => values.length >= MIN_MATRIX_COLUMN_COUNT);

  const matrixRows = valueRows.filter(([firstValue = 0, ...values], rowIndex) => {
    const rowStep = Math.abs((valueRows[rowIndex + 1]?.[0] ?? firstValue) - firstValue);
    return values
      .slice(0, MIN_MATRIX_COLUMN_COUNT - 1)
      .every(
        (value, index) => value > (values[index - 1] ?? firstValue) && value < firstValue + rowStep,
      );
  });
  return matrixRows.length > valueRows.length / 2;
}
