import { LIMITS } from '../limits';
import { toDecimal } from '../numbers/decimal';
import type { DisplacementRow } from '../types/organization';
import type {
  DisplacementUnit,
  DraftUnit,
  GridRow,
  ImportProblem,
  ImportResult,
  ImportSettings,
  RowField,
  RowProblem,
  SeparatorQuestion,
  TableGrid,
} from '../types/tableImport';

import { parseCell, parseCellStrictly } from './cells';
import { getGridColumns } from './columns';
import { getCell, MAX_GRID_ROW_COUNT } from './grid';
import { findUnsupportedUnit } from './headerWords';
import { isMatrixLayout } from './isMatrixLayout';
import { partitionRows } from './partitionRows';
import { findRowProblems, ROW_FIELDS } from './rowProblems';
import { findSlopeWarnings } from './slopeWarnings';
import { stackColumnBlocks } from './stackColumnBlocks';

const METRES_PER_UNIT: Record<DraftUnit, number> = { m: 1, cm: 0.01 };

interface NumberedRow extends DisplacementRow {
  rowNumber: number;
}

function getColumnIndex(settings: ImportSettings, field: RowField): number {
  return field === 'draftM' ? settings.draftColumnIndex : settings.displacementColumnIndex;
}

function findGridProblems(grid: TableGrid, settings: ImportSettings): ImportProblem[] {
  if (grid.length >= MAX_GRID_ROW_COUNT) {
    return [{ code: 'too_many_rows', maxRowCount: LIMITS.tableRowCount }];
  }
  if (settings.draftColumnIndex === settings.displacementColumnIndex) {
    return [{ code: 'same_column' }];
  }
  if (isMatrixLayout(grid, settings)) return [{ code: 'matrix_layout' }];

  const columns = getGridColumns(grid);
  return ROW_FIELDS.flatMap((field) => {
    const unit = findUnsupportedUnit(columns[getColumnIndex(settings, field)]?.header ?? '', field);
    return unit ? [{ code: 'unsupported_unit', field, unit }] : [];
  });
}

function parseDataRows(
  dataRows: GridRow[],
  settings: ImportSettings,
): { rows: NumberedRow[]; problems: ImportProblem[] } {
  const rows: NumberedRow[] = [];
  const problems: ImportProblem[] = [];
  for (const row of dataRows) {
    const { rowNumber } = row;
    const values: Partial<DisplacementRow> = {};
    for (const field of ROW_FIELDS) {
      const cell = getCell(row, getColumnIndex(settings, field));
      const value = parseCell(cell, settings.decimalSeparator);
      if (value !== null) values[field] = value;
      else problems.push({ code: 'unreadable_cell', rowNumber, field, text: String(cell) });
    }
    if (values.draftM === undefined || values.tonnes === undefined) continue;
    const draftM = toDecimal(values.draftM).times(METRES_PER_UNIT[settings.draftUnit]).toNumber();
    rows.push({ rowNumber, draftM, tonnes: values.tonnes });
  }
  return { rows, problems };
}

function findQuestion(dataRows: GridRow[], settings: ImportSettings): SeparatorQuestion | null {
  if (settings.decimalSeparator !== null) return null;
  for (const row of dataRows) {
    for (const field of ROW_FIELDS) {
      const cell = getCell(row, getColumnIndex(settings, field));
      const pointValue = parseCellStrictly(cell, '.');
      const commaValue = parseCellStrictly(cell, ',');
      if (pointValue === null || commaValue === null || pointValue === commaValue) continue;
      const values = { '.': pointValue, ',': commaValue };
      return { rowNumber: row.rowNumber, text: String(cell), values };
    }
  }
  return null;
}

function getRowNumbers(rows: NumberedRow[]): number[] {
  return rows.map(({ rowNumber }) => rowNumber);
}

/** Compares each row with its neighbour in the source, from which sorting would separate it. */
function findSourceOrderProblems(rows: NumberedRow[]): RowProblem[] {
  const fallingRows = rows.filter((row, index) => row.draftM < (rows[index - 1] ?? row).draftM);
  const ascendingRows = fallingRows.length >= rows.length / 2 ? [...rows].reverse() : rows;
  return findRowProblems(ascendingRows, getRowNumbers(ascendingRows));
}

/** Returns the table that `grid` holds under `settings`, or what prevents reading it. */
export function importTable(grid: TableGrid, settings: ImportSettings): ImportResult {
  const gridProblems = findGridProblems(grid, settings);
  if (gridProblems.length > 0) return { status: 'invalid', problems: gridProblems };

  const { dataRows, skippedRows } = partitionRows(stackColumnBlocks(grid, settings), settings);
  const { rows, problems } = parseDataRows(dataRows, settings);
  if (problems.length > 0) return { status: 'invalid', problems };

  const question = findQuestion(dataRows, settings);
  if (question) return { status: 'ambiguous', question };

  const sortedRows = [...rows].sort((left, right) => left.draftM - right.draftM);
  if (findRowProblems(sortedRows).length > 0) {
    return { status: 'invalid', problems: findSourceOrderProblems(rows) };
  }

  const rowNumbers = getRowNumbers(sortedRows);
  return {
    status: 'valid',
    rows: sortedRows.map(({ draftM, tonnes }) => ({ draftM, tonnes })),
    rowNumbers,
    warnings: findSlopeWarnings(sortedRows, rowNumbers),
    skippedRows,
  };
}

/** Returns the `tableDensity` to store. Cubic metres are tonnes at a density of 1. */
export function resolveTableDensity(unit: DisplacementUnit, enteredDensity: number): number {
  return unit === 'm3' ? 1 : enteredDensity;
}
