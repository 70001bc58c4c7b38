import type { DisplacementRow } from './organization';

/** A spreadsheet cell. Text is trimmed, and an empty cell is the empty string. */
export type GridCell = string | number;

export interface GridRow {
  /** The position in the source, counted from 1 with empty rows included. */
  rowNumber: number;
  cells: GridCell[];
}

/** The non-empty rows of a file or of pasted text. */
export type TableGrid = GridRow[];

export interface GridColumn {
  index: number;
  /** The spreadsheet name of the column: A, B, …, AA. */
  letter: string;
  /** Empty if the column has no header. */
  header: string;
}

export const DRAFT_UNITS = ['m', 'cm'] as const;
export type DraftUnit = (typeof DRAFT_UNITS)[number];

export const DISPLACEMENT_UNITS = ['t', 'm3'] as const;
export type DisplacementUnit = (typeof DISPLACEMENT_UNITS)[number];

export type DecimalSeparator = '.' | ',';

export interface ImportSettings {
  draftColumnIndex: number;
  displacementColumnIndex: number;
  draftUnit: DraftUnit;
  displacementUnit: DisplacementUnit;
  /** Decides the cells that have two readings, such as `1,250`. Null if it is unknown. */
  decimalSeparator: DecimalSeparator | null;
}

export type RowField = keyof DisplacementRow;

/** A fault in a list of rows. Values are in metres and tonnes. */
export type RowProblem =
  | { code: 'too_few_rows'; minRowCount: number }
  | { code: 'too_many_rows'; maxRowCount: number }
  | { code: 'out_of_range'; rowNumber: number; field: RowField; value: number; maxValue: number }
  | {
      /** `falling_displacement` includes a displacement that equals the previous one. */
      code: 'duplicate_draft' | 'falling_draft' | 'falling_displacement';
      rowNumber: number;
      field: RowField;
      value: number;
      previousRowNumber: number;
      previousValue: number;
    };

export type ImportProblem =
  | RowProblem
  | { code: 'unreadable_cell'; rowNumber: number; field: RowField; text: string }
  | { code: 'unsupported_unit'; field: RowField; unit: string }
  | { code: 'same_column' }
  | { code: 'matrix_layout' };

export interface SlopeWarning {
  rowIndex: number;
  rowNumber: number;
  draftM: number;
  /** The step from the previous row; at `rowIndex` 0, the step to the next row. */
  addedTonnes: number;
  /** The same step at the median slope of the rows around it. */
  expectedTonnes: number;
}

/** A cell whose value depends on the decimal separator. */
export interface SeparatorQuestion {
  rowNumber: number;
  text: string;
  values: Record<DecimalSeparator, number>;
}

export type ImportResult =
  | {
      status: 'valid';
      /** In ascending order. */
      rows: DisplacementRow[];
      /** The source row number of each item of `rows`. */
      rowNumbers: number[];
      warnings: SlopeWarning[];
      /** Titles, headers and footers. */
      skippedRows: GridRow[];
    }
  | { status: 'invalid'; problems: ImportProblem[] }
  | { status: 'ambiguous'; question: SeparatorQuestion };
