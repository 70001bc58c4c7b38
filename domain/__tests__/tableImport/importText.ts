import { importTable, parseTableText, suggestImportSettings, type ImportSettings } from '../../src';

/** Imports `text` with the suggested settings, after the admin's `changes` to them. */
export function importText(text: string, changes: Partial<ImportSettings> = {}) {
  const grid = parseTableText(text);
  const { decimalSeparator } = changes;
  const settings = suggestImportSettings(grid, {
    bargeDepthM: 4,
    decimalSeparator: decimalSeparator ?? undefined,
  });
  return importTable(grid, { ...settings, ...changes });
}
