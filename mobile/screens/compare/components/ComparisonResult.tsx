import { calculateTonnesDifference, type SurveyStatus } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/feedback/Notice';
import { AppText } from '../../../components/ui/AppText';
import { FigureTable } from '../../../components/ui/FigureTable';
import { LinkRow } from '../../../components/ui/LinkRow';
import { RowCard } from '../../../components/ui/RowCard';
import { NO_LIGHT_SURVEY_NOTE, SURVEY_TYPE_LABELS } from '../../../constants/labels';
import type { ComparableSurvey } from '../../../services/compare/compareQueries';
import { describeAssumedDensity, UNROUNDED_NOTE } from '../../../utils/calculationLines';
import { joinDetails } from '../../../utils/formatText';
import { COMPARISON_LINES } from '../comparisonLines';

import { DifferenceSummary } from './DifferenceSummary';

const COLUMN_WEIGHTS = [0.8, 0.8];

const STATUS_WARNINGS: Partial<Record<SurveyStatus, string>> = {
  draft: 'is a draft. Its figure is not signed and can still change.',
  returned: 'was returned. Its figure is not signed and can still change.',
  rejected: 'was rejected.',
};

interface ComparisonResultProps {
  loading: ComparableSurvey;
  discharge: ComparableSurvey;
  isSameVoyage: boolean;
}

function listWarnings(surveys: ComparableSurvey[], isSameVoyage: boolean): string[] {
  const warnings = isSameVoyage ? [] : ['These surveys seem to be from different voyages.'];
  for (const { type, status } of surveys) {
    if (STATUS_WARNINGS[status]) warnings.push(`The ${type} survey ${STATUS_WARNINGS[status]}`);
  }
  const types = surveys.filter(({ calculation }) => !calculation.light).map(({ type }) => type);
  if (types.length > 0) warnings.push(`${NO_LIGHT_SURVEY_NOTE} at ${types.join(' or ')}.`);
  return warnings;
}

function buildFootnote(surveys: ComparableSurvey[]): string {
  const densityNotes = surveys.flatMap(({ type, calculation }) => {
    const note = describeAssumedDensity(calculation);
    return note ? [`${SURVEY_TYPE_LABELS[type]}: ${note}`] : [];
  });
  const formula = `${UNROUNDED_NOTE} Difference = discharge − loading, in percent of loading.`;
  return [formula, ...densityNotes].join('\n');
}

export function ComparisonResult({
  loading,
  discharge,
  isSameVoyage,
}: ComparisonResultProps): ReactElement {
  const navigation = useNavigation();
  const surveys = [loading, discharge];
  return (
    <>
      <DifferenceSummary
        difference={calculateTonnesDifference(discharge.cargoTonnes, loading.cargoTonnes)}
      />
      {listWarnings(surveys, isSameVoyage).map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <FigureTable
        columns={surveys.map(({ type }) => SURVEY_TYPE_LABELS[type])}
        columnWeights={COLUMN_WEIGHTS}
        rows={COMPARISON_LINES.map(({ formatValue, ...line }) => ({
          ...line,
          values: surveys.map(formatValue),
        }))}
      />
      <AppText variant="detail" color="muted">
        {buildFootnote(surveys)}
      </AppText>
      <RowCard>
        {surveys.map(({ id, type, surveyNumber, cargoName, clientName }) => (
          <LinkRow
            key={id}
            title={`Open ${type} survey`}
            description={joinDetails(surveyNumber, cargoName, clientName)}
            onPress={() => navigation.navigate('Survey', { surveyId: id }, { pop: true })}
          />
        ))}
      </RowCard>
    </>
  );
}
