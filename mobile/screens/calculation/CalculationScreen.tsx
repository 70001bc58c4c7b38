import type { ReactElement } from 'react';

import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { CargoFigure } from '../../components/survey/CargoFigure';
import { SurveyPlaceholder } from '../../components/survey/SurveyPlaceholder';
import { WarningList } from '../../components/survey/WarningList';
import { AppText } from '../../components/ui/AppText';
import { ContentCard } from '../../components/ui/ContentCard';
import { useSurveyDetails } from '../../hooks/useSurveyDetails';
import type { StackScreenProps } from '../../navigation/routes';
import { describeErrorBody } from '../../utils/describeError';
import { formatSurveyName } from '../../utils/formatSurvey';
import { joinDetails } from '../../utils/formatText';

import { CargoSection } from './components/CargoSection';
import { DisplacementSection } from './components/DisplacementSection';
import { DraftsSection } from './components/DraftsSection';
import { TanksSection } from './components/TanksSection';

export function CalculationScreen({ route }: StackScreenProps<'Calculation'>): ReactElement {
  const query = useSurveyDetails(route.params.surveyId);
  if (!query.data) return <SurveyPlaceholder query={query} />;

  const { survey } = query.data;
  const { calculation, meanDraft, error, warnings } = query.data.result;
  const lightReadings = calculation?.light?.readings;
  return (
    <Screen title="Calculation" subtitle={formatSurveyName(survey)}>
      <ScrollContent>
        {error && <Notice tone="danger" message={describeErrorBody(error)} />}
        {calculation && !error && (
          <ContentCard contentClassName="px-4 py-3">
            <AppText color="muted">
              {calculation.cargoTonnes === null ? 'Light survey' : 'Cargo'}
            </AppText>
            <CargoFigure calculation={calculation} />
            <AppText color="muted">
              {joinDetails(survey.cargoName, survey.clientName ?? 'No client')}
            </AppText>
          </ContentCard>
        )}
        {meanDraft !== null && <WarningList warnings={warnings} />}
        <DraftsSection survey={survey} lightDrafts={lightReadings} />
        {calculation && (
          <DisplacementSection calculation={calculation} loadCondition={survey.loadCondition} />
        )}
        <TanksSection title="Tanks" tanks={survey.tanks} />
        {lightReadings && (
          <TanksSection title="Tanks in the light survey" tanks={lightReadings.tanks} />
        )}
        {calculation && <CargoSection calculation={calculation} />}
      </ScrollContent>
    </Screen>
  );
}
