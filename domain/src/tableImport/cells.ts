import type { DecimalSeparator, GridCell, GridRow } from '../types/tableImport';

const NUMBER_FORMATS: Record<DecimalSeparator, { pattern: RegExp; groupSeparator: RegExp }> = {
  '.': {
    pattern: /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i,
    groupSeparator: /[,\s'’]/g,
  },
  ',': {
    pattern: /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d+)?(e[+-]?\d+)?$/i,
    groupSeparator: /[.\s'’]/g,
  },
};
const UNIT_SUFFIX_PATTERN = /\s?(cm|m[3³]?|t)$/i;

const WORD_PATTERN = /\p{L}{2}/u;
const LETTER_PATTERN = /\p{L}/u;
const DIGIT_PATTERN = /\d/;
const NUMBER_START_PATTERN = /^[+-]?[.,]?\d/;
const MISSING_VALUE_PATTERN = /^(#\S+|n\/?a|nan|null|-?inf(inity)?)$/i;

/** Returns the value of `cell` in the format of `separator`, or null if it has another format. */
export function parseCellStrictly(cell: GridCell, separator: DecimalSeparator): number | null {
  if (typeof cell === 'number') return Number.isFinite(cell) ? cell : null;

  const { pattern, groupSeparator } = NUMBER_FORMATS[separator];
  const text = cell.replace(UNIT_SUFFIX_PATTERN, '');
  if (!pattern.test(text)) return null;
  const value = Number(text.replace(groupSeparator, '').replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Returns the value of `cell` in either format. `separator` decides if both formats match. */
export function parseCell(cell: GridCell, separator: DecimalSeparator | null): number | null {
  return separator === ','
    ? (parseCellStrictly(cell, ',') ?? parseCellStrictly(cell, '.'))
    : (parseCellStrictly(cell, '.') ?? parseCellStrictly(cell, ','));
}

export function isNumberCell(cell: GridCell): boolean {
  return parseCell(cell, null) !== null;
}

/** Returns whether `row` has enough numbers for a draft and a displacement. */
export function hasNumberPair(row: GridRow): boolean {
  return row.cells.filter(isNumberCell).length >= 2;
}

/** Returns whether `cell` is wording, as opposed to a valid, mistyped or missing number. */
export function isLabelCell(cell: GridCell): boolean {
  if (typeof cell === 'number') return false;
  if (NUMBER_START_PATTERN.test(cell) || MISSING_VALUE_PATTERN.test(cell)) return false;
  const hasDigit = DIGIT_PATTERN.test(cell.replace(/m\^?3/i, ''));
  return (hasDigit ? WORD_PATTERN : LETTER_PATTERN).test(cell);
}
