import { formatNumber, LIMITS, type ImportProblem } from '@bargemark/domain';

import type { SourceFault } from '../../services/tableImport/readTableSource';
import {
  MAX_SHEET_ROW_COUNT,
  UNCALCULATED_FORMULA_TEXT,
} from '../../services/tableImport/readWorkbook';
import { describeRowProblem, ROW_FIELD_LABELS } from '../../utils/formatTable';

const MAX_FILE_MEGABYTES = LIMITS.importFileBytes / 2 ** 20;
const MAX_QUOTED_LENGTH = 40;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const SUPPORTED_UNITS = { draftM: 'metres or centimetres', tonnes: 'tonnes or cubic metres' };

export const SOURCE_FAULT_TEXTS: Record<SourceFault, string> = {
  too_large: `This is larger than ${MAX_FILE_MEGABYTES} MB. Copy the two columns of the table into a file of their own.`,
  sheet_too_long: `A sheet has more than ${formatNumber(MAX_SHEET_ROW_COUNT, 0)} rows. Copy the two columns of the table into a file of their own.`,
  legacy_workbook:
    'This is an old .xls workbook, or it has a password. Save it as .xlsx without a password, or as CSV.',
  unreadable_workbook:
    'This workbook cannot be read. Open it in your spreadsheet app and save it again as .xlsx or CSV.',
  not_text:
    'This is neither an .xlsx workbook nor UTF-8 text. In your spreadsheet app, save it as “CSV UTF-8” or .xlsx.',
  empty_file: 'This file is empty. Choose another one.',
  empty_clipboard: 'There is nothing to paste. Copy the two columns in your spreadsheet app first.',
};

function describeUnreadableCell(subject: string, text: string): string {
  if (text === '') return `${subject} is missing.`;
  if (text === UNCALCULATED_FORMULA_TEXT) {
    return `${subject} is a formula without a saved result. Open the workbook and save it again.`;
  }
  if (DATE_PATTERN.test(text)) return `${subject} is a date (${text}). Enter it again as a number.`;
  const quotedText =
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `${subject} “${quotedText}” is not a number.`;
}

/** Returns `problem` in the user's words, without the number of its own row. */
export function describeImportProblem(problem: ImportProblem): string {
  if (problem.code === 'same_column') {
    return 'Choose different columns for the draft and the displacement.';
  }
  if (problem.code === 'matrix_layout') {
    return 'Each row seems to hold the displacements of several drafts. Give each draft a row of its own.';
  }
  if (problem.code !== 'unreadable_cell' && problem.code !== 'unsupported_unit') {
    return describeRowProblem(problem);
  }

  const subject = `The ${ROW_FIELD_LABELS[problem.field].toLowerCase()}`;
  return problem.code === 'unreadable_cell'
    ? describeUnreadableCell(subject, problem.text)
    : `${subject} column is in “${problem.unit}”. Choose or add a column in ${SUPPORTED_UNITS[problem.field]}.`;
}
