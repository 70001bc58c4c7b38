import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { SharedFile } from '../../../core/device/documents';
import { useAction } from '../../../hooks/useAction';
import { useMemberContext } from '../../../hooks/useServices';
import {
  createExcelFile,
  createPdfFile,
  type ExportStep,
} from '../../../services/export/createReportFiles';
import type {
  SignatureView,
  SignatureViews,
} from '../../../services/export/excel/rasterizeSignatures';
import type { SurveyReport } from '../../../services/export/report/reportTypes';

export interface ReportExport {
  start: (format: SharedFile['format']) => void;
  /** The format of the running or the last export. */
  format: SharedFile['format'];
  /** Null unless a file is being made. */
  step: ExportStep | null;
  hasFailed: boolean;
  registerSignatureView: (signatureId: string, view: SignatureView | null) => void;
}

/** Makes a file of `report` and opens the share sheet with it. */
export function useReportExport(report: SurveyReport): ReportExport {
  const navigation = useNavigation();
  const context = useMemberContext();
  const { clock, shareSheet } = context.device;
  const signatureViewsRef = useRef<SignatureViews>(new Map());
  const [format, setFormat] = useState<SharedFile['format']>('pdf');
  const [step, setStep] = useState<ExportStep | null>(null);

  const { start, error } = useAction(
    async (chosenFormat: SharedFile['format']) => {
      setFormat(chosenFormat);
      const filePromise =
        chosenFormat === 'pdf'
          ? createPdfFile(context, report, setStep)
          : createExcelFile(clock, report, signatureViewsRef.current, setStep);
      const file = await filePromise.finally(() => setStep(null));
      // Leaving the screen cancels the export.
      if (navigation.isFocused()) await shareSheet.shareFile(file);
    },
    { showsErrorToast: false },
  );

  return {
    start,
    format,
    step,
    hasFailed: error !== null,
    registerSignatureView: (signatureId, view) => {
      signatureViewsRef.current.set(signatureId, view);
    },
  };
}
