import type { Cell, Font, Row, Workbook, Worksheet } from 'exceljs';

import { COLORS, type ColorName } from '../../constants/colors';

export interface NumberCell {
  value: number;
  decimalCount: number;
}

/** A string is stored as text, so one that starts with `=` is never a formula. */
export type CellContent = string | NumberCell | null;

export type RowStyle = 'title' | 'section' | 'header' | 'body' | 'total' | 'note';

const A4_PAPER_SIZE: number = 9;
const TEXT_FORMAT = '@';
// Excel displays longer text as `####` if its cell has the text format.
const MAX_TEXT_FORMAT_LENGTH = 255;
const BODY_FONT_SIZE = 11;
const LINE_HEIGHT_RATIO = 1.45;
const MAX_ROW_HEIGHT_PT = 409;
// East Asian scripts and emoji are about two Latin letters wide.
const WIDE_CHARACTER_PATTERN = /[\u2E80-\u{10FFFF}]/gu;

const ROW_FONTS: Record<RowStyle, Partial<Font>> = {
  title: { size: 16, bold: true, color: getCellColor('text') },
  section: { size: 12, bold: true, color: getCellColor('primary') },
  header: { bold: true, color: getCellColor('text') },
  body: { color: getCellColor('text') },
  total: { bold: true, color: getCellColor('text') },
  note: { size: 10, color: getCellColor('muted') },
};

export function getCellColor(colorName: ColorName): { argb: string } {
  return { argb: COLORS[colorName].replace('#', 'FF').toUpperCase() };
}

/** Adds a sheet that prints on one A4 page width. `columnWidths` are in characters. */
export function addPrintableSheet(
  workbook: Workbook,
  name: string,
  columnWidths: number[],
): Worksheet {
  const sheet = workbook.addWorksheet(name, {
    pageSetup: { paperSize: A4_PAPER_SIZE, fitToPage: true, fitToWidth: 1, fitToHeight: 0 },
    views: [{ showGridLines: false }],
  });
  sheet.columns = columnWidths.map((width) => ({ width }));
  return sheet;
}

function writeCell(cell: Cell, content: CellContent, style: RowStyle): void {
  cell.font = { name: 'Calibri', size: BODY_FONT_SIZE, ...ROW_FONTS[style] };
  cell.alignment = { vertical: 'middle', wrapText: true };
  if (typeof content === 'string') {
    // The file format reads `_x0041_` as an escaped character unless its underscore is escaped.
    cell.value = content.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_').replace(/[\uFFFE\uFFFF]/g, '');
    // The text format keeps `=1+1` from becoming a formula when somebody edits the cell.
    if (content.length <= MAX_TEXT_FORMAT_LENGTH) cell.numFmt = TEXT_FORMAT;
  } else if (content) {
    cell.value = content.value;
    cell.numFmt = `#,##${(0).toFixed(content.decimalCount)}`;
  }
}

function estimateLineCount(text: string, lineLength: number): number {
  return text
    .replace(WIDE_CHARACTER_PATTERN, '  ')
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / lineLength)), 0);
}

// Excel does not fit a row to merged cells, and LibreOffice does not fit these rows at all.
function fitRowHeight(row: Row, firstColumn: number, lastColumn: number): void {
  const { text, font } = row.getCell(firstColumn);
  const fontSize = font.size ?? BODY_FONT_SIZE;
  const width = row.worksheet.columns
    .slice(firstColumn - 1, lastColumn)
    .reduce((sum, column) => sum + (column.width ?? 0), 0);
  const lineCount = estimateLineCount(text, (width * BODY_FONT_SIZE) / fontSize);
  row.height = Math.min(lineCount * fontSize * LINE_HEIGHT_RATIO, MAX_ROW_HEIGHT_PT);
}

/** Adds a ruled row. A header's cells after the first align right, above their numbers. */
export function addTableRow(
  sheet: Worksheet,
  contents: CellContent[],
  style: RowStyle = 'body',
): Row {
  const row = sheet.addRow([]);
  contents.forEach((content, index) => {
    const cell = row.getCell(index + 1);
    writeCell(cell, content, style);
    cell.border = { bottom: { style: 'thin', color: getCellColor('mutedTint') } };
    if (style !== 'header') return;
    cell.fill = { type: 'pattern', pattern: 'solid', fgColor: getCellColor('primaryTint') };
    if (index > 0) cell.alignment = { ...cell.alignment, horizontal: 'right' };
  });
  if (contents.length > 0) fitRowHeight(row, 1, 1);
  return row;
}

/** Merges the cells of `row` from the 1-based `firstColumn` on, and fits the row to their text. */
export function mergeRowCells(row: Row, firstColumn: number): void {
  const lastColumn = row.worksheet.columns.length;
  row.worksheet.mergeCells(row.number, firstColumn, row.number, lastColumn);
  fitRowHeight(row, firstColumn, lastColumn);
}

/** Adds `text` across the whole width of `sheet`. */
export function addTextRow(sheet: Worksheet, text: string, style: RowStyle = 'body'): Row {
  const row = sheet.addRow([]);
  writeCell(row.getCell(1), text, style);
  mergeRowCells(row, 1);
  return row;
}

/** Adds `title` below an empty row. */
export function addSectionTitle(sheet: Worksheet, title: string): void {
  sheet.addRow([]);
  addTextRow(sheet, title, 'section');
}

export async function serializeWorkbook(workbook: Workbook): Promise<Uint8Array> {
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
