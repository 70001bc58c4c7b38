import {
  lengthSchema,
  LIMITS,
  tonnesSchema,
  type DisplacementRow,
  type RowField,
} from '@bargemark/domain';

import { formatDecimalText, parseDecimalText } from '../../utils/decimalText';
import { formatCount } from '../../utils/formatText';

const draftSchema = lengthSchema.required();
const displacementSchema = tonnesSchema.required();

/** The one row that is being typed. */
export interface RowInput {
  /** The row that it replaces, or null if it adds one. */
  rowIndex: number | null;
  texts: Record<RowField, string>;
  errors: Partial<Record<RowField, string>>;
  isChanged: boolean;
}

export interface TableEditState {
  /** Sorted by draft, and no draft occurs twice. */
  rows: DisplacementRow[];
  input: RowInput;
  /** The row that the list scrolls to; null leaves the list where it is. */
  scrollTarget: DisplacementRow | null;
}

export type TableEdit =
  | { type: 'changeText'; field: RowField; text: string }
  | { type: 'selectRow' | 'revealRow'; row: DisplacementRow }
  | { type: 'applyInput' }
  | { type: 'clearInput' }
  | { type: 'deleteRow' };

const EMPTY_INPUT: RowInput = {
  rowIndex: null,
  texts: { draftM: '', tonnes: '' },
  errors: {},
  isChanged: false,
};

export function createEditState(rows: DisplacementRow[]): TableEditState {
  return { rows, input: EMPTY_INPUT, scrollTarget: null };
}

function findInsertionError(
  { rows, input }: TableEditState,
  draftM: number | null,
): string | undefined {
  if (input.rowIndex === null && rows.length >= LIMITS.tableRowCount) {
    return `Limit ${formatCount(LIMITS.tableRowCount, 'row')}`;
  }
  const index = rows.findIndex((row) => row.draftM === draftM);
  return index === -1 || index === input.rowIndex ? undefined : `Row ${index + 1} has this draft`;
}

/** Writes the input into the rows. An invalid input stays changed, and gets its errors. */
export function applyInput(state: TableEditState): TableEditState {
  const { rows, input } = state;
  if (!input.isChanged) return { ...state, input: EMPTY_INPUT };

  const draft = parseDecimalText(input.texts.draftM, draftSchema);
  const tonnes = parseDecimalText(input.texts.tonnes, displacementSchema, { allowsGrouping: true });
  const errors = {
    draftM: draft.error ?? findInsertionError(state, draft.value),
    tonnes: tonnes.error,
  };
  if (draft.value === null || tonnes.value === null || errors.draftM) {
    return { ...state, input: { ...input, errors } };
  }

  const row = { draftM: draft.value, tonnes: tonnes.value };
  const otherRows = rows.filter((_, index) => index !== input.rowIndex);
  return {
    rows: [
      ...otherRows.filter(({ draftM }) => draftM < row.draftM),
      row,
      ...otherRows.filter(({ draftM }) => draftM > row.draftM),
    ],
    input: EMPTY_INPUT,
    scrollTarget: row,
  };
}

/** Applies the input first, so that no typed row is lost. A draft alone was a search for `row`. */
function selectRow(previousState: TableEditState, row: DisplacementRow): TableEditState {
  const { rows, input } = previousState;
  const isSearch = input.rowIndex === null && input.texts.tonnes.trim() === '';
  const state = isSearch ? createEditState(rows) : applyInput(previousState);
  const rowIndex = state.rows.indexOf(row);
  if (state.input.isChanged || rowIndex === -1) return state;

  const texts = { draftM: formatDecimalText(row.draftM, 2), tonnes: formatDecimalText(row.tonnes) };
  return { ...state, input: { ...EMPTY_INPUT, rowIndex, texts }, scrollTarget: null };
}

function changeText(state: TableEditState, field: RowField, text: string): TableEditState {
  const { rows, input } = state;
  const texts = { ...input.texts, [field]: text };
  const isNewRow = input.rowIndex === null;
  if (isNewRow && texts.draftM === '' && texts.tonnes === '') return createEditState(rows);

  // Typing a draft is also the way to find a row among thousands.
  const draftM = isNewRow ? parseDecimalText(texts.draftM, draftSchema).value : null;
  return {
    rows,
    input: { ...input, texts, errors: { ...input.errors, [field]: undefined }, isChanged: true },
    scrollTarget: draftM === null ? null : (rows.find((row) => row.draftM >= draftM) ?? null),
  };
}

export function applyTableEdit(state: TableEditState, edit: TableEdit): TableEditState {
  switch (edit.type) {
    case 'changeText':
      return changeText(state, edit.field, edit.text);
    case 'selectRow':
      return selectRow(state, edit.row);
    case 'revealRow':
      return { ...selectRow(state, edit.row), scrollTarget: edit.row };
    case 'applyInput':
      return applyInput(state);
    case 'clearInput':
      return createEditState(state.rows);
    case 'deleteRow':
      return createEditState(state.rows.filter((_, index) => index !== state.input.rowIndex));
  }
}
