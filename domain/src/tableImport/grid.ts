import { LIMITS } from '../limits';
import type { GridCell, GridRow, TableGrid } from '../types/tableImport';

/** Reading stops at this row count, and `importTable` refuses a grid that reaches it. */
export const MAX_GRID_ROW_COUNT = 2 * LIMITS.tableRowCount;

const MAX_COLUMN_COUNT = 100;

// A column filled by a formula accumulates binary error: 252 steps of 0.01 give 2.5199999999999902.
const SIGNIFICANT_DIGIT_COUNT = 12;

type SourceCells = readonly (GridCell | null | undefined)[];

function normalizeCell(cell: SourceCells[number]): GridCell {
  if (typeof cell === 'number') return Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return cell?.trim() ?? '';
}

/** Returns the normalized row, or null if all of `sourceCells` are empty. */
export function createGridRow(sourceCells: SourceCells, rowNumber: number): GridRow | null {
  const cells = Array.from(sourceCells.slice(0, MAX_COLUMN_COUNT), normalizeCell);
  return cells.some((cell) => cell !== '') ? { rowNumber, cells } : null;
}

/** Returns the grid of a worksheet, where `sourceRows[0][0]` is cell A1. Arrays may be sparse. */
export function createTableGrid(sourceRows: readonly (SourceCells | undefined)[]): TableGrid {
  const grid: TableGrid = [];
  for (const [index, sourceCells = []] of sourceRows.entries()) {
    const row = createGridRow(sourceCells, index + 1);
    if (row) grid.push(row);
    if (grid.length === MAX_GRID_ROW_COUNT) break;
  }
  return grid;
}

export function getCell(row: GridRow, columnIndex: number): GridCell {
  return row.cells[columnIndex] ?? '';
}
