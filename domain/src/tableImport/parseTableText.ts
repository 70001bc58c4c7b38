import Papa from 'papaparse';

import type { TableGrid } from '../types/tableImport';

import { hasNumberPair, isNumberCell } from './cells';
import { findHeaderRows } from './columns';
import { createGridRow, MAX_GRID_ROW_COUNT } from './grid';
import { isFieldName } from './headerWords';

// In order of precedence. Spaces and commas are last because they also occur inside numbers.
const DELIMITERS = ['\t', ';', '|', ' ', ','];
const SAMPLE_LENGTH = 10_000;
const SPLIT_NUMBER_PATTERN = /^\d+, \d/;
const QUOTED_LINE_PATTERN = /^.*".*$/gm;

// In text that is separated by spaces, a unit belongs to the word or number before it.
const COLUMN_GAP_PATTERN = / (?![([]|(in|en|cm|m3?|t)\b)/;

/**
 * Below a header of two cells, `50,355,2` has either a decimal comma or a third column. Merging the
 * surplus into one unreadable cell refuses that row, instead of truncating 355.2 to 355.
 */
function mergeSplitNumbers(grid: TableGrid): TableGrid {
  const headerRows = findHeaderRows(grid).filter(({ cells }) => isFieldName(cells.join()));
  const lastIndex = Math.max(0, ...headerRows.map(({ cells }) => cells.length - 1));
  if (lastIndex === 0) return grid;
  return grid.map((row) => {
    const mergedCell = row.cells.slice(lastIndex).join(', ');
    if (!SPLIT_NUMBER_PATTERN.test(mergedCell)) return row;
    return { ...row, cells: [...row.cells.slice(0, lastIndex), mergedCell] };
  });
}

function parseRows(text: string, delimiter: string): TableGrid {
  const grid: TableGrid = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data }, parser) => {
      rowNumber += 1;
      const cells =
        delimiter === ' ' ? data.filter(Boolean).join(' ').split(COLUMN_GAP_PATTERN) : data;
      const row = createGridRow(cells, rowNumber);
      if (row) grid.push(row);
      if (grid.length === MAX_GRID_ROW_COUNT) parser.abort();
    },
  });
  return delimiter === ',' ? mergeSplitNumbers(grid) : grid;
}

function countNumberRows(grid: TableGrid): number {
  return grid.filter(({ cells }) => cells.some(isNumberCell)).length;
}

function removeUnpairedQuote(line: string): string {
  const quoteCount = line.split('"').length - 1;
  return quoteCount % 2 === 0 ? line : line.replace(/"([^"]*)$/, '$1');
}

// papaparse's own detection compares field counts, so it splits `0,50;355,2` at the commas.
function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const rowCounts = DELIMITERS.map(
    (delimiter) => parseRows(sample, delimiter).filter(hasNumberPair).length,
  );
  const maxRowCount = Math.max(1, ...rowCounts);
  return DELIMITERS[rowCounts.findIndex((rowCount) => rowCount >= maxRowCount / 2)] ?? ',';
}

/** Returns the grid of pasted `text` or of the text of a CSV file. */
export function parseTableText(text: string): TableGrid {
  const normalizedText = text.trimEnd().replace(/\r\n?/g, '\n');
  const singleLineText = normalizedText.replace(QUOTED_LINE_PATTERN, removeUnpairedQuote);
  const delimiter = detectDelimiter(singleLineText);
  const grid = parseRows(normalizedText, delimiter);
  if (singleLineText === normalizedText) return grid;

  // An unpaired quote opens a cell of several lines. That is valid in a wrapped header, but after
  // a ditto mark or a typing error the cell would hide data rows.
  const singleLineGrid = parseRows(singleLineText, delimiter);
  return countNumberRows(singleLineGrid) > countNumberRows(grid) ? singleLineGrid : grid;
}
