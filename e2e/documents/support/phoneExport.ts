import { createPdfFile } from '@bargemark/mobile/services/export/createReportFiles';
import {
  buildSurveyReport,
  type CalculatedSurvey,
} from '@bargemark/mobile/services/export/report/buildSurveyReport';

import type { Phone } from '../../sync/support/phone';

/** Exports the PDF of `surveyId` on `phone`, and returns the HTML that its printer received. */
export async function exportReportHtml(phone: Phone, surveyId: string) {
  const survey = await phone.findSurvey(surveyId);
  const [organization] = await phone.listRecords('organization');
  await createPdfFile(phone.context, buildSurveyReport(survey as CalculatedSurvey, organization!));
  return phone.device.pdfPrinter.printedHtml.at(-1)!;
}
