import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Notice } from '../../../components/feedback/Notice';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { ExportStep } from '../../../services/export/createReportFiles';
import type { ReportExport } from '../hooks/useReportExport';

const STEP_TEXTS: Record<ExportStep, string> = {
  photos: 'Collecting the photos…',
  pages: 'Laying out the pages…',
  signatures: 'Copying the signatures…',
  workbook: 'Writing the workbook…',
};

const FAILURE_TEXTS: Record<ReportExport['format'], string> = {
  pdf: 'The PDF could not be exported. Try again, or export Excel.',
  xlsx: 'The Excel file could not be exported. Try again, or export the PDF.',
};

interface ExportActionsProps {
  reportExport: ReportExport;
}

export function ExportActions({ reportExport }: ExportActionsProps): ReactElement {
  const { start, format, step, hasFailed } = reportExport;
  return (
    <ActionBar>
      {hasFailed && <Notice tone="danger" message={FAILURE_TEXTS[format]} />}
      {step !== null && (
        <View className="gap-2 pb-1">
          <AppText accessibilityLiveRegion="polite">{STEP_TEXTS[step]}</AppText>
          <View className="h-1">
            <ProgressBar indeterminate />
          </View>
        </View>
      )}
      <ButtonRow>
        <ActionButton
          label="Export Excel"
          isDisabled={step !== null}
          onPress={() => start('xlsx')}
        />
        <ActionButton
          label="Export PDF"
          mode="contained"
          icon="export-variant"
          isDisabled={step !== null}
          onPress={() => start('pdf')}
        />
      </ButtonRow>
    </ActionBar>
  );
}
