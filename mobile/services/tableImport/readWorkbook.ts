import { createTableGrid, type GridCell, type TableGrid } from '@bargemark/domain';
import type { Cell, CellValue, Worksheet } from 'exceljs';

import { createWorkbook } from '../export/createWorkbook';

/** Stands in for a formula that was saved without its result. The import refuses it by row. */
export const UNCALCULATED_FORMULA_TEXT = '#FORMULA';

/** Loading stops at this row count, in which formatted empty rows are included. */
export const MAX_SHEET_ROW_COUNT = 20_000;

// exceljs expands a validation rule into one object per cell, a million for a whole column.
const IGNORED_NODES = ['dataValidations', 'conditionalFormatting', 'drawing', 'picture', 'extLst'];
const LOAD_OPTIONS = { ignoreNodes: IGNORED_NODES, maxRows: MAX_SHEET_ROW_COUNT };

export type WorkbookFault = 'unreadable_workbook' | 'sheet_too_long';

export interface TableSheet {
  name: string;
  grid: TableGrid;
}

function convertValue(value: CellValue): GridCell {
  if (typeof value === 'number') return value;
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  // Excel turns a typed 1.05 into 1 May. As text, the date is refused instead of read as a number.
  if (value instanceof Date) return String(value.toJSON()).replace(/T.*/, '');
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  if ('error' in value) return value.error;
  return 'text' in value ? convertValue(value.text) : UNCALCULATED_FORMULA_TEXT;
}

function readCell(cell: Cell): GridCell {
  // exceljs repeats a merged value in each of its cells, which would turn one number into a pair.
  if (cell.master !== cell) return '';
  // exceljs reads the empty result of `IF(A9="","",…)` as no result.
  if (cell.result === undefined && cell.formula?.includes('""')) return '';
  // `cell.value` omits a formula's result of 0.
  return convertValue(cell.result ?? cell.value);
}

function readSheet(worksheet: Worksheet): TableSheet {
  const sourceRows: GridCell[][] = [];
  worksheet.eachRow((row, rowNumber) => {
    const cells: GridCell[] = [];
    row.eachCell((cell, columnNumber) => {
      cells[columnNumber - 1] = readCell(cell);
    });
    sourceRows[rowNumber - 1] = cells;
  });
  return { name: worksheet.name, grid: createTableGrid(sourceRows) };
}

/** Resolves to the visible sheets of the XLSX file in `bytes`, or to why it cannot be read. */
export async function readWorkbook(bytes: Uint8Array): Promise<TableSheet[] | WorkbookFault> {
  const workbook = createWorkbook();
  try {
    await workbook.xlsx.load(new Uint8Array(bytes).buffer, LOAD_OPTIONS);
  } catch (error) {
    return String(error).includes('Max row count') ? 'sheet_too_long' : 'unreadable_workbook';
  }
  // Another kind of ZIP archive, such as an ODS file, loads as a workbook without sheets.
  if (workbook.worksheets.length === 0) return 'unreadable_workbook';
  return workbook.worksheets.filter(({ state }) => !/hidden/i.test(state)).map(readSheet);
}
