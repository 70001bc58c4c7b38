import {
  hasAllDrafts,
  type Calculation,
  type Drafts,
  type Organization,
  type Role,
  type Survey,
  type SurveyType,
} from '@bargemark/domain';

import {
  BLANK_VALUE,
  ROLE_LABELS,
  STATUS_LABELS,
  SURVEY_TYPE_LABELS,
} from '../../../constants/labels';
import {
  describeAssumedDensity,
  getConditionColumns,
  UNROUNDED_NOTE,
} from '../../../utils/calculationLines';
import { describeWarning } from '../../../utils/describeWarning';
import { formatDate } from '../../../utils/formatDate';
import {
  formatDeclaredTonnes,
  formatDimensions,
  formatPosition,
  getBargeName,
} from '../../../utils/formatSurvey';
import { joinDetails } from '../../../utils/formatText';
import { truncateText } from '../buildFileName';

import { buildTankRows } from './buildTankRows';
import { formatUtcTime } from './formatUtcTime';
import { getReportStatus } from './getReportStatus';
import type { LabelledText, ReportCondition, ReportResult, SurveyReport } from './reportTypes';

export type CalculatedSurvey = Survey & Drafts & { calculation: Calculation };

const SIGNING_ROLES: Role[] = ['surveyor', 'broker', 'client'];

// Leaves room in the file name for the number before it and the operation after it.
const MAX_FILE_BARGE_NAME_LENGTH = 32;

const CARGO_LABELS: Record<SurveyType, string> = {
  loading: 'Cargo loaded, by draft survey',
  discharge: 'Cargo discharged, by draft survey',
};

export function isCalculatedSurvey(survey: Survey): survey is CalculatedSurvey {
  return survey.calculation !== null && hasAllDrafts(survey);
}

function formatSurveyNumber(surveyNumber: string | null): string {
  return surveyNumber === null ? 'Not numbered yet' : `No. ${surveyNumber}`;
}

function buildFileBaseName(survey: Survey): string {
  const bargeName = truncateText(getBargeName(survey), MAX_FILE_BARGE_NAME_LENGTH);
  const operation = survey.loadCondition === 'light' ? `${survey.type} light` : survey.type;
  return `${survey.surveyNumber ?? survey.surveyDate} ${bargeName} ${operation}`;
}

function buildParticulars(survey: CalculatedSurvey): LabelledText[] {
  const { lat, lng, type, loadCondition } = survey;
  return [
    { label: 'Client', text: survey.clientName ?? BLANK_VALUE },
    { label: 'Cargo', text: survey.cargoName || BLANK_VALUE },
    {
      label: 'Operation',
      text: joinDetails(SURVEY_TYPE_LABELS[type], loadCondition === 'light' && 'Light survey'),
    },
    { label: 'Date', text: formatDate(survey.surveyDate) },
    { label: 'Barge', text: getBargeName(survey) },
    { label: 'Length × breadth × depth', text: formatDimensions(survey.calculation.dimensions) },
    { label: 'Place', text: survey.placeName ?? BLANK_VALUE },
    {
      label: 'Position',
      text: lat === null || lng === null ? BLANK_VALUE : formatPosition(lat, lng),
    },
  ];
}

function buildResult({ calculation, type, declaredTonnes }: CalculatedSurvey): ReportResult {
  const { cargoTonnes, current, light } = calculation;
  if (cargoTonnes === null) {
    return {
      label: 'Displacement of the empty barge',
      tonnes: current.displacementTonnes,
      decimalCount: 3,
      declaredText: null,
      caveat: null,
    };
  }
  return {
    label: CARGO_LABELS[type],
    tonnes: cargoTonnes,
    decimalCount: 2,
    declaredText: formatDeclaredTonnes(cargoTonnes, declaredTonnes),
    caveat: light ? null : describeWarning({ code: 'no_light_survey' }),
  };
}

function buildConditions(survey: CalculatedSurvey): ReportCondition[] {
  const { current, light } = survey.calculation;
  return getConditionColumns<Omit<ReportCondition, 'label'>>(
    survey.loadCondition,
    { reference: null, readings: survey, steps: current },
    light && {
      reference: `${formatSurveyNumber(light.surveyNumber)}, ${formatDate(light.surveyDate)}`,
      readings: light.readings,
      steps: light,
    },
  ).map(({ label, source }) => ({ label, ...source }));
}

function describeMethod(calculation: Calculation): string {
  const cargoFormula = calculation.light
    ? 'Cargo = difference in displacement − difference in tanks.'
    : 'Cargo = displacement − tanks.';
  const sentences = [
    'Displacement = tonnes interpolated between the table rows × water density / table density.',
    calculation.cargoTonnes !== null && cargoFormula,
    UNROUNDED_NOTE,
    describeAssumedDensity(calculation),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Reads only the stored record of `survey`, so no later edit of a barge or a client changes it. */
export function buildSurveyReport(
  survey: CalculatedSurvey,
  issuer: Pick<Organization, 'name' | 'address'>,
): SurveyReport {
  const { calculation, signatures } = survey;
  const conditions = buildConditions(survey);
  return {
    title: 'Draft Survey Report',
    numberText: formatSurveyNumber(survey.surveyNumber),
    fileBaseName: buildFileBaseName(survey),
    issuerName: issuer.name,
    issuerAddress: issuer.address,
    status: getReportStatus(survey),
    verificationUrl: survey.verificationUrl,
    particulars: buildParticulars(survey),
    result: buildResult(survey),
    conditions,
    tankRows: buildTankRows(conditions.map(({ readings }) => readings.tanks)),
    calculation,
    method: describeMethod(calculation),
    remarks: survey.remarks?.trim() || null,
    // `result.caveat` states the missing light survey.
    warnings: calculation.warnings
      .filter(({ code }) => code !== 'no_light_survey')
      .map(describeWarning),
    signatures: signatures.map(({ id, memberName, role, signedAt, svgPath }) => ({
      id,
      name: memberName,
      role: ROLE_LABELS[role],
      time: formatUtcTime(signedAt),
      svgPath,
    })),
    unsignedRoles: SIGNING_ROLES.slice(signatures.length).map((role) => ROLE_LABELS[role]),
    history: survey.events.map(({ to, actorName, at, comment }) => ({
      status: STATUS_LABELS[to],
      actorName,
      time: formatUtcTime(at),
      comment,
    })),
    photos: survey.photos,
  };
}
