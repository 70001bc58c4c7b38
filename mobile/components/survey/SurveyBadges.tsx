import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LocalSurvey } from '../../services/surveys/surveyQueries';

import { StatusBadge } from './StatusBadge';
import { SyncBadge } from './SyncBadge';

interface SurveyBadgesProps {
  survey: LocalSurvey;
}

export function SurveyBadges({ survey }: SurveyBadgesProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 py-1">
      <StatusBadge status={survey.status} />
      <SyncBadge syncState={survey.syncState} />
    </View>
  );
}
