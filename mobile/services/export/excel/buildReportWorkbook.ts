import type { Row, Workbook, Worksheet } from 'exceljs';

import type { ColorName } from '../../../constants/colors';
import { formatCount, joinDetails } from '../../../utils/formatText';
import { createWorkbook } from '../createWorkbook';
import type { SurveyReport } from '../report/reportTypes';
import {
  addPrintableSheet,
  addSectionTitle,
  addTableRow,
  addTextRow,
  getCellColor,
  mergeRowCells,
} from '../workbookLayout';

import { addCalculation, addCargo, addDrafts, addFigureRow, addTanks } from './addFigureTables';
import type { RasterizedSignature } from './rasterizeSignatures';

const COLUMN_WIDTHS = [34, 15, 15, 15, 15];
const SIGNATURE_SIZE_PX = { width: 160, height: 80 };
const SIGNATURE_ROW_HEIGHT_PT = 64;

// A row is at most 27 lines high, so each line of a text, or 1,000 characters of it, gets its own.
const PARAGRAPH_PATTERN = /.{1,1000}(?=\s|$)|.{1,1000}/gu;

function addParagraphs(sheet: Worksheet, text: string): void {
  for (const [paragraph] of text.matchAll(PARAGRAPH_PATTERN)) addTextRow(sheet, paragraph.trim());
}

function addLabelledRow(sheet: Worksheet, label: string, text: string): Row {
  const row = addTableRow(sheet, [label, text]);
  mergeRowCells(row, 2);
  return row;
}

function setTextColor(row: Row, colorName: ColorName): void {
  const cell = row.getCell(1);
  cell.font = { ...cell.font, color: getCellColor(colorName) };
}

function addSummary(sheet: Worksheet, report: SurveyReport): void {
  const { status, result, verificationUrl } = report;
  addTextRow(sheet, report.issuerName, 'title');
  if (report.issuerAddress) addTextRow(sheet, report.issuerAddress, 'note');

  addSectionTitle(sheet, joinDetails(report.title, report.numberText, status.label));
  setTextColor(addTextRow(sheet, status.detail, 'total'), status.tone);
  for (const { label, text } of report.particulars) addLabelledRow(sheet, label, text);
  if (verificationUrl !== null) {
    addTextRow(sheet, 'Check this report against the issuer’s record:', 'note');
    const linkCell = addTextRow(sheet, verificationUrl, 'note').getCell(1);
    linkCell.value = { text: verificationUrl, hyperlink: verificationUrl };
  }

  addSectionTitle(sheet, 'Result');
  const figure = { value: result.tonnes, decimalCount: result.decimalCount };
  addFigureRow(sheet, result.label, 't', [figure], 'total');
  if (result.caveat !== null) setTextColor(addTextRow(sheet, result.caveat, 'total'), 'warning');
  if (result.declaredText !== null) addTextRow(sheet, result.declaredText, 'note');
}

function addNotes(sheet: Worksheet, { remarks, warnings }: SurveyReport): void {
  if (remarks !== null) {
    addSectionTitle(sheet, 'Remarks');
    addParagraphs(sheet, remarks);
  }
  if (warnings.length > 0) {
    addSectionTitle(sheet, 'Warnings');
    addParagraphs(sheet, warnings.join('\n'));
  }
}

function addSignature(
  sheet: Worksheet,
  { name, role, time, pngBase64 }: RasterizedSignature,
): void {
  const imageRow = sheet.addRow([]);
  imageRow.height = SIGNATURE_ROW_HEIGHT_PT;
  const imageId = sheet.workbook.addImage({ base64: pngBase64, extension: 'png' });
  // An anchor counts from 0, and a row number from 1.
  sheet.addImage(imageId, { tl: { col: 1, row: imageRow.number - 1 }, ext: SIGNATURE_SIZE_PX });
  addLabelledRow(sheet, role, joinDetails(name, time));
}

function addHistory(sheet: Worksheet, { history }: SurveyReport): void {
  if (history.length > 0) addSectionTitle(sheet, 'History');
  for (const { status, actorName, time, comment } of history) {
    addLabelledRow(sheet, status, joinDetails(actorName, time));
    if (comment !== null) addParagraphs(sheet, comment);
  }
}

/** Builds one sheet that holds the signed values of `report`, and no formula. */
export function buildReportWorkbook(
  report: SurveyReport,
  signatures: RasterizedSignature[],
): Workbook {
  const workbook = createWorkbook();
  const sheet = addPrintableSheet(workbook, 'Draft survey', COLUMN_WIDTHS);
  const footerText = joinDetails(report.title, report.numberText, report.status.label);
  sheet.headerFooter.oddFooter = `&L${footerText}&RPage &P of &N`;

  addSummary(sheet, report);
  addDrafts(sheet, report);
  addTanks(sheet, report);
  // A new page keeps the calculation together with the signatures that confirm it.
  sheet.lastRow?.addPageBreak();
  addCalculation(sheet, report);
  addCargo(sheet, report);
  addNotes(sheet, report);

  addSectionTitle(sheet, 'Signatures');
  for (const signature of signatures) addSignature(sheet, signature);
  for (const role of report.unsignedRoles) addLabelledRow(sheet, role, 'Not signed');

  addHistory(sheet, report);
  if (report.photos.length > 0) {
    addSectionTitle(sheet, 'Photos');
    addTextRow(sheet, `See the PDF report for ${formatCount(report.photos.length, 'photo')}.`);
  }
  return workbook;
}
