import type { ImportSettings, TableGrid } from '../types/tableImport';

import { getGridColumns } from './columns';

const SEA_WATER_DENSITY = 1.025;
const FRESH_WATER_DENSITY = 1;

// English, Dutch, German and French, like the other header words.
const SEA_WATER_PATTERN = /\bs\.?w\b|\b(sea|salt|zee|zout|see|salz)\s?wa(t|ss)er|eau de mer/i;
const FRESH_WATER_PATTERN = /\bf\.?w\b|\b(fresh|zoet|süß|süss|frisch)\s?wa(t|ss)er|eau douce/i;
const DENSITY_NOTE_PATTERN = /(densit|dichte|dichtheid).*/i;
// 0.95 to 1.05 in t/m³, or the same in kg/m³.
const DENSITY_VALUE_PATTERN = /\b(0[.,]9[5-9]|1[.,]0[0-4])\d*|\b(9[5-9]|10[0-4])\d(?=\s?kg)/i;

function findDensity(text: string): number | null {
  const valueText = DENSITY_VALUE_PATTERN.exec(text)?.[0].replace(',', '.');
  if (valueText) return Number(valueText.includes('.') ? valueText : `${valueText}e-3`);
  if (SEA_WATER_PATTERN.test(text)) return SEA_WATER_DENSITY;
  return FRESH_WATER_PATTERN.test(text) ? FRESH_WATER_DENSITY : null;
}

/** Returns the water density in the displacement's header, or else in a note, or else null. */
export function suggestTableDensity(grid: TableGrid, settings: ImportSettings): number | null {
  const header = getGridColumns(grid)[settings.displacementColumnIndex]?.header ?? '';
  const notes = grid.flatMap(({ cells }) => DENSITY_NOTE_PATTERN.exec(cells.join(' '))?.[0] ?? []);
  return findDensity(header.replace(/_/g, ' ')) ?? findDensity(notes.join(' '));
}
