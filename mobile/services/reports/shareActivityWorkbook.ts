import type { ActivityReportRow } from '@bargemark/domain';

import { formatDate, formatTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatText';
import { buildFileName } from '../export/buildFileName';
import { createWorkbook } from '../export/createWorkbook';
import {
  addPrintableSheet,
  addTableRow,
  addTextRow,
  serializeWorkbook,
  type CellContent,
} from '../export/workbookLayout';
import type { MemberContext } from '../memberContext';

import type { ActivityResult } from './activityResults';
import { calculateTotalRow } from './activitySummary';
import { formatReportRange, GROUPING_LABELS, TOTALS_NOTE } from './activityTexts';

const LABEL_COLUMN_WIDTH = 32;
const FIGURE_COLUMN_WIDTH = 16;
const FIGURE_COLUMNS = [
  { heading: 'Surveys', field: 'surveyCount', decimalCount: 0 },
  { heading: 'Loaded, t', field: 'loadingTonnes', decimalCount: 2 },
  { heading: 'Discharged, t', field: 'dischargeTonnes', decimalCount: 2 },
  { heading: 'Total, t', field: 'totalTonnes', decimalCount: 2 },
  { heading: 'Approved, t', field: 'approvedTonnes', decimalCount: 2 },
] as const;

function getCellContents(row: ActivityReportRow): CellContent[] {
  return [
    row.groupLabel,
    ...FIGURE_COLUMNS.map(({ field, decimalCount }) => ({ value: row[field], decimalCount })),
  ];
}

/** Opens the share sheet with `result` as an Excel file. It needs no network. */
export async function shareActivityWorkbook(
  { device, membershipStore }: MemberContext,
  result: ActivityResult,
): Promise<void> {
  const { groupBy, range, rows, fetchedAt } = result;
  const groupingLabel = GROUPING_LABELS[groupBy];
  const title = `Surveys by ${groupingLabel.toLowerCase()}`;
  const organizationName = membershipStore.getState().organization?.name;

  const workbook = createWorkbook();
  const columnWidths = [LABEL_COLUMN_WIDTH, ...FIGURE_COLUMNS.map(() => FIGURE_COLUMN_WIDTH)];
  const sheet = addPrintableSheet(workbook, title, columnWidths);
  addTextRow(sheet, title, 'title');
  addTextRow(sheet, joinDetails(organizationName, formatReportRange(range)));
  addTextRow(sheet, `As of ${formatDate(fetchedAt)}, ${formatTime(fetchedAt)}`, 'note');
  sheet.addRow([]);
  addTableRow(sheet, [groupingLabel, ...FIGURE_COLUMNS.map(({ heading }) => heading)], 'header');
  for (const row of rows) addTableRow(sheet, getCellContents(row));
  addTableRow(sheet, getCellContents(calculateTotalRow(rows)), 'total');
  sheet.addRow([]);
  addTextRow(sheet, TOTALS_NOTE, 'note');

  await device.shareSheet.shareFile({
    fileName: buildFileName(range ? `${title} ${range.from} to ${range.to}` : title, 'xlsx'),
    format: 'xlsx',
    bytes: await serializeWorkbook(workbook),
  });
}
