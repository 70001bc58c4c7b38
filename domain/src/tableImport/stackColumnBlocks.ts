import type { ImportSettings, TableGrid } from '../types/tableImport';

import { getGridColumns } from './columns';
import { createGridRow } from './grid';

/** Returns each distance to the right, 0 included, at which both selected headers occur. */
function findBlockOffsets(grid: TableGrid, columnIndexes: number[]): number[] {
  const headers = getGridColumns(grid).map(({ header }) => header);
  return [...headers.keys()].filter((offset) =>
    columnIndexes.every((index) => headers[index] && headers[index + offset] === headers[index]),
  );
}

/**
 * A table laid out for print continues in further columns under the same headers. Returns `grid`
 * with those blocks below the selected one, so that their rows are not ignored as extra columns.
 */
export function stackColumnBlocks(grid: TableGrid, settings: ImportSettings): TableGrid {
  const columnIndexes = [settings.draftColumnIndex, settings.displacementColumnIndex];
  const offsets = findBlockOffsets(grid, columnIndexes);
  if (offsets.length <= 1) return grid;

  return offsets.flatMap((offset) =>
    grid.flatMap(({ cells, rowNumber }) => {
      const blockCells = cells
        .slice(offset)
        .map((cell, index) => (columnIndexes.includes(index) ? cell : ''));
      return createGridRow(blockCells, rowNumber) ?? [];
    }),
  );
}
