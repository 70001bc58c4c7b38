import {
  getGridColumns,
  importTable,
  suggestImportSettings,
  suggestTableDensity,
  type BargeFields,
  type DecimalSeparator,
  type GridColumn,
  type ImportResult,
  type ImportSettings,
  type SeparatorQuestion,
} from '@bargemark/domain';

import type { TableSource } from './readTableSource';
import type { TableSheet } from './readWorkbook';

/** What the admin has decided about a source. */
export interface ImportChoices {
  source: TableSource;
  sheet: TableSheet;
  /** The settings that the admin changed. The others are suggested. */
  settings?: Partial<ImportSettings>;
  answer?: { question: SeparatorQuestion; decimalSeparator: DecimalSeparator };
}

export interface ImportPreview {
  columns: GridColumn[];
  settings: ImportSettings;
  /** Null unless the source states the water density. */
  statedDensity: number | null;
  result: ImportResult;
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s._-]/g, '');
}

/** Returns the sheet that is named after `barge`, or else the one with the most rows. */
export function suggestSheet({ sheets }: TableSource, barge: BargeFields): TableSheet {
  return (
    sheets.find(({ name }) => normalizeName(name) === normalizeName(barge.name)) ??
    sheets.reduce((longest, sheet) => (sheet.grid.length > longest.grid.length ? sheet : longest))
  );
}

export function createImportPreview(choices: ImportChoices, barge: BargeFields): ImportPreview {
  const { grid } = choices.sheet;
  const hints = { bargeDepthM: barge.depth, decimalSeparator: choices.answer?.decimalSeparator };
  const settings = { ...suggestImportSettings(grid, hints), ...choices.settings };
  return {
    columns: getGridColumns(grid),
    settings,
    statedDensity: suggestTableDensity(grid, settings),
    result: importTable(grid, settings),
  };
}
