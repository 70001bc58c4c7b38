import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { SurveyPlaceholder } from '../../components/survey/SurveyPlaceholder';
import { useSurveyPhotos } from '../../hooks/useSurveyPhotos';
import type { StackScreenProps } from '../../navigation/routes';
import { formatSurveyName } from '../../utils/formatSurvey';

import { PhotoGrid } from './components/PhotoGrid';

export function PhotosScreen({ route }: StackScreenProps<'Photos'>): ReactElement {
  const query = useSurveyPhotos(route.params.surveyId);
  if (!query.data) return <SurveyPlaceholder query={query} />;

  return (
    <Screen title="Photos" subtitle={formatSurveyName(query.data.survey)}>
      <PhotoGrid surveyPhotos={query.data} />
    </Screen>
  );
}
