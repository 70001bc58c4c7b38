import { DRAFT_FIELDS, formatExactNumber, formatNumber } from '@bargemark/domain';

import { BLANK_VALUE, DRAFT_LABELS } from '../../constants/labels';
import type { ComparableSurvey } from '../../services/compare/compareQueries';

interface ComparisonLine {
  label: string;
  isEmphasized?: boolean;
  formatValue: (survey: ComparableSurvey) => string;
}

export const COMPARISON_LINES: readonly ComparisonLine[] = [
  ...DRAFT_FIELDS.map<ComparisonLine>((field) => ({
    label: `${DRAFT_LABELS[field]}, m`,
    formatValue: (survey) => formatExactNumber(survey[field], 2),
  })),
  {
    label: 'Mean draft, m',
    formatValue: ({ calculation }) => formatNumber(calculation.current.meanDraft, 3),
  },
  {
    label: 'Water density, t/m³',
    formatValue: ({ calculation }) => formatExactNumber(calculation.current.waterDensity, 4),
  },
  {
    label: 'Displacement, t',
    formatValue: ({ calculation }) => formatNumber(calculation.current.displacementTonnes, 3),
  },
  {
    label: 'Light displacement, t',
    formatValue: ({ calculation: { light } }) =>
      light ? formatNumber(light.displacementTonnes, 3) : BLANK_VALUE,
  },
  {
    label: 'Tanks deducted, t',
    formatValue: ({ calculation }) => formatNumber(calculation.tankDeductTonnes, 3),
  },
  {
    label: 'Cargo, t',
    isEmphasized: true,
    formatValue: ({ cargoTonnes }) => formatNumber(cargoTonnes, 2),
  },
];
