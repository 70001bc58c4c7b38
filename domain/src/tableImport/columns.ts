import type { GridCell, GridColumn, GridRow, TableGrid } from '../types/tableImport';

import { hasNumberPair, isLabelCell, isNumberCell } from './cells';
import { getCell } from './grid';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MIN_COLUMN_COUNT = 2;

function getColumnLetter(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  return ALPHABET.charAt(prefixIndex) + ALPHABET.charAt(index % ALPHABET.length);
}

/** Returns whether `cells` are pairs of a label and a value, as in `Length;85;Breadth;9.5`. */
function isPropertyList(cells: GridCell[]): boolean {
  return cells.every((cell, index) => !isNumberCell(cell) || isLabelCell(cells[index - 1] ?? ''));
}

/** Returns the row of column names, with an adjacent row of group names or of units. */
export function findHeaderRows(grid: TableGrid): GridRow[] {
  const dataIndex = grid.findIndex((row) => hasNumberPair(row) && !isPropertyList(row.cells));
  const textRows = (dataIndex === -1 ? grid : grid.slice(0, dataIndex)).filter(
    ({ cells }) => !cells.some(isNumberCell),
  );
  const nameRows = textRows.filter(
    ({ cells }) => cells.filter(isLabelCell).length >= MIN_COLUMN_COUNT,
  );
  const lastNameRow = nameRows.at(-1);
  if (!lastNameRow) return [];
  return [
    ...nameRows.filter(({ rowNumber }) => rowNumber >= lastNameRow.rowNumber - 1),
    ...textRows.filter(({ rowNumber }) => rowNumber === lastNameRow.rowNumber + 1),
  ];
}

/** Returns the columns of `grid` from A to the last one in use, and at least two. */
export function getGridColumns(grid: TableGrid): GridColumn[] {
  const headerRows = findHeaderRows(grid);
  const columnCount = grid.reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex((cell) => cell !== '') + 1),
    MIN_COLUMN_COUNT,
  );
  return Array.from({ length: columnCount }, (_, index) => {
    const header = headerRows.map((row) => getCell(row, index)).join(' ');
    return { index, letter: getColumnLetter(index), header: header.replace(/\s+/g, ' ').trim() };
  });
}
