import type { SharedFile } from '../../core/device/documents';
import type { Clock } from '../../core/device/system';
import type { SyncContext } from '../memberContext';

import { buildFileName } from './buildFileName';
import { buildReportWorkbook } from './excel/buildReportWorkbook';
import { rasterizeSignatures, type SignatureViews } from './excel/rasterizeSignatures';
import { loadReportPhotos } from './pdf/loadReportPhotos';
import { renderReportHtml } from './pdf/renderReportHtml';
import type { SurveyReport } from './report/reportTypes';
import { serializeWorkbook } from './workbookLayout';

export type ExportStep = 'photos' | 'pages' | 'signatures' | 'workbook';

export async function createPdfFile(
  context: SyncContext,
  report: SurveyReport,
  onStep?: (step: ExportStep) => void,
): Promise<SharedFile> {
  if (report.photos.length > 0) onStep?.('photos');
  const photos = await loadReportPhotos(context, report.photos);

  onStep?.('pages');
  const bytes = await context.device.pdfPrinter.printHtml(renderReportHtml(report, photos));
  return { fileName: buildFileName(report.fileBaseName, 'pdf'), format: 'pdf', bytes };
}

export async function createExcelFile(
  clock: Clock,
  report: SurveyReport,
  signatureViews: SignatureViews,
  onStep?: (step: ExportStep) => void,
): Promise<SharedFile> {
  onStep?.('signatures');
  const signatures = await rasterizeSignatures(clock, report.signatures, signatureViews);

  onStep?.('workbook');
  const bytes = await serializeWorkbook(buildReportWorkbook(report, signatures));
  return { fileName: buildFileName(report.fileBaseName, 'xlsx'), format: 'xlsx', bytes };
}
