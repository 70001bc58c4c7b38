import type {
  Calculation,
  DisplacementCalculation,
  PhotoFields,
  Readings,
  TankSounding,
} from '@bargemark/domain';

import type { Tone } from '../../../constants/colors';

export interface ReportStatus {
  label: 'Approved' | 'Provisional' | 'Rejected';
  tone: Extract<Tone, 'success' | 'warning' | 'danger'>;
  /** The approval time, or why the report is not approved. */
  detail: string;
}

export interface LabelledText {
  label: string;
  text: string;
}

/** The signed figure: the cargo, or a light survey's displacement. */
export interface ReportResult {
  label: string;
  tonnes: number;
  decimalCount: number;
  declaredText: string | null;
  /** Present if no light survey was deducted. It must appear beside the figure. */
  caveat: string | null;
}

/** The readings and steps of the light or the loaded barge. */
export interface ReportCondition {
  label: string;
  /** The number and date of a linked light survey; null for the report's own survey. */
  reference: string | null;
  readings: Readings;
  steps: DisplacementCalculation;
}

export interface ReportTankRow {
  name: string;
  /** One item for each condition, null where the tank was not measured. */
  soundings: (TankSounding | null)[];
}

export interface ReportSignature {
  id: string;
  name: string;
  role: string;
  time: string;
  svgPath: string;
}

export interface ReportEvent {
  status: string;
  actorName: string;
  time: string;
  comment: string | null;
}

/** The content of the PDF and the workbook. Its strings are plain text, not yet escaped. */
export interface SurveyReport {
  title: string;
  numberText: string;
  fileBaseName: string;
  issuerName: string;
  issuerAddress: string | null;
  status: ReportStatus;
  /** Null unless the server has approved the survey. */
  verificationUrl: string | null;
  particulars: LabelledText[];
  result: ReportResult;
  /** The deducted light survey, if any, then the report's own survey. */
  conditions: ReportCondition[];
  tankRows: ReportTankRow[];
  calculation: Calculation;
  /** States the formulas and assumptions behind the calculation lines. */
  method: string;
  remarks: string | null;
  warnings: string[];
  signatures: ReportSignature[];
  /** The roles that have not signed, in signing order. */
  unsignedRoles: string[];
  history: ReportEvent[];
  photos: PhotoFields[];
}
