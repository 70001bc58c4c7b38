import type { GridCell, GridRow, ImportSettings, TableGrid } from '../types/tableImport';

import { hasNumberPair, isLabelCell, isNumberCell } from './cells';
import { getCell } from './grid';
import { isSummaryLabel } from './headerWords';

/** `damaged` is a data row with a mistyped or missing number; `labels` has two cells of wording. */
type RowKind = 'numbers' | 'damaged' | 'labels' | 'note';

function getSelectedCells(row: GridRow, settings: ImportSettings): GridCell[] {
  return [getCell(row, settings.draftColumnIndex), getCell(row, settings.displacementColumnIndex)];
}

/** Returns whether `cell` is empty, a ruled line or a code fence. */
function isDecoration(cell: GridCell): boolean {
  return /^([-=_:*`]{3,})?$/.test(String(cell));
}

function classifyRow(row: GridRow, settings: ImportSettings): RowKind {
  const cells = getSelectedCells(row, settings);
  if (cells.every(isNumberCell)) return 'numbers';
  if (isSummaryLabel(row.cells.find((cell) => cell !== '')?.toString() ?? '')) return 'note';
  if (hasNumberPair(row)) return 'damaged';
  if (cells.every(isLabelCell)) return 'labels';
  // A row of units has a dash for a column without one.
  if (cells.some(isLabelCell) && cells.includes('-')) return 'note';
  return cells.every((cell) => isLabelCell(cell) || isDecoration(cell)) ? 'note' : 'damaged';
}

/**
 * Separates the data rows of `grid` from its titles, headers and footers. A doubtful row counts
 * as data, so that it is refused by its row number instead of being skipped.
 */
export function partitionRows(
  grid: TableGrid,
  settings: ImportSettings,
): { dataRows: GridRow[]; skippedRows: GridRow[] } {
  const kinds = grid.map((row) => classifyRow(row, settings));
  const firstDataIndex = kinds.includes('numbers') ? kinds.indexOf('numbers') : kinds.length;
  const lastDataIndex = kinds.lastIndexOf('numbers');
  const headerIndex = kinds.lastIndexOf('labels', firstDataIndex);
  // A printed table repeats its titles and header on each page.
  const titleTexts = new Set(grid.slice(0, headerIndex + 1).map(({ cells }) => cells.join('')));

  function isSkipped(row: GridRow, index: number): boolean {
    if (index <= headerIndex || kinds[index] === 'note') return true;
    return (
      kinds[index] === 'labels' && (index > lastDataIndex || titleTexts.has(row.cells.join('')))
    );
  }

  return {
    dataRows: grid.filter((row, index) => !isSkipped(row, index)),
    skippedRows: grid.filter(isSkipped),
  };
}
