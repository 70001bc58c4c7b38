import type {
  DecimalSeparator,
  DraftUnit,
  GridRow,
  ImportSettings,
  TableGrid,
} from '../types/tableImport';

import { alignColumnPair } from './alignColumnPair';
import { hasNumberPair, parseCell, parseCellStrictly } from './cells';
import { getGridColumns } from './columns';
import { getCell } from './grid';
import { findDisplacementUnit, findDraftUnit, isFieldName } from './headerWords';
import { createColumnProfile, selectColumns, type ColumnProfile } from './selectColumns';

const DEFAULT_DEPTH_M = 10;
const MAX_DRAFT_PER_DEPTH = 2;

// One cell is no evidence: among 1,250 and 1,260, the cell 1,27 is a typing error.
const MIN_EVIDENCE_COUNT = 2;
const MIN_EVIDENCE_SHARE = 0.9;

const DEFAULT_SETTINGS = {
  draftColumnIndex: 0,
  displacementColumnIndex: 1,
  draftUnit: 'm',
  displacementUnit: 't',
} as const;

interface SuggestionHints {
  bargeDepthM?: number;
  /** The answer to a `SeparatorQuestion`. It changes magnitudes, and so columns and units. */
  decimalSeparator?: DecimalSeparator;
}

/** Returns the separator of the cells that match only one format, or null if they do not agree. */
function detectDecimalSeparator(rows: GridRow[]): DecimalSeparator | null {
  const counts = { '.': 0, ',': 0 };
  for (const cell of rows.flatMap((row) => row.cells)) {
    const matchesPoint = parseCellStrictly(cell, '.') !== null;
    const matchesComma = parseCellStrictly(cell, ',') !== null;
    if (matchesPoint !== matchesComma) counts[matchesPoint ? '.' : ','] += 1;
  }
  const separator = counts['.'] > counts[','] ? '.' : ',';
  const minCount = Math.max(MIN_EVIDENCE_COUNT, (counts['.'] + counts[',']) * MIN_EVIDENCE_SHARE);
  return counts[separator] >= minCount ? separator : null;
}

function inferDraftUnit(draft: ColumnProfile, bargeDepthM = DEFAULT_DEPTH_M): DraftUnit {
  return draft.upperQuartile > bargeDepthM * MAX_DRAFT_PER_DEPTH ? 'cm' : 'm';
}

/** Returns the text that can name the unit of `column`: its header and a cell such as `50 cm`. */
function getUnitText(column: ColumnProfile, numberRows: GridRow[]): string {
  return `${column.header} ${numberRows.at(-1)?.cells[column.index] ?? ''}`;
}

/** Returns the most probable settings for `grid`, which the admin confirms or changes. */
export function suggestImportSettings(
  grid: TableGrid,
  hints: SuggestionHints = {},
): ImportSettings {
  const numberRows = grid.filter(hasNumberPair);
  const decimalSeparator = hints.decimalSeparator ?? detectDecimalSeparator(numberRows);
  const profiles = getGridColumns(grid).flatMap((column) => {
    const values = numberRows
      .map((row) => parseCell(getCell(row, column.index), decimalSeparator))
      .filter((value) => value !== null);
    // A named column stays a candidate if it is unreadable, so that no other silently replaces it.
    const isCandidate = values.length > numberRows.length / 2 || isFieldName(column.header);
    return isCandidate ? [createColumnProfile(column, values)] : [];
  });

  const selection = selectColumns(profiles);
  const pair = selection && alignColumnPair(grid, profiles, { ...selection, decimalSeparator });
  const draft = profiles.find(({ index }) => index === pair?.draftColumnIndex);
  const displacement = profiles.find(({ index }) => index === pair?.displacementColumnIndex);
  if (!draft || !displacement) return { ...DEFAULT_SETTINGS, decimalSeparator };

  return {
    draftColumnIndex: draft.index,
    displacementColumnIndex: displacement.index,
    draftUnit:
      findDraftUnit(getUnitText(draft, numberRows)) ?? inferDraftUnit(draft, hints.bargeDepthM),
    displacementUnit: findDisplacementUnit(getUnitText(displacement, numberRows)) ?? 't',
    decimalSeparator,
  };
}
