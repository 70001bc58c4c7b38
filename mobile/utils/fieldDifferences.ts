import {
  DRAFT_FIELDS,
  formatExactNumber,
  formatTonnes,
  pickSurveyFields,
  type SurveyFields,
  type SurveyReferences,
} from '@bargemark/domain';
import isDeepEqual from 'fast-deep-equal';

import {
  BLANK_VALUE,
  DRAFT_LABELS,
  LOAD_CONDITION_LABELS,
  SURVEY_TYPE_LABELS,
} from '../constants/labels';

import { formatDate, formatTime } from './formatDate';
import {
  formatDimensions,
  formatMetres,
  formatPosition,
  formatTankReading,
  formatTankWeight,
} from './formatSurvey';
import { formatCount, joinDetails } from './formatText';

export type ReferencedFields = SurveyFields & SurveyReferences;

export interface FieldDifference {
  label: string;
  copyText: string;
  /** Null if there is no current survey. */
  currentText: string | null;
}

interface ComparedField {
  label: string;
  keys: (keyof SurveyFields)[];
  /** Returns a falsy value for a blank field. */
  format: (fields: ReferencedFields) => string | null | undefined | false;
}

const COMPARED_FIELDS: ComparedField[] = [
  { label: 'Operation', keys: ['type'], format: ({ type }) => SURVEY_TYPE_LABELS[type] },
  {
    label: 'Condition',
    keys: ['loadCondition'],
    format: ({ loadCondition }) => LOAD_CONDITION_LABELS[loadCondition],
  },
  { label: 'Date', keys: ['surveyDate'], format: ({ surveyDate }) => formatDate(surveyDate) },
  { label: 'Client', keys: ['clientId'], format: ({ client }) => client?.name },
  { label: 'Barge', keys: ['bargeId'], format: ({ barge }) => barge?.name },
  {
    label: 'Light survey',
    keys: ['linkedSurveyId'],
    format: ({ linkedSurvey }) =>
      linkedSurvey && joinDetails(linkedSurvey.surveyNumber, formatDate(linkedSurvey.surveyDate)),
  },
  ...DRAFT_FIELDS.map((field): ComparedField => ({
    label: DRAFT_LABELS[field],
    keys: [field],
    format: (fields) => fields[field] !== null && formatMetres(fields[field]),
  })),
  {
    label: 'Tanks',
    keys: ['tanks'],
    format: ({ tanks }) =>
      tanks.map((tank) => joinDetails(formatTankReading(tank), formatTankWeight(tank))).join('\n'),
  },
  {
    label: 'Water density',
    keys: ['waterDensity'],
    format: ({ waterDensity }) =>
      waterDensity !== null && `${formatExactNumber(waterDensity, 4)} t/m³`,
  },
  { label: 'Barge size', keys: ['lengthM', 'breadthM', 'depthM'], format: formatDimensions },
  {
    label: 'Position',
    keys: ['lat', 'lng'],
    format: ({ lat, lng }) => lat !== null && lng !== null && formatPosition(lat, lng),
  },
  { label: 'Cargo', keys: ['cargoName'], format: ({ cargoName }) => cargoName },
  {
    label: 'Declared tonnes',
    keys: ['declaredTonnes'],
    format: ({ declaredTonnes }) => declaredTonnes !== null && formatTonnes(declaredTonnes),
  },
  { label: 'Remarks', keys: ['remarks'], format: ({ remarks }) => remarks },
  {
    label: 'Photos',
    keys: ['photos'],
    format: ({ photos }) =>
      joinDetails(
        formatCount(photos.length, 'photo'),
        photos.map(({ takenAt }) => formatTime(takenAt)).join(', '),
      ),
  },
];

/** Returns the fields in which `copy` differs from `current`; all of them if `current` is null. */
export function listFieldDifferences(
  copy: ReferencedFields,
  current: ReferencedFields | null,
): FieldDifference[] {
  const currentFields = current && pickSurveyFields(current);
  return COMPARED_FIELDS.filter(({ keys }) =>
    keys.some((key) => !isDeepEqual(copy[key], currentFields?.[key])),
  ).map(({ label, format }) => ({
    label,
    copyText: format(copy) || BLANK_VALUE,
    currentText: current && (format(current) || BLANK_VALUE),
  }));
}
