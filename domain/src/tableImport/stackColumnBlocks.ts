import type { TableGrid } from '../types/tableImport';

import { findHeaderRows, getGridColumns } from './columns';
import { createGridRow, getCell } from './grid';
import { isColumnBlock, type ColumnPair } from './isColumnBlock';

/**
 * Returns `grid` with all its side-by-side blocks below each other in the columns of `pair`, so
 * that their rows are not ignored as extra columns.
 */
export function stackColumnBlocks(grid: TableGrid, pair: ColumnPair): TableGrid {
  const columns = getGridColumns(grid);
  const offsets = columns
    .map(({ index }) => index - pair.draftColumnIndex)
    .filter((offset) => offset === 0 || isColumnBlock(grid, columns, pair, offset));
  if (offsets.length <= 1) return grid;

  const pairIndexes = [pair.draftColumnIndex, pair.displacementColumnIndex];
  const headerRowNumber = findHeaderRows(grid).at(-1)?.rowNumber ?? 0;
  const bodyRows = grid.filter(({ rowNumber }) => rowNumber > headerRowNumber);
  return offsets.flatMap((offset, blockIndex) =>
    (blockIndex === 0 ? grid : bodyRows).flatMap((row) => {
      const cells = columns.map(({ index }) =>
        pairIndexes.includes(index) ? getCell(row, index + offset) : '',
      );
      return createGridRow(cells, row.rowNumber) ?? [];
    }),
  );
}
