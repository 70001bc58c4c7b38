import type { ReactElement } from 'react';

import { ScrollContent } from '../../../components/layout/ScrollContent';
import { RowCard } from '../../../components/ui/RowCard';
import { Section } from '../../../components/ui/Section';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { SurveyReport } from '../../../services/export/report/reportTypes';
import { useReportExport } from '../hooks/useReportExport';

import { ExportActions } from './ExportActions';
import { FileRow } from './FileRow';
import { MissingPhotosNotice } from './MissingPhotosNotice';
import { ReportCard } from './ReportCard';
import { SignatureRow } from './SignatureRow';

interface ExportContentProps {
  surveyId: string;
  report: SurveyReport;
}

export function ExportContent({ surveyId, report }: ExportContentProps): ReactElement {
  const reportExport = useReportExport(report);
  return (
    <>
      <ScrollContent>
        <ReportCard report={report} />
        <MissingPhotosNotice surveyId={surveyId} />
        <Section title="Files">
          <RowCard>
            <FileRow baseName={report.fileBaseName} format="pdf" onExport={reportExport.start} />
            <FileRow baseName={report.fileBaseName} format="xlsx" onExport={reportExport.start} />
          </RowCard>
        </Section>
        <Section title="Signatures">
          <RowCard>
            {report.signatures.map((signature) => (
              <SignatureRow
                key={signature.id}
                signature={signature}
                imageRef={(view) => reportExport.registerSignatureView(signature.id, view)}
              />
            ))}
            {report.unsignedRoles.map((role) => (
              <ValueRow key={role} label={role} value="Not signed" />
            ))}
          </RowCard>
        </Section>
      </ScrollContent>
      <ExportActions reportExport={reportExport} />
    </>
  );
}
